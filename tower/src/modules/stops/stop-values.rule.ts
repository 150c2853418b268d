import { findProblems, type Problems } from '@haulnote/contract/core/problem';
import {
  bareAccessKey,
  hasRightCheckDigit,
  isAccessKey,
} from '@haulnote/contract/deliveries/access-key.rule';
import {
  NO_INVOICE_DETAILS,
  NO_STOP_DETAILS,
  type PlannedCustomer,
} from '@haulnote/contract/planning/plan.schema';
import { StopPlan, type EditedInvoice } from '@haulnote/contract/planning/stop.schema';
import { readTypedPin, toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import type { Language } from '@haulnote/contract/core/language';
import { readTypedNumber, toTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import type { ApiForm } from '../../shared/forms/api-form.hook';

type TypedInvoice = EditedInvoice & { issuedAt: string };

/** A stop's plan as it is typed. Its paths are the plan's, so a problem finds its field. */
export interface StopValues {
  customer: Record<keyof PlannedCustomer, string>;
  isKnownCustomer: boolean;
  addressText: string;
  pin: string;
  details: Pick<StopPlan, keyof typeof NO_STOP_DETAILS>;
  invoices: TypedInvoice[];
}

export type StopForm = ApiForm<StopValues>;

export const BLANK_ITEM = { id: null, description: '', quantity: '', unit: '' };

export const BLANK_INVOICE: TypedInvoice = {
  id: null,
  number: '',
  accessKey: '',
  totalValue: '',
  issuedAt: '',
  ...NO_INVOICE_DETAILS,
  items: [],
};

export const BLANK_STOP: StopValues = {
  customer: { name: '', taxId: '', phone: '', email: '' },
  isKnownCustomer: false,
  addressText: '',
  pin: '',
  details: NO_STOP_DETAILS,
  invoices: [],
};

export const toTypedCustomer = ({
  name,
  taxId,
  phone,
  email,
}: PlannedCustomer): StopValues['customer'] => ({ name, taxId, phone, email: email ?? '' });

export const toStopValues = (plan: StopPlan, language: Language): StopValues => ({
  customer: toTypedCustomer(plan.customer),
  isKnownCustomer: true,
  addressText: plan.addressText,
  pin: toTypedPin(plan.pin),
  details: {
    addressParts: plan.addressParts,
    reference: plan.reference,
    instructions: plan.instructions,
    window: plan.window,
  },
  invoices: plan.invoices.map(invoice => ({
    ...invoice,
    totalValue: toTypedNumber(invoice.totalValue, language),
    issuedAt: invoice.issuedAt ?? '',
    items: invoice.items.map(item => ({
      ...item,
      quantity: toTypedNumber(item.quantity, language),
    })),
  })),
});

/** `opened` is the form at its start: a key that was stored already is left as it is. */
export const readStopValues = (
  { customer, addressText, pin, details, invoices }: StopValues,
  opened: StopValues,
  language: Language,
): { plan: StopPlan; problems: Problems } => {
  const problems: Problems = {};
  const readNumber = (path: string, typed: string, decimals: number): string => {
    const { value = '0', problem } = readTypedNumber(typed, language, decimals);
    if (problem) problems[path] = problem;
    return value;
  };
  const readKey = (path: string, typed: string): string => {
    const key = bareAccessKey(typed);
    if (!isAccessKey(key) || opened.invoices.some(({ accessKey }) => accessKey === typed))
      return typed;
    if (!hasRightCheckDigit(key)) problems[path] = 'wrong_check_digit';
    return key;
  };

  const plan: StopPlan = {
    customer: { ...customer, email: customer.email.trim() || null },
    addressText,
    pin: readTypedPin(pin),
    ...details,
    invoices: invoices.map((invoice, index) => ({
      ...invoice,
      accessKey: readKey(`invoices.${index}.accessKey`, invoice.accessKey),
      totalValue: readNumber(`invoices.${index}.totalValue`, invoice.totalValue.trim() || '0', 2),
      issuedAt: invoice.issuedAt || null,
      items: invoice.items.map((item, row) => ({
        ...item,
        quantity: readNumber(`invoices.${index}.items.${row}.quantity`, item.quantity, 4),
      })),
    })),
  };
  if (pin.trim() && !plan.pin) problems.pin = 'not_a_pin';
  return { plan, problems: { ...findProblems(StopPlan, plan), ...problems } };
};
