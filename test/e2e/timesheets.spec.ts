import { workOctober } from '../support/worked-month';
import { createCarrier } from '../support/carrier';
import { expect, test } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';

test('An operator completes a timesheet, and the driver sees the same month, offline too', async ({
  server,
  phone,
  newTower,
}) => {
  const carrier = await createCarrier(server, { timeZone: 'Europe/Madrid' });
  await workOctober(carrier);
  const tower = await newTower(carrier.admin);
  await tower.visit('/timesheets?month=2026-10');
  await expect(tower.role('row', /Davi Moreira 6 21:10 .* 2 incomplete days/)).toBeVisible();
  await inspectPage(tower, 'tower-timesheets');
  await tower.role('link', 'Davi Moreira').click();
  await expect(
    tower.role('row', /^Total 21:10 3:30 1:15 25:55 1:45 0:20 3:25 10:45/),
  ).toBeVisible();
  await inspectPage(tower, 'tower-timesheet');
  const [pdf] = await Promise.all([
    tower.page.waitForEvent('download'),
    tower.button('PDF to sign').click(),
  ]);
  expect(pdf.suggestedFilename()).toBe('Timesheet-2026-10-Davi-Moreira.pdf');

  const openOctober = async () => {
    await phone.button('Profile').click();
    await phone.button('My hours').click();
    const month = phone.text(/^\w+ 2\d{3}$/);
    while ((await month.textContent()) !== 'October 2026')
      await phone.button('Previous month').click();
  };
  await phone.signIn(carrier.driver);
  await openOctober();
  await expect(phone.text('25:55')).toBeVisible();
  await inspectPhoneScreen(phone, 'hours');

  await tower.button('Open Wed 14').click();
  await expect(tower.text(/^An event was left running/)).toBeVisible();
  await tower.button('Add event').click();
  await tower.field('Event').click();
  await tower.role('option', 'Driving end').click();
  await tower.field('Time').fill('2026-10-14T13:00');
  await tower.button('Save').click();
  await expect(tower.field('Reason')).toHaveAttribute('aria-invalid', 'true');
  await tower.field('Reason').fill('Parked at 13:00, by the gate log');
  await tower.button('Save').click();
  await tower.button('Correct Loading at 08:00').click();
  await tower.field('Time').fill('2026-10-14T07:30');
  await tower.field('Reason').fill('Came in early');
  await inspectPage(tower, 'tower-correction');
  await tower.button('Save').click();
  await expect(tower.text('Replaced')).toBeVisible();
  await inspectPage(tower, 'tower-timesheet-day');
  await tower.page.keyboard.press('Escape');
  await expect(tower.role('row', /^Total 25:10 4:00 1:15 30:25 .* 10:45$/)).toBeVisible();

  await expect(phone.text('30:25')).toBeVisible();
  await phone.set({ isOffline: true });
  await phone.restart();
  await openOctober();
  await phone.button(/^Wed 14/).click();
  await expect(phone.text('Olívia Ramos: Came in early')).toBeVisible();
  await inspectPhoneScreen(phone, 'hours-day');
  await phone.back();
  await phone.button('Previous month').click();
  await expect(phone.text('This month is not on the phone yet')).toBeVisible();
  await inspectPhoneScreen(phone, 'hours-missing');
});
