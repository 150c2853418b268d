import { readFile } from 'node:fs/promises';
import { reportSync } from '@haulnote/contract/auth/auth.route';
import { getExpense, reviewExpense } from '@haulnote/contract/expenses/review.route';
import { drawReceipt } from '../../dev/demo/pictures';
import { editOf } from '../support/edits';
import { expect, test } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';

const openRunningTrip = async (carrier, phone) => {
  const trip = await carrier.addTrip({ stops: 1 });
  await carrier.driver.start(trip);
  await phone.signIn(carrier.driver);
  await phone.page.getByRole('tab').nth(1).click();
  await phone.openTrip(trip);
  return trip;
};

test('Acceptance 8: fuel with 0 litres is rejected; with 40 it is saved and the total updates', async ({
  carrier,
  phone,
}) => {
  const trip = await openRunningTrip(carrier, phone);
  await phone.button('Expenses').click();
  await phone.set({ isOffline: true });
  await phone.button('Add expense').click();
  await phone.role('radio', 'Fuel').click();
  await expect(phone.field('Odometer')).toHaveValue('12000');
  await phone.field('Amount').fill('250.00');
  await phone.field('Litres').fill('0');
  await phone.button('Save').click();
  await expect(phone.text('Litres must be greater than 0')).toBeVisible();
  await phone.field('Litres').fill('40');
  await phone.addPhotos(1);
  await expect(phone.button('Photo 1')).toBeVisible();
  await phone.button('Save').click();
  await expect(phone.role('heading', 'R$250.00')).toBeVisible();
  await phone.expectPending(1);

  await test.step('an expense can be edited or deleted until it is sent', async () => {
    await phone.button('Add expense').click();
    await phone.role('radio', 'Toll').click();
    await phone.field('Amount').fill('9.90');
    await phone.button('Save').click();
    await phone.button(/^Fuel/).click();
    await phone.button('Edit').click();
    await phone.field('Amount').fill('255.10');
    await phone.button('Save').click();
    await expect(phone.role('heading', 'R$265.00')).toBeVisible();
    await phone.button(/^Toll/).click();
    await phone.button('Delete').click();
    await expect(phone.text('Delete this expense?')).toBeVisible();
    await phone.button('Delete').click();
    await expect(phone.role('heading', 'R$255.10')).toBeVisible();
  });

  await test.step('one whose answer was lost is locked, and arrives once', async () => {
    await phone.page.route('**/expenses', route => route.fetch().then(() => route.abort()));
    await phone.set({ isOffline: false });
    await phone.button(/^Fuel.*Confirming…/).click();
    await expect(phone.text(/locked until the server answers/)).toBeVisible();
    await expect(phone.button('Edit')).toBeHidden();
    await phone.page.unrouteAll({ behavior: 'wait' });
    await phone.set({ isInBackground: true });
    await phone.set({ isInBackground: false });
    await expect(phone.button('Request a correction')).toBeVisible();
    expect((await carrier.readTrip(trip)).expenses).toMatchObject([
      { amount: '255.10', litres: '40', odometer: 12_000, receiptKey: expect.any(String) },
    ]);
  });

  await phone.button('Request a correction').click();
  await expect(phone.page.getByRole('textbox')).toHaveValue(/trip T-1: Fuel R\$255\.10/);
});

