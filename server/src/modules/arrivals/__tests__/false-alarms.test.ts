import { createStopTap } from '@haulnote/contract/arrivals/arrival.route';
import { updateSite } from '@haulnote/contract/customers/site.route';
import { listWorstDeviations } from '@haulnote/contract/deviations/deviation.route';
import { TIMING_KINDS } from '@haulnote/contract/deviations/deviation.schema';
import { PHONE_TIME_HEADER } from '@haulnote/contract/trips/record.schema';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { minutesFromNow } from '../../../../../test/support/points';
import { stopTapBody } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';
import { watchTiming } from '../timing-watch.service';
import { DEPOT, minutesBetween, onTheRoad, windowOf } from './on-the-road';

const server = await serverForSuite();

/** As in "long_wait 2", with the stop's number. */
const describeAll = (rows, stops) =>
  rows
    .filter(({ kind, closedAt }) => TIMING_KINDS.includes(kind) && !closedAt)
    .map(({ kind, deliveryId }) => `${kind} ${stops.findIndex(({ id }) => id === deliveryId) + 1}`)
    .sort();

const alarmsOn = async ({ deviations, stops }, inMinutes = 0) => {
  await watchTiming(server.services, Date.now() + inMinutes * 60_000);
  return describeAll(await deviations(), stops);
};

test('“Arrived” before a drive is no wait, on the board or on the proof', async () => {
  const road = await onTheRoad(server);
  const { driver, stops, seeAt, situation } = road;
  const tappedAt = minutesFromNow(-150);
  await driver.tap(stops[0], { at: tappedAt });
  await seeAt(DEPOT, -149, { beforeNavigation: true });
  await seeAt({ ...DEPOT, lat: DEPOT.lat + 0.03 }, -60);
  expect((await situation()).atStop).toBeNull();

  const arrivedAt = await seeAt(stops[0], -10);
  await seeAt(stops[0], -8);
  expect((await situation()).atStop).toMatchObject({ since: arrivedAt, source: 'positions' });
  expect(await alarmsOn(road)).toEqual([]);

  await driver.note(stops[0], { arrivedAt: tappedAt, arrivalSource: 'tap' });
  const [visited] = (await road.readTrip(road.trip)).deliveries;
  expect(visited).toMatchObject({ arrivedAt, arrivalSource: 'positions' });
});

test('“Arrived” holds in a queue that is far from the pin, and through a stray position', async () => {
  const road = await onTheRoad(server);
  const { driver, stops, seeAt } = road;
  const queue = { lat: stops[0].lat - 0.012, lng: stops[0].lng };
  const arrivedAt = minutesFromNow(-150);
  await driver.tap(stops[0], { at: arrivedAt });
  await seeAt(queue, -149);
  await seeAt(DEPOT, -90);
  await seeAt(queue, -5);
  expect(await alarmsOn(road)).toEqual(['long_wait 1']);

  await driver.note(stops[0], { arrivedAt, arrivalSource: 'tap' });
  const [visited] = (await road.readTrip(road.trip)).deliveries;
  expect(visited).toMatchObject({ arrivedAt, arrivalSource: 'tap' });
});

test('a phone whose clock is three hours behind has not waited for three hours', async () => {
  const road = await onTheRoad(server);
  const headers = { ...road.driver.headers, [PHONE_TIME_HEADER]: minutesFromNow(-180) };
  const body = stopTapBody(road.stops[0], { at: minutesFromNow(-185) });
  await createApiClient(server.url, headers).call(createStopTap, { body });

  expect(minutesBetween((await road.situation()).atStop.since, minutesFromNow(0))).toBe(5);
  expect(await alarmsOn(road)).toEqual([]);
});

test('a driver who came early waits too long only an hour after the window opens', async () => {
  const road = await onTheRoad(server, [{ window: windowOf(-50, 120) }]);
  await road.driver.tap(road.stops[0], { at: minutesFromNow(-200) });
  expect(await alarmsOn(road)).toEqual([]);
  expect(await alarmsOn(road, 11)).toEqual(['long_wait 1']);
});

test('a visit that could not deliver meets its window, unless it came before the opening', async () => {
  const window = windowOf(-120, -30);
  const road = await onTheRoad(server, [{ window }, { window }]);
  const attempt = { outcome: 'attempted', occurrenceCode: '46' };
  await road.driver.note(road.stops[0], { ...attempt, createdAt: minutesFromNow(-150) });
  await road.driver.note(road.stops[1], { ...attempt, createdAt: minutesFromNow(-60) });
  expect(await alarmsOn(road)).toEqual(['window_missed 1']);
});

test('a trip of several days misses today’s receiving hours only for today’s stops', async () => {
  const around = [1, -1, 3, -3].map(degrees => ({ lat: DEPOT.lat + degrees }));
  const road = await onTheRoad(server, around);
  const receivingHours = [{ days: [0, 1, 2, 3, 4, 5, 6], from: '06:00', to: '18:00' }];
  for (const { siteId: id } of road.stops)
    await road.admin.call(updateSite, {
      params: { id },
      body: { from: { receivingHours: [] }, to: { receivingHours } },
    });
  expect(await alarmsOn(road, 8 * 60)).toEqual(['window_missed 1', 'window_missed 2']);
});

test('the board lists the first of the windows that one delay endangers', async () => {
  const road = await onTheRoad(
    server,
    [3, 1, 2].map(minutes => ({ window: windowOf(-60, minutes) })),
  );
  await road.seeAt(DEPOT, 0);
  expect(await alarmsOn(road)).toHaveLength(3);
  const { rows: listed } = await road.admin.call(listWorstDeviations);
  expect(describeAll(listed, road.stops)).toEqual(['window_at_risk 2']);
});
