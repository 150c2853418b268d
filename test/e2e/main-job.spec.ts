import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';
import { openStop } from './support/trip-page';

test('A signed delivery goes from an offline phone to the Control Tower', async ({
  carrier,
  phone,
  newTower,
}) => {
  const trip = await carrier.addTrip({ stops: 2 });
  const tower = await newTower(null);
  await tower.visit('/trips');
  await tower.field('E-mail').fill(carrier.admin.email);
  await tower.field('Password').fill(carrier.admin.password);
  await inspectPage(tower, 'tower-sign-in');
  await tower.button('Sign in').click();
  await tower.role('link', trip.code).click();

  await phone.signIn(carrier.driver);
  await phone.openTrip(trip);
  await phone.enterOdometer('Start trip', '12000');
  await expect(tower.text('In progress').first()).toBeVisible();
  await phone.expectPending(0);

  await phone.set({ isOffline: true });
  await phone.button('Record delivery').click();
  await phone.sign();
  await phone.field('Receiver’s name').fill('Ana Conceição');
  await phone.addPhotos(2);
  await expect(phone.button('Photo 2')).toBeVisible();
  await phone.button('Save').click();
  await phone.expectPending(3);

  await phone.restart();
  await phone.expectPending(3);
  await phone.set({ isOffline: false });
  await phone.expectPending(0);

  const stop = await openStop(tower, 'Customer 1');
  await expect(stop).toContainText('Ana Conceição');
  for (const name of ['Signature', 'Photo 1', 'Photo 2']) {
    await expect
      .poll(() => stop.getByAltText(name).evaluate(image => image.naturalWidth))
      .toBeGreaterThan(300);
  }
  await inspectPage(tower, 'tower-trip-proof');

  await phone.openTrip(trip);
  await phone.button('Record delivery').click();
  await phone.role('radio', 'Refused').click();
  await phone.button(/^Occurrence/).click();
  await phone.role('radio', 'Order cancelled').click();
  await phone.button('Save').click();
  await phone.enterOdometer('End trip', '12080');

  await expect(tower.text('Finished').first()).toBeVisible();
  expect(await carrier.readTrip(trip)).toMatchObject({
    status: 'finished',
    startOdometer: 12_000,
    endOdometer: 12_080,
    deliveries: [
      { status: 'delivered', notes: [{ attachments: [{}, {}] }] },
      { status: 'refused', notes: [{ occurrenceCode: '04' }] },
    ],
  });
});
