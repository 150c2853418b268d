import { findChromium } from '../support/chromium';
import { COMPANY_FLAGS, runProgram } from '../support/command';
import { createTestStorage } from '../support/server';
import { spawnServer } from '../support/server-process';
import { expect, test as base } from './support/fixtures';
import { inspectPage } from './support/inspect';
import { openStop } from './support/trip-page';

// Browsers treat loopback as secure. Under this name it is plain HTTP, as on a depot's network.
const LAN_HOST = 'haulnote.test';

const admin = { email: 'helena@horizonte.example', password: 'the first password' };

const test = base.extend({
  server: [
    async ({ serverSettings }, provide) => {
      const storage = await createTestStorage();
      const environment = { ...storage.environment, ...serverSettings };
      const command = ['server/dist/create-company.cli.js', ...COMPANY_FLAGS];
      expect(
        await runProgram(process.execPath, command, { environment, input: admin.password }),
      ).toMatchObject({ code: 0 });
      const server = await spawnServer(environment);
      await provide(server);
      await server.stop();
      await storage.remove();
    },
    { scope: 'worker' },
  ],
});

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`],
  },
});

test('The production build goes from an empty database to a finished trip', async ({
  server,
  phone,
  newTower,
}) => {
  const tower = await newTower(null);
  const dialog = tower.page.getByRole('dialog');
  const fill = async values => {
    for (const [label, value] of Object.entries(values))
      await dialog.locator(tower.field(label)).fill(value);
  };
  const submit = async name => {
    await dialog.locator(tower.button(name)).click();
    await expect(dialog).toBeHidden();
  };

  const response = await tower.page.goto(server.url.replace('127.0.0.1', LAN_HOST));
  expect(await tower.page.evaluate(() => isSecureContext)).toBe(false);
  const policy = response.headers()['content-security-policy'];
  expect(policy).toContain("default-src 'none';script-src 'self';");
  expect(policy).not.toContain('unsafe');
  await tower.field('E-mail').fill(admin.email);
  await tower.field('Password').fill(admin.password);
  await tower.button('Sign in').click();

  await tower.role('link', 'Vehicles').click();
  await expect(tower.text('No vehicles yet')).toBeVisible();
  await inspectPage(tower, 'vehicles-empty');
  await tower.button('Add vehicle').click();
  await fill({ Plate: 'kxt-4b21', Model: 'Mercedes-Benz Accelo', 'Capacity (kg)': '5,000' });
  await submit('Save');

  await tower.role('link', 'Drivers').click();
  await tower.button('Add driver').click();
  const email = 'caio@horizonte.example';
  await fill({ Name: 'Caio Farias', 'E-mail': email, Licence: '04817320561', Vehicle: 'kxt-4' });
  await tower.role('option', /^KXT4B21/).click();
  await inspectPage(tower, 'driver-new');
  await submit('Save');
  await tower.button('Actions for Caio Farias').click();
  await tower.role('menuitem', 'Reset password').click();
  await tower.button('Generate').click();
  const password = await tower.field('New password').inputValue();
  await submit('Reset password');

  await tower.role('link', 'Trips').click();
  await tower.button('New trip').click();
  await fill({ 'Trip code': 'H-001', Driver: 'caio' });
  await tower.role('option', /^Caio Farias/).click();
  await expect(dialog.locator(tower.field('Vehicle'))).toHaveValue('KXT4B21');
  await submit('Create trip');
  await tower.button('Add stop').click();
  await fill({ Customer: 'Padaria Sol', Address: 'Rua das Flores, 12' });
  await submit('Save');

  await phone.signIn({ email, password });
  await phone.openTrip({ code: 'H-001' });
  await phone.enterOdometer('Start trip', '12000');
  await phone.button('Record delivery').click();
  await phone.sign();
  await phone.field('Receiver’s name').fill('Ana Conceição');
  await phone.button('Save').click();
  await phone.enterOdometer('End trip', '12080');

  await expect(await openStop(tower, 'Padaria Sol')).toContainText('Ana Conceição');
  await expect(tower.text('Finished').first()).toBeVisible();
  await tower.role('link', 'Audit trail').click();
  await expect(tower.role('row', /Helena Prado Added trip H-001/)).toBeVisible();
  await expect(tower.role('row', /Server command Added company Cargas Horizonte/)).toBeVisible();
  await inspectPage(tower, 'audit-first-day');
  expect(server.logs.filter(line => JSON.parse(line).level !== 'info')).toEqual([]);
});
