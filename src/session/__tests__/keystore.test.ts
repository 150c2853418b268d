import { afterAll, expect, test, vi } from 'vitest';
import { startMemoryServer } from '../../../test/memory-server/memory-server';
import { openHeadlessPhone } from '../../../test/support/headless-phone';
import { startItem } from '../../../test/support/outbox-items';

const server = await startMemoryServer();
afterAll(server.stop);

const restartedWithUnsentWork = async brokenCalls => {
  const driver = server.addDriver();
  const trip = server.addTrip({ driverId: driver.id });
  const phone = await openHeadlessPhone(server.url, driver);
  phone.device.online.set(false);
  await phone.save(startItem(trip));
  for (const call of brokenCalls)
    vi.spyOn(phone.device.secrets, call).mockRejectedValue(new Error('The Keystore failed'));
  await phone.restart();
  return { driver, trip, phone };
};

test.each([[['read']], [['read', 'write', 'clear']]])(
  'a Keystore that cannot %j leads to Sign-in, after which the saved work is sent',
  async brokenCalls => {
    const { driver, trip, phone } = await restartedWithUnsentWork(brokenCalls);
    expect(phone.session.getState().phase).toBe('expired');
    expect(phone.device.system.crashes).toMatchObject([{ code: 'keystore' }]);

    phone.device.online.set(true);
    await phone.signIn(driver);
    expect(server.readTrip(trip).status).toBe('in_progress');
  },
);

test('a fault that has passed by the driver’s next return needs no sign-in, and so no signal', async () => {
  const { phone } = await restartedWithUnsentWork(['read']);
  phone.device.foreground.set(false);
  phone.device.secrets.read.mockRestore();
  phone.device.foreground.set(true);
  await expect.poll(() => phone.session.getState().phase).toBe('signed_in');
  expect(phone.pending).toHaveLength(1);
});

test('a key that refuses a write is replaced, so the next launch is signed in', async () => {
  const { driver, phone } = await restartedWithUnsentWork(['read']);
  const { secrets, online } = phone.device;
  secrets.read.mockRestore();
  vi.spyOn(secrets, 'write').mockRejectedValueOnce(new Error('The key is invalid'));
  const clear = vi.spyOn(secrets, 'clear');
  online.set(true);
  await phone.signIn(driver);
  await phone.restart();
  expect(clear).toHaveBeenCalledOnce();
  expect(phone.session.getState().phase).toBe('signed_in');
});
