import { setAccountActive } from '@haulnote/contract/accounts/account.route';
import { createDriver } from '@haulnote/contract/accounts/driver.route';
import { startLocalGateway } from '../../dev/sms-gateway';
import { createCarrier } from '../support/carrier';
import { test as base, expect } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';
import { inspectLargeText } from './support/large-text';

const UNREACHABLE = '+5551998760002';

const test = base.extend({
  gateway: [
    async ({}, provide) => {
      const gateway = await startLocalGateway(({ to }) => (to === UNREACHABLE ? 500 : 202));
      await provide(gateway);
      gateway.stop();
    },
    { scope: 'worker' },
  ],
  // The browser's phone takes any other port of its host for the server's.
  serverSettings: [
    ({ gateway }, provide) =>
      provide({ SMS_GATEWAY_URL: gateway.url, PUBLIC_URL: 'https://127.0.0.1:8443' }),
    { scope: 'worker' },
  ],
});

test('An operator invites new drivers and one who forgot their password, whose unsent work survives', async ({
  server,
  carrier,
  gateway,
  phone,
  newTower,
}) => {
  const enter = async link => {
    await phone.field('Or enter its link or code').fill(link);
    await phone.button('Continue').click();
  };
  const trip = await carrier.addTrip();
  await phone.page.route('**/trips/*/start', route => route.abort());
  await phone.signIn(carrier.driver);
  await phone.openTrip(trip);
  await phone.enterOdometer('Start trip', '12000');
  await phone.expectPending(2);

  const next = await createCarrier(server, { name: 'Expresso Guaíba Transportes', language: 'en' });
  const add = (name, email, mobile?) =>
    next.admin.call(createDriver, { body: { name, email, mobile, licenceNumber: '04817320561' } });
  await carrier.admin.call(setAccountActive, { params: carrier.driver, body: { active: false } });

  await test.step('the driver’s next carrier invites many at once', async () => {
    await add('Davi M. Moreira', carrier.driver.email, '51 99876-0001');
    await add('Bia Nunes', 'bia@guaiba.example', UNREACHABLE);
    await add('Maria Aparecida dos Santos Albuquerque de Vasconcelos', '');
    const tower = await newTower(await next.addStaff('operator'));
    await tower.visit('/drivers');
    await tower.role('checkbox', 'Bia Nunes').check();
    await expect(tower.button('Invite 1 driver')).toBeVisible();
    await inspectPage(tower, 'drivers-uninvited');
    await tower.button('Invite all 3').click();
    await tower.button('Send 2 by SMS').click();
    await expect(tower.text('The SMS gateway failed')).toBeVisible();
    await expect(tower.text('Sent by SMS: 1 of 3')).toBeVisible();
    await inspectPage(tower, 'invitations-many');
    await tower.button('Close').click();
    await expect(tower.text('2 invitations were neither printed nor sent')).toBeVisible();
    await tower.button('Cancel').click();

    await tower.page.emulateMedia({ media: 'print' });
    await expect(tower.page.getByRole('heading')).toHaveText(['Bia Nunes', /^Maria/]);
    if (process.env.SCREENSHOTS)
      await tower.page.pdf({ path: `${process.env.SCREENSHOTS}/invitations.pdf` });
  });

  await test.step('a pasted SMS signs the driver in, past a lost reply and a restart', async () => {
    const { text } = gateway.sent.find(({ to }) => to !== UNREACHABLE);
    const choosePassword = async () => {
      await phone.field('Choose a password').fill('my own password');
      await phone.button('Save and sign in').click();
    };
    await expect(phone.text(/forgot your password/)).toBeVisible();
    await inspectPhoneScreen(phone, 'sign-in-expired');
    await phone.button('Use an invitation').click();
    await enter('0000 0000 0000');
    await expect(phone.text(/^This invitation is not valid/)).toBeVisible();
    await inspectPhoneScreen(phone, 'invitation-refused');
    await inspectLargeText(phone, 'invitation');

    const browser = await newTower(null, { viewport: { width: 360, height: 640 } });
    await browser.page.goto(server.url + text.slice(text.indexOf('/i/')));
    await expect(browser.text('Your invitation to Haulnote')).toBeVisible();
    await inspectPhoneScreen(browser, 'invitation-page');

    await enter(text);
    await expect(phone.text('Expresso Guaíba Transportes')).toBeVisible();
    await inspectPhoneScreen(phone, 'invitation-password');
    const loseReply = route => route.fetch().then(() => route.abort());
    await phone.page.route('**/invitation/accept', loseReply, { times: 1 });
    await choosePassword();
    await expect(phone.text(/^The server does not answer/)).toBeVisible();
    await browser.page.reload();
    await expect(browser.text('This invitation has been used')).toBeVisible();

    await phone.restart();
    await expect(phone.button('Sign in')).toBeVisible();
    await inspectPhoneScreen(phone, 'sign-in-or-invitation');
    await phone.button('Use an invitation').click();
    await enter(text);
    await choosePassword();
    await expect(phone.text('No trips assigned')).toBeVisible();
    await phone.expectPending(0);
    await phone.button('Profile').click();
    await phone.button('Sign out').click();
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  });

  await test.step('back at the first carrier, a typed invitation sends the work that waited', async () => {
    const tower = await newTower(carrier.admin);
    const reactivate = async () => {
      await tower.button('Actions for Davi Moreira').click();
      await tower.role('menuitem', 'Reactivate').click();
    };
    await tower.visit('/drivers');
    await reactivate();
    await expect(tower.text(/in use at another carrier/)).toBeVisible();
    await tower.button('Edit Davi Moreira').click();
    await tower.field('E-mail').fill('');
    await tower.field('Mobile').fill('12');
    await tower.button('Save').click();
    await expect(tower.text('Check the marked fields.')).toBeVisible();
    await inspectPage(tower, 'driver-edit-refused');
    await tower.field('Mobile').fill('21 99876-0003');
    await tower.button('Save').click();
    await expect(tower.text('No e-mail')).toBeVisible();
    await reactivate();

    await tower.button('Invite Davi Moreira').click();
    await tower.role('dialog', 'Invitation').getByRole('button', { name: 'Close' }).click();
    await expect(tower.text('Invited')).toBeVisible();
    await tower.button('Invite Davi Moreira').click();
    await inspectPage(tower, 'invitation-replace');
    await tower.button('Replace').click();
    const link = await tower.role('dialog', 'Invitation').locator('code').textContent();

    await phone.page.unrouteAll();
    await phone.button('Use an invitation').click();
    await enter(link);
    await expect(phone.text('Hello, Davi Moreira')).toBeVisible();
    await inspectPhoneScreen(phone, 'invitation-no-email');
    await phone.button('Sign in').click();
    await expect.poll(() => carrier.readTrip(trip)).toMatchObject({ status: 'in_progress' });
    await expect(tower.text('Signed in')).toBeVisible();
    await phone.button('Profile').click();
    await phone.button('Sign out').click();
    await expect(phone.text(/^You will need a new invitation/)).toBeVisible();
    await inspectPhoneScreen(phone, 'sign-out-no-email');
  });
});
