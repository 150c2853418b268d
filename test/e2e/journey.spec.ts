import { toWallTime } from '@haulnote/contract/core/company-time.util';
import { startedAgo } from '../support/driving-day';
import { expect, test } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';

test('The driving clock warns of a break, and one tap starts or ends it offline', async ({
  carrier,
  phone,
}) => {
  const { trip, log } = await startedAgo(carrier, 305);
  await log([0, 'driving_start']);
  const shownTitles = async () => (await phone.system()).shown.map(({ title }) => title);
  await phone.signIn(carrier.driver);
  await phone.page.getByRole('tab').nth(1).click();
  await phone.openTrip(trip);
  await expect(phone.text(/^5 h \d min at the wheel$/)).toBeVisible();
  await expect(phone.text(/^Break due in 2\d min$/)).toBeVisible();
  await expect.poll(shownTitles).toEqual(['A break is due soon']);
  await inspectPhoneScreen(phone, 'driving-clock');

  await phone.set({ isOffline: true });
  await phone.button('Start break').dblclick();
  await expect(phone.text(/^Break complete at/)).toBeVisible();
  await expect.poll(shownTitles).toEqual([]);
  await phone.button('End break').click();
  await phone.expectPending(2);
  await phone.set({ isOffline: false });
  await phone.expectPending(0);
  expect((await carrier.readTrip(trip)).journeyEvents.slice(1)).toMatchObject([
    { type: 'rest', lat: expect.any(Number) },
    { type: 'driving_start' },
  ]);

  await phone.button('Journey notes').click();
  await expect(phone.text('Work in the day')).toBeVisible();
  await carrier.changeTrip(trip, { status: 'finished' });
  await expect(phone.button('Start break')).toBeHidden();
  await expect(phone.button('Add event')).toBeVisible();
  await carrier.changeTrip(trip, { status: 'cancelled' });
  await expect(phone.text('This trip no longer takes events.')).toBeVisible();
});

test('A journey event keeps to the time rules, and its pause shows on the phone and in the Tower', async ({
  carrier,
  newPhone,
  tower,
}) => {
  const { trip, at, log } = await startedAgo(carrier, 200);
  await log([0, 'loading'], [20, 'driving_start'], [110, 'unloading'], [155, 'driving_start']);
  await tower.visit('/journeys');
  const phone = await newPhone({ locale: 'pt-BR' });
  await phone.signIn(carrier.driver);
  await phone.page.getByRole('tab').nth(1).click();
  await phone.openTrip(trip);
  await phone.button('Jornada').click();
  await phone.button('Adicionar evento').click();
  await expect(phone.page.getByRole('radio')).toHaveCount(8);
  await expect(phone.button('Horário: Agora')).toBeVisible();
  await phone.role('radio', 'Refeição').click();
  await phone.field('Observação (opcional)').fill('Almoço no posto');

  const saveAt = async minute => {
    await phone.button(/^Horário:/).click();
    await phone.field('Horário').fill(toWallTime(at(minute), 'America/Sao_Paulo'));
    await phone.button('Confirmar').click();
    await phone.button('Salvar').click();
  };
  await saveAt(260);
  await expect(phone.text('O horário não pode estar no futuro')).toBeVisible();
  await saveAt(-1);
  await expect(phone.text('O horário não pode ser anterior ao início da viagem')).toBeVisible();
  await inspectPhoneScreen(phone, 'journey-event-form');
  await saveAt(100);
  await expect(phone.text('55 min, sendo 10 min de descanso')).toBeVisible();

  await expect(
    tower.role('row', /Meal break 55 min, of which 10 min is rest .* Almoço no posto/),
  ).toBeVisible();
  await inspectPhoneScreen(phone, 'journey');
  await inspectPage(tower, 'tower-journeys');
  await tower.field('Event').click();
  await tower.role('option', 'Loading').click();
  await expect(tower.page).toHaveURL(/type=loading/);
  await expect(tower.role('link', trip.code)).toHaveCount(1);
});

test('Last year’s journey event shows its year in the Tower', async ({ carrier, tower }) => {
  const { at, log } = await startedAgo(carrier, 367 * 24 * 60);
  await log([20, 'loading']);
  const year = toWallTime(at(20), 'America/Sao_Paulo').slice(0, 4);
  await tower.visit('/journeys');
  await expect(
    tower
      .role('row', /Loading/)
      .getByRole('link')
      .first(),
  ).toContainText(year);
});

test('Starting and ending a trip log the driving, and an event picked at this minute follows a tapped one', async ({
  carrier,
  phone,
}) => {
  const [first, second] = [await carrier.addTrip({ stops: 0 }), await carrier.addTrip()];
  const typesOn = async trip =>
    (await carrier.readTrip(trip)).journeyEvents.map(({ type }) => type);
  await phone.signIn(carrier.driver);
  await phone.openTrip(first);
  await phone.enterOdometer('Start trip', '12000');
  await phone.button('Start break').click();
  await expect.poll(() => typesOn(first)).toEqual(['driving_start', 'rest']);
  const [, rest] = (await carrier.readTrip(first)).journeyEvents;

  await phone.button('Journey notes').click();
  await phone.button('Add event').click();
  await phone.role('radio', 'Driving start').click();
  await phone.button(/^Time:/).click();
  await phone.field('Time').fill(toWallTime(rest.at, 'America/Sao_Paulo'));
  await phone.button('Confirm').click();
  await phone.button('Save').click();
  await expect(phone.button('Start break')).toBeVisible();
  await phone.back();
  await phone.enterOdometer('End trip', '12010');
  await expect
    .poll(() => typesOn(first))
    .toEqual(['driving_start', 'rest', 'driving_start', 'driving_end']);

  await phone.restart();
  await phone.openTrip(second);
  await phone.button('Start trip').click();
  await phone.field('Odometer').fill('12010');
  await inspectPhoneScreen(phone, 'start-with-driving');
  await phone.role('checkbox', 'Log my driving start now').click();
  await phone.button('Start trip').click();
  await expect(phone.text('Not driving')).toBeVisible();
  await phone.expectPending(0);
  expect(await typesOn(second)).toEqual([]);
});
