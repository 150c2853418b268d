import { randomUUID } from 'node:crypto';
import { getStop } from '@haulnote/contract/planning/stop.route';
import { endTrip, getTrip, listTrips, startTrip } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { readingBody } from '../../../../../test/support/records';
import { connectSocket } from '../../../../../test/support/socket';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const tryStart = (driver, trip) =>
  driver.attempt(startTrip, { params: trip, body: readingBody(100) });

test('of ten racing starts by one driver, one wins', async () => {
  const { driver, addTrip } = await createCarrier(server);
  const trips = await Promise.all(Array.from({ length: 10 }, () => addTrip()));
  const answers = await Promise.all(trips.map(trip => tryStart(driver, trip)));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(answers.filter(({ body }) => body.code === 'active_trip_exists')).toHaveLength(9);
});

test('drivers of several companies who ask at once each get their own trips, in order', async () => {
  const carriers = await Promise.all([1, 2, 3].map(() => createCarrier(server)));
  const plan = ({ addTrip }, day) => addTrip({ plannedStart: `2027-01-${day}T10:00:00.000Z` });
  const [later, earlier, other] = [
    await plan(carriers[0], 19),
    await plan(carriers[0], 18),
    await plan(carriers[1], 18),
  ];
  const lists = await Promise.all(
    [...carriers, ...carriers].map(({ driver }) => driver.call(listTrips)),
  );
  const expected = [[earlier.id, later.id], [other.id], []];
  expect(lists.map(list => list.map(({ id }) => id))).toEqual([...expected, ...expected]);
});

test('a vehicle’s trip is offered to its drivers alone, and the first start claims it', async () => {
  const carrier = await createCarrier(server);
  const drivers = [carrier.driver, await carrier.addDriver()];
  const stranger = await carrier.addDriver({ defaultVehicleId: null });
  const trip = await carrier.addTrip({ driverId: null });
  for (const driver of drivers)
    expect(await driver.call(listTrips)).toMatchObject([{ id: trip.id }]);
  expect(await stranger.call(listTrips)).toEqual([]);
  expect((await tryStart(stranger, trip)).status).toBe(404);

  const answers = await Promise.all(drivers.map(driver => tryStart(driver, trip)));
  const loser = drivers[answers.findIndex(({ body }) => body.code === 'trip_taken')];
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await loser.attempt(getTrip, { params: trip })).status).toBe(404);
  expect(await loser.deliver(trip.deliveries[0])).toMatchObject({ flag: 'after_reassignment' });
  expect((await carrier.readTrip(trip)).deliveries[0]).toMatchObject({
    status: 'pending',
    notes: [{ driverId: loser.id }],
  });
});

test('a stop that the phone never saw returns to the Tower when the trip ends', async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip();
  const [known, unseen] = trip.deliveries;
  await carrier.driver.start(trip);
  await carrier.driver.deliver(known);
  const blind = await carrier.driver.attempt(endTrip, { params: trip, body: readingBody(12_010) });
  expect(blind.body.code).toBe('deliveries_pending');

  await carrier.driver.end(trip, { knownDeliveryIds: [known.id] });
  expect(await carrier.readTrip(trip)).toMatchObject({ status: 'finished', deliveryCount: 1 });
  expect(await carrier.deviations()).toMatchObject([
    { kind: 'unseen_stop', deliveryId: unseen.id },
  ]);
  expect(await carrier.driver.spend(trip)).toMatchObject({ flag: null });
});

test('a stop with another driver’s late note does not keep the trip from ending', async () => {
  const carrier = await createCarrier(server);
  const successor = await carrier.addDriver();
  const trip = await carrier.addTrip();
  const [signed, other] = trip.deliveries;
  await carrier.driver.start(trip);
  await carrier.changeTrip(trip, { driverId: successor.id });
  await carrier.driver.deliver(signed);
  await successor.deliver(other);

  await successor.end(trip);
  expect(await carrier.admin.call(getStop, { params: signed })).toMatchObject({
    tripId: null,
    returnReason: 'handed_back',
    notes: [{ flag: 'after_reassignment' }],
  });
  expect(await carrier.deviations()).toMatchObject([{ kind: 'after_reassignment' }]);
});

test('a start keeps the tap’s time and null coordinates, and a wrong clock is flagged, not refused', async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip();
  const at = new Date(Date.now() + 3 * 3_600_000).toISOString();
  await carrier.driver.start(trip, { at, lat: null, lng: null });
  expect(await carrier.readTrip(trip)).toMatchObject({
    startedAt: at,
    startLat: null,
    startLng: null,
  });
  expect(await carrier.deviations()).toMatchObject([{ kind: 'wrong_clock', figure: '180' }]);
});

test('an invalid body names each field and stores nothing', async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip();
  const body = { id: randomUUID(), odometer: 1e12, at: '2027-02-30T10:00:00Z' };
  expect(await carrier.driver.attempt(startTrip, { params: trip, body })).toEqual({
    status: 400,
    body: {
      code: 'invalid_input',
      message: 'odometer: Must be 9,999,999 or less. at: Enter a real date and time.',
      fields: { odometer: 'too_large:9999999', at: 'not_a_time' },
    },
  });
  expect((await carrier.readTrip(trip)).status).toBe('available');
});

test('a change reaches the trip’s driver and the Tower', async () => {
  const carrier = await createCarrier(server);
  const [phone, tower] = await Promise.all([
    connectSocket(server.url, carrier.driver),
    connectSocket(server.url, carrier.admin),
  ]);
  const { id } = await carrier.addTrip();
  await expect.poll(() => phone.heard).toContainEqual(['trip:changed', { id }]);
  await expect
    .poll(() => tower.heard)
    .toContainEqual(['changed', expect.arrayContaining([`trip:${id}`])]);
});
