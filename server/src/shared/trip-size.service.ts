import {
  isTooMuchForTrip,
  TRIP_SIZE_MESSAGE,
  type GoodsCount,
} from '@haulnote/contract/planning/trip-size.rule';
import { sql } from 'kysely';
import { isAnyOf } from '../core/database/database';
import { ApiError } from '../core/http/api-error';
import type { CompanyTransaction } from '../core/transaction';

/** Call it after planning more goods on these locked trips. What a driver's record adds is never refused. */
export const refuseOverfullTrips = async (
  { db }: CompanyTransaction,
  tripIds: readonly string[],
): Promise<void> => {
  if (tripIds.length === 0) return;
  const { rows } = await sql<GoodsCount>`
    select count(*) as invoices, sum(jsonb_array_length(invoice -> 'items')) as items
    from deliveries, jsonb_array_elements(
      (select invoices from stop_revisions where delivery_id = deliveries.id and number = shown_revision)
    ) invoice
    where ${isAnyOf('tripId', tripIds)} group by trip_id`.execute(db);
  if (rows.some(isTooMuchForTrip)) throw new ApiError('trip_full', { message: TRIP_SIZE_MESSAGE });
};
