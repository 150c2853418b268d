import { plannedStop } from '../support/records';
import { findersOf } from './support/finders';
import { expect, test } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';
import { onTheRoad } from './support/on-the-road';

test.use({ viewport: { width: 360, height: 640 } });

test('A driver is told of tracking, sees it until the trip ends, and is warned of a link that failed', async ({
  carrier,
  phone,
  tower,
}) => {
  await onTheRoad(carrier, phone, { stops: 1 });
  const notice = async () => (await phone.system()).trackingNotice;
  await tower.visit('/settings');
  await tower.button('Edit company').click();
  await tower.field('Track phones during trips').check();
  await inspectPage(tower, 'tracking-settings');
  await tower.button('Save').click();

  await expect(phone.text('Your company tracks trips')).toBeVisible();
  await inspectPhoneScreen(phone, 'tracking-told');
  expect(await notice()).toBeNull();
  await phone.button('Got it').click();
  await expect(phone.text('Trip tracking is on')).toBeVisible();
  await expect.poll(notice).toContain('until the trip ends');
  await inspectPhoneScreen(phone, 'tracking-on');

  await phone.button('Record delivery').click();
  await phone.text('Request acceptance by message').click();
  await phone.field(/mobile/i).fill('99876-5432');
  await phone.button('Save').click();
  await expect(phone.text('Enter a mobile number with its area code')).toBeVisible();
  await phone.field(/mobile/i).fill('(21) 99876-5432');
  await phone.button('Save').click();
  await phone.text('Acceptance link not sent').scrollIntoViewIfNeeded();
  await inspectPhoneScreen(phone, 'acceptance-mark');
  await phone.button('End trip').click();
  await expect(phone.text(/^1 stop was not accepted/)).toBeVisible();
  await inspectPhoneScreen(phone, 'acceptance-warning');
  await phone.field(/odometer$/i).fill('12080');
  await phone.button('End trip').click();
  await expect.poll(notice).toBeNull();

  const next = await carrier.addTrip();
  await phone.restart();
  await phone.role('tab', /^Available/).click();
  await phone.openTrip(next);
  await phone.button('Start trip').click();
  await expect(phone.text(/^The Control Tower gets your location/)).toBeVisible();
  await inspectPhoneScreen(phone, 'tracking-at-start');
});

test('“Where is my delivery?” is answered on one line, and on the receiver’s own page', async ({
  carrier,
  tower,
  page,
}) => {
  const driver = await carrier.addDriver({ mobile: '21 99876-5432' });
  const trip = await carrier.addTrip({
    driverId: driver.id,
    deliveries: [1, 2, 3].map(number => ({ ...plannedStop(number), lat: -22.9 + 0.04 * number })),
  });
  await driver.start(trip);
  await tower.visit(`/trips/${trip.id}?stop=${trip.deliveries[2].id}`);
  const line = tower.text('2 stops ahead').locator('xpath=ancestor::*[.//button][1]');
  await expect(line).toContainText(/\d:\d\d.* – .*\(21\) 99876-5432/);
  await inspectPage(tower, 'found-stop');
  await line.getByRole('button', { name: 'Tracking link' }).click();
  await page.goto(await tower.field('Tracking link').inputValue());
  await inspectPage(tower, 'tracking-link');

  const receiver = findersOf(page);
  await expect(receiver.text('There are 2 stops before yours.')).toBeVisible();
  await expect(receiver.role('link', /^Call the driver/)).toHaveAttribute(
    'href',
    'tel:+5521998765432',
  );
  await inspectPhoneScreen(receiver, 'receiver-on-the-way');
  await driver.note(trip.deliveries[2], { outcome: 'attempted', occurrenceCode: '21' });
  await page.reload();
  await expect(receiver.text('We could not deliver')).toBeVisible();
  await inspectPhoneScreen(receiver, 'receiver-attempted');
});
