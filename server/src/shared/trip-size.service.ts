import {
  isTooMuchForTrip,
  sumGoods,
  TRIP_SIZE_MESSAGE,
  type GoodsCount,
} from '@haulnote/contract/planning/trip-size.rule';
import { sql } from 'kysely';
import { isAnyOf, type Database } from '../core/database/database';
import { ApiError } from '../core/http/api-error';
import type { CompanyTransaction } from '../core/transaction';

const countGoodsBy = async (
  db: Database,
  column: 'id' | 'tripId',
  ids: readonly string[],
): Promise<(GoodsCount & { id: string })[]> => {
  if (ids.length === 0) return [];
  const { rows } = await sql<GoodsCount & { id: string }>`
    select ${sql.ref(column)} as id, count(*) as invoices, sum(jsonb_array_length(invoice -> 'items')) as items
    from deliveries, jsonb_array_elements(
      (select invoices from stop_revisions where delivery_id = deliveries.id and number = shown_revision)
    ) invoice
    where ${isAnyOf(column, ids)} group by 1`.execute(db);
  return rows;
};

/** Counts the goods of any of the stops that it was loaded for. */
export type GoodsCounter = (stopIds: readonly string[]) => GoodsCount;

export const loadGoodsCounter = async (
  db: Database,
  stopIds: readonly string[],
): Promise<GoodsCounter> => {
  const countOf = new Map((await countGoodsBy(db, 'id', stopIds)).map(row => [row.id, row]));
  return ids => sumGoods(ids.flatMap(id => countOf.get(id) ?? []));
};

export const refuseTooManyGoods = (trips: readonly GoodsCount[]): void => {
  if (trips.some(isTooMuchForTrip)) throw new ApiError('trip_full', { message: TRIP_SIZE_MESSAGE });
};

/** Call it after planning more goods on these locked trips. What a driver's record adds is never refused. */
export const refuseOverfullTrips = async (
  { db }: CompanyTransaction,
  tripIds: readonly string[],
): Promise<void> => refuseTooManyGoods(await countGoodsBy(db, 'tripId', tripIds));
