import { isAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import { bareNumberOf, type InvoiceInRevision, type StopFields } from '../stops';
import type { IncomingInvoice, IncomingStop } from './intake.interface';
import { mayBeOneInvoice, stopOfValues, valuesOfInvoice, type InvoiceValues } from './merge/values';
import type { StoredPlan, StoredStop } from './stored-plan.interface';

/** A stop that has an invoice. Without `invoice`, its source listed one that a person took off. */
export interface InvoiceCopy {
  stop: StoredStop;
  invoice?: InvoiceInRevision;
  /** For goods that the office sent out again: the earlier stop on which a source listed the invoice. */
  listedOn?: StoredStop;
}

/** Answers questions about what is stored. */
export interface PlanIndex {
  /** Nothing that came in is known, as with most first imports. */
  isEmpty: boolean;
  /** Those that are on the trip, and those that have left it. */
  stopsEverOn(tripId: string | null): StoredStop[];
  /** Those that came without a trip, by `lookupKeyOf`. */
  stopsUnder(lookupKey: string): StoredStop[];
  /** The copy of an invoice that a source is speaking of, when it lists it for this trip. */
  findCopy(
    invoice: IncomingInvoice,
    stop: IncomingStop,
    tripId: string | null,
  ): InvoiceCopy | undefined;
}

const NONE: never[] = [];

export const indexBy = <Row>(
  rows: readonly Row[],
  keysOf: (row: Row) => (string | null | undefined)[],
): ((key: string | null) => Row[]) => {
  const index = new Map<string | null, Row[]>();
  for (const row of rows) {
    for (const key of keysOf(row)) {
      if (!key) continue;
      const group = index.get(key);
      if (!group) index.set(key, [row]);
      else if (group.at(-1) !== row) group.push(row);
    }
  }
  return key => index.get(key) ?? NONE;
};

/** A source knows a stop as it last described it, whatever a person has made of it since. */
export const descriptionsOf = ({ fields, said: { values } }: StoredStop): StopFields[] => {
  const isAsSaid =
    values.addressText === fields.addressText &&
    values.customerName === fields.customer.name &&
    (values.taxId ?? '') === fields.customer.taxId &&
    (values.reference ?? null) === fields.reference;
  return isAsSaid || !values.addressText ? [fields] : [stopOfValues(values), fields];
};

export const wasOn = ({ tripIds }: StoredStop, tripId: string | null): boolean =>
  tripId !== null && tripIds.includes(tripId);

/** Two shippers may use one number, so without a key it takes the same shipper, customer or address too. */
const isCopy = (
  given: InvoiceValues,
  stored: InvoiceValues,
  { stop, holder, tripId }: { stop: IncomingStop; holder: StoredStop; tripId: string | null },
): boolean => {
  if (given.accessKey === stored.accessKey && isAccessKey(given.accessKey ?? '')) return true;
  if (!mayBeOneInvoice(given, stored)) return false;
  const isOfThisPlan = tripId ? wasOn(holder, tripId) : holder.status === 'pending';
  const datesDiffer = given.issuedAt && stored.issuedAt && given.issuedAt !== stored.issuedAt;
  if (datesDiffer && !isOfThisPlan) return false;
  if (given.shipperTaxId && stored.shipperTaxId && given.series && stored.series) return true;
  return descriptionsOf(holder).some(
    ({ customer, addressText }) =>
      customerIdentityOf(customer) === customerIdentityOf(stop.customer) ||
      (isOfThisPlan && addressText === stop.addressText),
  );
};

/**
 * An invoice that went out twice has two copies. The one on the source's own trip comes first, so
 * that yesterday's file speaks of yesterday's visit, and there a resolved one comes before its rest.
 */
const rankOf = ({ stop, invoice }: InvoiceCopy, tripId: string | null): number => {
  const isPending = stop.status === 'pending';
  const fits = [
    !isPending && wasOn(stop, tripId),
    isPending && !stop.isDropped && wasOn(stop, tripId),
    isPending && !stop.isDropped && (tripId !== null || stop.said.kind !== undefined),
    !stop.isDropped,
    true,
  ];
  return invoice ? fits.indexOf(true) : fits.length;
};

export const indexPlan = ({ stops }: StoredPlan): PlanIndex => {
  const holdersOf = indexBy(stops, ({ invoices, said }) => [
    ...invoices.flatMap(({ number, accessKey }) => [bareNumberOf(number), accessKey]),
    ...said.invoices.flatMap(({ values }) => [
      bareNumberOf(values.invoiceNumber ?? ''),
      values.accessKey,
    ]),
  ]);

  const findCopy: PlanIndex['findCopy'] = (incoming, stop, tripId) => {
    const holders = holdersOf(bareNumberOf(incoming.number)).concat(holdersOf(incoming.accessKey));
    if (holders.length === 0) return undefined;
    const given = valuesOfInvoice(incoming);
    const copies = [...new Set(holders)].flatMap((holder): InvoiceCopy | [] => {
      const isMeant = (values: InvoiceValues): boolean =>
        isCopy(given, values, { stop, holder, tripId });
      const invoice = holder.invoices.find(stored => isMeant(valuesOfInvoice(stored)));
      if (invoice) return { stop: holder, invoice };
      const isSamePlan = tripId === null || wasOn(holder, tripId);
      return isSamePlan && holder.said.invoices.some(({ values }) => isMeant(values))
        ? { stop: holder }
        : [];
    });
    const [best, ...others] = copies.sort((a, b) => rankOf(a, tripId) - rankOf(b, tripId));
    if (!best || others.length === 0) return best;
    const isListed = ({ stop: { said } }: InvoiceCopy): boolean =>
      said.invoices.some(({ values }) => mayBeOneInvoice(given, values));
    return isListed(best) ? best : { ...best, listedOn: others.find(isListed)?.stop };
  };

  return {
    isEmpty: stops.length === 0,
    findCopy,
    stopsEverOn: indexBy(stops, ({ tripIds }) => tripIds),
    stopsUnder: indexBy(stops, ({ said }) => [said.lookupKey]),
  };
};
