import type { BoardFigures } from '@haulnote/contract/board/board.schema';
import { toWallTime } from '@haulnote/contract/core/company-time.util';
import type { Outcome } from '@haulnote/contract/deliveries/note.schema';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { withinDays } from '../../core/database/filters';
import { loadCompany } from '../company';

/** A stop or a trip counts on the day on which the driver recorded it, however late it was synced. */
export const loadFigures = async (db: Database, companyId: string): Promise<BoardFigures> => {
  const { timeZone } = await loadCompany(db, companyId);
  const day = toWallTime(Date.now(), timeZone).slice(0, 10);
  const isToday = (column: string): Expression<SqlBool> =>
    withinDays(column, { from: day, to: day }, timeZone);
  const isOurs = sql`company_id = ${companyId}`;
  const countTrips = (which: Expression<unknown>): RawBuilder<number> =>
    sql`(select count(*) from trips where ${isOurs} and ${which})`;
  const countStops = (outcome: Outcome): RawBuilder<number> =>
    sql`(select count(*) from delivery_notes
      where ${isOurs} and flag is null and outcome = ${outcome} and ${isToday('createdAt')})`;

  const figures = await db
    .selectNoFrom([
      countTrips(sql`status = 'in_progress'`).as('tripsInProgress'),
      countTrips(
        sql`status = 'available' and ${withinDays('plannedStart', { to: day }, timeZone)}`,
      ).as('tripsToStart'),
      countTrips(sql`status = 'finished' and ${isToday('endedAt')}`).as('tripsFinished'),
      sql<number>`(select count(*) from deliveries where status = 'pending'
        and trip_id = any(array(select id from trips where ${isOurs} and status = 'in_progress')))`.as(
        'stopsLeft',
      ),
      countStops('delivered').as('delivered'),
      countStops('partial').as('partial'),
      countStops('refused').as('refused'),
      sql<BoardFigures['has']>`json_build_object(
        'vehicle', exists (select from vehicles where ${isOurs}),
        'driver', exists (select from accounts where ${isOurs} and role = 'driver'),
        'trip', exists (select from trips where ${isOurs}))`.as('has'),
    ])
    .executeTakeFirstOrThrow();
  return { day, ...figures };
};
