import type { ImportField } from '@haulnote/contract/imports/import.schema';
import type { Findings } from '../findings';
import type { Destination, StopMatch, TripMatch } from '../match.interface';
import { isClosed } from '../pair-stops';
import type { StoredStop, StoredTrip } from '../stored-plan.interface';
import type { ChangeLog, Propose } from './change-log';
import { mergeValue } from './merge-values';
import { asUnknown, canSay, kindOf, recall, type SaidTrip } from './said';
import { valuesSaidFor } from './source-words';

type HeadingField = keyof SaidTrip['values'];

const COLUMN_OF = {
  vehicleId: 'vehiclePlate',
  driverId: 'driver',
  plannedStart: 'plannedStart',
} as const satisfies Record<HeadingField, ImportField>;
const HEADING_FIELDS = Object.keys(COLUMN_OF) as HeadingField[];

const NAMES_IN_ORDER = 6;

const headingOf = ({
  vehicleId,
  driverId,
  plannedStart,
}: Destination['given']): SaidTrip['values'] => ({
  vehicleId,
  driverId: driverId ?? undefined,
  plannedStart,
});

/** Whether the source gives another vehicle, driver or start than it did for this trip. */
export const isHeadingChanged = (
  { given, incoming }: Pick<Destination, 'given' | 'incoming'>,
  stored: StoredTrip,
): boolean => {
  const before = stored.said ? recall(stored.said, incoming).values : headingOf(stored);
  return HEADING_FIELDS.some(field => given[field] && given[field] !== before[field]);
};

const proposeFor = (
  { id, code, status }: StoredTrip,
  { incoming }: Destination,
  log: ChangeLog,
): Propose =>
  log.about({ id, tripCode: code, origin: incoming.origin, isRunning: status === 'in_progress' });

/** The vehicle, the driver and the start follow the source until the trip starts. */
export const mergeHeading = (
  destination: Destination & Pick<TripMatch, 'onlyAdds'>,
  log: ChangeLog,
  findings: Findings,
): Pick<TripMatch, 'changedHeading' | 'saidHeading'> => {
  const { stored, incoming, isWholeTrip } = destination;
  const given = headingOf(destination.given);
  if (!stored || !isWholeTrip) return { changedHeading: {}, saidHeading: given };

  const current = headingOf(stored);
  const saidHeading = stored.said
    ? { ...valuesSaidFor(kindOf(incoming.origin), stored.said, { stored: current, given }) }
    : asUnknown(current);
  const changedHeading: TripMatch['changedHeading'] = {};
  const shown = {
    vehicleId: { from: stored.vehiclePlate, to: incoming.vehiclePlate },
    driverId: { from: stored.driverName, to: incoming.driver || null },
    plannedStart: { from: stored.plannedStart, to: given.plannedStart },
  };

  for (const field of HEADING_FIELDS) {
    const column = COLUMN_OF[field];
    const isDriverTakenOff =
      field === 'driverId' &&
      saidHeading.driverId &&
      !incoming.driver &&
      !destination.onlyAdds &&
      canSay(incoming.origin, column);
    if (!given[field] && !isDriverTakenOff) continue;
    const versions = { said: saidHeading[field], stored: current[field], given: given[field] };
    const { result, said } = mergeValue(versions, ({ question }) => {
      if (stored.status === 'available')
        return proposeFor(stored, destination, log)({ field: column, question, ...shown[field] });
      findings.warn('trip_kept', incoming.origin, column, stored.code);
      return { isTaken: false, isSettled: false };
    });
    saidHeading[field] = said;
    if (result !== current[field]) Object.assign(changedHeading, { [field]: result ?? null });
  }
  return { changedHeading, saidHeading };
};

/** Names the stops from the first place where two orders part. */
const describeOrder = (stops: readonly StoredStop[], other: readonly StoredStop[]): string => {
  const differs = (stop: StoredStop, place: number): boolean => stop !== other[place];
  const names = stops
    .slice(stops.findIndex(differs), stops.findLastIndex(differs) + 1)
    .map(({ fields }) => fields.customer.name);
  return names.slice(0, NAMES_IN_ORDER).join(', ') + (names.length > NAMES_IN_ORDER ? '…' : '');
};

/** The order is one value, of the pending stops that the source has listed on this trip both times. */
export const mergeOrder = (
  destination: Destination,
  stops: readonly StopMatch<StoredStop>[],
  log: ChangeLog,
): TripMatch['order'] => {
  const { stored: trip, isWholeTrip, incoming } = destination;
  if (!trip || !isWholeTrip || isClosed(destination)) return 'kept';
  const saidPlaces =
    trip.said && new Map(recall(trip.said, incoming).stopIds.map((id, place) => [id, place]));
  const given = stops
    .flatMap(({ stored }) => stored ?? [])
    .filter(
      ({ id, tripId, status }) =>
        tripId === trip.id && status === 'pending' && (saidPlaces?.has(id) ?? true),
    );
  const sortedBy = (placeOf: (stop: StoredStop) => number): StoredStop[] =>
    given.toSorted((a, b) => placeOf(a) - placeOf(b));
  const current = sortedBy(({ sequence }) => sequence);
  const valueOf = (order: readonly StoredStop[]): string => order.map(({ id }) => id).join();
  const versions = {
    said: saidPlaces && valueOf(sortedBy(({ id }) => saidPlaces.get(id) ?? 0)),
    stored: valueOf(current),
    given: valueOf(given),
  };
  const { result, said } = mergeValue(versions, ({ question }) =>
    proposeFor(
      trip,
      destination,
      log,
    )({
      field: 'sequence',
      question,
      from: describeOrder(current, given),
      to: describeOrder(given, current),
    }),
  );
  if (result !== versions.stored) return 'taken';
  return said === versions.given ? 'kept' : 'open';
};
