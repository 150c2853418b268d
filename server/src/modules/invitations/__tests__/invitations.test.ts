import { randomUUID } from 'node:crypto';
import { resetPassword, setAccountActive } from '@haulnote/contract/accounts/account.route';
import { createDriver, getDriver, updateDriver } from '@haulnote/contract/accounts/driver.route';
import { listAuditEntries } from '@haulnote/contract/audit/audit.route';
import {
  changePassword,
  getProfile,
  login,
  logout,
  reportSync,
} from '@haulnote/contract/auth/auth.route';
import {
  issueInvitations,
  listUninvitedDrivers,
  sendInvitation,
} from '@haulnote/contract/invitations/invitation.route';
import {
  acceptInvitation,
  checkInvitation,
  showInvitationPage,
} from '@haulnote/contract/invitations/own-invitation.route';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { startLocalGateway } from '../../../../../dev/sms-gateway';
import { LONG_CARRIER_NAME, PUBLIC_URL } from '../../../../../test/support/acceptance';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { serverForSuite } from '../../../../../test/support/suite';
import { MESSAGES_PER_DRIVER, sendBySms } from '../send.service';

let gatewayStatus = 202;
const gateway = await startLocalGateway(() => gatewayStatus);
const logs: string[] = [];
const server = await serverForSuite(
  { SMS_GATEWAY_URL: gateway.url, PUBLIC_URL, LOG_LEVEL: 'debug' },
  { write: line => logs.push(line) },
);
afterAll(gateway.stop);
const { pool } = server.services;

beforeEach(async () => {
  gatewayStatus = 202;
  gateway.sent.length = 0;
  await pool.query('delete from password_tries');
});

const password = 'my own password';
const stranger = createApiClient(server.url);
const clientOf = ({ token }) => createApiClient(server.url, { authorization: `Bearer ${token}` });

const invite = async (operator, { id }) =>
  (await operator.call(issueInvitations, { body: { drivers: [{ id }] } })).invitations[0];

const accept = async ({ code }, fields = {}) =>
  (
    await stranger.attempt(acceptInvitation, {
      body: { code, phoneKey: randomUUID(), password, ...fields },
    })
  ).body;

const send = async (operator, { driverId, code }) =>
  (await operator.attempt(sendInvitation, { params: { id: driverId }, body: { code } })).body;

const readPage = async ({ code }) =>
  (await stranger.fetch(showInvitationPage, { params: { code } })).text();

const addDriver = (admin, fields = {}) =>
  admin.call(createDriver, {
    body: {
      name: 'Bia Nunes',
      email: `${randomUUID()}@example.com`,
      licenceNumber: '1',
      ...fields,
    },
  });

const accessOf = async (admin, params) => (await admin.call(getDriver, { params })).access;

test('an operator invites a driver, who chooses a password once, and no code is kept or logged', async () => {
  const { admin, addStaff, companyId } = await createCarrier(server, {
    name: 'Rota <Sul>',
    language: 'en',
  });
  const operator = await addStaff('operator');
  const email = 'bia@example.com';
  const bia = await addDriver(admin, { email });
  expect(await operator.call(listUninvitedDrivers)).toEqual({ drivers: [bia] });

  const invitation = await invite(operator, bia);
  expect(invitation.url).toBe(`${PUBLIC_URL}/i/${invitation.code}`);
  expect(await operator.call(listUninvitedDrivers)).toEqual({ drivers: [] });
  const page = await readPage(invitation);
  expect(page).toMatch(/Rota &lt;Sul&gt;.*Use an invitation/s);
  expect(page).not.toContain('Bia');
  expect(page).toMatch(new RegExp(`<a href="[^"]*privacy[^"]*${companyId}[^"]*">Privacy notice`));
  const claim = { code: invitation.code.toLowerCase(), phoneKey: randomUUID() };
  expect(await stranger.call(checkInvitation, { body: claim })).toEqual({
    carrier: 'Rota <Sul>',
    name: 'Bia Nunes',
    email,
  });
  expect((await accept(invitation, { password: undefined })).fields).toEqual({
    password: 'required',
  });
  expect(await accessOf(admin, bia)).toBe('invited');

  const phone = clientOf(await accept(invitation));
  expect((await phone.call(getProfile)).driver.id).toBe(bia.id);
  expect((await stranger.call(login, { body: { email, password } })).driver.id).toBe(bia.id);
  expect(await accessOf(admin, bia)).toBe('signed_in');
  expect((await accept(invitation)).code).toBe('invitation_used');
  expect(await readPage(invitation)).toContain('This invitation has been used');

  expect((await admin.call(listAuditEntries)).rows.slice(0, 2)).toMatchObject([
    { action: 'driver.invitation_accepted', actorName: 'Bia Nunes' },
    { action: 'driver.invited', actorName: operator.name },
  ]);
  const { rows } = await pool.query(
    'select i::text from invitations i union all select e::text from events e',
  );
  const kept = JSON.stringify([rows, logs]);
  expect(kept).toContain('/i/:code');
  expect(kept).not.toMatch(new RegExp(invitation.code.replaceAll('-', '-?'), 'i'));
});

