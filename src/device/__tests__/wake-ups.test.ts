import { expect, onTestFinished, test } from 'vitest';
import { startMemoryServer } from '../../../test/memory-server/memory-server';
import { createFakeDevice } from '../../../test/support/fake-device';
import { openHeadlessPhone } from '../../../test/support/headless-phone';
import { noteItems, startItem } from '../../../test/support/outbox-items';
import { launchSession } from '../../launch';
import { createWakeUps } from '../push/wake-ups.service';

test('a wake-up that starts a closed app sends its outbox and announces a reply before it finishes', async () => {
  const server = await startMemoryServer();
  onTestFinished(server.stop);
  const driver = server.addDriver();
  const trip = server.addTrip({ driverId: driver.id, stops: 1 });
  const phone = await openHeadlessPhone(server.url, driver);
  phone.device.online.set(false);
  const photos = [await phone.photo()];
  await phone.save(startItem(trip), noteItems(trip, trip.deliveries[0], { photos }));
  await phone.close();
  server.replyAsTower(driver, 'Use dock 3');

  const device = createFakeDevice(server.url, phone.device.disk);
  device.foreground.set(false);
  const { wake, onMessage } = createWakeUps(() => session.launch());
  const session = launchSession({ ...device, push: { ...device.push, onMessage } });
  onTestFinished(session.signOut);
  await wake();

  expect(server.readTrip(trip)).toMatchObject({
    status: 'in_progress',
    deliveries: [{ status: 'refused', notes: [{ attachments: [{ kind: 'photo' }] }] }],
  });
  const shown = [...device.system.notifications.values()].filter(({ at }) => at === undefined);
  expect(shown).toMatchObject([{ body: 'Use dock 3' }]);
});

test('a wake-up waits for every listener, though another has failed', async () => {
  const { wake, onMessage } = createWakeUps(async () => {});
  const heard = [];
  onMessage(() => Promise.reject(new Error('No signal')));
  onMessage(async message => {
    await new Promise(setImmediate);
    heard.push(message);
  });
  await wake();
  expect(heard).toEqual([null]);
});
