import {
  cancelCompanyTrip,
  createTrip,
  editTrip,
  getCompanyTrip,
  listCompanyTrips,
} from '@haulnote/contract/planning/planning.route';
import { listStops, moveStops } from '@haulnote/contract/planning/stop.route';
import { getTrip, listTrips } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { plannedStop } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

/** An edit by an operator who last saw the trip as given. */
const edit = ({ admin }, seen, to) =>
  admin.attempt(editTrip, { params: seen, body: { from: seen, to } });

test('a planned trip reaches its driver, and its code is then taken', async () => {
  const { admin, driver, vehicle } = await createCarrier(server);
  const body = {
    code: 'RJ-1',
    vehicleId: vehicle.id,
    plannedStart: '2027-01-08T11:00:00Z',
    deliveries: [plannedStop(1)],
  };
  const { id } = await admin.call(createTrip, { body });
  expect(await driver.call(listTrips)).toMatchObject([{ id, deliveryCount: 1, driverId: null }]);
  expect((await admin.attempt(createTrip, { body })).body.fields).toEqual({ code: 'taken' });
});

test('edits to different fields both stand, and of two to one field the second is refused', async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip();
  const plannedStart = '2027-02-01T10:00:00.000Z';
  const [other, ...rivals] = await Promise.all(
    [{ plannedStart }, { code: 'A' }, { code: 'B' }].map(to => edit(carrier, trip, to)),
  );
  const winner = rivals.findIndex(({ status }) => status === 200);
  expect(other.status).toBe(200);
  expect(rivals[1 - winner].body).toMatchObject({
    code: 'edit_conflict',
    fields: { code: 'changed_meanwhile' },
  });
  expect(await carrier.readTrip(trip)).toMatchObject({ plannedStart, code: 'AB'[winner] });
  expect((await carrier.admin.call(listStops)).rows[0].plannedAt).toBe(plannedStart);
});

test('a driver’s progress fails no edit, except one that would undo their claim unseen', async () => {
  const carrier = await createCarrier(server);
  const relief = await carrier.addDriver();
  const trip = await carrier.addTrip({ driverId: null });
  await carrier.driver.start(trip);
  await carrier.driver.note(trip.deliveries[0]);
  expect((await edit(carrier, trip, { code: 'NEW' })).status).toBe(200);
  expect((await edit(carrier, trip, { driverId: relief.id })).body.code).toBe('edit_conflict');
});

test('a running trip passes only to a free driver, and keeps its vehicle', async () => {
  const carrier = await createCarrier(server);
  const { driver: stranger } = await createCarrier(server);
  const [busy, free] = [await carrier.addDriver(), await carrier.addDriver({ name: 'Lia Prado' })];
  const van = await carrier.addVehicle('KZT4B09');
  const trip = await carrier.addTrip();
  await carrier.driver.start(trip);
  await busy.start(await carrier.addTrip({ driverId: busy.id }));

  const refusalOf = async to => (await edit(carrier, trip, to)).body.fields;
  expect(await refusalOf({ driverId: busy.id })).toEqual({ driverId: 'driver_busy' });
  expect(await refusalOf({ driverId: null })).toEqual({ driverId: 'driver_needed' });
  expect(await refusalOf({ driverId: stranger.id })).toEqual({ driverId: 'unknown' });
  expect(await refusalOf({ vehicleId: van.id })).toEqual({ vehicleId: 'vehicle_fixed' });

  await edit(carrier, trip, { driverId: free.id });
  expect(await free.note(trip.deliveries[0])).toMatchObject({ flag: null });
  expect((await carrier.driver.note(trip.deliveries[1])).flag).toBe('after_reassignment');
  expect((await carrier.auditOf(trip)).map(({ action, changes }) => ({ action, changes }))).toEqual(
    [{ action: 'trip.reassigned', changes: { driver: { from: 'Davi Moreira', to: 'Lia Prado' } } }],
  );
});

test('a cancelled trip shows its stops to the driver until they are planned again', async () => {
  const carrier = await createCarrier(server);
  const { admin, driver } = carrier;
  const [trip, next] = [await carrier.addTrip(), await carrier.addTrip({ stops: 0 })];
  const [done, left] = trip.deliveries;
  await driver.start(trip);
  await driver.note(done);
  await admin.call(cancelCompanyTrip, { params: trip, body: {} });

  const returned = async () =>
    (await admin.call(listStops, { query: { status: 'returned' } })).rows;
  expect((await driver.call(getTrip, { params: trip })).deliveries).toHaveLength(2);
  expect(await returned()).toMatchObject([{ id: left.id, returnReason: 'cancelled' }]);
  expect((await edit(carrier, trip, { driverId: null })).body.code).toBe('trip_closed');

  await admin.call(moveStops, { body: { stops: await returned(), to: { tripId: next.id } } });
  expect(await returned()).toEqual([]);
  expect(await admin.call(getCompanyTrip, { params: trip })).toMatchObject({
    cancelledAt: expect.any(String),
    deliveries: [{ id: done.id }],
    formerStops: [{ id: left.id, tripCode: next.code, returnReason: null }],
  });
});

test('the trip list filters by status, text, driver, vehicle and the company’s days', async () => {
  const carrier = await createCarrier(server);
  const van = await carrier.addVehicle('KZT4B09');
  const late = await carrier.addTrip({ code: 'Maricá-7', plannedStart: '2027-01-09T02:30:00Z' });
  await carrier.addTrip({
    code: 'NIT-8',
    plannedStart: '2027-01-09T03:00:00Z',
    vehicleId: van.id,
    driverId: null,
  });
  await carrier.admin.call(cancelCompanyTrip, { params: late, body: {} });

  const codes = async query =>
    (await carrier.admin.call(listCompanyTrips, { query })).rows.map(({ code }) => code);
  expect(await codes({})).toEqual(['NIT-8', 'Maricá-7']);
  for (const query of [{ q: 'marica 7' }, { to: '2027-01-08' }, { driverId: carrier.driver.id }])
    expect(await codes(query)).toEqual(['Maricá-7']);
  for (const query of [
    { q: 'kzt-4' },
    { from: '2027-01-09' },
    { vehicleId: van.id },
    { status: 'open' },
  ])
    expect(await codes(query)).toEqual(['NIT-8']);
  expect(await codes({ q: '%' })).toEqual([]);
});
