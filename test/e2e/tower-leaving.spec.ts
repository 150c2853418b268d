import { randomUUID } from 'node:crypto';
import { stopActions } from '../support/stop-actions';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';
import { act, choose } from './support/tower-dialogs';

const asksBeforeUnload = ({ page }) =>
  page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));

test('Back closes a dialog, typed work is never left without a question, and no step is dead', async ({
  carrier,
  tower,
}) => {
  const { page } = tower;
  const form = tower.role('dialog', 'New trip');
  const question = tower.role('dialog', 'Discard your changes?');
  const back = () => page.evaluate(() => history.back());
  const escape = () => page.keyboard.press('Escape');
  const startTrip = async () => {
    await tower.button('New trip').first().click();
    await tower.field('Trip code').fill('T-77');
  };

  await tower.visit('/trips');
  await tower.button('New trip').first().click();
  await expect(tower.field('Trip code')).toBeFocused();
  expect(await asksBeforeUnload(tower)).toBe(false);
  await back();
  await expect(form).toBeHidden();

  await startTrip();
  expect(await asksBeforeUnload(tower)).toBe(true);
  for (const [dismiss, keep] of [
    [back, back],
    [escape, escape],
    [() => tower.button('Close').click(), () => page.keyboard.press('Enter')],
    [() => page.mouse.click(5, 400), () => page.mouse.click(5, 400)],
  ]) {
    await dismiss();
    await expect(tower.button('Keep working')).toBeFocused();
    await keep();
    await expect(question).toBeHidden();
    await expect(tower.field('Trip code')).toHaveValue('T-77');
  }
  await back();
  await question.waitFor();
  await inspectPage(tower, 'discard-question');
  await tower.button('Discard changes').click();
  await expect(form).toBeHidden();

  await startTrip();
  await choose(tower, 'Vehicle', /^RIO2A18/);
  await form.locator('[type=submit]').click();
  await expect(tower.role('heading', /T-77/)).toBeVisible();
  await back();
  await expect(tower.role('heading', 'Trips')).toBeVisible();
  await back();
  await expect(page).toHaveURL('about:blank');

  await tower.visit(`/chat/${carrier.driver.id}`);
  await tower.field('Message').fill('Half a thought');
  await tower.role('link', 'Trips').click();
  await expect(tower.role('heading', 'Trips')).toBeVisible();
  expect(await asksBeforeUnload(tower)).toBe(true);
  await tower.text(carrier.admin.name).click();
  await tower.role('menuitem', 'Sign out').click();
  await tower.button('Keep working').click();

  await tower.role('link', /^Import/).click();
  await page.locator('input[type=file]').setInputFiles({
    name: 'stops.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Trip,Customer,Address,Invoice\nT-9,Padaria Sol,Rua A 1,501'),
  });
  await page.locator('table').first().waitFor();
  await tower.role('link', 'Vehicles').click();
  await tower.button('Keep working').click();
  await expect(question).toBeHidden();
  await back();
  await tower.button('Discard changes').click();
  await expect(tower.role('heading', 'Trips')).toBeVisible();
});

test('Back closes a dialog on the first page of a new tab, and on one reached from elsewhere', async ({
  carrier,
  tower,
}) => {
  const trip = await carrier.addTrip({ stops: 1 });
  await carrier.driver.start(trip);
  const id = randomUUID();
  await carrier.driver.spend(trip, { id });
  const back = page => page.evaluate(() => history.back());
  const expectBackToClose = async page => {
    await expect(page.getByLabel('Comment for the driver')).toBeFocused();
    await back(page);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page).toHaveURL(/expenses$/);
  };

  await tower.visit(`/expenses?expense=${id}`);
  const [tab] = await Promise.all([
    tower.page.context().waitForEvent('page'),
    tower.page.evaluate(() => open(location.href, '_blank', 'noopener')),
  ]);
  await expectBackToClose(tab);
  // With nowhere to go, the page stays as it is.
  await back(tab);
  await expect.poll(() => tab.evaluate(() => navigation.canGoBack)).toBe(false);
  await expect(tab).toHaveURL(/expenses$/);
  await tab.getByRole('button', { name: 'Review', exact: true }).click();
  await expectBackToClose(tab);
  await tab.close();

  await expectBackToClose(tower.page);
  await back(tower.page);
  await expect(tower.page).toHaveURL('about:blank');
});

