import type { ReturnReason } from '@haulnote/contract/deliveries/delivery.schema';
import { sql } from 'kysely';
import { isAnyOf, NOW } from '../../core/database/database';
import { updateMany } from '../../core/database/update-many';
import type { CompanyTransaction } from '../../core/transaction';
import { recordForEachTrip } from './stop-events.service';
import type { Placement } from './stop.interface';

/** Takes pending stops off a locked trip. A stop is never deleted: a phone may hold evidence for it. */
export const returnStops = async (
  tx: CompanyTransaction,
  tripId: string,
  deliveryIds: readonly string[],
  returnReason: ReturnReason,
): Promise<void> => {
  if (deliveryIds.length === 0) return;
  await tx.db
    .updateTable('deliveries')
    .set({ tripId: null, returnReason, returnedAt: NOW })
    .where('tripId', '=', tripId)
    .where('status', '=', 'pending')
    .where(isAnyOf('id', deliveryIds))
    .execute();
  tx.record({
    type: 'stops.returned',
    subjectId: tripId,
    tripId,
    stopIds: deliveryIds,
    after: { returnReason },
  });
};

/** Takes locked stops off whatever trips they are on. */
export const setStopsAside = async (
  { db }: CompanyTransaction,
  ids: readonly string[],
  returnReason: ReturnReason,
): Promise<void> => {
  await db
    .updateTable('deliveries')
    .set({ tripId: null, returnReason, returnedAt: NOW })
    .where(isAnyOf('id', ids))
    .execute();
};

/** Drops a locked, pending stop whose goods have all gone to another. */
export const dropEmptiedStop = async (
  tx: CompanyTransaction,
  stop: { id: string; tripId: string | null },
): Promise<void> => {
  if (stop.tripId) return returnStops(tx, stop.tripId, [stop.id], 'dropped');
  await setStopsAside(tx, [stop.id], 'dropped');
  recordForEachTrip(tx, 'stops.returned', [stop]);
};

/** Puts locked stops on locked, open trips. */
export const placeStops = async (
  tx: CompanyTransaction,
  stops: readonly (Placement & { id: string })[],
): Promise<void> => {
  const changes = stops.map(({ id, tripId, sequence }) => ({
    id,
    tripId,
    sequence,
    returnReason: null,
  }));
  await updateMany(tx.db, 'deliveries', changes);
  recordForEachTrip(tx, 'stops.placed', stops);
};

/** Gives stops other numbers on their locked trips. */
export const renumberStops = async (
  tx: CompanyTransaction,
  stops: readonly { id: string; sequence: number }[],
): Promise<void> =>
  recordForEachTrip(
    tx,
    'stops.renumbered',
    await updateMany(tx.db, 'deliveries', stops, ['tripId']),
  );

/** Numbers a locked trip's stops from 1, in their order. */
export const closeSequenceGaps = async (tx: CompanyTransaction, tripId: string): Promise<void> => {
  const { rows } = await sql<{ id: string; tripId: string }>`
    update deliveries set sequence = place
    from (select id, row_number() over (order by sequence, entry) as place from deliveries where trip_id = ${tripId}) ranked
    where deliveries.id = ranked.id and sequence <> place
    returning deliveries.id, trip_id`.execute(tx.db);
  recordForEachTrip(tx, 'stops.renumbered', rows);
};
