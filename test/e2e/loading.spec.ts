import { accessKeyOf, plannedStop } from '../support/records';
import { expect, test } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';
import { stopRow } from './support/trip-page';

const weighedStop = n => ({
  ...plannedStop(n),
  invoices: [{ ...plannedStop(n).invoices[0], weightKg: String(n * 42.5), volumes: n }],
});

test('A load is checked offline across a restart, and what is missing reaches the Tower', async ({
  carrier,
  phone,
  tower,
}) => {
  const trip = await carrier.addTrip({ deliveries: [1, 2, 3, 4].map(weighedStop) });
  const other = await carrier.addTrip({ deliveries: [plannedStop(9)] });
  const scan = async number => {
    await phone.field('Barcode').fill(accessKeyOf(number));
    await phone.field('Barcode').press('Enter');
  };
  const invoice = number => phone.role('checkbox', new RegExp(`Invoice ${number}`));
  await phone.signIn(carrier.driver);
  await phone.openTrip(other);
  await expect(phone.button('Start trip')).toBeVisible();
  await phone.back();
  await phone.openTrip(trip);
  await phone.button('Check load').click();
  await phone.set({ isOffline: true });

  await phone.button('Scan an invoice').click();
  for (const number of [1004, 1003, 1003]) await scan(number);
  await expect(phone.text('Invoice 1003 is loaded, for stop 3.')).toBeVisible();
  await inspectPhoneScreen(phone, 'load-scanning');

  await phone.restart();
  await invoice(1001).click();
  await expect(phone.text('T-1 · 3 of 4 loaded')).toBeVisible();
  await inspectPhoneScreen(phone, 'load-check');
  await phone.button('Scan an invoice').click();
  await scan(1009);
  await expect(phone.text('This invoice belongs to another trip, T-2.')).toBeVisible();
  await scan(7777);
  await expect(phone.text('This invoice is not on any of your trips.')).toBeVisible();
  await phone.button('Finish the check').click();
  await inspectPhoneScreen(phone, 'load-missing');
  await phone.button('Report as missing').click();
  await expect(phone.text('1 invoice not loaded (1002).')).toBeVisible();
  await expect(phone.button('Start trip')).toBeEnabled();
  await inspectPhoneScreen(phone, 'load-trip');

  await tower.visit(`/trips/${trip.id}`);
  await phone.set({ isOffline: false });
  await expect(stopRow(tower, 'Customer 2')).toContainText('Not loaded');
  await expect(tower.text('Missing from the load')).toBeVisible();
  await inspectPage(tower, 'trip-not-loaded');
  const [file] = await Promise.all([
    tower.page.waitForEvent('download'),
    tower.button('Loading list').click(),
  ]);
  expect(file.suggestedFilename()).toMatch(/^loading.list.T-1\.pdf$/i);

  await phone.button('Check again').click();
  await invoice(1002).click();
  await phone.button('Finish the check').click();
  for (const screen of [phone, tower])
    await expect(screen.text('Load checked: all 4 invoices on board.')).toBeVisible();
  expect(await carrier.deviations()).toMatchObject([{ closedAt: expect.any(String) }]);
});
