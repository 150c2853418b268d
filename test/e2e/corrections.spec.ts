import { toWallTime } from '@haulnote/contract/core/company-time.util';
import { drawCargoPhoto } from '../../dev/demo/pictures';
import { officeActions } from '../support/office-actions';
import { plannedStop, plannedStopWithInvoices } from '../support/records';
import { expect, test } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';
import { recordSigned } from './support/on-the-road';
import { act, choose, confirm } from './support/tower-dialogs';

const addStub = async scope => {
  const picture = { name: 'stub.jpg', mimeType: 'image/jpeg', buffer: await drawCargoPhoto(1) };
  await scope.locator('input[type=file]').setInputFiles(picture);
  await scope.getByRole('img', { name: 'Signed stub' }).waitFor();
};

const saveWithReason = async (tower, action, screen) => {
  await tower.field(/^Reason/).fill('The phone was lost');
  await inspectPage(tower, screen);
  await confirm(tower, action);
};

test('An unlikely start asks first, and the driver corrects it from End trip', async ({
  server,
  carrier,
  phone,
}) => {
  await server.services.db
    .updateTable('vehicles')
    .set({ lastOdometer: 12_000 })
    .where('id', '=', carrier.vehicle.id)
    .execute();
  const trip = await carrier.addTrip({ stops: 1 });
  await phone.signIn(carrier.driver);
  await phone.openTrip(trip);
  await phone.enterOdometer('Start trip', '120000');
  await expect(phone.text(/last reading was 12,000 km/)).toBeVisible();
  await inspectPhoneScreen(phone, 'unlikely-start');
  await phone.button('Yes, start the trip').click();
  await recordSigned(phone);
  await expect
    .poll(() => carrier.readTrip(trip))
    .toMatchObject({ startOdometer: 120_000, resolvedCount: 1 });

  await phone.set({ isOffline: true });
  await phone.enterOdometer('End trip', '12150');
  await expect(phone.text(/^Must be at least the starting reading/)).toBeVisible();
  await inspectPhoneScreen(phone, 'end-below-start');
  await phone.button('Correct the starting reading').click();
  await phone.field('Starting odometer').fill('12000');
  await inspectPhoneScreen(phone, 'start-correction');
  await phone.button('Save').click();
  await expect(phone.text('Read as 12,150 km: 150 km driven')).toBeVisible();
  await phone.button('End trip').click();
  await phone.set({ isOffline: false });
  await expect
    .poll(() => carrier.readTrip(trip))
    .toMatchObject({ startOdometer: 12_000, endOdometer: 12_150 });
});

