import {
  differenceBetween,
  type InvoiceChange,
  type InvoiceField,
  type RevisionField,
} from '@haulnote/contract/deliveries/revision.rule';
import type {
  RevisionInvoice,
  RevisionItem,
  StopRevision,
} from '@haulnote/contract/deliveries/revision.schema';
import { pinOf } from '@haulnote/contract/planning/stop.rule';
import { toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { usePhoneFormat } from '../../../shared/i18n/phone-format.hook';
import { useFormat, useIdentifiers, useText } from '../../../shared/i18n/text.hook';
import { stopDetailText } from '../stop-detail.locales';
import { stopFormText } from '../stop-form.locales';
import { useStopWords } from './stop-words.hook';

type Words = string | number | null | undefined;

export type ChangeRow = [label: string, before: Words, after: Words];

/** What differs between two revisions of a stop, in words. */
export const useChangeRows = (before: StopRevision, after: StopRevision): ChangeRow[] => {
  const t = useText(stopDetailText);
  const label = useText(stopText);
  const fieldLabel = useText(stopFormText);
  const format = useFormat();
  const written = useIdentifiers();
  const formatPhone = usePhoneFormat();
  const words = useStopWords();
  const difference = differenceBetween(before, after);
  if (!difference) return [];

  const stopValues = (stop: StopRevision): Record<RevisionField, Words> => ({
    name: stop.customer.name,
    taxId: written.taxId(stop.customer.taxId),
    phone: formatPhone(stop.customer.phone),
    email: stop.customer.email,
    address: written.address(stop.addressText),
    pin: toTypedPin(pinOf(stop)),
    reference: stop.reference,
    instructions: stop.instructions,
    window: stop.window && words.window(stop.window),
  });
  const invoiceValues = (
    invoice: RevisionInvoice,
  ): Record<InvoiceField, [label: string, Words]> => ({
    number: [fieldLabel('invoiceNumber'), invoice.number],
    accessKey: [fieldLabel('accessKey'), invoice.accessKey],
    totalValue: [label('value'), format.invoiceValue(invoice)],
    issuedAt: [fieldLabel('issuedAt'), invoice.issuedAt && format.day(invoice.issuedAt)],
    shipper: [
      fieldLabel('shipper'),
      invoice.shipper && `${invoice.shipper.name} ${written.taxId(invoice.shipper.taxId)}`,
    ],
    series: [fieldLabel('series'), invoice.series],
    weightKg: [fieldLabel('weightKg'), invoice.weightKg && format.number(invoice.weightKg)],
    volumes: [fieldLabel('volumes'), invoice.volumes],
    remark: [fieldLabel('remark'), invoice.remark],
  });
  const titleOf = ({ number }: RevisionInvoice): string => label('invoice', { number });
  const itemWords = (item: RevisionItem | null): string =>
    item ? `${words.amount(item)} ${item.description}` : t('absent');
  const invoiceRows = (change: InvoiceChange): ChangeRow[] => {
    const title = titleOf(change.before);
    const [was, is] = [invoiceValues(change.before), invoiceValues(change.after)];
    return [
      ...change.fields.map((field): ChangeRow => [
        `${title} · ${was[field][0]}`,
        was[field][1],
        is[field][1],
      ]),
      ...change.items.map((item): ChangeRow => [
        title,
        itemWords(item.before),
        itemWords(item.after),
      ]),
    ];
  };

  return [
    ...difference.fields.map((field): ChangeRow => [
      fieldLabel(field),
      stopValues(before)[field],
      stopValues(after)[field],
    ]),
    ...difference.changedInvoices.flatMap(invoiceRows),
    ...difference.addedInvoices.map((invoice): ChangeRow => [
      titleOf(invoice),
      t('absent'),
      format.invoiceValue(invoice) || invoice.number,
    ]),
    ...difference.removedInvoices.map((invoice): ChangeRow => [
      titleOf(invoice),
      format.invoiceValue(invoice) || invoice.number,
      t('absent'),
    ]),
  ];
};
