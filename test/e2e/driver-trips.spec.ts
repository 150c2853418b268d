import { expect, test } from './support/fixtures';
import { inspectPhoneScreen } from './support/inspect';
import { onTheRoad, recordSigned } from './support/on-the-road';

test('Acceptance 1: Start a trip', async ({ carrier, phone }) => {
  const trip = await carrier.addTrip({ driverId: null });
  await phone.signIn(carrier.driver);
  await phone.openTrip(trip);
  await phone.enterOdometer('Start trip', '12000');
  await expect(phone.text(/^Started .+ · 12,000 km$/).first()).toBeVisible();
  await phone.back();
  await expect(phone.role('tab', 'In progress')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.button(/^T-1 In progress/)).toBeVisible();
  await expect
    .poll(() => carrier.readTrip(trip))
    .toMatchObject({
      status: 'in_progress',
      driverId: carrier.driver.id,
      startOdometer: 12_000,
      startedAt: expect.any(String),
      startLat: expect.any(Number),
    });
});

test('Acceptance 2: One active trip', async ({ carrier, phone }) => {
  await onTheRoad(carrier, phone);
  await phone.back();
  await phone.role('tab', 'Available').click();
  await expect(phone.text('No trips assigned')).toBeVisible();
  await phone.openTrip(await carrier.addTrip());
  await phone.button('Start trip').click();
  await expect(phone.text('Finish your current trip first')).toBeVisible();
  await inspectPhoneScreen(phone, 'trip-blocked');
});

test('Acceptance 6: End trip blocked', async ({ carrier, phone }) => {
  await onTheRoad(carrier, phone, { stops: 1 });
  await expect(phone.button('End trip')).toBeDisabled();
  await recordSigned(phone);
  await expect(phone.button('End trip')).toBeEnabled();
});

test('Acceptance 7: Odometer check', async ({ carrier, phone }) => {
  const trip = await onTheRoad(carrier, phone, { stops: 1 });
  await carrier.driver.deliver(trip.deliveries[0]);
  await phone.enterOdometer('End trip', '11900');
  await expect(phone.text('Must be at least the starting reading, 12,000 km')).toBeVisible();
  await expect(phone.field('Final odometer')).toHaveValue('11900');

  await phone.field('Final odometer').fill('14001');
  await phone.button('End trip').click();
  await expect(phone.text('Did you drive 2,001 km?')).toBeVisible();
  expect((await carrier.readTrip(trip)).status).toBe('in_progress');
  await phone.button('Yes, end the trip').click();
  await expect
    .poll(() => carrier.readTrip(trip))
    .toMatchObject({ status: 'finished', endOdometer: 14_001 });
});

test('A trip cancelled while the phone was offline keeps its evidence and turns read-only', async ({
  carrier,
  phone,
}) => {
  const trip = await onTheRoad(carrier, phone);
  await phone.set({ isOffline: true });
  await recordSigned(phone);
  await phone.expectPending(1);
  await carrier.changeTrip(trip, { status: 'cancelled' });
  await phone.set({ isOffline: false });
  await phone.expectPending(0);
  await expect(phone.text(/^Trip T-1 was cancelled/)).toBeVisible();
  await expect(phone.button(/Record delivery|End trip/)).toHaveCount(0);
  await inspectPhoneScreen(phone, 'trip-cancelled');
  expect((await carrier.readTrip(trip)).deliveries[0].notes).toMatchObject([
    { flag: 'after_cancellation' },
  ]);
});

test('A stop is found by its status, its words or its invoice’s barcode', async ({
  carrier,
  phone,
}) => {
  const other = await carrier.addTrip({ stops: 4 });
  const trip = await onTheRoad(carrier, phone, { stops: 3 });
  await carrier.driver.deliver(trip.deliveries[1]);
  const listed = phone.button(/^[23] Customer/);
  await phone.role('radio', 'Delivered 1').click();
  await expect(listed).toHaveText([/Customer 2/]);
  await phone.role('radio', 'All 3').click();
  for (const [typed, name] of [
    ['ALVARES 30', /Customer 3/],
    ['000.001.002', /Customer 2/],
  ]) {
    await phone.field('Search stops').fill(typed);
    await expect(listed).toHaveText([name]);
  }

  await phone.button('Clear search').click();
  await phone.button('Scan an invoice').click();
  const scan = async ({ invoices }) => {
    await phone.field('Barcode').fill(invoices[0].accessKey);
    await phone.page.keyboard.press('Enter');
  };
  await scan(other.deliveries[3]);
  await expect(phone.text(`This invoice belongs to another trip, ${other.code}.`)).toBeVisible();
  await scan(trip.deliveries[2]);
  await expect(phone.role('heading', 'Stop 3')).toBeVisible();

  await phone.page.evaluate(() => {
    window.open = url => (window.handedOver = url);
  });
  const { lat, lng, addressText } = trip.deliveries[2];
  await phone.button('Open in navigation').click();
  await expect
    .poll(() => phone.page.evaluate(() => window.handedOver))
    .toBe(`geo:${lat},${lng}?q=${lat},${lng}(${encodeURIComponent(addressText)})`);
});

test('A double tap on End trip does not close the summary that it opens', async ({
  carrier,
  phone,
}) => {
  const trip = await onTheRoad(carrier, phone, { stops: 1 });
  await carrier.driver.deliver(trip.deliveries[0]);
  await phone.button('End trip').click();
  await phone.field('Final odometer').fill('12080');
  await phone.button('End trip').hover();
  // With timers slowed, the second tap is a quick one on any machine.
  await phone.page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (run, ms) => setTimeout(run, ms > 300 ? 60_000 : ms);
  });
  await phone.button('End trip').click();
  await phone.button('Done').click({ force: true });
  await phone.expectPending(0);
  await expect(phone.button('Done')).toBeVisible();
});
