import { closeDeviation } from '@haulnote/contract/deviations/deviation.route';
import { TIMING_KINDS } from '@haulnote/contract/deviations/deviation.schema';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { minutesFromNow } from '../../../../../test/support/points';
import { serverForSuite } from '../../../../../test/support/suite';
import { watchTiming } from '../timing-watch.service';
import { DEPOT, onTheRoad, windowOf } from './on-the-road';

const server = await serverForSuite();

/** Watches as if these minutes had gone by, in two processes at once. */
const watch = async ({ deviations }, minutes = 0) => {
  const now = Date.now() + minutes * 60_000;
  await Promise.all([watchTiming(server.services, now), watchTiming(server.services, now)]);
  return (await deviations()).filter(({ kind }) => TIMING_KINDS.includes(kind));
};

const statesOf = rows =>
  rows.map(({ kind, closedAt }) => `${kind} ${closedAt ? 'closed' : 'open'}`).sort();

test('a window at risk closes itself when the driver goes there next', async () => {
  const road = await onTheRoad(server, [{}, {}, { window: windowOf(-60, 55) }]);
  await road.seeAt(DEPOT, 0);
  expect(await watch(road)).toMatchObject([
    { kind: 'window_at_risk', deliveryId: road.stops[2].id, figure: '27', closedAt: null },
  ]);

  await road.driver.tap(road.stops[2], { type: 'next' });
  expect(await watch(road)).toMatchObject([{ closedAt: expect.any(String), closedBy: null }]);
});

test('a risk becomes a miss, which an offline phone’s earlier arrival disproves', async () => {
  const road = await onTheRoad(server, [{ window: windowOf(-60, 5) }]);
  await road.seeAt(DEPOT, 0);
  expect(statesOf(await watch(road))).toEqual(['window_at_risk open']);
  expect(statesOf(await watch(road, 10))).toEqual(['window_at_risk closed', 'window_missed open']);

  await road.driver.tap(road.stops[0]);
  expect(statesOf(await watch(road, 11))).toEqual([
    'window_at_risk closed',
    'window_missed closed',
  ]);
});

test('a long wait grows, is raised once though an operator closes it, and ends with the note', async () => {
  const road = await onTheRoad(server);
  await road.driver.tap(road.stops[0], { at: minutesFromNow(-59.5) });
  expect(await watch(road, -1)).toEqual([]);
  const [wait] = await watch(road, 1);
  expect(wait).toMatchObject({
    kind: 'long_wait',
    figure: '61',
    context: { arrivalSource: 'tap' },
  });

  await road.admin.call(closeDeviation, { params: wait, body: { comment: 'Called the dock' } });
  expect(await watch(road, 100)).toMatchObject([{ figure: '160', context: { endedAt: null } }]);

  await road.driver.note(road.stops[0]);
  expect(await watch(road, 101)).toMatchObject([
    { figure: '160', closedBy: road.admin.id, context: { endedAt: expect.any(String) } },
  ]);
});

test('a late start names the vehicle’s driver, and closes at the start or the cancellation', async () => {
  const carrier = await createCarrier(server);
  const planned = (minutes, fields) =>
    carrier.addTrip({ plannedStart: minutesFromNow(minutes), ...fields });
  const [started, cancelled] = [await planned(-45), await planned(-45, { driverId: null })];
  await Promise.all([planned(-20), planned(-3000)]);

  const late = { kind: 'late_start', figure: '46', driverId: carrier.driver.id, closedAt: null };
  expect(await watch(carrier)).toMatchObject([late, late]);

  await carrier.driver.start(started);
  await carrier.changeTrip(cancelled, { status: 'cancelled' });
  expect(statesOf(await watch(carrier))).toEqual(['late_start closed', 'late_start closed']);
});

const addLateTrips = async ({ companyId, vehicle, driver }, length) => {
  const trips = Array.from({ length }, (_, n) => ({
    companyId,
    code: `F-${n}`,
    vehicleId: vehicle.id,
    driverId: driver.id,
    plannedStart: minutesFromNow(-90),
  }));
  await server.services.db.insertInto('trips').values(trips).execute();
  return trips;
};

test('every trip of a fleet too large to check in the server’s own process is checked once', async () => {
  const carrier = await createCarrier(server);
  const trips = await addLateTrips(carrier, 250);
  expect(statesOf(await watch(carrier))).toEqual(trips.map(() => 'late_start open'));
});

test('a large fleet’s check reads each trip in its turn, and leaves the rest at a shutdown', async () => {
  const carrier = await createCarrier(server);
  const { db } = server.services;
  const relief = await carrier.addDriver();
  const late = await addLateTrips(carrier, 250);
  const change = (trips, fields) =>
    db
      .updateTable('trips')
      .set(fields)
      .where(
        'code',
        'in',
        trips.map(({ code }) => code),
      )
      .where('companyId', '=', carrier.companyId)
      .execute();

  const shutdown = new AbortController();
  const checked = [];
  const run = async (task, input, { companyId }) => {
    if (companyId !== carrier.companyId) return;
    await change(late.slice(0, 50), { status: 'cancelled', closedAt: minutesFromNow(0) });
    await change(late.slice(50), { driverId: relief.id });
    await task.run(input, { ...server.services, companyId });
    checked.push(...input.tripIds);
    if (checked.length === 200) shutdown.abort();
  };
  await watchTiming({ ...server.services, tasks: { run } }, Date.now(), {
    stopping: shutdown.signal,
  });

  expect(checked).toHaveLength(200);
  const raised = await db
    .selectFrom('deviations')
    .innerJoin('trips', 'trips.id', 'tripId')
    .select(['status', 'deviations.driverId'])
    .distinct()
    .where('tripId', 'in', checked)
    .execute();
  expect(raised).toEqual([{ status: 'available', driverId: relief.id }]);
});

test('a shutdown during a pause starts no further check', async () => {
  await addLateTrips(await createCarrier(server), 250);
  const shutdown = new AbortController();
  let runs = 0;
  const run = async () => {
    runs++;
    setImmediate(() => shutdown.abort());
  };
  await watchTiming({ ...server.services, tasks: { run } }, Date.now(), {
    spreadMs: 1,
    stopping: shutdown.signal,
  });
  expect(runs).toBe(1);
});
