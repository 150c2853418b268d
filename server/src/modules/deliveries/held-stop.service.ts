import type { NoteFlag } from '@haulnote/contract/trips/record.schema';
import { sql, type Selectable } from 'kysely';
import type { DeliveriesTable } from '../../core/database/tables';
import { notFound } from '../../core/http/api-error';
import type { Work } from '../../core/work';
import { holdStartedTrip, type HeldTrip } from '../../shared/records/held-trip.service';
import { isOfferedTo, wasOfferedTo } from '../../shared/trips/trip-access.query';

export interface HeldStop {
  trip: HeldTrip;
  delivery: Selectable<DeliveriesTable>;
  lateFlag: NoteFlag | null;
}

/** Locks a stop and the trip on which the driver had it, which it may since have left. */
export const holdStop = async (
  work: Work,
  deliveryId: string,
  namedTripId?: string,
): Promise<HeldStop> => {
  const { rows } = await sql<{ id: string }>`
    select trips.id from (
      select trip_id, 'infinity' as left_at from deliveries where id = ${deliveryId}
      union all select trip_id, left_at from former_stops where delivery_id = ${deliveryId}
    ) placements join trips on trips.id = placements.trip_id
    where ${isOfferedTo(work.actor.id)} or ${wasOfferedTo(work.actor.id)}
    order by trips.status = 'available', left_at desc`.execute(work.db);
  const placement = rows.find(({ id }) => id === (namedTripId ?? id));
  if (!placement) throw notFound();

  const trip = await holdStartedTrip(work, placement.id);
  const delivery = await work.db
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
