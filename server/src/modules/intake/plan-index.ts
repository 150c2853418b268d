import { hasRightCheckDigit } from '@haulnote/contract/deliveries/access-key.rule';
import {
  customerIdentityOf,
  nameIdentityOf,
  taxIdentityOf,
} from '@haulnote/contract/planning/customer.rule';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { bareNumberOf } from '../stops';
import type { IncomingInvoice, IncomingStop } from './intake.interface';
import type { StoredInvoice, StoredPlan, StoredStop } from './stored-plan.query';

/** Answers questions about what is stored. A trip that is undefined is one still to be created. */
export interface PlanIndex {
  stopOf(invoice: StoredInvoice): StoredStop;
  stopsOn(trip?: TripSummary): StoredStop[];
  /** The digest of every part that was imported to the trip, also of stops that have left it. */
  digestsOn(trip?: TripSummary): Set<string>;
  /** The stored invoice that an incoming one is another copy of. */
  findInvoice(
    invoice: IncomingInvoice,
    stop: IncomingStop,
    trip?: TripSummary,
  ): StoredInvoice | undefined;
}

export const indexBy = <Row>(
  rows: readonly Row[],
  keysOf: (row: Row) => string[],
): ((key?: string) => Row[]) => {
  const index = new Map<string | undefined, Row[]>();
  for (const row of rows) {
    for (const key of keysOf(row)) {
      const group = index.get(key);
      if (group) group.push(row);
      else index.set(key, [row]);
    }
  }
  return key => index.get(key) ?? [];
};

const keyByCustomer = (number: string, identity: string): string => `${number}\n${identity}`;

const keyByAddress = (number: string, tripId: string | null | undefined, address: string): string =>
  `${number}\n${tripId}\n${address}`;

const hasOtherShipper = (
  { shipper: a }: IncomingInvoice,
  { shipper: b }: StoredInvoice,
): boolean => {
  if (a?.taxId && b?.taxId) return taxIdentityOf(a.taxId) !== taxIdentityOf(b.taxId);
  return a?.name && b?.name ? nameIdentityOf(a.name) !== nameIdentityOf(b.name) : false;
};

const hasOtherSeries = ({ series: a }: IncomingInvoice, { series: b }: StoredInvoice): boolean =>
  a && b ? bareNumberOf(a) !== bareNumberOf(b) : false;

export const indexPlan = (plan: StoredPlan): PlanIndex => {
  const stopsById = new Map(plan.stops.map(stop => [stop.id, stop]));
  const stopOf: PlanIndex['stopOf'] = ({ deliveryId }) => stopsById.get(deliveryId) as StoredStop;
  const stopsEverOn = indexBy(plan.stops, ({ tripIds }) => tripIds);
  const invoicesUnder = indexBy(plan.invoices, invoice => {
    const { wanted, accessKey } = invoice;
    if (wanted === accessKey) return [accessKey];
    const { customer, tripId, addressText } = stopOf(invoice);
    return [
      keyByCustomer(wanted, customerIdentityOf(customer)),
      keyByAddress(wanted, tripId, addressText),
    ];
  });

  // Two shippers may use one number, so a number alone settles nothing.
  const areDifferent = (
    incoming: IncomingInvoice,
    stored: StoredInvoice,
    trip?: TripSummary,
  ): boolean => {
    if (hasOtherShipper(incoming, stored) || hasOtherSeries(incoming, stored)) return true;
    const bothHaveKeys =
      hasRightCheckDigit(incoming.accessKey) && hasRightCheckDigit(stored.accessKey);
    const datesDiffer =
      Boolean(incoming.issuedAt && stored.issuedAt) && incoming.issuedAt !== stored.issuedAt;
    return bothHaveKeys || (datesDiffer && stopOf(stored).tripId !== trip?.id);
  };

  return {
    stopOf,
    stopsOn: trip => stopsEverOn(trip?.id).filter(({ tripId }) => tripId === trip?.id),
    digestsOn: trip =>
      new Set(stopsEverOn(trip?.id).flatMap(({ sources }) => Object.values(sources ?? {}))),
    findInvoice: (invoice, stop, trip) => {
      const [withSameKey] = invoicesUnder(invoice.accessKey);
      if (withSameKey) return withSameKey;
      const withSameNumber = [
        ...invoicesUnder(keyByCustomer(invoice.number, customerIdentityOf(stop.customer))),
        ...invoicesUnder(keyByAddress(invoice.number, trip?.id, stop.addressText)),
      ];
      return withSameNumber.find(stored => !areDifferent(invoice, stored, trip));
    },
  };
};
