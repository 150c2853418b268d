import { groupBy } from '@haulnote/contract/core/group-by.util';
import { inBatches } from '../../../core/database/batches';
import { isAnyOf } from '../../../core/database/database';
import { updateMany } from '../../../core/database/update-many';
import { ApiError } from '../../../core/http/api-error';
import type { CompanyTransaction } from '../../../core/transaction';
import { refuseOverfullTrips } from '../../../shared/trip-size.service';
import { changeStops, insertStops, placeStops, returnStops, setStopsAside } from '../../stops';
import type { Addition, Destination, Match, FinishedDraft, TripMatch } from '../match.interface';
import { loadSequences, orderTrips } from './order-trips.service';
import { rememberAdded } from './remember-said.service';

/** The part of a match that is written under one set of locks. */
export interface Round {
  trips: TripMatch[];
  drafts: FinishedDraft[];
  additions: Addition[];
}

interface Writing {
  match: Match;
  /** By stop, for those that join a new trip. */
  sequences: Map<string, number>;
  /** The ids of each trip's stops, as the source lists them. */
  orders: Map<TripMatch, string[]>;
  onAdded(count: number): void;
}

export const destinationOf = ({ move }: FinishedDraft): Destination | undefined =>
  move === 'dropped' ? undefined : move;

const changedMeanwhile = (): ApiError =>
  new ApiError('changed_meanwhile', {
    message: 'One of these trips or stops changed meanwhile. Try again.',
  });

/** Locks the round's stored trips and then its stops, and checks that they are as matched. */
const lockAsMatched = async (
  { db }: CompanyTransaction,
  { trips, drafts }: Round,
): Promise<void> => {
  const destinations = [...trips, ...drafts.map(destinationOf)].flatMap(trip => trip?.stored ?? []);
  const statuses = new Map<string, string | null>(
    destinations.map(({ id, status }) => [id, status]),
  );
  for (const { stored } of drafts)
    if (stored.tripId) statuses.set(stored.tripId, stored.tripStatus);
  // A running trip's revision rises with every note, so only its stops are compared.
  const revisions = new Map(
    destinations
      .filter(({ status }) => status === 'available')
      .map(({ id, revision }) => [id, revision]),
  );
  if (statuses.size + drafts.length === 0) return;

  const lockedTrips = await db
    .selectFrom('trips')
    .select(['id', 'status', 'revision'])
    .where(isAnyOf('id', [...statuses.keys()]))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const { id, status, revision } of lockedTrips)
    if (status !== statuses.get(id) || revision !== (revisions.get(id) ?? revision))
      throw changedMeanwhile();

  const compared = ['id', 'tripId', 'status', 'shownRevision'] as const;
  const matched = drafts.map(({ stored }) => stored).sort((a, b) => (a.id < b.id ? -1 : 1));
  await inBatches(matched, async batch => {
    const lockedStops = await db
      .selectFrom('deliveries')
      .select(['returnReason', ...compared])
      .where(
        isAnyOf(
          'id',
          batch.map(({ id }) => id),
        ),
      )
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    lockedStops.forEach((stop, place) => {
      const seen = batch[place];
      if (
        compared.some(field => stop[field] !== seen?.[field]) ||
        (stop.returnReason === 'dropped') !== seen?.isDropped
      )
        throw changedMeanwhile();
    });
  });
};

const changeHeadings = async (
  tx: CompanyTransaction,
  trips: readonly TripMatch[],
): Promise<void> => {
  const changed = trips.flatMap(({ stored, incoming, changedHeading }) =>
    stored && Object.keys(changedHeading).length > 0 ? { stored, incoming, changedHeading } : [],
  );
  await updateMany(
    tx.db,
    'trips',
    changed.map(({ stored, changedHeading }) => ({ id: stored.id, ...changedHeading })),
  );
  for (const { stored, incoming, changedHeading } of changed) {
    const { vehicleId, driverId, plannedStart = stored.plannedStart } = changedHeading;
    tx.record({
      type: vehicleId || driverId !== undefined ? 'trip.reassigned' : 'trip.updated',
      subjectId: stored.id,
      subjectLabel: stored.code,
      tripId: stored.id,
      before: {
        vehicle: stored.vehiclePlate,
        driver: stored.driverName,
        plannedStart: stored.plannedStart,
      },
      after: {
        vehicle: (vehicleId ? incoming : stored).vehiclePlate,
        driver: driverId === undefined ? stored.driverName : incoming.driver || null,
        plannedStart,
      },
    });
  }
};

