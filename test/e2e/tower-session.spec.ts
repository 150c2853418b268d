import { resetPassword } from '@haulnote/contract/accounts/account.route';
import { openTowerSession } from '@haulnote/contract/auth/tower-session.route';
import { listVehicles } from '@haulnote/contract/vehicles/vehicle.route';
import { createCarrier } from '../support/carrier';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';

const password = 'the next password';

test('A form outlives its session for the same operator, and for nobody else, and guesses lock no known browser out', async ({
  carrier,
  newTower,
}) => {
  const operator = await carrier.addStaff('operator', 'Otávio Reis');
  const colleague = await carrier.addStaff('operator', 'Clara Luz');
  const tower = await newTower(operator);
  const reset = params => carrier.admin.call(resetPassword, { params, body: { password } });
  const signIn = async ({ email }) => {
    await expect(tower.field('E-mail')).toBeFocused();
    await tower.page.keyboard.type(email);
    await tower.page.keyboard.press('Tab');
    await tower.page.keyboard.type(`${password}\n`);
    await expect(tower.button('Sign in')).toBeHidden();
  };

  await tower.visit('/vehicles');
  await tower.button('Add vehicle').click();
  await tower.field('Model').fill('Sprinter');
  await reset(operator);
  await expect(tower.text(/^Your session has ended/)).toBeVisible();
  await inspectPage(tower, 'session-ended');
  await signIn(operator);
  await expect(tower.field('Model')).toHaveValue('Sprinter');
  await expect(tower.text('Live')).toBeVisible();

  await Promise.all([reset(operator), reset(colleague)]);
  await signIn(colleague);
  await expect(tower.text('Clara Luz')).toBeVisible();
  await expect(tower.field('Model')).toBeHidden();

  await tower.text('Clara Luz').click();
  await tower.role('menuitem', 'Sign out').click();
  await expect(tower.button('Sign in')).toBeVisible();
  await expect(tower.page.getByText(carrier.vehicle.plate)).toHaveCount(0);

  const guess = { email: colleague.email, password: 'a guess' };
  const statusOfGuess = async () =>
    (await carrier.admin.attempt(openTowerSession, { body: guess })).status;
  await expect.poll(statusOfGuess, { intervals: [0] }).toBe(429);
  await tower.page.reload();
  await signIn(colleague);
});

test('Open tabs drop everything when someone else signs in from another', async ({
  carrier,
  tower,
}) => {
  const operator = await carrier.addStaff('operator', 'Otávio Reis');
  await carrier.admin.call(resetPassword, { params: operator, body: { password } });
  const [chat, audit] = [await tower.openTab(), await tower.openTab()];
  await chat.visit(`/chat/${carrier.driver.id}`);
  await chat.field('Message').fill('Half a thought');
  await audit.visit('/audit');
  await expect(audit.role('row', /Otávio Reis/)).toBeVisible();

  await tower.visit('/vehicles');
  await tower.text(carrier.admin.name).click();
  await tower.role('menuitem', 'Sign out').click();
  await expect(audit.page.locator('table')).toHaveCount(0);
  await tower.field('E-mail').fill(operator.email);
  await tower.page.keyboard.press('Tab');
  await tower.page.keyboard.type(`${password}\n`);

  await expect(audit.text('Only an administrator can do this.')).toBeVisible();
  await expect(chat.field('Message')).toHaveValue('');
});

test('A tab that was told nothing sends no typed work under another company’s cookie', async ({
  carrier,
  server,
  tower,
}) => {
  const other = await createCarrier(server, { name: 'Cargas do Sul' });
  await tower.visit('/vehicles');
  await tower.button('Add vehicle').click();
  await tower.field('Plate').fill('OLD1A11');
  await tower.field('Model').fill('Sprinter');
  await tower.field('Capacity (kg)').fill('900');
  await expect(tower.text('Live')).toBeVisible();

  const [name, value] = other.admin.headers.cookie.split('=');
  await tower.page.context().addCookies([{ name, value, url: server.url }]);
  await tower.button('Save').click();

  await expect(tower.text('Cargas do Sul')).toBeVisible();
  await expect(tower.field('Model')).toBeHidden();
  for (const { admin } of [carrier, other])
    expect((await admin.call(listVehicles)).rows.map(({ plate }) => plate)).toEqual(['RIO2A18']);
});
