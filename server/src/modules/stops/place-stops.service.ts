import type { DeliveryStatus, ReturnReason } from '@haulnote/contract/deliveries/delivery.schema';
import { sql } from 'kysely';
import { isAnyOf, NOW } from '../../core/database/database';
import { updateMany } from '../../core/database/update-many';
import type { CompanyTransaction } from '../../core/transaction';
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
  tx.touchTrip(tripId);
  tx.announce('returned-stops');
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

/** Puts locked stops on locked, open trips, or gives them other numbers there. */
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
  stops.forEach(({ tripId }) => tx.touchTrip(tripId));
};

/** Numbers a locked trip's stops from 1, in their order. */
export const closeSequenceGaps = async (
  { db }: CompanyTransaction,
  tripId: string,
): Promise<void> => {
  await sql`
    update deliveries set sequence = place
    from (select id, row_number() over (order by sequence) as place from deliveries where trip_id = ${tripId}) ranked
    where deliveries.id = ranked.id and sequence <> place`.execute(db);
};

export const setStopStatus = async (
  { db }: CompanyTransaction,
  id: string,
  status: DeliveryStatus,
): Promise<void> => {
  await db.updateTable('deliveries').set({ status }).where('id', '=', id).execute();
};
