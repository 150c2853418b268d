import { setTimeout as sleep } from 'node:timers/promises';
import { HORIZON_HOURS } from '@haulnote/contract/arrivals/expected-times.rule';
import { LONG_WAIT_MINUTES } from '@haulnote/contract/arrivals/timing.rule';
import { groupBy } from '@haulnote/contract/core/group-by.util';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { createGiveWay } from '../../core/give-way';
import type { Services } from '../../core/module';
import { shownColumn } from '../stops';
import { checkTiming, IS_RUNNING, timingCheckTask } from './timing-check.task';

interface WatchedTrip {
  id: string;
  companyId: string;
}

const TRIPS_AT_A_TIME = 100;

// A task's process is not worth its memory for a check that drivers would not notice.
const MOST_TRIPS_IN_THIS_PROCESS = 200;

const MOST_MS_PER_TRIP = 4;

const MOST_GIVING_WAY_MS = 12_000;

// The next check is due by then.
const PATIENCE_MS = 60_000;

/** The trips that could be in trouble, or were. One that is over a day late to start was not meant to. */
const findWatchedTrips = async (db: Database, at: string): Promise<WatchedTrip[]> => {
  const now = sql`${at}::timestamptz`;
  const longAgo = sql`${now} - make_interval(mins => ${LONG_WAIT_MINUTES})`;
  const { rows } = await sql<WatchedTrip>`
    select trips.id, company_id from (
      select trip_id as id from deviations where ${IS_RUNNING}
      union
      select due.id from companies, lateral (
        select id from trips
        where company_id = companies.id and status = 'available'
          and planned_start between ${now} - interval '1 day' and ${now}
        union all
        select id from trips
        where company_id = companies.id and status = 'in_progress' and (
          (select min(at) from stop_taps where trip_id = trips.id) < ${longAgo}
          or (select coalesce(max(least(created_at, received_at)), least(started_at, start_received_at))
            from delivery_notes where trip_id = trips.id) < ${longAgo}
          or (select true from deliveries
            where trip_id = trips.id and status = 'pending' and coalesce(
              ${shownColumn('windowTo')} < ${now} + make_interval(hours => ${HORIZON_HOURS}),
              (select receiving_hours is not null from sites where id = site_id))
            limit 1))
      ) due
    ) watched
    join trips using (id)`.execute(db);
  return rows;
};

/**
 * Raises the deviations of timing, keeps their minutes right, and closes those that have ceased to be true.
 * A large fleet's check is spread over `spreadMs`, since all at once it would take a core from drivers' writes.
 */
export const watchTiming = async (
  { db, live, tasks }: Pick<Services, 'db' | 'live' | 'tasks'>,
  now = Date.now(),
  { spreadMs = 0, stopping }: { spreadMs?: number; stopping?: AbortSignal } = {},
): Promise<void> => {
  const startedAt = Date.now();
  const watched = await findWatchedTrips(db, new Date(now).toISOString());
  const msPerTrip = Math.min(spreadMs / watched.length, MOST_MS_PER_TRIP);
  let dueAt = startedAt;
  let dueWithoutPausesAt = startedAt;
  // Each company takes a turn of its own, so the looks alone could fill the minute.
  const giveWay = createGiveWay(
    MOST_GIVING_WAY_MS,
    () => stopping?.aborted || Date.now() - dueWithoutPausesAt >= MOST_GIVING_WAY_MS,
  );

  const checkInTurn = async (companyId: string, tripIds: string[]): Promise<void> => {
    if (spreadMs > 0) await giveWay();
    await sleep(Math.max(0, dueAt - Date.now()));
    if (stopping?.aborted) return;
    dueAt = Date.now() + tripIds.length * msPerTrip;
    dueWithoutPausesAt += tripIds.length * msPerTrip;
    const check = { tripIds, now: now + Date.now() - startedAt };
    await tasks.run(timingCheckTask, check, {
      companyId,
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
  };

  for (const [companyId, all] of groupBy(watched, trip => trip.companyId))
    for (let start = 0; start < all.length; start += TRIPS_AT_A_TIME) {
      if (stopping?.aborted) return;
      const tripIds = all.slice(start, start + TRIPS_AT_A_TIME).map(({ id }) => id);
      await (watched.length > MOST_TRIPS_IN_THIS_PROCESS
        ? checkInTurn(companyId, tripIds)
        : checkTiming({ tripIds, now }, { db, live, companyId }));
    }
};
