import { getTripSituation } from '@haulnote/contract/arrivals/situation.route';
import { randomUUID } from 'node:crypto';
import { updateSite } from '@haulnote/contract/customers/site.route';
import { getOwnLogbook } from '@haulnote/contract/journey/own-logbook.route';
import { periodsOf } from '@haulnote/contract/journey/logbook.rule';
import { createProblemReport } from '@haulnote/contract/problems/problem-report.route';
import { expect, test } from 'vitest';
import { minutesFromNow } from '../../../../../test/support/points';
import { serverForSuite } from '../../../../../test/support/suite';
import { loadTripResult } from '../../erp/trip-result.query';
import { applyLatePositions } from '../late-positions.service';
import { learnPaces } from '../pace.service';
import { watchTiming } from '../timing-watch.service';
import { DEPOT, minutesBetween, onTheRoad, windowOf } from './on-the-road';

const server = await serverForSuite();
const { db } = server.services;

const setHours = (admin, { siteId }, from, to) =>
  admin.call(updateSite, {
    params: { id: siteId },
    body: {
      from: { receivingHours: [] },
      to: { receivingHours: [{ days: [0, 1, 2, 3, 4, 5, 6], from, to }] },
    },
  });

test('a note says how its arrival is known, and late positions correct any but a tap', async () => {
  const { driver, stops, trip, seeAt, readTrip } = await onTheRoad(server, [{}, {}, {}, {}]);
  const [tappedAt, openedAt] = [minutesFromNow(-200), minutesFromNow(-32)];
  await driver.tap(stops[0], { at: tappedAt });
  await driver.note(stops[0], { createdAt: minutesFromNow(-120) });
  const seenAt = await seeAt(stops[1], -100);
  const opening = { arrivalSource: 'note', arrivedAt: minutesFromNow(-62) };
  await driver.note(stops[1], { ...opening, createdAt: minutesFromNow(-60) });
  await driver.note(stops[2], { ...opening, arrivedAt: openedAt, createdAt: minutesFromNow(-30) });
  await driver.note(stops[3]);

  const arrivals = [
    { arrivedAt: tappedAt, arrivalSource: 'tap' },
    { arrivedAt: seenAt, arrivalSource: 'positions' },
    { arrivedAt: openedAt, arrivalSource: 'note' },
    { arrivedAt: null, arrivalSource: null },
  ];
  expect((await readTrip(trip)).deliveries).toMatchObject(
    arrivals.map(arrival => ({ ...arrival, notes: [arrival] })),
  );

  await seeAt(stops[0], -220);
  await seeAt(DEPOT, -90);
  const [backAt, lateAt] = [await seeAt(stops[1], -70), await seeAt(stops[2], -50)];
  await applyLatePositions(server.services);
  const { deliveries, revision } = await readTrip(trip);
  expect(deliveries).toMatchObject([
    arrivals[0],
    { arrivedAt: backAt, arrivalSource: 'positions' },
    { arrivedAt: lateAt, arrivalSource: 'positions' },
    arrivals[3],
  ]);
  await applyLatePositions(server.services);
  expect((await readTrip(trip)).revision).toBe(revision);
  await expect(db.updateTable('deliveryNotes').set({ arrivedAt: null }).execute()).rejects.toThrow(
    'never changed',
  );
});

test('SQL can sum the time at stops, and tell which visits met their window or their site’s hours', async () => {
  const window = windowOf(-240, -150);
  const { driver, admin, stops, trip } = await onTheRoad(server, [
    { window },
    { window },
    {},
    {},
    {},
  ]);
  await setHours(admin, stops[2], '06:00', '18:00');
  await setHours(admin, stops[3], '05:00', '06:00');
  for (const [index, stop] of stops.entries()) {
    const arrivedAt = minutesFromNow(-160 + 30 * index);
    const createdAt = new Date(Date.parse(arrivedAt) + 1_200_000).toISOString();
    await driver.note(stop, { arrivedAt, createdAt });
  }

  const visits = await db
    .selectFrom('deliveryNotes')
    .select(['secondsAtStop', 'isOnTime'])
    .where('tripId', '=', trip.id)
    .orderBy('createdAt')
    .execute();
  expect(visits).toEqual(
    [true, false, true, false, null].map(isOnTime => ({ secondsAtStop: 1200, isOnTime })),
  );
});

test('a tap puts the trip at the stop and in the logbook, until it is taken back', async () => {
  const { driver, stops, trip, situation } = await onTheRoad(server);
  const logged = async () =>
    periodsOf(await driver.call(getOwnLogbook), Date.now()).map(({ type }) => type);
  const at = minutesFromNow(-160);
  await driver.log(trip, { at: minutesFromNow(-240) });
  await driver.tap(stops[1], { at });

  expect(await situation()).toMatchObject({
    atStop: { customerName: 'Customer 2', since: at, source: 'tap' },
    stops: [
      { customerName: 'Customer 2', noEtaReason: 'arrived' },
      { customerName: 'Customer 1', stopsAhead: 1, noEtaReason: null },
      { customerName: 'Customer 3', stopsAhead: 2, noEtaReason: null },
    ],
  });
  expect(await logged()).toEqual(['driving_start', 'unloading']);

  await driver.tap(stops[1], { type: 'not_arrived' });
  expect((await situation()).atStop).toBeNull();
  expect(await logged()).toEqual(['driving_start']);

  await driver.note(stops[0], { arrivedAt: minutesFromNow(-20) });
  expect(await logged()).toEqual(['driving_start', 'unloading', 'driving_start']);
});

