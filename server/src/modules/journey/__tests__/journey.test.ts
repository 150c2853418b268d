import { randomUUID } from 'node:crypto';
import { closeDeviations } from '@haulnote/contract/deviations/deviation.route';
import { exportJourneyEvents, listJourneyEvents } from '@haulnote/contract/journey/journey.route';
import { linesOf } from '@haulnote/contract/journey/logbook-lines.rule';
import { getOwnLogbook } from '@haulnote/contract/journey/own-logbook.route';
import { correctLogbook } from '@haulnote/contract/journey/logbook.route';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { startedAgo } from '../../../../../test/support/driving-day';
import { officeActions } from '../../../../../test/support/office-actions';
import { report } from '../../../../../test/support/points';
import { serverForSuite } from '../../../../../test/support/suite';
import { drivingWatchJob } from '../driving-watch.service';

const server = await serverForSuite();
const { db } = server.services;

const onTheRoadFor = async (minutes, { stops = 0, ...settings } = {}) => {
  const carrier = await createCarrier(server, settings);
  const breaches = async () =>
    (await carrier.deviations()).filter(({ kind }) => kind.endsWith('_breach'));
  /** Runs the job as it would five minutes on. */
  const watch = async () => {
    await db
      .updateTable('drivingWatches')
      .set({ checkAt: sql`check_at - interval '5 minutes'` })
      .where('driverId', '=', carrier.driver.id)
      .execute();
    const attempt = { stopping: new AbortController().signal };
    await Promise.all([
      drivingWatchJob.run(server.services, undefined, attempt),
      drivingWatchJob.run(server.services, undefined, attempt),
    ]);
  };
  const day = await startedAgo(carrier, minutes, { stops });
  const correct = async (minute, type, fields = {}) => {
    const event = { id: randomUUID(), tripId: day.trip.id, type, at: day.at(minute) };
    const body = { ...event, reason: 'By the tachograph', ...fields };
    await carrier.admin.call(correctLogbook, { params: carrier.driver, body });
    return body;
  };
  const lines = async () => linesOf(await carrier.driver.call(getOwnLogbook));
  return { ...carrier, ...day, breaches, watch, correct, lines };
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
  expect(await breaches()).toMatchObject([
    {
      kind: 'possible_breach',
      occurredAt: at(330),
      closedAt: null,
      context: { unrecordedSince: at(0) },
    },
  ]);

  await log([390, 'rest'], [110, 'driving_start'], [100, 'waiting']);
  expect(await breaches()).toMatchObject([
    { id, kind: 'driving_breach', figure: '380', occurredAt: at(340), closedAt: null },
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

test('a pause pairs with no other driver’s driving start', async () => {
  const { admin, trip, log, at, addDriver, changeTrip } = await onTheRoadFor(200);
  await log([0, 'meal_break'], [65, 'driving_start'], [70, 'driving_end']);
  const relief = await addDriver();
  await changeTrip(trip, { driverId: relief.id });
  await relief.log(trip, { at: at(20) });
  const { rows } = await admin.call(listJourneyEvents, { query: { type: 'meal_break' } });
  expect(rows).toMatchObject([{ minutes: 65 }]);
});

test('a breach is raised for hours driven up to a cancellation', async () => {
  const { trip, changeTrip, log, at, breaches, watch } = await onTheRoadFor(340);
  await log([0, 'driving_start']);
  await changeTrip(trip, { status: 'cancelled' });
  await watch();
  expect(await breaches()).toMatchObject([{ occurredAt: at(330), closedAt: null }]);
});

test('a trip that is given away by mistake and comes straight back stops no clock', async () => {
  const { trip, driver, addDriver, changeTrip, log, lines } = await onTheRoadFor(100);
  await log([0, 'driving_start']);
  await changeTrip(trip, { driverId: (await addDriver()).id });
  expect(await lines()).toMatchObject([{ isOngoing: false }, { source: 'trip_lost' }]);
  await changeTrip(trip, { driverId: driver.id });
  expect(await lines()).toMatchObject([{ isOngoing: true }]);
});

test('a saved note restarts the driving clock with no tap', async () => {
  const { driver, trip, log, at, breaches, watch } = await onTheRoadFor(400, { stops: 1 });
  await log([0, 'driving_start'], [100, 'unloading']);
  await driver.note(trip.deliveries[0], { createdAt: at(130) });
  await watch();
  expect(await breaches()).toMatchObject([{ occurredAt: at(360) }]);
});

test('the office’s corrections withdraw and raise a breach, and every original stays', async () => {
  const { admin, trip, log, at, correct, breaches, readTrip, auditOf } = await onTheRoadFor(500);
  await log([0, 'driving_start'], [400, 'driving_end']);
  const [{ id }] = await breaches();

  const meal = await correct(200, 'meal_break');
  await correct(240, 'driving_start');
  expect(await breaches()).toMatchObject([{ id, context: { disproved: true } }]);

  const wait = await correct(200, 'waiting', { replacesId: meal.id, reason: 'It was a queue' });
  expect(await breaches()).toMatchObject([{ id, figure: '360', closedAt: null }]);
  expect(await auditOf(wait)).toMatchObject([
    {
      action: 'journey_event.corrected',
      changes: { journeyType: { from: 'meal_break', to: 'waiting' }, reason: { to: wait.reason } },
    },
  ]);

  await correct(200, 'waiting', { replacesId: wait.id, isRemoval: true, reason: 'Wrong driver' });
  expect(await breaches()).toMatchObject([{ id, figure: '400', occurredAt: at(330) }]);
  expect((await readTrip(trip)).journeyEvents.map(event => event.at)).toEqual(
    [0, 240, 400].map(at),
  );
  const { rows } = await admin.call(listJourneyEvents);
  expect(rows.map(row => `${row.type} ${row.minutes} ${row.struckBy?.reason}`).sort()).toEqual([
    'driving_end null undefined',
    'driving_start 160 undefined',
    'driving_start 240 undefined',
    'meal_break null It was a queue',
    'waiting null Wrong driver',
  ]);
});

test('a correction raises a breach in a lawful day of weeks ago', async () => {
  const { driver, trip, log, at, correct, lines, breaches, auditOf } = await onTheRoadFor(30_000);
  await log([0, 'driving_start'], [300, 'driving_end']);
  const [, end] = await lines();
  await driver.end(trip, { at: at(300) });
  const moved = await correct(345, 'driving_end', { replacesId: end.id });
  expect(await auditOf(moved)).toMatchObject([{ changes: { journeyType: { to: 'driving_end' } } }]);
  expect(await breaches()).toMatchObject([{ figure: '345', occurredAt: at(330) }]);
});

test('a repeated correction is stored once, and of two for one event the second is refused', async () => {
  const { log, correct, lines } = await onTheRoadFor(100);
  await log([0, 'driving_start']);
  const [{ id: replacesId }] = await lines();
  const results = await Promise.allSettled(
    [10, 20].map(minute => correct(minute, 'driving_start', { replacesId })),
  );
  expect(results.find(({ reason }) => reason).reason.message).toContain('edit_conflict');
  await correct(0, 'driving_start', results.find(({ value }) => value).value);
  expect(await lines()).toHaveLength(2);
});

test('a correction needs a reason, a possible time, and the driver’s own trip and event', async () => {
  const { addTrip, addDriver, correct, lines } = await onTheRoadFor(100);
  const others = await addTrip({ driverId: (await addDriver()).id });
  for (const [minute, fields, problem] of [
    [10, { reason: ' ' }, '"reason":"required"'],
    [200, {}, '"at":"in_future"'],
    [-1500, {}, '"at":"long_before_trip"'],
    [10, { tripId: others.id }, '"tripId":"unknown"'],
    [10, { replacesId: randomUUID() }, '"replacesId":"unknown"'],
    [10, { isRemoval: true }, '"replacesId":"unknown"'],
  ])
    await expect(correct(minute, 'rest', fields)).rejects.toThrow(problem);
  expect(await lines()).toEqual([]);
});

const minutesOf = (lines, type) =>
  lines.filter(line => line.type === type).reduce((sum, { minutes }) => sum + minutes, 0);

test('a plain day of eight stops and no extra tap is half driving, and breaks no limit', async () => {
  const { driver, trip, log, at, lines, breaches, watch } = await onTheRoadFor(520, { stops: 8 });
  await log([0, 'driving_start']);
  for (const [hour, stop] of trip.deliveries.entries()) {
    const [arrivedAt, createdAt] = [at(hour * 60 + 30), at(hour * 60 + 60)];
    const hasSignal = hour < 4;
    if (hasSignal) await report(driver, trip, { lat: stop.lat, lng: stop.lng, at: arrivedAt });
    const arrival = hasSignal
      ? { arrivedAt: createdAt, arrivalSource: 'note' }
      : { arrivedAt, arrivalSource: 'positions' };
    await driver.note(stop, { ...arrival, createdAt });
  }
  await log([500, 'driving_end']);
  await driver.end(trip, { at: at(500) });
  await watch();
  const day = await lines();
  expect([minutesOf(day, 'driving_start'), minutesOf(day, 'unloading')]).toEqual([260, 240]);
  expect(await breaches()).toEqual([]);
});

test.each([
  [
    'unlocked only to write each note',
    [0],
    { kind: 'possible_breach', context: { untimedStops: 2 } },
  ],
  ['seen coming to each stop', [2, 0], { kind: 'driving_breach' }],
])('a long day with a phone that is %s', async (_, minutesBefore, verdict) => {
  const { driver, trip, log, at, breaches, watch } = await onTheRoadFor(400, { stops: 2 });
  await log([0, 'driving_start']);
  for (const [index, stop] of trip.deliveries.entries()) {
    const minute = 170 * (index + 1);
    for (const before of minutesBefore)
      await report(driver, trip, {
        lat: stop.lat + before / 100,
        lng: stop.lng,
        at: at(minute - before),
      });
    await driver.note(stop, { createdAt: at(minute + 2) });
  }
  await log([360, 'driving_end']);
  await watch();
  expect(await breaches()).toMatchObject([{ ...verdict, figure: '356' }]);
});

test('a possible breach that the office closed is raised again once it is certain', async () => {
  const { admin, log, breaches, watch } = await onTheRoadFor(400);
  await log([0, 'driving_start']);
  await watch();
  await admin.call(closeDeviations, { body: { deviations: await breaches(), comment: '' } });
  await log([390, 'waiting']);
  await log([395, 'rest']);
  const [certain, possible] = (await breaches()).sort((a, b) => a.kind.localeCompare(b.kind));
  expect(certain).toMatchObject({ kind: 'driving_breach', figure: '390', closedAt: null });
  expect([possible.kind, possible.context.disproved]).toEqual(['possible_breach', undefined]);
});

test('the office’s end of a silent trip proves no breach, and the driver’s own does', async () => {
  const { admin, driver, trip, log, at, breaches, watch } = await onTheRoadFor(500);
  await log([0, 'driving_start']);
  await officeActions(admin.call).end(trip, 0, { end: { odometer: 12_080, at: at(400) } });
  await watch();
  expect(await breaches()).toMatchObject([{ kind: 'possible_breach', figure: '400' }]);
  await driver.end(trip, { at: at(350) });
  await watch();
  expect(await breaches()).toMatchObject([{ kind: 'driving_breach', figure: '350' }]);
});

test('a phone that comes back after the office ended its trip keeps its stops and its own end', async () => {
  const { admin, driver, trip, log, at, lines, breaches, watch } = await onTheRoadFor(500, {
    stops: 2,
  });
  await log([0, 'driving_start']);
  await officeActions(admin.call).end(trip, 0, { end: { odometer: 12_080, at: at(60) } });
  const visit = (stop, from, to) =>
    driver.note(stop, { arrivedAt: at(from), createdAt: at(to) }).catch(() => 'kept as late');
  await visit(trip.deliveries[0], 100, 200);
  await visit(trip.deliveries[1], 300, 400);
  expect((await lines()).map(({ minutes }) => minutes)).toEqual([100, 100, 100, 100, null]);

  await driver.end(trip, { at: at(430) });
  await watch();
  expect((await lines()).map(({ minutes }) => minutes)).toEqual([100, 100, 100, 100, 30, null]);
  expect(await breaches()).toEqual([]);
});

test('a delivery that the office records starts no driving', async () => {
  const { admin, trip, log, at, lines, breaches, watch } = await onTheRoadFor(500, { stops: 1 });
  await log([0, 'driving_start'], [60, 'waiting']);
  await officeActions(admin.call).record(trip.deliveries[0], { createdAt: at(90) });
  await log([480, 'driving_end']);
  await watch();
  expect((await lines()).map(({ minutes }) => minutes)).toEqual([60, 420, null]);
  expect(await breaches()).toEqual([]);
});
