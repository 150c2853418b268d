import { plannedStop } from '../support/records';
import { stopActions, withMoreRice } from '../support/stop-actions';
import { expect, test } from './support/fixtures';
import { inspectPhoneScreen } from './support/inspect';
import { onTheRoad, recordSigned } from './support/on-the-road';

const WHOLLY = { ratio: 1 };

test('The driver is told what the Tower changed and why, until they have seen it', async ({
  carrier,
  phone,
}) => {
  const office = stopActions(carrier.admin);
  const trip = await onTheRoad(carrier, phone, { stops: 16 });
  const [first, second, ...others] = trip.deliveries;
  await expect(phone.button('Record delivery')).toBeInViewport(WHOLLY);
  await expect(phone.button(/^1 Customer 1/).nth(1)).toBeInViewport(WHOLLY);

  await office.edit(first, withMoreRice, 'The order grew');
  await expect(phone.text(/^Stop changed: Customer 1\s“The order grew”$/)).toBeVisible();
  await phone.restart();
  await expect(phone.text('Stop changed')).toBeVisible();
  await inspectPhoneScreen(phone, 'trips-notice');
  await phone.openTrip(trip);
  await expect(phone.text('Changed')).toHaveCount(2);
  await inspectPhoneScreen(phone, 'trip-notice');
  await phone
    .button(/^1 Customer 1/)
    .first()
    .click();
  await expect(phone.text('10 CX → 50 CX')).toBeVisible();
  await inspectPhoneScreen(phone, 'stop-notice');
  await phone.back();
  await expect(phone.button('End trip')).toBeDisabled();
  await expect(phone.text(/changed/i)).toHaveCount(0);

  await office.move(others, 'returned', 'Flooded road');
  await office.edit(second, withMoreRice);
  await carrier.driver.deliver(second, { seenEditedAt: null });
  await expect(phone.text('Changes to 15 stops')).toBeVisible();
  await expect(phone.text('1 of 3 resolved').first()).toBeVisible();
  await expect(phone.button('Record delivery')).toBeInViewport(WHOLLY);
  await phone.button('View').click();
  await expect(phone.text('14 stops taken off this trip')).toBeVisible();
  await expect(phone.text('40 CX')).toBeVisible();
  await inspectPhoneScreen(phone, 'trip-notices');
  await phone.button('Got it').click();
  await expect(phone.text('More to deliver')).toHaveCount(0);
  await expect(phone.button('View')).toBeHidden();
});

test('A stop with a late note is not delivered again unawares, and the trip can end', async ({
  carrier,
  phone,
}) => {
  const second = plannedStop(2);
  second.customer.phone = '2126370001 ramal 204 / 99876-0002';
  const colleague = await carrier.addDriver({ name: 'Rita Campos' });
  const trip = await carrier.addTrip({
    driverId: colleague.id,
    deliveries: [plannedStop(1), second],
  });
  await colleague.start(trip);
  await carrier.changeTrip(trip, { driverId: carrier.driver.id });
  await colleague.deliver(trip.deliveries[0]);
  await phone.signIn(carrier.driver);
  await phone.openTrip(trip);
  await expect(phone.text('Next stop').locator('../..')).toContainText('Customer 2');

  await phone.page.evaluate(() => {
    window.open = url => (window.handedOver = url);
  });
  await phone
    .button(/^2 Customer 2/)
    .first()
    .click();
  await expect(phone.text('00.000.002/0001-00')).toBeVisible();
  await phone.button('Message').click();
  await expect(phone.button('(21) 2637-0001')).toBeVisible();
  await inspectPhoneScreen(phone, 'number-choice');
  await phone.button('(21) 99876-0002').click();
  await expect.poll(() => phone.page.evaluate(() => window.handedOver)).toBe('sms:21998760002');
  await phone.back();

  await phone.button(/^1 Customer 1/).click();
  await expect(phone.text(/^Rita Campos already recorded this stop/)).toBeInViewport();
  await expect(phone.text('Signed. The Control Tower has the signature.')).toBeVisible();
  await expect(phone.button('Record delivery')).toHaveCount(0);
  await inspectPhoneScreen(phone, 'stop-late-note');
  await phone.button('Record it again').click();
  await expect(phone.text(/^Rita Campos recorded it as “Delivered”/)).toBeVisible();
  await inspectPhoneScreen(phone, 'stop-record-again');
  await phone.button('Cancel').click();
  await phone.back();

  await recordSigned(phone);
  await expect(phone.text(/^1 stop with a late note goes back/)).toBeVisible();
  await inspectPhoneScreen(phone, 'trip-late-note');
  await phone.enterOdometer('End trip', '12080');
  await expect.poll(() => carrier.readTrip(trip)).toMatchObject({ status: 'finished' });
});

test('A driver who starts offline and is handed another trip is told which to end', async ({
  carrier,
  phone,
}) => {
  const colleague = await carrier.addDriver();
  const own = await carrier.addTrip();
  const handed = await carrier.addTrip({ stops: 0, driverId: colleague.id });
  await colleague.start(handed);
  await phone.signIn(carrier.driver);
  await phone.openTrip(own);
  await phone.button('Start trip').waitFor();
  await phone.set({ isOffline: true });
  await phone.enterOdometer('Start trip', '12000');
  await recordSigned(phone);
  await phone.expectPending(3);
  await carrier.changeTrip(handed, { driverId: carrier.driver.id });
  await phone.set({ isOffline: false });

  await expect(phone.text(/^Trip T-2 is also yours/)).toBeVisible();
  await expect.poll(() => carrier.readTrip(own)).toMatchObject({ resolvedCount: 1 });
  await inspectPhoneScreen(phone, 'trip-postponed');
  await phone.button('Open it').click();
  await phone.enterOdometer('End trip', '12010');
  await expect.poll(() => carrier.readTrip(own)).toMatchObject({ status: 'in_progress' });
});
