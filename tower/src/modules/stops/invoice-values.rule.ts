import type { Language } from '@haulnote/contract/core/language';
import type { Problems } from '@haulnote/contract/core/problem';
import {
  readTypedNumber,
  toTypedNumber,
  withoutCurrency,
} from '@haulnote/contract/core/typed-number.rule';
import {
  bareAccessKey,
  isAccessKey,
  problemOfTypedKey,
} from '@haulnote/contract/deliveries/access-key.rule';
import { knownValueOf } from '@haulnote/contract/deliveries/goods.rule';
import type { Shipper } from '@haulnote/contract/deliveries/revision.schema';
import type { EditedInvoice } from '@haulnote/contract/planning/stop.schema';

/** What decides how typed text is read: the operator's language, and where the company is. */
export interface Conventions {
  language: Language;
  country: string;
  timeZone: string;
}

type OptionalField = 'issuedAt' | 'series' | 'weightKg' | 'volumes' | 'remark';

export type InvoiceValues = Omit<EditedInvoice, OptionalField | 'shipper' | 'isFree'> &
  Record<OptionalField, string> & { shipper: Shipper };

export const BLANK_ITEM = { id: null, description: '', quantity: '', unit: '' };

export const BLANK_INVOICE: InvoiceValues = {
  id: null,
  number: '',
  accessKey: '',
  totalValue: '',
  issuedAt: '',
  shipper: { name: '', taxId: '' },
  series: '',
  weightKg: '',
  volumes: '',
  remark: '',
  items: [],
};

export const toInvoiceValues = (
  invoice: EditedInvoice,
  { language }: Conventions,
): InvoiceValues => ({
  ...invoice,
  totalValue: toTypedNumber(knownValueOf(invoice) ?? '', language),
  issuedAt: invoice.issuedAt ?? '',
  shipper: invoice.shipper ?? BLANK_INVOICE.shipper,
  series: invoice.series ?? '',
  weightKg: toTypedNumber(invoice.weightKg ?? '', language),
  volumes: String(invoice.volumes ?? ''),
  remark: invoice.remark ?? '',
  items: invoice.items.map(item => ({ ...item, quantity: toTypedNumber(item.quantity, language) })),
});

export const readInvoiceValues = (
  values: InvoiceValues,
  storedKeys: readonly string[],
  { language, country }: Conventions,
): { invoice: EditedInvoice; problems: Problems } => {
  const problems: Problems = {};
  const readNumber = (path: string, typed: string, decimals: number): string => {
    const { value = '0', problem } = readTypedNumber(typed, language, decimals);
    if (problem) problems[path] = problem;
    return value;
  };
  const readKey = (typed: string): string => {
    if (storedKeys.includes(typed)) return typed;
    const key = bareAccessKey(typed);
    const problem = problemOfTypedKey(key, country);
    if (problem) problems.accessKey = problem;
    return isAccessKey(key) || !key ? key : typed;
  };

  const { shipper, weightKg, volumes } = values;
  const typedValue = values.totalValue.trim();
  const totalValue = readNumber('totalValue', withoutCurrency(typedValue || '0'), 2);
  const invoice: EditedInvoice = {
    ...values,
    accessKey: readKey(values.accessKey),
    totalValue,
    isFree: typedValue !== '' && Number(totalValue) === 0,
    issuedAt: values.issuedAt || null,
    shipper: shipper.name.trim() || shipper.taxId.trim() ? { ...shipper } : null,
    series: values.series.trim() || null,
    weightKg: weightKg.trim() ? readNumber('weightKg', weightKg, 4) : null,
    volumes: volumes.trim() ? Number(readNumber('volumes', volumes, 0)) : null,
    remark: values.remark.trim() || null,
    items: values.items.map((item, row) => ({
      ...item,
      quantity: readNumber(`items.${row}.quantity`, item.quantity, 4),
    })),
  };
  return { invoice, problems };
};
