import { issuerTaxIdOf } from '@haulnote/contract/deliveries/access-key.rule';
import type { Selectable } from 'kysely';
import type { InvoicesTable } from '../../core/database/tables';

export type InvoiceIdentity = Omit<Selectable<InvoicesTable>, 'id' | 'companyId'>;

type Numbered = Pick<InvoiceIdentity, 'number' | 'accessKey'>;

/** A number or a series without what printing adds: "000.048.213" is "48213". */
export const bareNumberOf = (printed: string): string =>
  printed
    .replace(/[\s./-]/g, '')
    .replace(/^0+(?=.)/, '')
    .toUpperCase();

const differ = (a: string | null, b: string | null): boolean => Boolean(a && b) && a !== b;

const seriesOf = ({ series }: InvoiceIdentity): string | null => series && bareNumberOf(series);

/** An edit that gives an invoice another number, or another valid key, makes it another invoice. */
export const isCorrectionOf = (before: Numbered, after: Numbered): boolean =>
  bareNumberOf(before.number) === bareNumberOf(after.number) &&
  (before.accessKey === after.accessKey ||
    !issuerTaxIdOf(before.accessKey) ||
    !issuerTaxIdOf(after.accessKey));

/** By key, else by shipper, series and number. A bare number joins nothing across customers. */
export const isSameInvoice = (a: InvoiceIdentity, b: InvoiceIdentity): boolean => {
  if (a.accessKey === b.accessKey && issuerTaxIdOf(a.accessKey)) return isCorrectionOf(a, b);
  if (differ(a.shipperId, b.shipperId) || differ(seriesOf(a), seriesOf(b))) return false;
  const isOfOneSeries =
    a.shipperId !== null && a.shipperId === b.shipperId && seriesOf(a) === seriesOf(b);
  const isForOneCustomer = a.customerId === b.customerId && !differ(a.issuedAt, b.issuedAt);
  return (isOfOneSeries || isForOneCustomer) && isCorrectionOf(a, b);
};
