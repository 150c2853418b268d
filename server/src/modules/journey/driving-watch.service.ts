import {
  readDrivingClocks,
  type DrivingClocks,
} from '@haulnote/contract/journey/driving-clock.rule';
import { DRIVING_PRESETS } from '@haulnote/contract/journey/driving-presets';
import { MINUTE_MS } from '@haulnote/contract/journey/journey.rule';
import { sql } from 'kysely';
import { NOW } from '../../core/database/database';
import type { Job } from '../../core/module';
import { transact, type CompanyTransaction } from '../../core/transaction';
import { reconcileBreaches } from './breach.service';
import { loadLogbook, type LogbookChange } from './logbook.query';

// Long enough for the rest of an offline day's events to arrive, and the pace at which a breach's figure grows.
const RECHECK_MS = 2 * MINUTE_MS;

const setWatch = async (
  { db, companyId }: CompanyTransaction,
  driverId: string,
  { current, gauges }: DrivingClocks,
): Promise<void> => {
  const dueAt = Math.min(...gauges.map(gauge => gauge.dueAt ?? Infinity));
  if (!current || dueAt === Infinity) return;
  await db
    .insertInto('drivingWatches')
    .values({
      driverId,
      companyId,
      tripId: current.tripId,
      since: new Date(current.from).toISOString(),
      checkAt: new Date(Math.max(dueAt, current.to + RECHECK_MS)).toISOString(),
    })
    .execute();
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
  const { drivingRules } = await tx.db
    .selectFrom('companies')
    .select([
      'drivingRules',
      sql`pg_advisory_xact_lock(hashtextextended(${`logbook ${driverId}`}, 0))`.as('lock'),
    ])
    .where('id', '=', tx.companyId)
    .executeTakeFirstOrThrow();
  const unsettled = await tx.db
    .deleteFrom('drivingWatches')
    .where('driverId', '=', driverId)
    .returning('since')
    .execute();
  const preset = DRIVING_PRESETS[drivingRules];
  if (!preset) return;

  const now = Date.now();
  const since = Math.min(now, ...[change, ...unsettled].map(open => Date.parse(open.since)));
  const trips = await loadLogbook(tx, { ...change, since: new Date(since).toISOString() });
  const clocks = readDrivingClocks(trips, preset, now);
  await reconcileBreaches(tx, {
    driverId,
    preset,
    since,
    tripIds: trips.map(({ id }) => id),
    cutShortTripIds: trips
      .filter(({ isRunning, endedAt }) => !isRunning && !endedAt)
      .map(({ id }) => id)
      .filter(id => upTo === 'now' || id !== change.tripId),
    breaches: clocks.breaches,
    provenUntil: upTo === 'now' ? now : (clocks.current?.from ?? now),
  });
  await setWatch(tx, driverId, clocks);
};

/** Reads only the drivers whose limit has come, however many are on the road. */
export const drivingWatchJob: Job<void> = {
  name: 'check_driving_time',
  cron: '* * * * *',
  run: async services => {
    const due = await services.db
      .selectFrom('drivingWatches')
      .selectAll()
      .where('checkAt', '<', NOW)
      .orderBy('checkAt')
      .execute();
    for (const watch of due)
      await transact(services, watch, tx => checkDrivingTime(tx, watch, 'now')).catch(err =>
        services.log.error({ err, driverId: watch.driverId }, 'driving time check failed'),
      );
  },
};
