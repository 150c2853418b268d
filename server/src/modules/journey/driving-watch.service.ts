import { setTimeout as sleep } from 'node:timers/promises';
import { judgeBreaches } from '@haulnote/contract/journey/breach.rule';
import {
  readDrivingClocks,
  type DrivingClocks,
} from '@haulnote/contract/journey/driving-clock.rule';
import { DRIVING_PRESETS } from '@haulnote/contract/journey/driving-presets';
import { MINUTE_MS } from '@haulnote/contract/journey/journey.rule';
import { marksOf } from '@haulnote/contract/journey/logbook-marks.rule';
import type { Logbook } from '@haulnote/contract/journey/logbook.schema';
import { sql } from 'kysely';
import { sideBySide } from '../../core/database/batches';
import { NOW } from '../../core/database/database';
import type { Job } from '../../core/module';
import { transact, type CompanyTransaction } from '../../core/transaction';
import { reconcileBreaches } from './breach.service';
import { loadDoubts } from './doubts.query';
import { loadLogbook } from './logbook.query';

// Long enough for the rest of an offline day's events to arrive, and the pace at which a breach's figure grows.
const RECHECK_MS = 2 * MINUTE_MS;

// Between two drivers' checks, and in all, so that a large fleet's checks leave room for its writes.
const REST_MS = 10;
const MOST_REST_MS = 8000;

/** A change to a driver's logbook, which can affect nothing before `since`. */
interface LogbookChange {
  driverId: string;
  tripId: string;
  since: string;
}

const setWatch = async (
  { db, companyId }: CompanyTransaction,
  change: LogbookChange,
  checkAt: number,
): Promise<void> => {
  await db
    .insertInto('drivingWatches')
    .values({ ...change, companyId, checkAt: new Date(checkAt).toISOString() })
    .onConflict(watched =>
      watched.column('driverId').doUpdateSet({
        since: sql`least(driving_watches.since, excluded.since)`,
        checkAt: sql`least(driving_watches.check_at, excluded.check_at)`,
      }),
    )
    .execute();
};

/** Leaves the check to the job, so that saving a note does not wait for it. */
export const checkDrivingTimeSoon = (
  tx: CompanyTransaction,
  change: LogbookChange,
): Promise<void> => setWatch(tx, change, Date.now() + RECHECK_MS);

const watchNextLimit = async (
  tx: CompanyTransaction,
  driverId: string,
  { current, gauges }: DrivingClocks,
): Promise<void> => {
  const dueAt = Math.min(...gauges.map(gauge => gauge.dueAt ?? Infinity));
  if (!current || dueAt === Infinity) return;
  const change = { driverId, tripId: current.tripId, since: new Date(current.from).toISOString() };
  await setWatch(tx, change, Math.max(dueAt, current.to + RECHECK_MS));
};

/** A logged event can displace the inferred entry just before it, so that one is open to review too. */
const settledUntil = (logbook: Logbook, changedAt: number): number => {
  const before = marksOf(logbook).findLast(({ from }) => from < changedAt);
  return before && before.source !== 'logged' ? before.from : changedAt;
};

/**
 * Flags a driver's breaches, and notes when to look again. An arriving event proves nothing about
 * the time after it, since the next may be right behind; `now` takes silence as carrying on.
 */
export const checkDrivingTime = async (
  tx: CompanyTransaction,
  change: LogbookChange,
  upTo: 'last_event' | 'now',
): Promise<void> => {
  const { driverId } = change;
  // The clocks run across trips, so a trip's lock does not cover them.
  const [{ drivingRules }, unsettled] = await sideBySide(
    tx.db
      .selectFrom('companies')
      .select([
        'drivingRules',
        sql`pg_advisory_xact_lock(hashtextextended(${`logbook ${driverId}`}, 0))`.as('lock'),
      ])
      .where('id', '=', tx.companyId)
      .executeTakeFirstOrThrow(),
    tx.db
      .deleteFrom('drivingWatches')
      .where('driverId', '=', driverId)
      .returning('since')
      .execute(),
  );
  const preset = DRIVING_PRESETS[drivingRules];
  if (!preset) return;

  const now = Date.now();
  const changedAt = Math.min(now, ...[change, ...unsettled].map(open => Date.parse(open.since)));
  const logbook = await loadLogbook(tx.db, driverId, { from: changedAt });
  const since = settledUntil(logbook, changedAt);
  const clocks = readDrivingClocks(logbook, preset, now);
  const tripIds = logbook.trips.map(({ id }) => id);
  const doubts = clocks.breaches.length > 0 && (await loadDoubts(tx.db, driverId, tripIds));
  const reconciling = reconcileBreaches(tx, {
    driverId,
    preset,
    since,
    tripIds,
    breaches: doubts ? judgeBreaches(logbook, doubts, preset, now) : [],
    provenUntil: upTo === 'now' ? now : (clocks.current?.from ?? now),
  });
  await sideBySide(reconciling, watchNextLimit(tx, driverId, clocks));
};

/** Reads only the drivers whose limit has come, however many are on the road. */
export const drivingWatchJob: Job<void> = {
  name: 'check_driving_time',
  cron: '* * * * *',
  delaySeconds: 40,
  run: async ({ db, pipeline, live, log }, _, { stopping }) => {
    const due = await db
      .selectFrom('drivingWatches')
      .selectAll()
      .where('checkAt', '<', NOW)
      .orderBy('checkAt')
      .execute();
    for (const watch of due) {
      if (stopping.aborted) return;
      await transact({ db: pipeline, live }, watch, tx => checkDrivingTime(tx, watch, 'now')).catch(
        err => log.error({ err, driverId: watch.driverId }, 'driving time check failed'),
      );
      await sleep(Math.min(REST_MS, MOST_REST_MS / due.length));
    }
  },
};
