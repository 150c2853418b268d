import { signInDriver } from '../../dev/api-client';
import { expect, test } from './support/fixtures';
import { inspectPhoneScreen } from './support/inspect';
import { onTheRoad, recordSigned } from './support/on-the-road';

test('Acceptance 11: Sign-out warning', async ({ carrier, phone }) => {
  const trip = await onTheRoad(carrier, phone);
  await phone.set({ isOffline: true });
  await recordSigned(phone);
  await recordSigned(phone);
  await phone.back();
  await phone.button('Profile').click();
  await phone.button('Sign out').click();
  await expect(phone.role('dialog', '2 pending items')).toContainText(/Customer 1.*Customer 2/);

  await phone.button('Sign out anyway').click();
  await expect(phone.button('Sign in')).toBeVisible();
  await phone.set({ isOffline: false });
  await phone.signIn(carrier.driver);
  await expect.poll(() => carrier.readTrip(trip)).toMatchObject({ resolvedCount: 2 });
});

test('Sign-in tells a wrong password from no signal and a stopped server, and checks a new address', async ({
  carrier,
  phone,
  phoneUrl,
}) => {
  await phone.signIn({ ...carrier.driver, password: 'not it' });
  await expect(phone.text('Invalid credentials')).toBeVisible();
  await phone.set({ isOffline: true });
  await phone.signIn(carrier.driver);
  await expect(phone.text('No signal. Connect and try again.')).toBeVisible();
  await phone.set({ isOffline: false });
  await phone.page.route('**/auth/login', route => route.abort('connectionrefused'), { times: 1 });
  await phone.button('Sign in').click();
  await expect(phone.text(/^The server does not answer/)).toBeVisible();

  await phone.button('Server').click();
  await phone.field('Server address').fill(phoneUrl);
  await phone.button('Check and save').click();
  await expect(phone.text('No Haulnote server answers at this address')).toBeVisible();
  await phone.field('Server address').fill(` ${phoneUrl}api/tower/trips `);
  await phone.button('Check and save').click();
  await phone.button('Sign in').click();
  await expect(phone.text('No trips assigned')).toBeVisible();
});

test('Sync status explains a refused note, which the driver can correct', async ({
  carrier,
  phone,
}) => {
  const trip = await onTheRoad(carrier, phone);
  const json = { code: 'invalid_input', message: '', fields: { receiverName: 'too_long:200' } };
  await phone.page.route('**/delivery-notes', route => route.fulfill({ status: 400, json }), {
    times: 1,
  });
  await recordSigned(phone);
  await phone.button('Review').click();
  await expect(phone.text(/did not accept a value.*at most 200 characters/)).toBeVisible();
  await inspectPhoneScreen(phone, 'sync-failed');
  await phone.button('Discard').click();
  await expect(phone.role('dialog', 'Discard this item?')).toContainText('Customer 1');
  await phone.button('Cancel').click();

  await phone.button('Correct').click();
  await phone.field('Receiver’s name').fill('Bia');
  await phone.button('Save').click();
  await expect(phone.text('Everything has been sent')).toBeVisible();
  expect((await carrier.readTrip(trip)).deliveries[0].notes).toMatchObject([
    { receiverName: 'Bia', signatureKey: expect.any(String) },
  ]);
});

test('A driver changes their password and their language', async ({ carrier, phone, server }) => {
  await phone.signIn(carrier.driver);
  await phone.button('Profile').click();
  await phone.button('Change password').click();
  await phone.field('Current password').fill('not it');
  await phone.field('New password').fill('a longer secret');
  await phone.button('Save').click();
  await expect(phone.text('This is not your current password')).toBeVisible();
  await phone.field('Current password').fill(carrier.driver.password);
  await phone.button('Save').click();

  await phone.button(/^Language/).click();
  await phone.role('radio', 'Español').click();
  await expect(phone.button('Cerrar sesión')).toBeVisible();
  await phone.restart();
  await expect(phone.text('Sin viajes asignados')).toBeVisible();
  await signInDriver(server.url, { ...carrier.driver, password: 'a longer secret' });
});
