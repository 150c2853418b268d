import { hasRightCheckDigit } from '@haulnote/contract/deliveries/access-key.rule';
import type { StopFate } from '@haulnote/contract/imports/import.schema';
import { addressKeyOf } from '@haulnote/contract/imports/place.rule';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import type { StopSources } from '../stops';
import type { Findings } from './findings';
import type { IncomingInvoice, IncomingStop, IncomingTrip } from './intake.interface';
import { partsOf } from './stop-parts';
import type { StoredInvoice, StoredPlan, StoredStop } from './stored-plan.query';

export interface StopMatch {
  stop: IncomingStop;
  action: StopFate;
  /** The stop that an update changes. */
  stored?: StoredStop;
  /** The invoices to write, each with the one that it replaces. */
  invoices: { invoice: IncomingInvoice; replaces?: StoredInvoice }[];
  sources: StopSources;
}

export interface StopMatcher {
  /** Whether any of these stops was imported to that trip just as it now reads. */
  isRepeat(incoming: IncomingTrip, trip: TripSummary): boolean;
  match(incoming: IncomingTrip, trip: TripSummary | undefined): StopMatch[];
}

export const storedPlaceKeyOf = ({ identity, addressText }: StoredStop): string =>
  `${identity}\n${addressKeyOf(addressText)}`;

const indexBy = <Row>(
  rows: readonly Row[],
  keysOf: (row: Row) => string[],
): ((key?: string) => Row[]) => {
  const index = new Map<string | undefined, Row[]>();
  for (const row of rows) {
    for (const key of keysOf(row)) if (!index.get(key)?.push(row)) index.set(key, [row]);
  }
  return key => index.get(key) ?? [];
};

/** Decides which incoming stops are new, which mend a stored one, and which are left alone. */
export const createStopMatcher = (plan: StoredPlan, findings: Findings): StopMatcher => {
  const stopsById = new Map(plan.stops.map(stop => [stop.id, stop]));
  const holderOf = ({ deliveryId }: StoredInvoice) => stopsById.get(deliveryId) as StoredStop;
  const stopsEverOn = indexBy(plan.stops, ({ tripIds }) => tripIds);
  const invoicesAt = indexBy(plan.invoices, invoice => {
    const { wanted, accessKey } = invoice;
    if (wanted === accessKey) return [accessKey];
    const { identity, tripId, addressText } = holderOf(invoice);
    return [`${wanted}\n${identity}`, `${wanted}\n${tripId}\n${addressText}`];
  });
  const digestsOn = (trip?: TripSummary): Set<string> =>
    new Set(stopsEverOn(trip?.id).flatMap(({ sources }) => Object.values(sources ?? {})));
  const claimed = new Set<StoredStop>();

  // Two shippers may use one number, so a number alone settles nothing.
  const findInvoice = (invoice: IncomingInvoice, stop: IncomingStop, trip?: TripSummary) => {
    const { accessKey, number, issuedAt } = invoice;
    const isAnother = (other: StoredInvoice): boolean =>
      (hasRightCheckDigit(accessKey) && hasRightCheckDigit(other.accessKey)) ||
      (holderOf(other).tripId !== trip?.id &&
        Boolean(issuedAt && other.issuedAt) &&
        issuedAt !== other.issuedAt);
    const namesakes = [
      ...invoicesAt(`${number}\n${customerIdentityOf(stop.customer)}`),
      ...invoicesAt(`${number}\n${trip?.id}\n${stop.addressText}`),
    ];
    return invoicesAt(accessKey)[0] ?? namesakes.find(other => !isAnother(other));
  };

  const match: StopMatcher['match'] = (incoming, trip) => {
    const digests = digestsOn(trip);
    const present = stopsEverOn(trip?.id).filter(({ tripId }) => tripId === trip?.id);
    const stopsAt = indexBy(present, stored => [storedPlaceKeyOf(stored)]);
    // Once a trip has started, an offline phone may already have resolved any of its stops.
    const isChangeable = (stored: StoredStop): boolean =>
      stored.status === 'pending' &&
      !stored.wasCounted &&
      !claimed.has(stored) &&
      (stored.isReturned
        ? !stored.tripIds.includes(trip?.id ?? '')
        : stored.tripId === trip?.id && trip.status === 'available');

    return incoming.deliveries.map(stop => {
      const result: StopMatch = { stop, action: 'kept', invoices: [], sources: {} };
      const parts = partsOf(stop, incoming)
        .filter(({ digest }) => !digests.has(digest))
        .map(({ invoice, name, digest }) => ({
          invoice,
          name,
          digest,
          replaces: invoice && findInvoice(invoice, stop, trip),
        }));
      if (parts.length === 0) return result;
      // A stored stop moves to another address only with all of its invoices.
      const canBecome = (stored: StoredStop): boolean =>
        storedPlaceKeyOf(stored) === stop.key ||
        stored.invoicePositions.length ===
          parts.filter(part => part.replaces?.deliveryId === stored.id).length;
      const target = [
        ...parts.flatMap(({ replaces }) => (replaces ? holderOf(replaces) : [])),
        ...stopsAt(stop.key),
      ].find(stored => isChangeable(stored) && canBecome(stored));

      for (const { invoice, replaces, name, digest } of parts) {
        const holder = invoice ? replaces && holderOf(replaces) : (target ?? stopsAt(stop.key)[0]);
        if (holder && holder !== target) {
          const state = holder.status === 'pending' ? 'planned' : 'resolved';
          findings.warn(
            holder.tripCode === null ? 'already_returned' : `already_${state}:${holder.tripCode}`,
            (invoice ?? stop).origin,
            invoice ? 'invoiceNumber' : 'addressText',
            invoice?.number ?? stop.addressText,
          );
          continue;
        }
        result.action = target ? 'updated' : 'added';
        result.stored = target;
        result.sources[name] = digest;
        if (invoice) result.invoices = result.invoices.concat({ invoice, replaces });
        if (target) claimed.add(target);
      }
      return result;
    });
  };

  return {
    match,
    isRepeat: (incoming, trip) => {
      const digests = digestsOn(trip);
      return incoming.deliveries.some(stop =>
        partsOf(stop, incoming).some(({ digest }) => digests.has(digest)),
      );
    },
  };
};
