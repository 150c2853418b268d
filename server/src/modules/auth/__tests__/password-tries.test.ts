import { randomUUID } from 'node:crypto';
import { resetPassword } from '@haulnote/contract/accounts/account.route';
import { changePassword, login } from '@haulnote/contract/auth/auth.route';
import { openTowerSession } from '@haulnote/contract/auth/tower-session.route';
import { afterAll, expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { createCarrier } from '../../../../../test/support/carrier';
import { openHeadlessPhone } from '../../../../../test/support/headless-phone';
import { serverForSuite } from '../../../../../test/support/suite';
import { createHttpApp } from '../../../core/http/http-app';
import { startServer } from '../../../server';
import { callerOf } from '../caller.rule';
import {
  FAILURES_PER_NETWORK,
  sweepPasswordTries,
  TRIES_FROM_NEW_NETWORKS,
  TRIES_PER_PASSWORD,
} from '../password-tries.service';

const server = await serverForSuite({ TRUST_PROXY: 'loopback' });
const withoutProxy = await startServer({ ...server.environment, TRUST_PROXY: '' });
afterAll(withoutProxy.stop);
const withUnnamedProxy = await startServer({
  ...server.environment,
  TRUST_PROXY: '',
  PUBLIC_URL: 'https://haulnote.example',
});
afterAll(withUnnamedProxy.stop);

const from = (address, { url } = server) => createApiClient(url, { 'x-forwarded-for': address });

const signIn = async (client, { email, password, deviceKey }, route = login) =>
  (await client.attempt(route, { body: { email, password, deviceKey } })).status;

const times = (length, act) => Promise.all(Array.from({ length }, (_, index) => act(index)));

const spendTries = (clientFor, { email }, route = login) =>
  times(TRIES_PER_PASSWORD, n => signIn(clientFor(n), { email, password: 'wrong' }, route));

test('guessing stops at the limit, and locks out neither the depot nor the driver elsewhere', async () => {
  const { driver, addDriver } = await createCarrier(server);
  const depot = from('203.0.113.1');
  const burst = await times(TRIES_PER_PASSWORD * 2, () =>
    signIn(depot, { ...driver, password: 'wrong' }),
  );
  expect(burst.filter(status => status === 401)).toHaveLength(TRIES_PER_PASSWORD);

  const refusal = await depot.fetch(login, { body: driver });
  expect([refusal.status, (await refusal.json()).code]).toEqual([429, 'rate_limited']);
  expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await signIn(depot, await addDriver())).toBe(200);
  expect(await signIn(from('198.51.100.1'), driver)).toBe(200);
});

test('the limit holds across processes, and a forwarded address counts only from a trusted proxy', async () => {
  const { admin } = await createCarrier(server);
  await spendTries(n => from(`203.0.113.${n}`, withoutProxy), admin, openTowerSession);
  expect(await signIn(createApiClient(server.url), admin, openTowerSession)).toBe(429);
});

test('behind an unnamed HTTPS proxy, a stranger neither locks the administrator out nor passes for another', async () => {
  const { admin } = await createCarrier(server);
  const signInFrom = addresses =>
    signIn(from(addresses, withUnnamedProxy), admin, openTowerSession);
  for (const stranger of ['203.0.113.9', '127.0.0.9']) {
    await spendTries(
      n => from(`10.0.0.${n}, ${stranger}`, withUnnamedProxy),
      admin,
      openTowerSession,
    );
    expect(await signInFrom(`198.51.100.9, ${stranger}`)).toBe(429);
  }
  expect(await signInFrom('198.51.100.9')).toBe(200);
});

test('once a sign-in has shown that this proxy names its callers, many strangers lock out no new address', async () => {
  const { admin, driver } = await createCarrier(server);
  await signIn(from('198.51.100.20', withUnnamedProxy), admin, openTowerSession);
  await times(TRIES_FROM_NEW_NETWORKS / TRIES_PER_PASSWORD, n =>
    spendTries(() => from(`10.2.0.${n}`, withUnnamedProxy), driver),
  );
  expect(await signIn(from('198.51.100.21', withUnnamedProxy), driver)).toBe(200);
});

