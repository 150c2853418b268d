import { randomUUID } from 'node:crypto';
import { readDrivingClocks } from '@haulnote/contract/journey/driving-clock.rule';
import { DRIVING_PRESETS } from '@haulnote/contract/journey/driving-presets';
import { linesOf } from '@haulnote/contract/journey/logbook-lines.rule';
import { getOwnLogbook } from '@haulnote/contract/journey/own-logbook.route';
import { correctLogbook } from '@haulnote/contract/journey/logbook.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../test/support/carrier';
import { startedAgo } from '../../../../test/support/driving-day';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { serverForSuite } from '../../../../test/support/suite';
import { selectLogbook } from '../../catalog';

const server = await serverForSuite();

const atTheWheelFor = async minutes => {
  const carrier = await createCarrier(server);
  const day = await startedAgo(carrier, minutes);
  await day.log([0, 'driving_start']);
  const next = await carrier.addTrip();
  const phone = await openHeadlessPhone(server.url, carrier.driver);
  const restartOffline = async () => {
    phone.device.online.set(false);
    await phone.restart();
  };
  /** Changes the trip, and dates its loss to the minute, however slow the test runs. */
  const loseTrip = async changes => {
    await carrier.changeTrip(day.trip, changes);
    await server.services.db
      .updateTable('tripLosses')
      .set({ at: day.at(minutes) })
      .where('tripId', '=', day.trip.id)
      .execute();
  };
  const logbooks = async () => [
    selectLogbook(phone.state),
    await carrier.driver.call(getOwnLogbook),
  ];
  const clocksAt = async minute =>
    (await logbooks()).map(
      logbook =>
        readDrivingClocks(logbook, DRIVING_PRESETS.brazil, Date.parse(day.at(minute))).gauges[0]
          .usedMinutes,
    );
  return { ...carrier, ...day, next, phone, loseTrip, restartOffline, logbooks, clocksAt };
};

const item = (kind, { id, code }, payload) => ({
  id: randomUUID(),
  kind,
  trip: { id, code },
  payload: { lat: null, lng: null, ...payload },
});

test('5 h 13 at the wheel outlast a reassignment, another trip and a restart with no signal', async () => {
  const { addDriver, next, phone, at, loseTrip, restartOffline, clocksAt } =
    await atTheWheelFor(313);
  await loseTrip({ driverId: (await addDriver()).id });
  await phone.sync();
  phone.device.online.set(false);
  await phone.save(
    item('start', next, { odometer: 12_300, at: at(313) }),
    item('journey_event', next, { type: 'driving_start', note: null, at: at(313) }),
  );
  await restartOffline();
  expect(await clocksAt(313)).toEqual([313, 313]);

  phone.device.online.set(true);
  await phone.sync();
  expect(phone.pending).toEqual([]);
  await restartOffline();
  expect(await clocksAt(320)).toEqual([320, 320]);
});

test('5 h 15 at the wheel still count once the trip is cancelled', async () => {
  const { phone, loseTrip, restartOffline, clocksAt } = await atTheWheelFor(315);
  await loseTrip({ status: 'cancelled' });
  await phone.sync();
  await restartOffline();
  expect(await clocksAt(325)).toEqual([315, 315]);
});

test('what was logged offline for a trip that has left the phone stays in its logbook', async () => {
  const { addDriver, trip, phone, at, loseTrip, restartOffline, clocksAt } =
    await atTheWheelFor(200);
  phone.device.online.set(false);
  await phone.save(item('journey_event', trip, { type: 'waiting', note: null, at: at(150) }));
  await loseTrip({ driverId: (await addDriver()).id });
  phone.device.online.set(true);
  await phone.sync();
  await expect.poll(() => phone.state.outbox.items).toEqual([]);
  await restartOffline();
  expect(await clocksAt(200)).toEqual([150, 150]);
});

test('the office’s correction reaches the phone by itself, even on a trip that has left it', async () => {
  const { admin, driver, addDriver, trip, phone, at, loseTrip, logbooks, clocksAt } =
    await atTheWheelFor(200);
  await loseTrip({ driverId: (await addDriver()).id });
  await phone.sync();
  await expect.poll(() => phone.workspace.socket.connected).toBe(true);
  const [{ events }] = await logbooks();
  const correction = { type: 'driving_start', at: at(20), reason: 'Gate log' };
  await admin.call(correctLogbook, {
    params: driver,
    body: { ...correction, id: randomUUID(), tripId: trip.id, replacesId: events[0].id },
  });
  await expect.poll(() => clocksAt(200)).toEqual([180, 180]);
  expect(linesOf(selectLogbook(phone.state))).toMatchObject([
    { id: events[0].id, struckBy: { reason: 'Gate log' } },
    { minutes: 180, correction: { authorName: 'Olívia Ramos' } },
    { source: 'trip_lost' },
  ]);
});
