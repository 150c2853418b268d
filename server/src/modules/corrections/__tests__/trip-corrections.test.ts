import { randomUUID } from 'node:crypto';
import { moveStopsToNewTrip } from '@haulnote/contract/corrections/correction.route';
import { listCompanyTrips } from '@haulnote/contract/planning/planning.route';
import { listStops } from '@haulnote/contract/planning/stop.route';
import { timelineOf } from '@haulnote/contract/planning/timeline.rule';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { openHeadlessPhone } from '../../../../../test/support/headless-phone';
import { officeActions, REASON } from '../../../../../test/support/office-actions';
import { endItem, startCorrectionItem, startItem } from '../../../../../test/support/outbox-items';
import { now } from '../../../../../test/support/records';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

test('a driver corrects a mistyped start offline, and ends the trip on the true reading', async () => {
  const { driver, addTrip, readTrip } = await createCarrier(server);
  const trip = await addTrip({ stops: 0 });
  const phone = await openHeadlessPhone(server.url, driver);
  phone.device.online.set(false);
  await phone.save(
    startItem(trip, { odometer: 120_000 }),
    startCorrectionItem(trip, 12_000),
    endItem(trip, { odometer: 12_150 }),
  );
  await phone.restart();
  phone.device.online.set(true);
  await phone.sync();

  expect(await readTrip(trip)).toMatchObject({
    startOdometer: 12_000,
    endOdometer: 12_150,
    vehicle: { lastOdometer: 12_150 },
    corrections: [
      { kind: 'corrected', formerOdometer: 120_000, authorId: driver.id, reason: null },
    ],
  });
});

test('the office corrects a reading once, and the vehicle follows only its latest trip', async () => {
  const { admin, driver, addTrip, readTrip, auditOf } = await createCarrier(server);
  const office = officeActions(admin.call);
  const [trip, next] = [await addTrip({ stops: 0 }), await addTrip()];
  await driver.start(trip);
  await driver.end(trip, { odometer: 120_800 });
  const seen = await readTrip(trip);

  await expect(office.correct(seen, { endOdometer: 11_000 })).rejects.toThrow(
    /odometer_below_start/,
  );
  await office.correct(seen, { endOdometer: 12_080 });
  await office.correct(seen, { endOdometer: 12_080 });
  await expect(office.correct(seen, { endOdometer: 12_090 })).rejects.toThrow(/edit_conflict/);
  expect(await auditOf(trip)).toMatchObject([
    {
      action: 'trip.corrected',
      changes: { endOdometer: { from: 120_800, to: 12_080 }, reason: { to: REASON } },
    },
  ]);
  expect(await readTrip(next)).toMatchObject({
    revision: next.revision + 1,
    vehicle: { lastOdometer: 12_080 },
  });

  await driver.start(next, { odometer: 12_200 });
  await office.correct(await readTrip(trip), { startOdometer: 12_100, endOdometer: 12_190 });
  expect(await readTrip(trip)).toMatchObject({
    vehicle: { lastOdometer: 12_200 },
    corrections: [120_800, 12_000, 12_080].map(formerOdometer => ({ formerOdometer })),
  });
});

test('a start that the office raises meanwhile does not refuse an offline driver’s end', async () => {
  const { admin, driver, addTrip, readTrip, deviations } = await createCarrier(server);
  const office = officeActions(admin.call);
  const trip = await addTrip({ stops: 0 });
  const marks = async () =>
    timelineOf({ ...(await readTrip(trip)), formerStops: [] }, []).map(each => each.isByOffice);
  await driver.start(trip);
  await office.correct(await readTrip(trip), { startOdometer: 21_000 });
  await expect(driver.end(trip, { odometer: 11_000 })).rejects.toThrow(/odometer_below_start/);
  await driver.end(trip, { odometer: 12_150 });
  expect(await readTrip(trip)).toMatchObject({
    status: 'finished',
    endOdometer: null,
    vehicle: { lastOdometer: 21_000 },
    corrections: [{ step: 'start' }, { step: 'end', kind: 'kept', odometer: 12_150 }],
  });
  expect(await marks()).toEqual([true, false]);
  expect(await deviations()).toMatchObject([{ kind: 'no_final_reading', closedAt: null }]);

  await office.correct(await readTrip(trip), { endOdometer: 21_150 });
  expect(await readTrip(trip)).toMatchObject({
    endOdometer: 21_150,
    isEndedByOffice: false,
    vehicle: { lastOdometer: 21_150 },
    corrections: [{}, {}, { kind: 'corrected', formerOdometer: 12_150 }],
  });
  expect(await marks()).toEqual([true, true]);
  expect(await deviations()).toMatchObject([{ closedAt: expect.any(String) }]);
});

test('deliveries are listed under whoever delivered them', async () => {
  const { admin, driver, addDriver, addTrip, changeTrip } = await createCarrier(server);
  const [trip, bia] = [await addTrip({ stops: 5 }), await addDriver({ name: 'Bia Lopes' })];
  const [first, second, third, fourth] = trip.deliveries;
  const listedUnder = async ({ id }) =>
    (await admin.call(listStops, { query: { driverId: id } })).rows
      .map(({ customerName }) => customerName.at(-1))
      .sort();
  await driver.start(trip);
  const note = await driver.deliver(first);
  await driver.deliver(second);
  await changeTrip(trip, { driverId: bia.id });
  await bia.deliver(third);
  await driver.deliver(fourth);
  expect([await listedUnder(driver), await listedUnder(bia)]).toEqual([
    ['1', '2', '4'],
    ['3', '5'],
  ]);

  await stopActions(admin).reopen(first, note);
  expect(await listedUnder(bia)).toEqual(['1', '3', '5']);
});

test('a rescue trip is made together with its move or not at all, and the first trip counts what left', async () => {
  const { admin, driver, addTrip, addVehicle } = await createCarrier(server);
  const trip = await addTrip({ stops: 17 });
  const [replanned, first, second, ...stranded] = trip.deliveries;
  await stopActions(admin).move([replanned], 'returned');
  await driver.start(trip);
  for (const stop of [first, second]) await driver.deliver(stop);
  const details = {
    requestId: randomUUID(),
    code: 'RESCUE',
    vehicleId: (await addVehicle('SOS1A23')).id,
    driverId: null,
    plannedStart: now(),
  };
  const rescue = stops => admin.call(moveStopsToNewTrip, { body: { ...details, stops } });

  await expect(rescue([first, ...stranded])).rejects.toThrow(/stop_resolved/);
  expect(await rescue(stranded)).toEqual(await rescue(stranded));
  expect((await admin.call(listCompanyTrips)).rows).toMatchObject([
    { code: 'RESCUE', deliveryCount: 14, departedCount: 0 },
    { code: trip.code, deliveryCount: 2, resolvedCount: 2, departedCount: 14 },
  ]);
});
