import { login } from '@haulnote/contract/auth/auth.route';
import { createApiClient } from '../../dev/api-client';
import { findChromium } from '../support/chromium';
import { COMPANY_FLAGS, runProgram } from '../support/command';
import { fileOf } from '../support/import-files';
import { cityExtract } from '../support/made-up-city';
import { createTestStorage } from '../support/server';
import { spawnServer } from '../support/server-process';
import { expect, test as base } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';
import {
  addStreets,
  chooseFile,
  expectStreetsIn,
  expectStreetsOffline,
  streetImagesIn,
} from './support/streets';
import { openStop } from './support/trip-page';
import { upload } from './support/upload';

// Browsers treat loopback as secure. Under this name it is plain HTTP, as on a depot's network.
const LAN_HOST = 'haulnote.test';

// The browser's phone takes any other port of its host for the server's.
const PUBLIC_URL = 'https://127.0.0.1:8443';

const FLEET = `Motorista;CNH;Celular;E-mail;Placa;Modelo;Capacidade
Rita Lopes;98765432100;(51) 99876-0002;rita@horizonte.example;IVR-2C45;Fiat Ducato;1.500 kg
João Araújo;01234567890;(51) 99876-0001;;JAB-4E56;Iveco Daily;3,5 t
`;

const admin = { email: 'helena@horizonte.example', password: 'the first password' };
const rita = { email: 'rita@horizonte.example', password: 'my own password' };
const pin = { lat: -30.0415, lng: -51.21 };

