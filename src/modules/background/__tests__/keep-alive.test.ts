import { afterAll, expect, test, vi } from 'vitest';
import { startMemoryServer } from '../../../../test/memory-server/memory-server';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { endItem, noteItems, startItem } from '../../../../test/support/outbox-items';
import { keepAliveFeature } from '../keep-alive.feature';

const server = await startMemoryServer();
afterAll(server.stop);

const beforeATrip = async () => {
  const driver = server.addDriver();
  const trip = server.addTrip({ driverId: driver.id, stops: 1 });
  const phone = await openHeadlessPhone(server.url, driver, [keepAliveFeature]);
  const { device } = phone;
  const settle = async (...items) => {
    if (items.length > 0) await phone.save(...items);
    await phone.sync();
    return device.system.keepAliveNotice;
  };
  return { trip, phone, device, settle };
};

test('the service runs from a trip’s start to its end, offline too, and is started once', async () => {
  const { trip, device, settle } = await beforeATrip();
  const start = vi.spyOn(device.keepAlive, 'start');
  device.online.set(false);
  expect(await settle()).toBeNull();
  expect(await settle(startItem(trip))).toMatchObject({ title: `Trip ${trip.code} in progress` });
  expect(await settle(noteItems(trip, trip.deliveries[0]))).not.toBeNull();
  expect(await settle(endItem(trip))).toBeNull();
  expect(start).toHaveBeenCalledOnce();
});

test('an app that the system wakes mid-trip starts the service only once it is on screen', async () => {
  const { trip, phone, device, settle } = await beforeATrip();
  await settle(startItem(trip));
  device.foreground.set(false);
  expect(await settle()).not.toBeNull();

  await phone.restart();
  expect(await settle()).toBeNull();
  device.foreground.set(true);
  expect(await settle()).not.toBeNull();
});

test('a cancellation stops the service of an app that is out of sight', async () => {
  const { trip, device, settle } = await beforeATrip();
  await settle(startItem(trip));
  device.foreground.set(false);
  server.changeTrip(trip, { status: 'cancelled' });
  expect(await settle()).toBeNull();
});

test('a return leaves a running service alone, and stops one that the system ended before starting it', async () => {
  const { trip, device, settle } = await beforeATrip();
  await settle(startItem(trip));
  const [start, stop] = ['start', 'stop'].map(name => vi.spyOn(device.keepAlive, name));
  device.foreground.set(false);
  device.foreground.set(true);
  await settle();
  expect(start).not.toHaveBeenCalled();
  expect(stop).not.toHaveBeenCalled();

  device.foreground.set(false);
  device.system.keepAliveNotice = null;
  device.foreground.set(true);
  expect(await settle()).not.toBeNull();
  expect(stop).toHaveBeenCalledBefore(start);
});

test('a refused start is tried again at the driver’s next return', async () => {
  const { trip, device, settle } = await beforeATrip();
  vi.spyOn(device.keepAlive, 'start').mockRejectedValueOnce(new Error('Not allowed'));
  expect(await settle(startItem(trip))).toBeNull();
  device.foreground.set(false);
  device.foreground.set(true);
  expect(await settle()).not.toBeNull();
});

test('signing out stops the service, even one that is still starting', async () => {
  const { trip, phone, device, settle } = await beforeATrip();
  const stop = vi.spyOn(device.keepAlive, 'stop');
  let finishStarting;
  vi.spyOn(device.keepAlive, 'start').mockReturnValue(new Promise(done => (finishStarting = done)));
  await settle(startItem(trip));
  await phone.session.signOut();
  expect(stop).not.toHaveBeenCalled();

  finishStarting();
  await expect.poll(() => stop).toHaveBeenCalledOnce();
});
