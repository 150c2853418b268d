import Big from 'big.js';
import { dequal } from 'dequal/lite';
import * as v from 'valibot';
import { issuerTaxIdOf } from './access-key.rule';
import { knownValueOf } from './goods.rule';
import { StopRevision, type RevisionInvoice, type RevisionItem } from './revision.schema';

/** A stop's revision alone, as a draft keeps it. */
export const revisionOf = (stop: StopRevision): StopRevision => v.parse(StopRevision, stop);

const stopFieldsOf = ({ customer, lat, lng, ...stop }: StopRevision) => ({
  name: customer.name,
  taxId: customer.taxId,
  phone: customer.phone,
  email: customer.email,
  address: [stop.addressText, stop.addressParts ?? null],
  pin: [lat, lng],
  reference: stop.reference,
  instructions: stop.instructions,
  window: stop.window,
});
export type RevisionField = keyof ReturnType<typeof stopFieldsOf>;

const invoiceFieldsOf = (invoice: RevisionInvoice) => ({
  number: invoice.number,
  accessKey: invoice.accessKey,
  totalValue: knownValueOf(invoice) && Number(invoice.totalValue),
  issuedAt: invoice.issuedAt,
  shipper: invoice.shipper,
  series: invoice.series,
  weightKg: invoice.weightKg && Number(invoice.weightKg),
  volumes: invoice.volumes,
  remark: invoice.remark,
});
export type InvoiceField = keyof ReturnType<typeof invoiceFieldsOf>;

const differingKeys = <Fields extends object>(before: Fields, after: Fields): (keyof Fields)[] =>
  (Object.keys(before) as (keyof Fields)[]).filter(
    key => !dequal(before[key] ?? null, after[key] ?? null),
  );

/** `before` is null for an item that was added, and `after` for one that was removed. */
export interface ItemChange {
  before: RevisionItem | null;
  after: RevisionItem | null;
}

export interface InvoiceChange {
  before: RevisionInvoice;
  after: RevisionInvoice;
  fields: InvoiceField[];
  items: ItemChange[];
}

export interface RevisionDifference {
  fields: RevisionField[];
  addedInvoices: RevisionInvoice[];
  removedInvoices: RevisionInvoice[];
  changedInvoices: InvoiceChange[];
}

const isSameProduct = (a: RevisionItem, b: RevisionItem): boolean =>
  a.description === b.description && a.unit === b.unit;

/** By id, and then by name, since a line that was deleted and typed again is the same goods. */
const pairItems = (before: RevisionItem[], after: RevisionItem[]): ItemChange[] => {
  const earlier = new Map(before.map(item => [item.id, item]));
  const keptIds = new Set(after.map(({ id }) => id));
  const removed = new Set(before.filter(({ id }) => !keptIds.has(id)));
  const pairs = after.map(item => {
    const match = earlier.get(item.id) ?? [...removed].find(other => isSameProduct(other, item));
    if (match) removed.delete(match);
    return { before: match ?? null, after: item };
  });
  return [...pairs, ...[...removed].map(item => ({ before: item, after: null }))];
};

const isItemChanged = ({ before, after }: ItemChange): boolean =>
  !before || !after || !isSameProduct(before, after) || !Big(before.quantity).eq(after.quantity);

const findInvoice = (
  { invoices }: Pick<StopRevision, 'invoices'>,
  id: string,
): RevisionInvoice | undefined => invoices.find(invoice => invoice.id === id);

const invoiceChangesBetween = (before: StopRevision, after: StopRevision): InvoiceChange[] =>
  after.invoices.flatMap(invoice => {
    const earlier = findInvoice(before, invoice.id);
    if (!earlier) return [];
    const fields = differingKeys(invoiceFieldsOf(earlier), invoiceFieldsOf(invoice));
    const items = pairItems(earlier.items, invoice.items).filter(isItemChanged);
    return fields.length + items.length > 0
      ? { before: earlier, after: invoice, fields, items }
      : [];
  });

/** What changed from one revision to another. Null when they show the same. */
export const differenceBetween = (
  before: StopRevision,
  after: StopRevision,
): RevisionDifference | null => {
  const difference: RevisionDifference = {
    fields: differingKeys(stopFieldsOf(before), stopFieldsOf(after)),
    addedInvoices: after.invoices.filter(({ id }) => !findInvoice(before, id)),
    removedInvoices: before.invoices.filter(({ id }) => !findInvoice(after, id)),
    changedInvoices: invoiceChangesBetween(before, after),
  };
  return Object.values(difference).some(changes => changes.length > 0) ? difference : null;
};

const increaseOf = (before: string | number, after: string | number): Big =>
  Big(after).gt(before) ? Big(after).minus(before) : Big(0);

const restOfItem = ({ before, after }: ItemChange): RevisionItem[] => {
  // Quantities in different units cannot be subtracted.
  if (!after || (before?.unit && after.unit && before.unit !== after.unit)) return [];
  const increase = increaseOf(before?.quantity ?? 0, after.quantity);
  return increase.gt(0) ? [{ ...after, quantity: increase.toFixed() }] : [];
};

const restOfInvoice = <Invoice extends RevisionInvoice>(
  signed: RevisionInvoice,
  newest: Invoice,
): Invoice[] => {
  const items = pairItems(signed.items, newest.items).flatMap(restOfItem);
  if (items.length === 0) return [];
  const gainIn = (field: 'weightKg' | 'volumes'): Big | undefined => {
    const gain = increaseOf(signed[field] ?? newest[field] ?? 0, newest[field] ?? 0);
    return gain.gt(0) ? gain : undefined;
  };
  return [
    {
      ...newest,
      totalValue: increaseOf(signed.totalValue, newest.totalValue).toFixed(2),
      weightKg: gainIn('weightKg')?.toFixed() ?? null,
      volumes: gainIn('volumes')?.toNumber() ?? null,
      items,
    },
  ];
};

/** A mistyped number gives an invoice another id, but its key still tells that it was signed for. */
const findSigned = (
  signed: Pick<StopRevision, 'invoices'>,
  { id, accessKey }: RevisionInvoice,
  newest: Pick<StopRevision, 'invoices'>,
): RevisionInvoice | undefined =>
  findInvoice(signed, id) ??
  signed.invoices.find(
    invoice =>
      invoice.accessKey === accessKey &&
      issuerTaxIdOf(accessKey) &&
      !findInvoice(newest, invoice.id),
  );

/** What the newest revision adds to the one that was signed: new invoices, and raised quantities. */
export const restToDeliver = <Invoice extends RevisionInvoice>(
  signed: Pick<StopRevision, 'invoices'>,
  newest: { invoices: Invoice[] },
): Invoice[] =>
  newest.invoices.flatMap(invoice => {
    const signedInvoice = findSigned(signed, invoice, newest);
    return signedInvoice ? restOfInvoice(signedInvoice, invoice) : [invoice];
  });

/** The newest revision's invoices, less the rest to deliver. */
export const withoutRest = <Invoice extends RevisionInvoice>(
  signed: Pick<StopRevision, 'invoices'>,
  newest: { invoices: Invoice[] },
): Invoice[] =>
  newest.invoices.flatMap(invoice => {
    const signedInvoice = findSigned(signed, invoice, newest);
    if (!signedInvoice) return [];
    const [rest] = restOfInvoice(signedInvoice, invoice);
    return rest
      ? restOfInvoice(
          { ...rest, weightKg: rest.weightKg ?? '0', volumes: rest.volumes ?? 0 },
          invoice,
        )
      : [invoice];
  });
