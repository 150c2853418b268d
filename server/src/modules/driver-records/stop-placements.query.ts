import { sql } from 'kysely';
import type { Transaction } from '../../core/transaction';
import { isOfferedTo, wasOfferedTo } from '../trips';

/** The trips on which the driver has or had this stop, the likeliest first. */
export const findTripsWithStop = async (
  { db, actor }: Transaction,
  deliveryId: string,
): Promise<{ id: string }[]> => {
  const { rows } = await sql<{ id: string }>`
    select trips.id from (
      select trip_id, 'infinity' as left_at from deliveries where id = ${deliveryId}
      union all select trip_id, left_at from former_stops where delivery_id = ${deliveryId}
    ) placements join trips on trips.id = placements.trip_id
    where ${isOfferedTo(actor.id)} or ${wasOfferedTo(actor.id)}
    order by trips.status = 'available', left_at desc`.execute(db);
  return rows;
};
