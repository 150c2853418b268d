import { closingActions } from '../support/closing-actions';
import { expect, test } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';
import { onTheRoad } from './support/on-the-road';

test('A driver is told offline what to bring back, and the Tower checks it in and settles', async ({
  carrier,
  phone,
  tower,
  server,
}) => {
  const { driver, companyId } = carrier;
  await server.services.db
    .updateTable('companies')
    .set({ requiresStubs: true })
    .where('id', '=', companyId)
    .execute();
  const trip = await carrier.addTrip({ stops: 4 });
  const [refused, short, delivered, closed] = trip.deliveries;
  const items = [{ id: short.invoices[0].items[0].id, deliveredQuantity: '6' }];
  await closingActions(carrier.admin, trip).advance(driver, '300');
  await driver.start(trip);
  await driver.note(refused);
  await driver.deliver(short, { outcome: 'partial', occurrenceCode: '35', items });
  await driver.deliver(delivered);
  await driver.note(closed, { outcome: 'attempted', occurrenceCode: '46' });
  await driver.spend(trip, { amount: '208.80' });
  await phone.signIn(driver);
  await phone.openTrip(trip);
  await phone
    .button(/Customer 4/)
    .last()
    .click();

  await phone.set({ isOffline: true });
  await phone.button(/^Hand back/).click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Hand back/ })
    .click();
  await phone.enterOdometer('End trip', '12300');
  for (const words of ['Bring back', 'Invoice 1001', '4 CX', 'Handed back', '2 signed stubs'])
    await expect(phone.text(words)).toBeVisible();
  await inspectPhoneScreen(phone, 'closing-bring-back');
  await phone.set({ isOffline: false });

  const goods = number => tower.role('region', 'Returned goods').getByRole('row', { name: number });
  const press = (row, name) => row.getByRole('button', { name }).click();
  await tower.visit('/trips');
  await tower.text('Not checked in').click();
  await tower.role('link', 'Close trip').waitFor();
  await inspectPage(tower, 'closing-trips');
  await tower.role('link', 'Close trip').click();
  await expect(tower.button('All is here')).toBeEnabled();
  await inspectPage(tower, 'closing-start');
  await press(goods('1001'), 'Count…');
  await tower.field('Rice 5 kg').fill('8');
  await tower.field('Comment (optional)').fill('Two boxes are not on the truck');
  await tower.button('Save').click();
  await press(tower.role('region', 'Signed stubs').getByRole('row', { name: '1003' }), 'Missing');
  await tower.button('Found it').waitFor();
  await tower.button('The rest is here').click();
  await press(goods('1001'), 'Out again');
  await expect(goods('1001')).toContainText(/8 CX.*Differs.*Waits to be planned/);
  await inspectPage(tower, 'closing-counted');
  await press(goods('1002'), 'Back to shipper');
  await tower.button('Mark settled').click();
  await expect(tower.text('Closed')).toBeVisible();
  await inspectPage(tower, 'closing-closed');
  await tower.role('link', 'Back to trip').click();
  await tower.role('link', 'See closing').waitFor();
  await expect(tower.text('Closed')).toBeVisible();
  await tower.role('link', 'See closing').click();
  await expect(phone.text('Settled')).toBeVisible();
  await expect(phone.text('1 signed stub')).toBeVisible();
  await expect(phone.text('Invoice 1002')).toBeHidden();

  await driver.spend(trip, { amount: '40' });
  await expect(tower.text('Not settled')).toBeVisible();
  await expect(tower.role('region', 'Trip settlement')).toContainText(
    'The company owes the driverR$40.00',
  );
  await press(goods('1001'), 'Actions for 1001');
  await tower.role('menuitem', 'Count and history').click();
  await expect(tower.text(/^Rice 5 kg: 8 of 10 CX received · Two boxes/)).toBeVisible();
  await inspectPage(tower, 'closing-history');

  const difference = (await carrier.deviations()).find(({ kind }) => kind === 'goods_difference');
  await tower.visit(`/deviations?deviation=${difference.id}`);
  await expect(tower.page.getByRole('dialog')).toContainText('Rice 5 kg: 8 of 10 CX received');
  await inspectPage(tower, 'closing-deviation');
});

test('Unlikely expenses are asked about, approved together and audited, and stay with a former driver', async ({
  carrier,
  phone,
  tower,
}) => {
  const trip = await onTheRoad(carrier, phone);
  await carrier.driver.spend(trip, { category: 'meal', amount: '45' });
  await carrier.driver.spend(trip, { date: '2019-01-04' });
  await tower.visit('/expenses');
  await tower.button('Limits').click();
  await tower.field('Fuel').fill('200');
  await inspectPage(tower, 'expense-limits');
  await tower.button('Save').click();

  const addFuel = async () => {
    await phone.button('Add expense').click();
    await phone.role('radio', 'Fuel').click();
    await expect(phone.field('Odometer')).toHaveValue('12000');
  };
  await phone.button('Expenses').click();
  await addFuel();
  await phone.field('Amount').fill('250');
  await expect(phone.text(/limit of R\$200\.00/)).toBeVisible();
  await phone.field('Litres').fill('40');
  await phone.field('Odometer').fill('104');
  await phone.button('Save').click();
  await expect(
    phone.text('The odometer reads 104 km, but the trip started at 12,000 km.'),
  ).toBeVisible();
  await inspectPhoneScreen(phone, 'expense-question');
  await phone.button('Yes, save it').click();
  await addFuel();
  await phone.button('Close').click();

  await expect(tower.text('Unlikely odometer')).toBeVisible();
  await expect(tower.text('R$307.50')).toBeVisible();
  await tower
    .role('row', /Unlikely date/)
    .getByRole('button', { name: 'Review' })
    .click();
  await tower.button('Correct').click();
  await tower.field('Date').fill('2072-01-04');
  await tower.field('Comment for the driver').fill('As on the receipt');
  await tower.button('Correct and approve').click();
  await expect(tower.text(/2072 is far from this trip’s dates/)).toBeVisible();
  await inspectPage(tower, 'expense-correction-question');
  await tower.button('Change it').click();
  await tower.button('Cancel').click();

  await tower.field('Select all that await review').check();
  await inspectPage(tower, 'expenses-chosen');
  await tower.button('Approve 3 expenses').click();
  await expect(tower.text('Expenses approved')).toBeVisible();
  await tower.visit('/audit');
  for (const name of [/^Meal · R\$45\.00/, /^Toll · R\$12\.50 · .*2019/, /^Fuel · R\$250\.00/])
    await expect(tower.role('link', name)).toBeVisible();
  await inspectPage(tower, 'expenses-audited');
  await tower.role('link', /^Meal/).click();
  await expect(tower.page.getByRole('dialog')).toContainText('R$45.00');

  await carrier.changeTrip(trip, { driverId: (await carrier.addDriver({ name: 'Bia Souza' })).id });
  await expect(phone.text('This trip no longer takes expenses.')).toBeVisible();
  await phone.restart();
  await phone.page.getByRole('tab').nth(2).click();
  await phone.button(/Your settlement for T-1/).waitFor();
  await inspectPhoneScreen(phone, 'former-trips');
  await phone.button(/Your settlement for T-1/).click();
  await expect(phone.text('The company owes you')).toBeVisible();
  await expect(phone.text('R$307.50')).toHaveCount(2);
  await inspectPhoneScreen(phone, 'former-settlement');
});
