import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';
import { choose, confirm } from './support/tower-dialogs';
import { openStop, stopRow, stopRows } from './support/trip-page';

test('A trip of 500 stops is reordered and thinned out on one screen, by mouse and keyboard', async ({
  carrier,
  tower,
}) => {
  const [trip, next] = [await carrier.addTrip({ stops: 500 }), await carrier.addTrip({ stops: 0 })];
  const { keyboard } = tower.page;
  const press = async (...keys) => {
    for (const key of keys) await keyboard.press(key);
  };
  const customersOf = async (which, count) =>
    (await carrier.readTrip(which)).deliveries
      .filter(({ tripId }) => tripId === which.id)
      .slice(0, count)
      .map(({ customer }) => Number(customer.name.split(' ')[1]));
  await carrier.driver.start(trip);
  await carrier.driver.note(trip.deliveries[499], { outcome: 'attempted' });
  await tower.visit(`/trips/${trip.id}`);
  await expect(stopRow(tower, 'Customer 2')).toContainText('Pending');
  await carrier.driver.deliver(trip.deliveries[1], { photos: 2 });
  await expect(stopRow(tower, 'Customer 2')).toContainText('Delivered');
  await inspectPage(tower, 'trip-rows');

  await stopRow(tower, 'Customer 6').dragTo(stopRow(tower, 'Customer 3'), {
    targetPosition: { x: 200, y: 4 },
  });
  await expect.poll(() => customersOf(trip, 6)).toEqual([1, 2, 6, 3, 4, 5]);
  await tower.role('grid', 'Stops').focus();
  await press('Home', 'Alt+ArrowDown', 'Alt+ArrowDown');
  await expect.poll(() => customersOf(trip, 6)).toEqual([6, 2, 3, 1, 4, 5]);

  await expect((await openStop(tower, 'Customer 2')).getByAltText('Signature')).toBeInViewport();
  await inspectPage(tower, 'trip-open-stop');
  await tower.button('Close').click();

  await press('End', 'Shift+ArrowUp', 'Shift+ArrowUp');
  await expect(tower.text(/^3 selected/)).toBeVisible();
  await inspectPage(tower, 'trip-selection');
  await press('m');
  await choose(tower, 'Trip', /^T-2/);
  await confirm(tower, 'Move to a trip');
  expect(await customersOf(next, 9)).toEqual([498, 499, 500]);
  await expect(stopRow(tower, 'Customer 500')).toHaveText(
    /^Customer 500Now on T-2.*Left this trip/,
  );
  await expect(tower.role('grid', 'Stops')).toBeFocused();
  for (const part of [tower.role('heading', 'T-1'), tower.role('region', 'Route')])
    await expect(part).toBeInViewport({ ratio: 1 });

  await tower.field('Customer, address or invoice').fill('1077');
  await expect(stopRows(tower)).toHaveCount(1);
  await tower.field('Customer, address or invoice').fill('customer 107');
  await expect(stopRows(tower)).toHaveCount(11);
  await tower.role('checkbox', 'Select all').check();
  await tower.role('checkbox', 'Select Customer 107').uncheck();
  await tower.button('Take off the trip').click();
  await confirm(tower, 'Take off the trip');
  await expect(tower.text('1 / 487')).toBeVisible();
});
