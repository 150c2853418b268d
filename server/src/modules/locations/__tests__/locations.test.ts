import { randomUUID } from 'node:crypto';
import { sendLocations } from '@haulnote/contract/locations/own-location.route';
import { getTripTrack } from '@haulnote/contract/locations/location.route';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { minutesFromNow, pointAt, report } from '../../../../../test/support/points';
import { connectSocket } from '../../../../../test/support/socket';
import { serverForSuite } from '../../../../../test/support/suite';
import { groupCalls } from '../../../core/database/group-calls';
import { readRetentionDays, sweepPoints } from '../retention.service';

const server = await serverForSuite({ LOCATION_RETENTION_DAYS: '30' });
const carrier = await createCarrier(server);
const { driver, admin, addTrip } = carrier;

const trackOf = trip => admin.call(getTripTrack, { params: trip });

test('shuffled, repeated and racing points are each stored once, and the marker is the newest', async () => {
  const points = Array.from({ length: 8 }, (_, index) => pointAt(index * 2 - 20));
  const calls = fc.array(fc.array(fc.constantFrom(...points), { minLength: 1 }), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(calls, async sent => {
      const trip = await addTrip({ stops: 1 });
      await Promise.all(sent.map(some => report(driver, trip, ...some)));
      const distinct = points.filter(point => sent.flat().includes(point));
      expect(await trackOf(trip)).toEqual({ points: distinct, position: distinct.at(-1) });
    }),
    { numRuns: 12 },
  );
});

test('a future-dated point neither freezes the marker nor takes it back when repeated', async () => {
  const trip = await addTrip();
  const future = pointAt(600);
  await report(driver, trip, future);
  expect(Date.parse((await trackOf(trip)).position.at)).toBeLessThanOrEqual(Date.now());
  await report(driver, trip, pointAt(0, { lat: 1 }));
  await report(driver, trip, future);
  expect((await trackOf(trip)).position.lat).toBe(1);
});

test('points from a phone whose clock is hours behind are dated by the server’s', async () => {
  const trip = await addTrip();
  const send = {
    params: trip,
    body: { points: [pointAt(-190)] },
    headers: { 'x-phone-time': minutesFromNow(-180) },
  };
  await driver.call(sendLocations, send);
  await driver.call(sendLocations, send);
  const { points } = await trackOf(trip);
  expect(points.map(({ at }) => Math.round((Date.now() - Date.parse(at)) / 60_000))).toEqual([10]);
});

test('a refused request fails none of those that share its commit', async () => {
  const trip = await addTrip();
  const colleague = await carrier.addDriver();
  const stranger = await createCarrier(server);
  const send = (who, params, points, headers?) =>
    who.attempt(sendLocations, { params, body: { points }, headers });
  const extreme = { at: '1900-01-01T00:00:00+14:00', lat: 5e-324, lng: -180 };

  const answers = await Promise.all([
    send(driver, trip, [pointAt(-1)]),
    send(colleague, trip, [pointAt(-2)]),
    send(stranger.driver, trip, [pointAt(-3)]),
    send(driver, { id: randomUUID() }, [pointAt(-4)]),
    send(driver, trip, [pointAt(-5, { lat: null })]),
    send(driver, trip, Array(1001).fill(pointAt(-6))),
    send(driver, trip, [extreme], { 'x-phone-time': '+275760-09-13T00:00:00Z' }),
    send(driver, trip, []),
    send(driver, trip, [pointAt(-7)]),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([
    200, 404, 404, 404, 400, 400, 200, 200, 200,
  ]);
  expect((await trackOf(trip)).points).toHaveLength(3);
  expect((await stranger.admin.attempt(getTripTrack, { params: trip })).status).toBe(404);
});

test('a former driver’s points are kept, but neither move the marker nor cross the new track', async () => {
  const trip = await addTrip();
  const successor = await carrier.addDriver();
  await carrier.changeTrip(trip, { driverId: successor.id });
  const [before, takeover, after] = [pointAt(-9), pointAt(-5), pointAt(-1)];
  await report(successor, trip, takeover);
  await report(driver, trip, before, after);
  expect(await trackOf(trip)).toEqual({ points: [before, takeover], position: takeover });
});

test('the Tower of the trip’s company hears its newest position, and is asked to reload nothing', async () => {
  const [own, other] = await Promise.all([createCarrier(server), createCarrier(server)]);
  const trip = await own.addTrip({ driverId: null });
  const [tower, otherTower] = await Promise.all(
    [own, other].map(company => connectSocket(server.url, company.admin)),
  );
  const newest = pointAt(-1);
  await report(own.driver, trip, pointAt(-3), newest, pointAt(-5));
  await expect
    .poll(() => tower.heard.at(-1))
    .toEqual(['positions', [{ tripId: trip.id, ...newest }]]);
  expect(otherTower.heard).toEqual([]);
});

test('callers share a commit and wait for it, and a failed one does not stop the next', async () => {
  const groups = [];
  const store = groupCalls(async (items: number[]) => {
    groups.push(items);
    if (items.includes(0)) throw new Error('connection lost');
    return items.map(item => item * 2);
  });
  await expect(Promise.any([0, 1].map(store))).rejects.toThrow();
  expect(await Promise.all([2, 3, 4].map(store))).toEqual([4, 6, 8]);
  expect(groups).toEqual([
    [0, 1],
    [2, 3, 4],
  ]);
});

test('points are deleted once they are older than the retention', async () => {
  const DAY = 24 * 60;
  const [old, recent] = await Promise.all([addTrip(), addTrip()]);
  await report(driver, old, pointAt(-31 * DAY, { lat: 1 }));
  await report(driver, recent, pointAt(-29 * DAY, { lat: 2 }));
  await server.services.pool.query(
    'update location_points set received_at = at where trip_id = any($1)',
    [[old.id, recent.id]],
  );
  await sweepPoints(server.services);
  expect(await trackOf(old)).toEqual({ points: [], position: null });
  expect(await trackOf(recent)).toMatchObject({ points: [{ lat: 2 }], position: { lat: 2 } });
  expect(() => readRetentionDays({ LOCATION_RETENTION_DAYS: '0' })).toThrow(/whole number/);
});
