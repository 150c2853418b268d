import { updateCompany } from '@haulnote/contract/company/company.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../test/support/carrier';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { endItem, noteItems, startItem } from '../../../../test/support/outbox-items';
import { serverForSuite } from '../../../../test/support/suite';
import { locationFeature } from '../location.feature';
import { trackingDisclosed } from '../store/points.slice';

const server = await serverForSuite();

const nextTurn = () => new Promise(setImmediate);

const startTrip = async (company = { tracksTrips: true }) => {
  const carrier = await createCarrier(server, company);
  const trip = await carrier.addTrip({ stops: 1 });
  const phone = await openHeadlessPhone(server.url, carrier.driver, [locationFeature]);
  const gps = { onFix: null };
  phone.device.locator.startTracking = async (_, onFix) => {
    gps.onFix = onFix;
  };
  phone.device.locator.stopTracking = async () => {
    gps.onFix = null;
  };
  await phone.save(startItem(trip));
  await phone.sync();
  const isTracking = () => nextTurn().then(() => gps.onFix !== null);
  const tell = () => phone.workspace.store.dispatch(trackingDisclosed());
  const setTracking = async tracksTrips => {
    const from = phone.state.catalog.profile.company;
    await carrier.admin.call(updateCompany, { body: { from, to: { tracksTrips } } });
    await expect
      .poll(() => phone.sync().then(() => phone.state.catalog.profile.company.tracksTrips))
      .toBe(tracksTrips);
  };
  return { ...carrier, trip, phone, gps, isTracking, tell, setTracking };
};

test('tracking is off by default, and each time it is turned on it waits until the driver is told', async () => {
  const { isTracking, tell, setTracking } = await startTrip({});
  tell();
  expect(await isTracking()).toBe(false);
  for (let round = 0; round < 2; round++) {
    await setTracking(true);
    expect(await isTracking()).toBe(false);
    tell();
    expect(await isTracking()).toBe(true);
    await setTracking(false);
    expect(await isTracking()).toBe(false);
  }
});

test('behind another app, a fresh fix becomes a point every 2 minutes', async () => {
  const { phone, gps, tell, isTracking } = await startTrip();
  tell();
  await isTracking();
  await expect.poll(() => phone.state.points.queue).toEqual([]);
  phone.device.online.set(false);
  phone.device.foreground.set(false);
  phone.clock.advance(120_000);
  gps.onFix({ lat: 50, lng: 1, timestamp: phone.clock.now() - 600_000 });
  for (let minute = 0; minute < 5; minute++) {
    gps.onFix({ lat: minute, lng: 1, timestamp: phone.clock.now() });
    phone.clock.advance(60_000);
  }
  expect(phone.state.points.queue.map(({ lat }) => lat)).toEqual([0, 2, 4]);
});

test.each([
  [
    'the trip’s end, even offline',
    ({ phone, trip }) => {
      phone.device.online.set(false);
      return phone.save(noteItems(trip, trip.deliveries[0]), endItem(trip));
    },
  ],
  [
    'a cancellation',
    ({ phone, trip, changeTrip }) =>
      changeTrip(trip, { status: 'cancelled' }).then(() => phone.sync()),
  ],
  [
    'a reassignment',
    async ({ phone, trip, changeTrip, addDriver }) => {
      await changeTrip(trip, { driverId: (await addDriver()).id });
      await phone.sync();
    },
  ],
  ['sign-out', ({ phone }) => phone.session.signOut()],
])('tracking stops at %s', async (_, happen) => {
  const day = await startTrip();
  day.tell();
  expect(await day.isTracking()).toBe(true);
  day.phone.device.foreground.set(false);
  await happen(day);
  await expect.poll(day.isTracking).toBe(false);
});

test('after a restart it resumes once the app is on screen and has permission', async () => {
  const { phone, tell, isTracking } = await startTrip();
  const { foreground, system } = phone.device;
  tell();
  await phone.workspace.store.commit('points');
  foreground.set(false);
  await phone.restart();
  expect(await isTracking()).toBe(false);
  system.permissions.location = 'blocked';
  foreground.set(true);
  expect(await isTracking()).toBe(false);
  foreground.set(false);
  system.permissions.location = 'granted';
  foreground.set(true);
  await expect.poll(isTracking).toBe(true);
});

test('tracking that the system ended behind other apps resumes when the app is next on screen', async () => {
  const { phone, gps, tell, isTracking } = await startTrip();
  tell();
  expect(await isTracking()).toBe(true);
  phone.device.foreground.set(false);
  gps.onFix = null;
  await phone.sync();
  expect(await isTracking()).toBe(false);
  phone.device.foreground.set(true);
  expect(await isTracking()).toBe(true);
});

test('a start that hangs until after the trip’s end does not leave the phone tracking', async () => {
  const { phone, trip, gps, tell, isTracking } = await startTrip();
  let endHang;
  phone.device.locator.startTracking = async (_, onFix) => {
    await new Promise(resolve => {
      endHang = resolve;
    });
    gps.onFix = onFix;
  };
  tell();
  await nextTurn();
  phone.device.online.set(false);
  await phone.save(noteItems(trip, trip.deliveries[0]), endItem(trip));
  phone.clock.advance(30_000);
  await nextTurn();
  endHang();
  expect(await isTracking()).toBe(false);
});

test('a permission given during the trip starts tracking before the navigation app opens', async () => {
  const { phone, tell, isTracking } = await startTrip();
  phone.device.system.permissions.location = 'askable';
  tell();
  expect(await isTracking()).toBe(false);
  phone.device.system.permissions.location = 'granted';
  await phone.workspace.position.announceNavigation();
  phone.device.foreground.set(false);
  expect(await isTracking()).toBe(true);
});
