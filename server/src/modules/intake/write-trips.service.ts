import { randomUUID } from 'node:crypto';
import type { TripChoice } from '@haulnote/contract/imports/import.schema';
import { isAnyOf } from '../../core/database/database';
import { insertMany } from '../../core/database/insert-many';
import { lockName } from '../../core/database/lock-name';
import type { CompanyTransaction } from '../../core/transaction';
import { insertStops } from '../stops';
import { refuseTakenCode } from '../trips';
import {
  hasWrites,
  matchTrips,
  type Intake,
  type Match,
  type TripMatch,
} from './match-trips.service';
import { mendStops, type Mend, type PlacedMatch } from './mend-stops.service';

/**
 * A match that stays true until the commit. A company's imports take turns, and only the trips
 * that change are locked, so that the drivers of the others never wait.
 */
export const matchAndLock = async (tx: CompanyTransaction, intake: Intake): Promise<Match> => {
  const { db, companyId } = tx;
  await lockName(db, `intake:${companyId}`);
  const locked = new Set<string>();
  for (;;) {
    const match = await matchTrips(db, intake);
    const unlocked = match.trips
      .filter(hasWrites)
      .flatMap(({ stored, stops }) => [stored?.id, ...stops.map(stop => stop.stored?.tripId)])
      .flatMap(id => (id && !locked.has(id) ? id : []));
    if (unlocked.length === 0) return match;
    await db
      .selectFrom('trips')
      .select('id')
      .where(isAnyOf('id', unlocked))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    unlocked.forEach(id => locked.add(id));
  }
};

/** An operator may give several parts of an import one code. */
const joinByCode = (parts: readonly TripMatch[]): (TripMatch & { id: string })[] => {
  const trips = new Map<string | undefined, TripMatch & { id: string }>();
  for (const part of parts) {
    const trip = trips.get(part.values.code) ?? {
      ...part,
      id: part.stored?.id ?? randomUUID(),
      stops: [],
    };
    trip.stops.push(...part.stops);
    trips.set(part.values.code, trip);
  }
  return [...trips.values()];
};

/** Writes a locked match that is ready, and gives the id of each trip that it changed. */
export const writeMatch = async (
  tx: CompanyTransaction,
  match: Match,
  onProgress?: (share: number) => void,
): Promise<string[]> => {
  const trips = joinByCode(match.trips.filter(hasWrites));
  const tripRows = trips
    .filter(({ stored }) => !stored)
    .map(({ id, values }) => {
      const { code, vehicleId, driverId = null, plannedStart } = values as Required<TripChoice>;
      return { id, companyId: tx.companyId, code, vehicleId, driverId, plannedStart };
    });
  if (tripRows.length > 0)
    await insertMany(tx.db, 'trips', tripRows).execute().catch(refuseTakenCode);

  const ends = await tx.db
    .selectFrom('deliveries')
    .select(eb => ['tripId', eb.fn.max('sequence').as('last')])
    .where(
      isAnyOf(
        'tripId',
        trips.flatMap(({ stored }) => stored?.id ?? []),
      ),
    )
    .groupBy('tripId')
    .execute();
  const lastSequences = new Map(ends.map(({ tripId, last }) => [tripId, last]));
  const placed = trips.flatMap(({ id: tripId, stops }) => {
    let last = lastSequences.get(tripId) ?? 0;
    return stops
      .filter(({ action }) => action !== 'kept')
      .map(({ stop, stored, invoices, sources }): PlacedMatch => {
        const pin = match.knownPinOf(stop);
        return {
          stop,
          stored,
          invoices,
          sources,
          tripId,
          fields: pin ? { ...stop, lat: pin.lat, lng: pin.lng } : stop,
          sequence: stored?.tripId === tripId ? stored.sequence : ++last,
        };
      });
  });

  await mendStops(
    tx,
    placed.filter((change): change is Mend => change.stored !== undefined),
  );
  const additions = placed
    .filter(({ stored }) => !stored)
    .map(({ fields, tripId, sequence, sources, invoices }) => ({
      fields,
      tripId,
      sequence,
      sources,
      invoices: invoices.map(({ invoice }) => invoice),
    }));
  await insertStops(tx, additions, written => onProgress?.(written / additions.length));
  return trips.map(({ id }) => id);
};
