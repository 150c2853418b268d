import { createNote } from '@haulnote/contract/deliveries/delivery.route';
import { estimateTrip } from '@haulnote/contract/planner/estimate.rule';
import { editsToMove, reversed } from '@haulnote/contract/planner/draft.rule';
import {
  findTripOrder,
  getTripOutlook,
  reorderTrip,
  savePlanSettings,
} from '@haulnote/contract/planner/planner.route';
import { listCompanyTrips } from '@haulnote/contract/planning/planning.route';
import { editStop, moveStops } from '@haulnote/contract/planning/stop.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import {
  atPlanTime,
  DEPOT,
  PLAN_DAY,
  plannerOf,
  stopWeighing,
} from '../../../../../test/support/planner';
import { noteBody } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const CHANGED = { status: 409, body: { code: 'plan_changed' } };
const NOTE_UNSEEN = { status: 409, body: { code: 'late_note_unseen' } };

const morning = async () => {
  const carrier = await createCarrier(server);
  const planner = plannerOf(server, carrier);
  const ids = await planner.addStops([1, 2, 3].map(n => stopWeighing(n, 600)));
  return { ...carrier, planner, ids };
};

test('a draft is no trip until it is released, and a repeated release makes it once', async () => {
  const { planner, ids, vehicle, admin, driver, readTrip } = await morning();
  await planner.move(ids.toReversed(), vehicle);
  expect((await admin.call(listCompanyTrips)).rows).toEqual([]);

  const body = await planner.readRelease();
  const answers = await Promise.all([planner.release(body), planner.release(body)]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);
  const { rows } = await admin.call(listCompanyTrips);
  expect(rows).toMatchObject([
    { code: '800101-01', driverId: driver.id, plannedStart: atPlanTime('07:00'), overloadKg: 300 },
  ]);
  expect((await readTrip(rows[0])).deliveries.map(({ id }) => id)).toEqual(ids.toReversed());
  expect([await planner.stops(), await planner.draftedIds()]).toEqual([[], []]);
});

test('a vehicle goes with its only usual driver until its draft says otherwise', async () => {
  const { planner, ids, vehicle, driver, addDriver, addVehicle, addTrip } = await morning();
  const [own, spare] = [await addVehicle('RIO3B19'), await addVehicle('RIO4C20')];
  const name = 'Zé "Rápido" \\ 100%s';
  const only = await addDriver({ name, defaultVehicleId: own.id });
  const former = await addDriver({ defaultVehicleId: own.id });
  await server.services.pool.query('update accounts set active = false where id = $1', [former.id]);
  await addDriver();
  const trip = await addTrip({ plannedStart: atPlanTime('09:00') });
  const draft = { driverId: null, startTime: null, isLocked: false, stops: [] };
  const idle = { model: 'Iveco Daily', capacityKg: 1500, driverName: null, draft, trips: [] };
  const listed = ({ id, plate }, facts) => ({ ...idle, id, plate, hasDrivers: true, ...facts });
  expect((await planner.plan()).vehicles).toEqual([
    listed(vehicle, { trips: [{ id: trip.id, code: trip.code }] }),
    listed(own, { driverName: name, draft: { ...draft, driverId: only.id } }),
    listed(spare, { hasDrivers: false }),
  ]);

  const stops = [{ id: ids[0], isLocked: true }];
  const chosen = { driverId: driver.id, startTime: '08:30', isLocked: true, stops };
  await planner.change(({ id }) => (id === spare.id ? chosen : { driverId: null }));
  expect((await planner.plan()).vehicles.slice(1)).toEqual([
    listed(own, {}),
    listed(spare, { hasDrivers: false, driverName: driver.name, draft: chosen }),
  ]);
});

test('of two planners who take one stop, one gets it, also across days', async () => {
  const carrier = await morning();
  const { planner, ids, vehicle } = carrier;
  await carrier.addVehicle('RIO3B19');
  const { vehicles } = await planner.plan();
  const answers = await Promise.all(
    vehicles.map(({ id }) => planner.save(editsToMove(vehicles, [ids[0]], { vehicleId: id }))),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await planner.draftedIds()).toEqual([ids[0]]);

  const nextDay = plannerOf(server, carrier, '2080-01-02');
  expect(await nextDay.move([ids[0]], vehicle)).toMatchObject(CHANGED);
  expect((await nextDay.plan()).otherDays).toEqual([{ day: PLAN_DAY, stopIds: [ids[0]] }]);
});

test('an edit can be repeated and undone, but not over a later one', async () => {
  const { planner, ids, vehicle } = await morning();
  const edits = editsToMove((await planner.plan()).vehicles, [ids[0]], { vehicleId: vehicle.id });
  for (const step of [edits, edits, reversed(edits), edits])
    expect((await planner.save(step)).status).toBe(200);
  await planner.move([ids[1]], vehicle);
  expect(await planner.save(reversed(edits))).toMatchObject(CHANGED);
  expect(await planner.draftedIds()).toEqual([ids[0], ids[1]]);
});

