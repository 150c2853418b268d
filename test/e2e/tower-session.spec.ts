import { resetPassword } from '@haulnote/contract/accounts/account.route';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';

const password = 'the next password';

test('A form outlives its session for the same operator, and for nobody else', async ({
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
});