test('positions put the trip at a stop, unless the driver was passing or setting out', async () => {
  const { stops, seeAt, situation } = await onTheRoad(server);
  const since = await seeAt(stops[0], -40);
  expect((await situation()).atStop).toBeNull();
  await seeAt(stops[0], -38);
  expect((await situation()).atStop).toMatchObject({ since, source: 'positions' });

  await seeAt(stops[0], -10, { beforeNavigation: true });
  expect((await situation()).atStop).toBeNull();
});

test('a breakdown withholds the expected times until it is over', async () => {
  const { driver, trip, seeAt, situation } = await onTheRoad(server, [{}]);
  const at = await seeAt(DEPOT, 0);
  const reasonAfter = async (isOver: boolean) => {
    const body = { id: randomUUID(), tripId: trip.id, type: 'breakdown', isOver, at, ...DEPOT };
    await driver.call(createProblemReport, { body });
    return (await situation()).stops[0].noEtaReason;
  };
  expect([await reasonAfter(false), await reasonAfter(true)]).toEqual(['held_up', null]);
});

test('a former driver’s tap is kept, but moves nothing and raises nothing', async () => {
  const { driver, stops, trip, addDriver, changeTrip, situation, deviations } =
    await onTheRoad(server);
  await driver.tap(stops[2]);
  await changeTrip(trip, { driverId: (await addDriver()).id });
  const before = await deviations();

  expect(await driver.tap(stops[1])).toMatchObject({ flag: 'after_reassignment' });
  expect((await situation()).atStop).toBeNull();
  expect(await deviations()).toEqual(before);
});

test('the driver’s choice comes first and an attempted stop last, in what an ERP reads', async () => {
  const { driver, stops, trip, companyId } = await onTheRoad(server);
  await driver.tap(stops[2], { type: 'next' });
  await driver.note(stops[0], { outcome: 'attempted', occurrenceCode: '46' });

  const [first, second, third] = (await loadTripResult(db, companyId, trip.id)).deliveries;
  expect(minutesBetween(minutesFromNow(0), third.eta.from)).toBeGreaterThan(10);
  expect(third.eta.to < second.eta.to && second.eta.to < first.eta.to).toBe(true);
});

test('expected times and their deviations leave the revision alone, while new hours raise it', async () => {
  const { admin, trip, stops, seeAt, situation, readTrip, deviations } = await onTheRoad(server, [
    {},
    { window: windowOf(-60, 10) },
  ]);
  const { revision } = await readTrip(trip);
  expect((await situation()).stops[0].noEtaReason).toBe('old_position');

  await seeAt(DEPOT, 0);
  await watchTiming(server.services);
  expect((await situation()).stops[0].eta).not.toBeNull();
  expect(await deviations()).toContainEqual(expect.objectContaining({ kind: 'window_at_risk' }));
  expect((await readTrip(trip)).revision).toBe(revision);

  await setHours(admin, stops[0], '16:00', '18:00');
  expect((await readTrip(trip)).revision).toBe(revision + 1);
  const [{ eta, window }] = (await situation()).stops;
  expect(eta.from).toBe(window.from);
});

test('a company’s own slow stops put its expected times later', async () => {
  const together = Array.from({ length: 24 }, () => DEPOT);
  const { driver, stops, situation } = await onTheRoad(server, together);
  for (const [index, stop] of stops.slice(0, 21).entries())
    await driver.note(stop, { createdAt: minutesFromNow(50 * (index - 21)) });
  await driver.deliver(stops[21]);
  const minutesToLast = ({ stops: [, last] }) => minutesBetween(minutesFromNow(0), last.eta.from);

  const assumed = await situation();
  await db.deleteFrom('companyPaces').execute();
  await learnPaces(server.services);
  const learned = await situation();

  expect([assumed.isPaceLearned, learned.isPaceLearned]).toEqual([false, true]);
  expect(minutesToLast(assumed)).toBeLessThan(5);
  expect(minutesToLast(learned)).toBeGreaterThan(43);
});

test('the first trip after a pause sets out on the learned pace', async () => {
  const together = Array.from({ length: 22 }, () => DEPOT);
  const { admin, driver, trip, stops, addTrip } = await onTheRoad(server, together);
  for (const [index, stop] of stops.entries())
    await driver.deliver(stop, { createdAt: minutesFromNow(50 * (index - 21)) });
  await driver.end(trip);
  const next = await addTrip();
  await db.deleteFrom('companyPaces').execute();
  await learnPaces(server.services);

  await driver.start(next);
  const { situation } = await admin.call(getTripSituation, { params: next });
  expect(situation.isPaceLearned).toBe(true);
});