test('accepting ends the other sessions, and only the same phone can repeat it', async () => {
  const { admin, driver } = await createCarrier(server);
  const invitation = await invite(admin, driver);
  expect((await driver.attempt(getProfile)).status).toBe(200);

  const phoneKeys = [randomUUID(), randomUUID(), randomUUID()];
  const answers = await Promise.all(phoneKeys.map(phoneKey => accept(invitation, { phoneKey })));
  expect(answers.filter(({ code }) => code === 'invitation_used')).toHaveLength(2);
  expect((await driver.attempt(getProfile)).status).toBe(401);
  expect((await driver.attempt(login, { body: driver })).status).toBe(401);

  const winner = answers.findIndex(({ token }) => token);
  const retyped = { phoneKey: phoneKeys[winner], password: 'typed another way' };
  for (const tokens of [await accept(invitation, retyped), answers[winner]])
    expect((await clientOf(tokens).call(getProfile)).driver.id).toBe(driver.id);
  expect((await driver.attempt(login, { body: { ...driver, ...retyped } })).status).toBe(200);

  await admin.call(resetPassword, { params: driver, body: { password } });
  expect((await accept(invitation, retyped)).code).toBe('invitation_unknown');
});

test('a newer invitation, a new password and a deactivation each void an invitation', async () => {
  const { admin, driver } = await createCarrier(server);
  const setActive = active => admin.call(setAccountActive, { params: driver, body: { active } });
  for (const voidIt of [
    () => invite(admin, driver),
    () =>
      driver.call(changePassword, {
        body: { currentPassword: driver.password, newPassword: password },
      }),
    () => setActive(false).then(() => setActive(true)),
    () => setActive(false),
  ]) {
    const invitation = await invite(admin, driver);
    await voidIt();
    expect((await accept(invitation)).code).toBe('invitation_unknown');
    expect(await readPage(invitation)).toContain('This invitation is not valid');
  }
  await expect(invite(admin, driver)).rejects.toThrow('driver_inactive');
});

test('an invitation expires, and its driver then needs another', async () => {
  const { admin } = await createCarrier(server, { language: 'pt' });
  const bia = await addDriver(admin);
  const invitation = await invite(admin, bia);
  await pool.query(
    `update invitations set expires_at = expires_at - interval '7 days' where driver_id = $1`,
    [bia.id],
  );
  expect((await accept(invitation)).code).toBe('invitation_expired');
  expect(await readPage(invitation)).toContain('Este convite venceu');
  expect(await accessOf(admin, bia)).toBe('invitation_expired');
  expect(await admin.call(listUninvitedDrivers)).toEqual({ drivers: [bia] });
});

test('an office account cannot be invited, and one in a list leaves the others’ invitations standing', async () => {
  const { admin, driver } = await createCarrier(server);
  const invitation = await invite(admin, driver);
  const drivers = [{ id: driver.id }, { id: admin.id }];
  expect((await admin.attempt(issueInvitations, { body: { drivers } })).status).toBe(404);
  expect((await accept(invitation)).driver.id).toBe(driver.id);
});

test('a driver with no e-mail address gets in without a password, and needs an invitation after signing out', async () => {
  const { admin } = await createCarrier(server);
  const bia = await addDriver(admin, { email: '' });
  const tokens = await accept(await invite(admin, bia), { password: undefined });
  await clientOf(tokens).call(reportSync, { body: { pendingCount: 0 } });
  await stranger.call(logout, { body: tokens });
  expect(await accessOf(admin, bia)).toBe('signed_out');
  expect(await admin.call(listUninvitedDrivers)).toEqual({ drivers: [bia] });
});

test.each(['en', 'pt', 'es'])(
  'the SMS in %s is one segment with the whole link',
  async language => {
    const { admin } = await createCarrier(server, { name: LONG_CARRIER_NAME, language });
    const invitation = await invite(admin, await addDriver(admin, { mobile: '(51) 99876-5432' }));
    expect(await send(admin, invitation)).toEqual({ outcome: 'sent' });
    const [{ to, text }] = gateway.sent;
    expect(to).toBe('+5551998765432');
    expect(text).toMatch(/^(?=[ -Z_a-zé]{1,160}$)Sao Joao Transportes /);
    expect(text.endsWith(` ${invitation.url}`)).toBe(true);
  },
);

test('a message that does not go says why, and correcting the number voids one that went', async () => {
  const { admin, companyId } = await createCarrier(server);
  const bia = await addDriver(admin);
  const setMobile = async mobile =>
    admin.call(updateDriver, editOf(await admin.call(getDriver, { params: bia }), { mobile }));
  const invitation = await invite(admin, bia);
  expect(await send(admin, invitation)).toEqual({ outcome: 'no_mobile' });
  await setMobile('51 99876-5432');
  const withoutGateway = { ...server.services, environment: {} };
  expect(await sendBySms(withoutGateway, { companyId }, invitation)).toBe('no_gateway');
  gatewayStatus = 500;
  for (let tries = 1; tries < MESSAGES_PER_DRIVER; tries++)
    expect(await send(admin, invitation)).toEqual({ outcome: 'failed' });
  expect(await accessOf(admin, bia)).toBe('invited');

  gatewayStatus = 202;
  expect(await send(admin, invitation)).toEqual({ outcome: 'sent' });
  expect((await send(admin, invitation)).code).toBe('rate_limited');
  await setMobile('(51) 998765432');
  expect(await accessOf(admin, bia)).toBe('invited_by_sms');
  expect(logs.join()).not.toContain(invitation.code);

  await setMobile('51 99876-5433');
  expect((await accept(invitation)).code).toBe('invitation_unknown');
});

test('a network that tries a hundred wrong codes must wait, and can still sign in', async () => {
  const { admin, driver } = await createCarrier(server);
  const invitation = await invite(admin, driver);
  await Promise.all(Array.from({ length: 100 }, () => readPage({ code: '0000-0000-0000' })));
  expect((await accept(invitation)).code).toBe('rate_limited');
  expect(await readPage(invitation)).toContain('Too many tries');
  expect((await driver.attempt(login, { body: driver })).status).toBe(200);
});