test('Amounts typed in Brazil keep their cents on the phone, in the Tower and in the export', async ({
  carrier,
  newPhone,
  newTower,
}) => {
  const phone = await newPhone({ locale: 'pt-BR' });
  await openRunningTrip(carrier, phone);
  await phone.button('Despesas').click();
  await inspectPhoneScreen(phone, 'expenses-empty');
  const entries = [
    ['Manutenção', '2.000', 'R$ 2.000,00'],
    ['Hospedagem', '2.000,50', 'R$ 2.000,50'],
    ['Combustível', '250,5', 'R$ 250,50'],
  ];
  for (const [category, typed, read] of entries) {
    await phone.button('Adicionar despesa').click();
    await phone.role('radio', category).click();
    await phone.field('Valor').fill(typed);
    await expect(phone.text(`Lido como ${read}`)).toBeVisible();
    if (category === 'Combustível') {
      await phone.field('Litros').fill('40,125');
      await inspectPhoneScreen(phone, 'expense-form');
    }
    await phone.button('Salvar').click();
  }
  await expect(phone.text('R$ 4.251,00')).toBeVisible();
  await expect(phone.text('Aguardando análise')).toHaveCount(3);
  await inspectPhoneScreen(phone, 'expenses');
  await phone.button(/^Acerto da viagem/).click();
  await inspectPhoneScreen(phone, 'settlement-running');
  await phone.button('Concluir').click();
  await phone.button(/^Combustível/).click();
  await inspectPhoneScreen(phone, 'expense-locked');

  const tower = await newTower(carrier.admin, { locale: 'pt-BR' });
  await tower.visit('/expenses');
  for (const [, , read] of entries) await expect(tower.text(read)).toBeVisible();
  await tower.button('Exportar').click();
  const [download] = await Promise.all([
    tower.page.waitForEvent('download'),
    tower.role('menuitem', 'CSV').click(),
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv.match(/[\d,]+(?=";BRL)/g)).toEqual(['250,50', '2000,50', '2000,00']);
});

test('The Tower reviews expenses and records advances, and the driver sees the same settlement', async ({
  carrier,
  phone,
  tower,
}) => {
  const { driver } = carrier;
  const trip = await openRunningTrip(carrier, phone);
  const receiptKey = await driver.upload(await drawReceipt(0));
  const fuel = { category: 'fuel', amount: '2500', litres: '40', odometer: 12_010, receiptKey };
  await driver.spend(trip, { paidBy: 'company' });
  await driver.spend(trip, fuel);
  const meal = await driver.spend(trip, { category: 'meal', amount: '80' });
  await driver.note(trip.deliveries[0]);
  const openRow = name => tower.role('row', name).getByRole('button', { name: 'Review' }).click();

  await tower.visit('/expenses?status=pending');
  await expect(tower.text('Above the limit')).toBeVisible();
  await inspectPage(tower, 'tower-expenses');
  await openRow(/Fuel/);
  await inspectPage(tower, 'tower-expense-review');
  await tower.button('Correct').click();
  await tower.field('Amount').fill('250.05');
  await tower.field('Comment for the driver').fill('As on the receipt');
  await inspectPage(tower, 'tower-expense-correction');
  await tower.button('Correct and approve').click();

  await openRow(/Meal/);
  await tower.field('Comment for the driver').fill('No receipt');
  const colleague = await carrier.addStaff('operator', 'Caio Lima');
  const pendingMeal = await colleague.call(getExpense, { params: meal });
  await colleague.call(reviewExpense, editOf(pendingMeal, { reviewStatus: 'approved' }));
  await expect(tower.text('Caio Lima changed this expense while you had it open.')).toBeVisible();
  await tower.button('Reject').click();
  await expect(tower.text(/^Not saved/)).toBeVisible();
  await tower.button('Show latest').click();
  await tower.button('Reject').click();

  await phone.button('Expenses').click();
  await expect(phone.button(/^Meal.*Rejected.*No receipt/)).toBeVisible();
  await expect(phone.button(/^Fuel.*250\.05.*Corrected.*2,500\.00.*As on the/)).toBeVisible();
  await inspectPhoneScreen(phone, 'expenses-reviewed');
  await phone.back();

  await tower.role('link', trip.code).click();
  for (const amount of ['300', '55']) {
    await tower.button('Record advance').click();
    await tower.field('Amount').fill(amount);
    await tower.button('Save').dblclick();
    await expect(tower.button(`Remove advance of R$${amount}.00`)).toBeVisible();
  }
  await tower.button('Remove advance of R$55.00').click();
  await tower.button('Remove').click();

  await phone.enterOdometer('End trip', '12300');
  await expect(phone.text('You owe the company')).toBeVisible();
  await expect(tower.text('The driver owes the company')).toBeVisible();
  for (const figure of ['R$49.95', 'R$262.55', '300 km', '7.5 km/L', 'R$0.88']) {
    await expect(phone.text(figure)).toBeVisible();
    await expect(tower.role('region', 'Trip settlement')).toContainText(figure);
  }
  await inspectPhoneScreen(phone, 'settlement');
  await phone.page.close();
  await driver.call(reportSync, { body: { pendingCount: 2, failedCount: 0 } });
  await expect(tower.role('region', 'Trip settlement')).toContainText(/2 items/);
  await tower.button('Record advance').scrollIntoViewIfNeeded();
  await inspectPage(tower, 'tower-settlement');

  await tower.role('link', 'Print').click();
  await expect(tower.role('heading', 'Transportes Serra Mar')).toBeVisible();
  await inspectPage(tower, 'tower-settlement-sheet');
  await tower.page.emulateMedia({ media: 'print' });
  await expect(tower.text('R$49.95')).toBeVisible();
  await expect(tower.page.getByRole('navigation')).toBeHidden();
  if (process.env.SCREENSHOTS)
    await tower.page.pdf({ path: `${process.env.SCREENSHOTS}/settlement.pdf`, format: 'A4' });
});
