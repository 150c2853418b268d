import {
  changePassword,
  getProfile,
  login,
  logout,
  refresh,
} from '@haulnote/contract/auth/auth.route';
import {
  closeTowerSession,
  getTowerSession,
  openTowerSession,
} from '@haulnote/contract/auth/tower-session.route';
import { createCustomer } from '@haulnote/contract/customers/customer.route';
import { expect, test } from 'vitest';
import { createApiClient, signInDriver } from '../../../../../dev/api-client';
import { createCarrier } from '../../../../../test/support/carrier';
import { untilWaiting } from '../../../../../test/support/lock-waiters';
import { connectSocket } from '../../../../../test/support/socket';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();
const { db, pool } = server.services;
const stranger = createApiClient(server.url);

const statusWith = async ({ token }) =>
  (await stranger.attempt(getProfile, { headers: { authorization: `Bearer ${token}` } })).status;

const tryRefresh = ({ refreshToken }) => stranger.attempt(refresh, { body: { refreshToken } });

test('a wrong password, an unknown address and the other program’s account get one answer', async () => {
  const { driver, admin } = await createCarrier(server);
  for (const answer of await Promise.all([
    stranger.attempt(login, { body: { ...driver, password: 'wrong' } }),
    stranger.attempt(login, { body: { ...driver, email: 'nobody@example.com' } }),
    stranger.attempt(login, { body: admin }),
    stranger.attempt(openTowerSession, { body: driver }),
  ]))
    expect(answer).toEqual({
      status: 401,
      body: { code: 'invalid_credentials', message: 'Invalid credentials' },
    });
});

test('a refresh token survives a lost reply, until its successor is first used', async () => {
  const { driver } = await createCarrier(server);
  const [lost, repeated] = await Promise.all([tryRefresh(driver), tryRefresh(driver)]);
  expect(repeated).toEqual(lost);
  expect(await tryRefresh(driver)).toEqual(lost);
  expect(await statusWith(repeated.body)).toBe(200);

  const next = await tryRefresh(repeated.body);
  expect((await tryRefresh(driver)).body.code).toBe('session_expired');
  expect(await statusWith(next.body)).toBe(200);
});

test('an expired token can be refreshed, and an expired session cannot', async () => {
  const { driver } = await createCarrier(server);
  const expire = column =>
    db
      .updateTable('sessions')
      .set({ [column]: '2020-01-01' })
      .where('accountId', '=', driver.id)
      .execute();
  await expire('tokenExpiresAt');
  expect(await statusWith(driver)).toBe(401);
  const renewed = (await tryRefresh(driver)).body;
  expect(await statusWith(renewed)).toBe(200);
  await expire('expiresAt');
  expect((await tryRefresh(renewed)).status).toBe(401);
});

test('signing out ends that session and its socket, and no other', async () => {
  const { driver, admin } = await createCarrier(server);
  const otherPhone = await signInDriver(server.url, driver);
  const socket = await connectSocket(server.url, driver);
  await stranger.call(logout, { body: driver });
  await admin.call(closeTowerSession);

  expect([await statusWith(driver), await statusWith(otherPhone)]).toEqual([401, 200]);
  expect((await admin.attempt(getTowerSession)).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
});

test('changing a password keeps this session and ends the others', async () => {
  const { driver } = await createCarrier(server);
  const otherPhone = await signInDriver(server.url, driver);
  await driver.call(changePassword, {
    body: { currentPassword: driver.password, newPassword: 'another password' },
  });
  expect([await statusWith(driver), await statusWith(otherPhone)]).toEqual([200, 401]);
  expect((await stranger.attempt(login, { body: driver })).status).toBe(401);
});

test('a sign-in that overlaps a password reset gets no session', async () => {
  const { driver } = await createCarrier(server);
  const reset = await db.startTransaction().execute();
  await reset
    .updateTable('accounts')
    .set({ passwordHash: 'replaced' })
    .where('id', '=', driver.id)
    .execute();
  const signingIn = stranger.attempt(login, { body: driver });
  await untilWaiting(pool);
  await reset.commit().execute();
  expect((await signingIn).status).toBe(401);
});

test('the database holds no token', async () => {
  const { driver, admin } = await createCarrier(server);
  const stored = JSON.stringify(await db.selectFrom('sessions').selectAll().execute());
  for (const secret of [driver.token, driver.refreshToken, admin.headers.cookie.split('=')[1]])
    expect(stored).not.toContain(secret);
});

test('the Tower’s cookie is hidden from scripts and other sites, and is Secure over HTTPS', async () => {
  const { admin } = await createCarrier(server);
  const cookieFor = async headers =>
    (await stranger.fetch(openTowerSession, { body: admin, headers })).headers.get('set-cookie');
  expect(await cookieFor({})).toMatch(/; HttpOnly; SameSite=Strict$/);
  expect(await cookieFor({ origin: server.url.replace('http', 'https') })).toContain('; Secure');
});

test.each([
  { origin: 'https://other.example' },
  { origin: 'null' },
  { 'sec-fetch-site': 'cross-site' },
  { 'sec-fetch-site': 'same-site' },
])('another site’s page (%o) cannot write, sign in or listen with the cookie', async headers => {
  const { admin } = await createCarrier(server);
  const body = { name: 'Padaria' };
  expect((await admin.attempt(createCustomer, { body, headers })).body.code).toBe('cross_origin');
  expect((await stranger.attempt(openTowerSession, { body: admin, headers })).status).toBe(403);
  await expect(
    connectSocket(server.url, { headers: { ...admin.headers, ...headers } }),
  ).rejects.toThrow('unauthorized');
  expect(
    (await admin.attempt(createCustomer, { body, headers: { origin: server.url } })).status,
  ).toBe(200);
});
