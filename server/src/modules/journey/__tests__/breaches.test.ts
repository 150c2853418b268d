import { closeDeviations } from '@haulnote/contract/deviations/deviation.route';
import { expect, test } from 'vitest';
import { startedAgo } from '../../../../../test/support/driving-day';
import { officeActions } from '../../../../../test/support/office-actions';
import { report } from '../../../../../test/support/points';
import { serverForSuite } from '../../../../../test/support/suite';
import { onTheRoadFor } from './logged-day';

const server = await serverForSuite();

test('a day that syncs late raises one deviation for each breach', async () => {
  const { log, at, breaches, watch } = await onTheRoadFor(server, 700);
  await log([0, 'driving_start'], [340, 'waiting'], [350, 'driving_start'], [400, 'unloading']);
  await log([620, 'driving_end']);
  await watch();
  expect((await breaches()).sort((a, b) => a.figure - b.figure)).toMatchObject([
    { figure: '390', occurredAt: at(330), context: { rule: 'break', limitMinutes: 330 } },
    { figure: '620', occurredAt: at(600), context: { rule: 'daily_work', limitMinutes: 600 } },
  ]);
});

test('a lawful day that syncs late, event by event, raises nothing', async () => {
  const { log, breaches, watch } = await onTheRoadFor(server, 500);
  await log([0, 'driving_start'], [300, 'meal_break'], [360, 'driving_start']);
  await watch();
  expect(await breaches()).toEqual([]);
});

test('a driver still at the wheel is flagged once; late events move the breach, then withdraw it', async () => {
  const { log, at, breaches, watch } = await onTheRoadFor(server, 400);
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
  const { log, breaches, watch } = await onTheRoadFor(server, 400);
  await log([0, 'driving_start']);
  await watch();
  const [{ id }] = await breaches();
  await log([100, 'fuel_stop'], [110, 'driving_start'], [390, 'rest']);
  const standing = await breaches();
  expect(standing).toMatchObject([{ id, figure: '380', closedAt: null }]);
  expect(standing[0].context).toEqual({ rule: 'break', limitMinutes: 330 });
});

test('a trip’s end that syncs late withdraws a breach raised in the silence', async () => {
  const { driver, trip, log, at, breaches, watch } = await onTheRoadFor(server, 400);
  await log([0, 'driving_start']);
  await watch();
  await driver.end(trip, { at: at(120) });
  await watch();
  expect(await breaches()).toMatchObject([{ context: { disproved: true } }]);
});

test('cancelling a trip leaves its breach standing, until the driver’s own record disproves it', async () => {
  const { trip, changeTrip, log, breaches, watch } = await onTheRoadFor(server, 400);
  await log([0, 'driving_start']);
  await watch();
  await changeTrip(trip, { status: 'cancelled' });
  await watch();
  expect(await breaches()).toMatchObject([{ closedAt: null }]);
  await expect(log([200, 'rest'])).rejects.toThrow('trip_cancelled');
  expect(await breaches()).toMatchObject([{ context: { disproved: true } }]);
});

test('a breach that only a trip’s end proves is raised even if the next trip syncs right behind', async () => {
  const { trip, log, at, breaches, ...carrier } = await onTheRoadFor(server, 1200);
  await log([0, 'driving_start']);
  await carrier.driver.end(trip, { at: at(345) });
  await (await startedAgo(carrier, 10)).log([0, 'driving_start']);
  expect(await breaches()).toMatchObject([{ tripId: trip.id, figure: '345' }]);
});

test('the company’s preset decides, across trips', async () => {
  const figuresUnder = async drivingRules => {
    const { trip, log, at, breaches, ...carrier } = await onTheRoadFor(server, 310, {
      drivingRules,
    });
    await log([0, 'driving_start']);
    await carrier.driver.end(trip, { at: at(200) });
    await (await startedAgo(carrier, 105)).log([0, 'driving_start'], [100, 'rest']);
    return (await breaches()).map(({ figure }) => figure);
  };
  expect(await Promise.all(['eu', 'brazil', 'none'].map(figuresUnder))).toEqual([['300'], [], []]);
});

test('a phone whose clock jumps ahead invents no hours', async () => {
  const { log, breaches } = await onTheRoadFor(server, 60);
  await log([0, 'driving_start'], [900, 'rest']);
  expect(await breaches()).toEqual([]);
});

test('a breach is raised for hours driven up to a cancellation', async () => {
  const { trip, changeTrip, log, at, breaches, watch } = await onTheRoadFor(server, 340);
  await log([0, 'driving_start']);
  await changeTrip(trip, { status: 'cancelled' });
  await watch();
  expect(await breaches()).toMatchObject([{ occurredAt: at(330), closedAt: null }]);
});

test('a trip that is given away by mistake and comes straight back stops no clock', async () => {
  const { trip, driver, addDriver, changeTrip, log, lines } = await onTheRoadFor(server, 100);
  await log([0, 'driving_start']);
  await changeTrip(trip, { driverId: (await addDriver()).id });
  expect(await lines()).toMatchObject([{ isOngoing: false }, { source: 'trip_lost' }]);
  await changeTrip(trip, { driverId: driver.id });
  expect(await lines()).toMatchObject([{ isOngoing: true }]);
});

test('a saved note restarts the driving clock with no tap', async () => {
  const { driver, trip, log, at, breaches, watch } = await onTheRoadFor(server, 400, { stops: 1 });
  await log([0, 'driving_start'], [100, 'unloading']);
  await driver.note(trip.deliveries[0], { createdAt: at(130) });
  await watch();
  expect(await breaches()).toMatchObject([{ occurredAt: at(360) }]);
});

const minutesOf = (lines, type) =>
  lines.filter(line => line.type === type).reduce((sum, { minutes }) => sum + minutes, 0);

test('a plain day of eight stops and no extra tap is half driving, and breaks no limit', async () => {
  const { driver, trip, log, at, lines, breaches, watch } = await onTheRoadFor(server, 520, {
    stops: 8,
  });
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
  const { driver, trip, log, at, breaches, watch } = await onTheRoadFor(server, 400, { stops: 2 });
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
  const { admin, log, breaches, watch } = await onTheRoadFor(server, 400);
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
  const { admin, driver, trip, log, at, breaches, watch } = await onTheRoadFor(server, 500);
  await log([0, 'driving_start']);
  await officeActions(admin.call).end(trip, 0, { end: { odometer: 12_080, at: at(400) } });
  await watch();
  expect(await breaches()).toMatchObject([{ kind: 'possible_breach', figure: '400' }]);
  await driver.end(trip, { at: at(350) });
  await watch();
  expect(await breaches()).toMatchObject([{ kind: 'driving_breach', figure: '350' }]);
});

test('a phone that comes back after the office ended its trip keeps its stops and its own end', async () => {
  const { admin, driver, trip, log, at, lines, breaches, watch } = await onTheRoadFor(server, 500, {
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
  const { admin, trip, log, at, lines, breaches, watch } = await onTheRoadFor(server, 500, {
    stops: 1,
  });
  await log([0, 'driving_start'], [60, 'waiting']);
  await officeActions(admin.call).record(trip.deliveries[0], { createdAt: at(90) });
  await log([480, 'driving_end']);
  await watch();
  expect((await lines()).map(({ minutes }) => minutes)).toEqual([60, 420, null]);
  expect(await breaches()).toEqual([]);
});