/** The stored trips that a stop joins or leaves, or that change as a whole. */
const rearrangedTripIds = ({ trips, drafts }: Round): string[] => {
  const moving = drafts.filter(({ move }) => move);
  const joined = [...trips, ...moving.map(destinationOf)].flatMap(trip => trip?.stored?.id ?? []);
  return [...new Set([...joined, ...moving.flatMap(({ stored }) => stored.tripId ?? [])])];
};

const dropStops = async (
  tx: CompanyTransaction,
  drafts: readonly FinishedDraft[],
): Promise<void> => {
  const dropped = drafts.filter(({ move }) => move === 'dropped').map(({ stored }) => stored);
  for (const [tripId, stops] of groupBy(dropped, stop => stop.tripId)) {
    const ids = stops.map(({ id }) => id);
    await (tripId ? returnStops(tx, tripId, ids, 'dropped') : setStopsAside(tx, ids, 'dropped'));
  }
};

/** The trips that gain goods, but for a new one that was counted whole as it was read. */
const tripsToCount = ({ trips, drafts }: Round): string[] => {
  const joined = trips
    .filter(
      trip => trip.joiningCount > 0 && (trip.stored || trip.isFollower || !trip.incoming.code),
    )
    .map(({ id }) => id);
  const ofDrafts = drafts.map(draft =>
    draft.move ? destinationOf(draft)?.id : draft.gainsGoods && draft.stored.tripId,
  );
  return [...new Set([...joined, ...ofDrafts])].flatMap(id => id || []);
};

export const writeRound = async (
  tx: CompanyTransaction,
  round: Round,
  { match, sequences, orders, onAdded }: Writing,
): Promise<void> => {
  await lockAsMatched(tx, round);
  await changeHeadings(tx, round.trips);
  await changeStops(
    tx,
    round.drafts.flatMap(({ edit }) => edit ?? []),
    { source: 'file' },
  );

  const tripIds = rearrangedTripIds(round);
  // A stop joins a stored trip at its end, and `orderTrips` then finds its place.
  const ends = new Map<string, number>();
  for (const { tripId, sequence } of await loadSequences(tx, tripIds)) ends.set(tripId, sequence);
  const joinedIds = new Set<string>();
  const join = (id: string, tripId: string) => {
    const sequence = sequences.get(id) ?? (ends.get(tripId) ?? 0) + 1;
    ends.set(tripId, sequence);
    if (!sequences.has(id)) joinedIds.add(id);
    return { id, tripId, sequence };
  };

  await dropStops(tx, round.drafts);
  await placeStops(
    tx,
    round.drafts.flatMap(draft => {
      const tripId = destinationOf(draft)?.id;
      return tripId ? join(draft.stored.id, tripId) : [];
    }),
  );
  const newStops = round.additions.map(({ id, trip, match: { stop, arriving = [] } }) => {
    const pin = match.knownPinOf(stop);
    const created = trip.id && !trip.stored && !trip.isFollower ? trip.values : undefined;
    return {
      id,
      tripId: trip.id ?? undefined,
      sequence: trip.id ? join(id, trip.id).sequence : undefined,
      plannedAt: trip.id ? created?.plannedStart : trip.given.plannedStart,
      tripDriverId: created?.driverId,
      fields: pin ? { ...stop, lat: pin.lat, lng: pin.lng } : stop,
      invoices: arriving.map(({ invoice }) => invoice),
    };
  });
  await insertStops(tx, newStops, async (start, end) => {
    await rememberAdded(tx, round.additions.slice(start, end));
    onAdded(end);
  });
  await refuseOverfullTrips(tx, tripsToCount(round));
  await orderTrips(tx, tripIds, { orders, joinedIds });
};
