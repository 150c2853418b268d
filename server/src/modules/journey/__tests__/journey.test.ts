import { exportJourneyEvents, listJourneyEvents } from '@haulnote/contract/journey/journey.route';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { startedAgo } from '../../../../../test/support/driving-day';
import { serverForSuite } from '../../../../../test/support/suite';
import { drivingWatchJob } from '../driving-watch.service';

const server = await serverForSuite();
const { db } = server.services;

const onTheRoadFor = async (minutes, settings?) => {
  const carrier = await createCarrier(server, settings);
  const breaches = async () =>
    (await carrier.deviations()).filter(({ kind }) => kind === 'driving_breach');
  /** Runs the job as it would five minutes on. */
  const watch = async () => {
    await db
      .updateTable('drivingWatches')
      .set({ checkAt: sql`check_at - interval '5 minutes'` })
      .where('driverId', '=', carrier.driver.id)
      .execute();
    await Promise.all([drivingWatchJob.run(server.services), drivingWatchJob.run(server.services)]);
  };
  return { ...carrier, ...(await startedAgo(carrier, minutes, { stops: 0 })), breaches, watch };
};

test('a day that syncs late raises one deviation for each breach', async () => {
  const { log, at, breaches, watch } = await onTheRoadFor(700);
  await log([0, 'driving_start'], [340, 'waiting'], [350, 'driving_start'], [400, 'unloading']);
  await log([620, 'driving_end']);
  await watch();
  expect((await breaches()).sort((a, b) => a.figure - b.figure)).toMatchObject([
    { figure: '390', occurredAt: at(330), context: { rule: 'break', limitMinutes: 330 } },
    { figure: '620', occurredAt: at(600), context: { rule: 'daily_work', limitMinutes: 600 } },
  ]);
});

test('a lawful day that syncs late, event by event, raises nothing', async () => {
  const { log, breaches, watch } = await onTheRoadFor(500);
  await log([0, 'driving_start'], [300, 'meal_break'], [360, 'driving_start']);
  await watch();
  expect(await breaches()).toEqual([]);
});

test('a driver still at the wheel is flagged once; late events move the breach, then withdraw it', async () => {
  const { log, at, breaches, watch } = await onTheRoadFor(400);
  await log([0, 'driving_start']);
  await watch();
  await watch();
  const [{ id }] = await breaches();
  expect(await breaches()).toMatchObject([{ occurredAt: at(330), closedAt: null }]);

  await log([390, 'rest'], [110, 'driving_start'], [100, 'waiting']);
  expect(await breaches()).toMatchObject([
    { id, figure: '380', occurredAt: at(340), closedAt: null },
  ]);

  await log([200, 'rest'], [240, 'driving_start']);
  await watch();
  expect(await breaches()).toMatchObject([
    { id, closedAt: expect.any(String), closedBy: null, context: { disproved: true } },
  ]);
});

test('a breach that a half-synced day seemed to disprove comes back as the same deviation', async () => {
  const { log, breaches, watch } = await onTheRoadFor(400);
  await log([0, 'driving_start']);
  await watch();
  const [{ id }] = await breaches();
  await log([100, 'fuel_stop'], [110, 'driving_start'], [390, 'rest']);
  const standing = await breaches();
  expect(standing).toMatchObject([{ id, figure: '380', closedAt: null }]);
  expect(standing[0].context).toEqual({ rule: 'break', limitMinutes: 330 });
});

test('a trip’s end that syncs late withdraws a breach raised in the silence', async () => {
  const { driver, trip, log, at, breaches, watch } = await onTheRoadFor(400);
  await log([0, 'driving_start']);
  await watch();
  await driver.end(trip, { at: at(120) });
  await watch();
  expect(await breaches()).toMatchObject([{ context: { disproved: true } }]);
});

test('cancelling a trip leaves its breach standing, until the driver’s own record disproves it', async () => {
  const { trip, changeTrip, log, breaches, watch } = await onTheRoadFor(400);
  await log([0, 'driving_start']);
  await watch();
  await changeTrip(trip, { status: 'cancelled' });
  await watch();
  expect(await breaches()).toMatchObject([{ closedAt: null }]);
  await expect(log([200, 'rest'])).rejects.toThrow('trip_cancelled');
  expect(await breaches()).toMatchObject([{ context: { disproved: true } }]);
});

test('a breach that only a trip’s end proves is raised even if the next trip syncs right behind', async () => {
  const { trip, log, at, breaches, ...carrier } = await onTheRoadFor(1200);
  await log([0, 'driving_start']);
  await carrier.driver.end(trip, { at: at(345) });
  await (await startedAgo(carrier, 10)).log([0, 'driving_start']);
  expect(await breaches()).toMatchObject([{ tripId: trip.id, figure: '345' }]);
});

test('the company’s preset decides, across trips', async () => {
  const figuresUnder = async drivingRules => {
    const { trip, log, at, breaches, ...carrier } = await onTheRoadFor(310, { drivingRules });
    await log([0, 'driving_start']);
    await carrier.driver.end(trip, { at: at(200) });
    await (await startedAgo(carrier, 105)).log([0, 'driving_start'], [100, 'rest']);
    return (await breaches()).map(({ figure }) => figure);
  };
  expect(await Promise.all(['eu', 'brazil', 'none'].map(figuresUnder))).toEqual([['300'], [], []]);
});

test('a phone whose clock jumps ahead invents no hours', async () => {
  const { log, breaches } = await onTheRoadFor(60);
  await log([0, 'driving_start'], [900, 'rest']);
  expect(await breaches()).toEqual([]);
});

test('the list and its export pair a pause with a driving start that the filters hide', async () => {
  const { admin, log } = await onTheRoadFor(200);
  await log([0, 'driving_start'], [60, 'rest'], [105, 'driving_start'], [150, 'rest']);
  const query = { type: 'rest' };
  expect((await admin.call(listJourneyEvents, { query })).rows).toMatchObject([
    { minutes: null, driverName: 'Davi Moreira' },
    { minutes: 45, tripCode: 'T-1' },
  ]);
  const csv = await (await admin.fetch(exportJourneyEvents, { query })).text();
  expect(csv.trim().split('\r\n').slice(2)).toEqual([expect.stringContaining(',Rest,45,')]);
  expect((await admin.call(listJourneyEvents, { query: { to: '2020-01-01' } })).rows).toEqual([]);
  expect((await (await createCarrier(server)).admin.call(listJourneyEvents)).rows).toEqual([]);
});