const test = base.extend({
  server: [
    async ({}, provide) => {
      const storage = await createTestStorage();
      const environment = { ...storage.environment, PUBLIC_URL };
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

test('A new carrier', async ({ server, phone, newTower }) => {
  test.slow();
  const lanUrl = server.url.replace('127.0.0.1', LAN_HOST);
  const tower = await newTower(null);
  tower.visit = path => tower.page.goto(`${lanUrl}/tower${path}`);
  const dialog = tower.page.getByRole('dialog');
  const fill = async values => {
    for (const [label, value] of Object.entries(values))
      await dialog.locator(tower.field(label)).fill(value);
  };
  const submit = async name => {
    await dialog.locator(tower.button(name)).click();
    await expect(dialog).toBeHidden();
  };
  const nameSignedInBy = async body =>
    (await createApiClient(server.url).call(login, { body })).driver.name;

  await test.step('the administrator signs in to the production build', async () => {
    const response = await tower.page.goto(lanUrl);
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
  });

  await test.step('one sheet brings in the drivers and their trucks', async () => {
    await tower.role('link', 'Drivers').click();
    await expect(tower.text('No drivers yet')).toBeVisible();
    await expect(tower.role('link', 'Import from a sheet')).toHaveAttribute(
      'href',
      /drivers\/import$/,
    );
    await tower.visit('/');
    await expect(tower.role('link', 'Add your streets')).toHaveAttribute('href', /settings\/maps$/);
    await tower.role('link', 'Import your fleet').click();
    await upload(tower, fileOf('frota.csv', FLEET));
    await tower.button('Import 2 drivers and 2 vehicles').click();
    await tower.role('link', 'Invite the drivers').click();
    await expect(tower.text(/^2 drivers need an invitation/)).toBeVisible();
  });

  await test.step('a late one is typed in, and is given a password', async () => {
    await tower.role('link', 'Vehicles').click();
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
    await expect(tower.role('row', /Caio Farias.*KXT4B21/)).toBeVisible();
    await tower.button('Actions for Caio Farias').click();
    await tower.role('menuitem', 'Reset password').click();
    await tower.button('Generate').click();
    const password = await tower.field('New password').inputValue();
    await submit('Reset password');
    expect(await nameSignedInBy({ email, password })).toBe('Caio Farias');
  });

  await test.step('an extract gives the Tower Porto Alegre’s streets', async () => {
    await addStreets(tower);
    await expectStreetsIn(tower.page);
    await inspectPage(tower, 'streets-drawn');
  });

  const tripUrl = await test.step('a trip is planned there', async () => {
    await tower.role('link', 'Trips').click();
    await tower.button('New trip').click();
    await fill({ 'Trip code': 'H-001', Driver: 'rita' });
    await tower.role('option', /^Rita Lopes/).click();
    await expect(dialog.locator(tower.field('Vehicle'))).toHaveValue('IVR2C45');
    await submit('Create trip');
    await tower.button('Add stop').click();
    await fill({
      Customer: 'Padaria Sol',
      Address: 'Rua das Flores, 12',
      Pin: `${pin.lat}, ${pin.lng}`,
    });
    await submit('Save');
    return tower.page.url();
  });

  await test.step('its driver scans an invitation on a fresh phone', async () => {
    await tower.role('link', 'Drivers').click();
    await tower.button('Invite Rita Lopes').click();
    const link = await dialog.locator('code').textContent();
    await inspectPage(tower, 'invitation-one');
    await submit('Close');

    await phone.button('Use an invitation').click();
    await phone.button('Scan the QR code').click();
    const scan = async code => {
      await phone.field('QR code').fill(code);
      await phone.page.keyboard.press('Enter');
    };
    await scan('https://example.com/menu');
    await expect(phone.text('This QR code is not a Haulnote invitation.')).toBeVisible();
    await inspectPhoneScreen(phone, 'invitation-scanner');
    await scan(link);
    await expect(phone.text('Cargas Horizonte')).toBeVisible();
    await phone.field('Choose a password').fill(rita.password);
    await phone.button('Save and sign in').click();
    await expect(tower.role('row', /Rita Lopes.*Signed in/)).toBeVisible();
  });

  await test.step('the phone shows the streets with no signal', async () => {
    await expectStreetsOffline(phone, { code: 'H-001', deliveries: [pin] });
    await inspectPhoneScreen(phone, 'streets-offline');
  });

  await test.step('streets that the office removes meanwhile leave both maps', async () => {
    await tower.visit('/settings/maps');
    await tower.button('Actions for Porto Alegre').click();
    await tower.role('menuitem', 'Rename').click();
    await fill({ 'Region name': 'Capital' });
    await submit('Save');
    await tower.button('Actions for Capital').click();
    await chooseFile(tower, tower.role('menuitem', 'Replace with a new file'), cityExtract());
    await expect(tower.text(/Replaces Capital/)).toBeVisible();

    await tower.button('Actions for Capital').click();
    await tower.role('menuitem', 'Remove').click();
    await submit('Remove');
    await expect(tower.button('Upload extract')).toBeVisible();
    await expect(streetImagesIn(tower.page)).toHaveCount(0);
    await phone.set({ isOffline: false });
    await expect(streetImagesIn(phone.page.frameLocator('iframe'))).toHaveCount(0);
  });

  await test.step('the first delivery reaches the Tower, and the day is audited', async () => {
    await phone.back();
    await phone.enterOdometer('Start trip', '12000');
    await phone.button('Record delivery').click();
    await phone.sign();
    await phone.field('Receiver’s name').fill('Ana Conceição');
    await phone.button('Save').click();
    await phone.enterOdometer('End trip', '12080');

    await tower.page.goto(tripUrl);
    await expect(await openStop(tower, 'Padaria Sol')).toContainText('Ana Conceição');
    await expect(tower.text('Finished').first()).toBeVisible();
    await tower.role('link', 'Audit trail').click();
    await expect(tower.role('row', /Helena Prado Added trip H-001/)).toBeVisible();
    await expect(tower.role('row', /Helena Prado Invited driver Rita Lopes/)).toBeVisible();
    await expect(tower.role('row', /Server command Added company Cargas Horizonte/)).toBeVisible();
    await inspectPage(tower, 'audit-first-day');
  });

  expect(await nameSignedInBy(rita)).toBe('Rita Lopes');
  expect(server.logs.filter(line => JSON.parse(line).level !== 'info')).toEqual([]);
});
