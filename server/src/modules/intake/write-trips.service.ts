import { randomUUID } from 'node:crypto';
import type { Place } from '@haulnote/contract/core/place.util';
import type { TripChoice } from '@haulnote/contract/imports/import.schema';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import { sql } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import { insertMany } from '../../core/database/insert-many';
import { lockName } from '../../core/database/lock-name';
import { ApiError } from '../../core/http/api-error';
import type { CompanyTransaction } from '../../core/transaction';
import { storePins } from '../address-book';
import { ensureCustomers, insertDeliveries } from '../stops';
import { refuseTakenCode } from '../trips';
import { storedPlaceKeyOf, type StopMatch } from './match-stops';
import {
  hasWrites,
  matchTrips,
  type Intake,
  type Match,
  type TripMatch,
} from './match-trips.service';
import { mendInvoices } from './mend-invoices.service';
import type { StoredStop } from './stored-plan.query';

type Placed = Omit<StopMatch, 'action'> & Place & { tripId: string; sequence: number };

type Update = Placed & { stored: StoredStop };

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

const updateStops = async (tx: CompanyTransaction, updates: readonly Update[]): Promise<void> => {
  if (updates.length === 0) return;
  const customerIds = await ensureCustomers(
    tx,
    updates.map(({ stop }) => stop.customer),
  );
  const rows = updates.map(({ stop, stored, tripId, sequence, lat, lng, sources }) => ({
    id: stored.id,
    formerTripId: stored.tripId,
    tripId,
    sequence,
    customerId: customerIds.get(customerIdentityOf(stop.customer)) as string,
    addressText: stop.addressText,
    keepsPin: lat === null && storedPlaceKeyOf(stored) === stop.key,
    lat,
    lng,
    sources: { ...stored.sources, ...sources },
  }));
  const { numAffectedRows } = await sql`
    update deliveries set
      trip_id = "tripId", sequence = mended.sequence, customer_id = "customerId", address_text = "addressText",
      lat = case when "keepsPin" then deliveries.lat else mended.lat end,
      lng = case when "keepsPin" then deliveries.lng else mended.lng end,
      sources = mended.sources, return_reason = null, edited_at = now()
    from json_to_recordset(${JSON.stringify(rows)}) mended (
      id uuid, "formerTripId" uuid, "tripId" uuid, sequence int, "customerId" uuid, "addressText" text,
      "keepsPin" bool, lat float8, lng float8, sources jsonb)
    where deliveries.id = mended.id and status = 'pending' and trip_id is not distinct from "formerTripId"
  `.execute(tx.db);
  // A stop on no trip has no trip to lock.
  if (Number(numAffectedRows) < rows.length)
    throw new ApiError('changed_meanwhile', {
      message: 'One of these stops was planned meanwhile. Try again.',
    });

  await mendInvoices(tx, updates);
  await storePins(tx, rows, { isConfirmed: false });
  for (const { tripId, formerTripId } of rows)
    [tripId, formerTripId ?? tripId].forEach(tx.touchTrip);
  tx.announce('returned-stops');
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
      .map(({ stop, stored, invoices, sources }): Placed => {
        const { lat, lng } = match.knownPinOf(stop) ?? stop;
        return {
          stop,
          stored,
          invoices,
          sources,
          tripId,
          lat,
          lng,
          sequence: stored?.tripId === tripId ? stored.sequence : ++last,
        };
      });
  });

  await updateStops(
    tx,
    placed.filter((change): change is Update => change.stored !== undefined),
  );
  const additions = placed
    .filter(({ stored }) => !stored)
    .map(({ stop: { customer, addressText }, tripId, sequence, lat, lng, sources, invoices }) => ({
      customer,
      addressText,
      tripId,
      sequence,
      lat,
      lng,
      sources,
      invoices: invoices.map(({ invoice }) => invoice),
    }));
  await insertDeliveries(tx, additions, written => onProgress?.(written / additions.length));
  return trips.map(({ id }) => id);
};