test('The keyboard skips to the page, and its focus moves on when a row or a button goes', async ({
  carrier,
  tower,
}) => {
  const { page } = tower;
  const { driver } = carrier;
  const trip = await carrier.addTrip({ stops: 1 });
  await driver.start(trip);
  for (const amount of ['10', '20', '30']) await driver.spend(trip, { amount });
  await driver.note(trip.deliveries[0]);
  await driver.end(trip);
  const press = key => page.keyboard.press(key);

  await tower.visit('/expenses?status=pending');
  await expect(tower.button('Review')).toHaveCount(3);
  await press('Tab');
  await expect(tower.role('link', 'Skip to the page')).toBeFocused();
  await inspectPage(tower, 'skip-link');
  await press('Enter');
  await press('Tab');
  await expect(tower.button('Limits')).toBeFocused();

  await tower.button('Export').press('Enter');
  await Promise.all([page.waitForEvent('download'), tower.role('menuitem', 'CSV').press('Enter')]);
  await expect(tower.button('Export')).toBeFocused();

  // This dialog stands in the address.
  await tower.button('Review').first().press('Enter');
  await expect(tower.field('Comment for the driver')).toBeFocused();
  await page.evaluate(() => history.back());
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/expenses\?status=pending$/);
  await expect(tower.button('Review').first()).toBeFocused();
  await press('Enter');
  await expect(tower.field('Comment for the driver')).toBeFocused();
  await tower.button('Approve').press('Enter');
  await expect(tower.button('Review')).toHaveCount(2);
  await expect(tower.button('Review').first()).toBeFocused();

  await press('Enter');
  await tower.field('Comment for the driver').fill('The receipt says 25');
  await tower.button('Correct').press('Enter');
  await expect(tower.field('Amount')).toBeFocused();
  await expect(tower.field('Comment for the driver')).toHaveValue('The receipt says 25');
  await press('Escape');
  await tower.button('Discard changes').press('Enter');
  await expect(tower.button('Review').first()).toBeFocused();

  await tower.role('link', 'Settings').press('Enter');
  await expect(page.getByRole('main')).toBeFocused();
  await tower.button(/^Edit/).first().click();
  await tower.field('Time zone').fill('são  paulo');
  await expect(page.getByRole('option')).toHaveText(['America/Sao Paulo']);

  await tower.visit(`/trips/${trip.id}/closing`);
  await expect(tower.button('Here')).toBeEnabled();
  await tower.button('Here').press('Enter');
  await expect(tower.button('Out again')).toBeFocused();

  await tower.role('link', /^Back to/).click();
  await act(tower, trip.code, 'Cancel trip');
  await expect(page.getByRole('dialog')).toContainText('This trip is already finished.');

  const [planned, next] = [
    await carrier.addTrip({ stops: 3 }),
    await carrier.addTrip({ stops: 0 }),
  ];
  const moveToNext = async () => {
    await page.getByRole('dialog').locator(tower.field('Trip')).pressSequentially(next.code);
    await expect(page.getByRole('option')).toHaveText([new RegExp(`^${next.code}`)]);
    await press('ArrowDown');
    await press('Enter');
    await page.getByRole('dialog').locator(tower.button('Move to a trip')).press('Enter');
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  await tower.visit(`/trips/${planned.id}?stop=${planned.deliveries[0].id}`);
  await tower.button('Actions for Customer 1').press('Enter');
  await tower.role('menuitem', 'Move to a trip').press('Enter');
  await moveToNext();
  await expect(tower.text(`Now on ${next.code}`)).toBeVisible();
  await expect(tower.role('checkbox', 'Select all')).toBeFocused();

  await stopActions(carrier.admin).move(planned.deliveries.slice(1), 'returned');
  // On a visit's first page, where opening a dialog adds a step to the history.
  await tower.visit('/deliveries?status=returned');
  const ticks = page.locator('tbody').getByRole('checkbox');
  await expect(ticks).toHaveCount(2);
  await ticks.first().press('Space');
  await tower.button('Move to a trip').press('Enter');
  await page.getByRole('dialog').locator(tower.button('Cancel')).press('Enter');
  await expect(ticks.first()).toBeChecked();
  await expect(tower.button('Move to a trip')).toBeFocused();
  await press('Enter');
  await moveToNext();
  await expect(ticks).toHaveCount(1);
  await expect(tower.role('checkbox', 'Select all on this page')).toBeFocused();
});