test('a stop that is dropped or planned elsewhere leaves its draft, and an edited one must be seen again', async () => {
  const { planner, ids, vehicle, admin, addTrip } = await morning();
  const trip = await addTrip({ stops: 0 });
  await planner.move(ids, vehicle);
  const seenWhole = await planner.readRelease();
  await admin.call(moveStops, { body: { stops: [{ id: ids[0], tripId: null }], to: 'dropped' } });
  await admin.call(moveStops, {
    body: { stops: [{ id: ids[1], tripId: null }], to: { tripId: trip.id } },
  });
  expect(await planner.draftedIds()).toEqual([ids[2]]);
  expect(await planner.release(seenWhole)).toMatchObject(CHANGED);
  expect(await planner.move([ids[0]], vehicle)).toMatchObject(CHANGED);

  const seenUnedited = await planner.readRelease();
  await admin.call(editStop, {
    params: { id: ids[2] },
    body: { from: { instructions: null }, to: { instructions: 'Dock 2' } },
  });
  expect((await planner.plan()).editedStopIds).toEqual([ids[2]]);
  expect(await planner.release(seenUnedited)).toMatchObject(CHANGED);
  expect((await planner.release(await planner.readRelease())).status).toBe(200);
});

test('a cancelled trip’s stops can be drafted, but one whose note arrives late is not released', async () => {
  const carrier = await createCarrier(server);
  const planner = plannerOf(server, carrier);
  const trip = await carrier.addTrip();
  const [signed, other] = trip.deliveries;
  await carrier.driver.start(trip);
  await carrier.changeTrip(trip, { status: 'cancelled' });
  await planner.move([signed.id, other.id], carrier.vehicle);
  const seen = await planner.readRelease();
  await carrier.driver.attempt(createNote, { body: noteBody(signed) });
  expect(await planner.release(seen)).toMatchObject(NOTE_UNSEEN);

  await carrier.admin.call(savePlanSettings, { body: { depot: DEPOT } });
  const { edits, leftOut } = await planner.suggest();
  expect(leftOut).toEqual([{ stopId: signed.id, reason: 'late_note' }]);
  await planner.save(edits);
  expect(await planner.move([signed.id], carrier.vehicle)).toMatchObject(NOTE_UNSEEN);
  await planner.release(await planner.readRelease());
  expect(await planner.stops()).toMatchObject([{ id: signed.id, hasLateNote: true }]);
});

test('best order sorts what remains of a running trip from its last note, once it is accepted', async () => {
  const carrier = await createCarrier(server);
  const { admin, driver } = carrier;
  await admin.call(savePlanSettings, { body: { depot: DEPOT } });
  const eastOfDepot = km => stopWeighing(km, 10, { lat: DEPOT.lat, lng: DEPOT.lng + km / 100 });
  const trip = await carrier.addTrip({ deliveries: [9, 1, 7, 3, 5].map(eastOfDepot) });
  const names = async () =>
    (await carrier.readTrip(trip)).deliveries.map(({ customer }) => customer.name.at(-1)).join('');
  await driver.start(trip);
  await driver.call(createNote, { body: noteBody(trip.deliveries[0]) });

  const { before, after, ...body } = await plannerOf(server, carrier).resultOf(
    await admin.call(findTripOrder, { params: trip }),
  );
  expect([before, after].map(({ metres }) => Math.round(metres / 1025))).toEqual([25, 9]);
  expect(await names()).toBe('91735');
  await admin.call(reorderTrip, { params: trip, body });
  expect(await names()).toBe('97531');
  const stale = { from: body.from, to: body.from.toReversed() };
  expect(await admin.attempt(reorderTrip, { params: trip, body: stale })).toMatchObject(CHANGED);
});

test('a trip that arrives after a site’s hours misses them, but a long haul keeps the next day’s', async () => {
  const { admin, addTrip, companyId } = await createCarrier(server);
  await admin.call(savePlanSettings, { body: { depot: DEPOT } });
  const missedBy = async stop => {
    const trip = await addTrip({ plannedStart: atPlanTime('13:00'), deliveries: [stop] });
    const receivingHours = JSON.stringify([{ days: [1, 2, 3], from: '08:00', to: '12:00' }]);
    await server.services.db
      .updateTable('sites')
      .set({ receivingHours })
      .where('companyId', '=', companyId)
      .execute();
    const { terms, stops } = await admin.call(getTripOutlook, { params: trip });
    return estimateTrip(terms, stops).missedWindows;
  };
  expect(await missedBy(stopWeighing(1, 10))).toBe(1);
  expect(await missedBy(stopWeighing(2, 10, { lat: -15.8, lng: -47.9 }))).toBe(0);
});