test('behind a proxy that names nobody, a stranger locks out no browser or phone that has signed in before', async () => {
  const { admin, driver } = await createCarrier(server);
  const anyone = createApiClient(withUnnamedProxy.url);
  const inBrowser = { ...admin, deviceKey: randomUUID() };
  await signIn(anyone, inBrowser, openTowerSession);
  const phone = await openHeadlessPhone(withUnnamedProxy.url, driver);
  await phone.restart();
  await phone.session.signOut();

  await spendTries(() => anyone, admin, openTowerSession);
  await spendTries(() => anyone, driver);
  expect(await signIn(anyone, { ...admin, deviceKey: randomUUID() }, openTowerSession)).toBe(429);
  expect(await signIn(anyone, { ...driver, deviceKey: inBrowser.deviceKey })).toBe(429);
  expect(await signIn(anyone, inBrowser, openTowerSession)).toBe(200);
  await phone.session.signIn({ email: driver.email, password: driver.password });
  expect(phone.session.getState().phase).toBe('signed_in');

  await times(TRIES_PER_PASSWORD, () =>
    signIn(anyone, { ...inBrowser, password: 'wrong' }, openTowerSession),
  );
  expect(await signIn(anyone, inBrowser, openTowerSession)).toBe(429);
});

test('with a HOST that lets other machines in, an unnamed proxy nearby is heard but stays in doubt', async () => {
  const settings = { ...withUnnamedProxy.services.settings, HOST: '0.0.0.0' };
  const app = await createHttpApp(settings);
  app.get('/', async request => callerOf(request, settings));
  const headers = { 'x-forwarded-for': '192.0.2.7, 198.51.100.7' };
  const callerBehind = async remoteAddress =>
    (await app.inject({ url: '/', headers, remoteAddress })).json();
  expect(await callerBehind('172.17.0.1')).toEqual({ address: '198.51.100.7', source: 'anyone' });
  expect(await callerBehind('203.0.113.7')).toEqual({ address: '203.0.113.7', source: 'anyone' });
});

test('if an unnamed proxy passes on invented addresses, guessing still stops, and the office still signs in', async () => {
  const { admin, driver } = await createCarrier(server);
  await signIn(createApiClient(withUnnamedProxy.url), admin, openTowerSession);
  const office = from('198.51.100.10', withUnnamedProxy);
  await signIn(office, driver);
  const guesses = await times(TRIES_FROM_NEW_NETWORKS + 5, n =>
    signIn(from(`10.1.0.${n}`, withUnnamedProxy), { ...driver, password: 'wrong' }),
  );
  expect(guesses.filter(status => status === 429)).toHaveLength(5);
  expect(await signIn(office, driver)).toBe(200);
});

test('one IPv6 network counts as one address, and a password reset lifts the limit', async () => {
  const { driver, admin } = await createCarrier(server);
  await spendTries(n => from(`2001:db8::${n}`), driver);
  expect(await signIn(from('2001:db8::ffff'), driver)).toBe(429);
  await admin.call(resetPassword, { params: driver, body: driver });
  expect(await signIn(from('2001:db8::ffff'), driver)).toBe(200);
});

test('an address that fails on many accounts is refused, except for those who sign in there', async () => {
  const { driver: regular, addDriver } = await createCarrier(server);
  const depot = from('192.0.2.1');
  await signIn(depot, regular);
  await times(FAILURES_PER_NETWORK, n =>
    signIn(depot, { email: `${n}@example.com`, password: 'wrong' }),
  );
  expect(await signIn(depot, await addDriver())).toBe(429);
  expect(await signIn(depot, regular)).toBe(200);
});

test('guessing the current password is limited too, until the window has passed', async () => {
  const { driver } = await createCarrier(server);
  const change = async currentPassword =>
    (
      await driver.attempt(changePassword, {
        body: { currentPassword, newPassword: 'another password' },
      })
    ).status;
  await times(TRIES_PER_PASSWORD, () => change('wrong'));
  expect(await change(driver.password)).toBe(429);

  const { pool } = server.services;
  await pool.query('update password_tries set expire = 1');
  expect(await change(driver.password)).toBe(200);
  await sweepPasswordTries(pool);
  expect((await pool.query('select from password_tries')).rowCount).toBe(0);
});