test('The office stands in for a lost phone, and gives way to the driver’s signed note', async ({
  carrier,
  tower,
  phone,
}) => {
  const trip = await carrier.addTrip({
    deliveries: [plannedStopWithInvoices(1, 2), plannedStop(2)],
  });
  const hoursAgo = hours => new Date(Date.now() - hours * 3_600_000).toISOString();
  await carrier.driver.start(trip, { at: hoursAgo(3) });
  await tower.visit(`/trips/${trip.id}?stop=${trip.deliveries[0].id}`);
  const main = tower.page.getByRole('main');

  await tower.button('Record delivery').first().click();
  const dialog = tower.page.getByRole('dialog');
  await tower.field('When it happened').fill(toWallTime(hoursAgo(2), 'America/Sao_Paulo'));
  await tower.field('Received by').fill('Seu Jorge');
  await addStub(dialog.locator(tower.role('group', 'Invoice 1001')));
  await dialog.locator(tower.role('group', 'Invoice 2001')).getByText('Partial').click();
  await tower.field('Occurrence').click();
  await tower.page.getByRole('option').first().click();
  for (const count of await dialog.locator('[inputmode=decimal]').all()) await count.fill('0');
  await dialog.getByRole('button', { name: 'Record delivery' }).click();
  await expect(tower.field('Rice 5 kg')).toHaveAccessibleDescription(/choose Refused/);
  await tower.field('Rice 5 kg').fill('7');
  await saveWithReason(tower, 'Record delivery', 'office-note');
  await expect(main).toContainText(/7 of 10 CX.*Entered by the office \(Olívia Ramos\)/);

  await tower.button('Attach stub').click();
  await addStub(dialog);
  await tower.role('checkbox', 'Invoice 2001').check();
  await saveWithReason(tower, 'Attach stub', 'office-stub');
  await expect(tower.text('Signed stub of 2001')).toBeVisible();

  await act(tower, trip.code, 'End the trip');
  await tower.field('Final reading (km)').fill('12,900');
  await saveWithReason(tower, 'End the trip', 'office-end');
  await expect(main).toContainText('End at 12,900 km entered by the office');
  await act(tower, trip.code, 'Correct the odometer');
  await tower.field('Final reading (km)').fill('12090');
  await saveWithReason(tower, 'Correct the odometer', 'office-odometer');
  await expect(main).toContainText('Final reading corrected from 12,900 to 12,090 km');

  await phone.signIn(carrier.driver);
  await phone.text('Finished').click();
  await expect(phone.text('End entered by the office')).toBeVisible();
  await inspectPhoneScreen(phone, 'ended-by-office');
  await phone.openTrip(trip);
  await expect(phone.text('1 stop left the trip')).toBeVisible();
  await inspectPhoneScreen(phone, 'corrected-trip');
  await phone.button(/Customer 1/).click();
  await phone.text('Entered by the office: The phone was lost').scrollIntoViewIfNeeded();
  await inspectPhoneScreen(phone, 'note-of-office');

  await carrier.driver.deliver(trip.deliveries[0]);
  await tower.button('Use the driver’s note').waitFor();
  await inspectPage(tower, 'office-corrections');
  await tower.button('Use the driver’s note').click();
  await saveWithReason(tower, 'Use the driver’s note', 'office-note-replaced');
  await expect(main).toContainText('This record arrived late. Olívia Ramos confirmed it');
});

test('After a breakdown the stops move to a new trip, and the first says that they left', async ({
  server,
  carrier,
  tower,
}) => {
  const trip = await carrier.addTrip({ stops: 16 });
  await carrier.addDriver({
    name: 'Bia Lopes',
    defaultVehicleId: (await carrier.addVehicle('SOS1A23')).id,
  });
  await carrier.driver.start(trip);
  for (const stop of trip.deliveries.slice(0, 2)) await carrier.driver.deliver(stop);

  await tower.visit(`/trips/${trip.id}`);
  await act(tower, trip.code, 'Move pending stops');
  await tower.text('A new trip').click();
  await tower.field('Trip code').fill('RESCUE');
  await choose(tower, 'Driver', /^Bia Lopes/);
  await expect(tower.field('Vehicle')).toHaveValue('SOS1A23');
  await saveWithReason(tower, 'Move to a trip', 'rescue-trip');
  await expect(tower.text('14 stops left the trip')).toBeVisible();

  await server.services.db
    .updateTable('accounts')
    .set({ active: false })
    .where('id', '=', carrier.driver.id)
    .execute();
  await tower.visit('/trips');
  await expect(tower.role('row', /^RESCUE/)).toContainText('0 / 14');
  await tower.field('Driver').click();
  await tower.role('option', 'Davi Moreira Inactive').click();
  await expect(tower.page.getByRole('row')).toHaveText([
    /Progress/,
    /2 \/ 214 stops left the trip/,
  ]);
  await inspectPage(tower, 'trip-after-rescue');
});

test('A final reading that does not fit shows beside the start that the office set', async ({
  carrier,
  tower,
}) => {
  const trip = await carrier.addTrip({ stops: 0 });
  await carrier.driver.start(trip);
  await officeActions(carrier.admin.call).correct(await carrier.readTrip(trip), {
    startOdometer: 21_000,
  });
  await carrier.driver.end(trip, { odometer: 12_150 });

  await tower.visit('/deviations');
  await tower.button(/^No final reading/).click();
  await expect(tower.page.getByRole('dialog')).toContainText(
    /Starting reading\s*21,000 km\s*Driver’s reading\s*12,150 km/,
  );
  await inspectPage(tower, 'deviation-no-final-reading');
});
