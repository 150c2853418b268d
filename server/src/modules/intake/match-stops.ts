import type { StopAction } from '@haulnote/contract/imports/import.schema';
import { placeKeyOf } from '@haulnote/contract/imports/place.rule';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import type { StopSources } from '../stops';
import type { Findings } from './findings';
import type { IncomingInvoice, IncomingStop, IncomingTrip } from './intake.interface';
import { indexBy, indexPlan } from './plan-index';
import { partsOf, type StopPart } from './stop-parts';
import type { StoredInvoice, StoredPlan, StoredStop } from './stored-plan.query';

export interface StopMatch {
  stop: IncomingStop;
  action: StopAction;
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

/** The trip that incoming stops are bound for, with what it has. */
interface Destination {
  trip: TripSummary | undefined;
  importedDigests: Set<string>;
  /** Its stops at the same place, but for those that the sender knows by another reference. */
  stopsAt(stop: IncomingStop): StoredStop[];
}

/** A part that is new to its trip, or reads otherwise than when it was imported. */
interface ChangedPart extends StopPart {
  replaces: StoredInvoice | undefined;
}

const isOpenToChange = (stored: StoredStop, trip: TripSummary | undefined): boolean => {
  if (stored.status !== 'pending' || stored.hasLateNote) return false;
  // A file never puts a stop back on the trip that it was taken off.
  if (stored.isReturned) return !trip || !stored.tripIds.includes(trip.id);
  // Once a trip has started, an offline phone may already have resolved any of its stops.
  return stored.tripId === trip?.id && trip.status === 'available';
};

/** A stored stop moves to another address only with all of its invoices. */
const canBecome = (stored: StoredStop, stop: IncomingStop, parts: ChangedPart[]): boolean => {
  if (placeKeyOf(stored) === stop.key) return true;
  const replacing = parts.filter(({ replaces }) => replaces?.deliveryId === stored.id);
  return replacing.length === stored.invoiceCount;
};

const warnOfKeptPart = (
  findings: Findings,
  stop: IncomingStop,
  { invoice }: StopPart,
  owner: StoredStop,
): void => {
  const state = owner.status === 'pending' ? 'planned' : 'resolved';
  const problem =
    owner.tripCode === null ? 'already_returned' : `already_${state}:${owner.tripCode}`;
  if (invoice) findings.warn(problem, invoice.origin, 'invoiceNumber', invoice.number);
  else findings.warn(problem, stop.origin, 'addressText', stop.addressText);
};

/** Decides which incoming stops are new, which mend a stored one, and which are left alone. */
export const createStopMatcher = (plan: StoredPlan, findings: Findings): StopMatcher => {
  const index = indexPlan(plan);
  const alreadyMended = new Set<StoredStop>();

  const findChangedParts = (
    stop: IncomingStop,
    incoming: IncomingTrip,
    { trip, importedDigests }: Destination,
  ): ChangedPart[] =>
    partsOf(stop, incoming)
      .filter(({ digest }) => !importedDigests.has(digest))
      .map(({ invoice, name, digest }) => ({
        invoice,
        name,
        digest,
        replaces: invoice && index.findInvoice(invoice, stop, trip),
      }));

  /** A stop that has one of the invoices comes before one that is only at the same place. */
  const findStopToMend = (
    stop: IncomingStop,
    parts: ChangedPart[],
    { trip, stopsAt }: Destination,
  ): StoredStop | undefined => {
    const withAnInvoice = parts.flatMap(({ replaces }) => (replaces ? index.stopOf(replaces) : []));
    return [...withAnInvoice, ...stopsAt(stop)].find(
      stored =>
        !alreadyMended.has(stored) &&
        isOpenToChange(stored, trip) &&
        canBecome(stored, stop, parts),
    );
  };

  const matchStop = (
    stop: IncomingStop,
    parts: ChangedPart[],
    destination: Destination,
  ): StopMatch => {
    const match: StopMatch = { stop, action: 'kept', invoices: [], sources: {} };
    if (parts.length === 0) return match;
    const toMend = findStopToMend(stop, parts, destination);
    const ownerOf = ({ invoice, replaces }: ChangedPart): StoredStop | undefined => {
      if (invoice) return replaces && index.stopOf(replaces);
      return toMend ?? destination.stopsAt(stop)[0];
    };

    for (const part of parts) {
      const owner = ownerOf(part);
      if (owner && owner !== toMend) {
        warnOfKeptPart(findings, stop, part, owner);
        continue;
      }
      const { invoice, replaces, name, digest } = part;
      match.action = toMend ? 'updated' : 'added';
      match.stored = toMend;
      match.sources[name] = digest;
      if (invoice) match.invoices = match.invoices.concat({ invoice, replaces });
    }
    if (match.stored) alreadyMended.add(match.stored);
    return match;
  };

  return {
    match: (incoming, trip) => {
      const stopsByPlace = indexBy(index.stopsOn(trip), stored => [placeKeyOf(stored)]);
      const destination: Destination = {
        trip,
        importedDigests: index.digestsOn(trip),
        stopsAt: ({ key, reference }) =>
          stopsByPlace(key).filter(
            stored => !reference || (stored.reference ?? reference) === reference,
          ),
      };
      return incoming.deliveries.map(stop =>
        matchStop(stop, findChangedParts(stop, incoming, destination), destination),
      );
    },
    isRepeat: (incoming, trip) => {
      const digests = index.digestsOn(trip);
      return incoming.deliveries.some(stop =>
        partsOf(stop, incoming).some(({ digest }) => digests.has(digest)),
      );
    },
  };
};
