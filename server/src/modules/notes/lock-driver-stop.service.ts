import type { NoteFlag } from '@haulnote/contract/trips/record.schema';
import { sql, type Selectable } from 'kysely';
import type { DeliveriesTable } from '../../core/database/tables';
import { notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { lockStartedTrip, type LockedDriverTrip } from '../driver-records';
import { isOfferedTo, wasOfferedTo } from '../trips';

export interface LockedDriverStop {
  trip: LockedDriverTrip;
  delivery: Selectable<DeliveriesTable>;
  lateFlag: NoteFlag | null;
}

/** Locks a stop and the trip on which the driver had it, which it may since have left. */
export const lockDriverStop = async (
  tx: Transaction,
  deliveryId: string,
  namedTripId?: string,
): Promise<LockedDriverStop> => {
  const { rows } = await sql<{ id: string }>`
    select trips.id from (
      select trip_id, 'infinity' as left_at from deliveries where id = ${deliveryId}
      union all select trip_id, left_at from former_stops where delivery_id = ${deliveryId}
    ) placements join trips on trips.id = placements.trip_id
    where ${isOfferedTo(tx.actor.id)} or ${wasOfferedTo(tx.actor.id)}
    order by trips.status = 'available', left_at desc`.execute(tx.db);
  const placement = rows.find(({ id }) => id === (namedTripId ?? id));
  if (!placement) throw notFound();

  const trip = await lockStartedTrip(tx, placement.id);
  const delivery = await tx.db
    .selectFrom('deliveries')
    .selectAll()
    .where('id', '=', deliveryId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return {
    trip,
    delivery,
    lateFlag: trip.lateFlag ?? (delivery.tripId === trip.id ? null : 'after_removal'),
  };
};
