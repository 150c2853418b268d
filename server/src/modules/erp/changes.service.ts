import type { TripChanges } from '@haulnote/contract/erp/erp.route';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { lockName } from '../../core/database/lock-name';
import { selectTripSummaries } from '../trips';

const PAGE_SIZE = 100;

// Bounds one reading, however long the ERP has stayed away.
const MOST_EVENTS_SEARCHED = 20_000;

/**
 * Moves the trips that have waited longest to the end of the feed, and says whether more may wait.
 * It sees committed events only, so one that commits later gets a later position.
 */
const placeWaitingTrips = async (db: Database, companyId: string): Promise<boolean> => {
  const { rows: waiting } = await sql<{ tripId: string; eventId: number; searched: number }>`
    select trip_id, max(id) as event_id, (sum(count(*)) over ())::int as searched
    from (
      select id, trip_id from events where company_id = ${companyId} and awaits_feed
      order by id limit ${MOST_EVENTS_SEARCHED}
    ) oldest
    group by trip_id order by min(id) limit ${PAGE_SIZE + 1}`.execute(db);
  if (waiting.length === 0) return false;

  await sql`
    with placed as (
      select *, nextval('feed_positions') as position
      from json_to_recordset(${JSON.stringify(waiting)}) as waiting ("tripId" uuid, "eventId" bigint)
    )
    update events set awaits_feed = false, feed_position = case when id = "eventId" then position end
    from placed where trip_id = "tripId" and (awaits_feed or feed_position is not null)
  `.execute(db);
  return waiting.length > PAGE_SIZE || waiting[0]?.searched === MOST_EVENTS_SEARCHED;
};

// Such a trip is about to move to the end, and would otherwise come twice.
const HAS_CHANGED_AGAIN = sql<SqlBool>`exists (
  select from events later where later.trip_id = trips.id and later.awaits_feed
)`;

/** Each trip that changed after the cursor, once, as it now stands. No change is ever passed over. */
export const readChanges = (
  database: Database,
  companyId: string,
  after: string,
): Promise<TripChanges> =>
  database.transaction().execute(async db => {
    await lockName(db, `changes:${companyId}`);
    const mayMoreWait = await placeWaitingTrips(db, companyId);
    const found = await selectTripSummaries(db, companyId)
      .innerJoin('events', 'events.tripId', 'trips.id')
      .select('feedPosition')
      .where('events.companyId', '=', companyId)
      .where('feedPosition', '>', Number(after))
      .where(eb => eb.not(HAS_CHANGED_AGAIN))
      .orderBy('feedPosition')
      .limit(PAGE_SIZE + 1)
      .execute();
    const page = found.slice(0, PAGE_SIZE);
    return {
      trips: page.map(({ feedPosition: _, ...trip }) => trip),
      cursor: String(page.at(-1)?.feedPosition ?? after),
      hasMore: found.length > PAGE_SIZE || mayMoreWait,
    };
  });
