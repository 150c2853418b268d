import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { login, refresh } from '@haulnote/contract/auth/auth.route';
import { getHealth } from '@haulnote/contract/core/health.route';
import { createCustomer, listCustomers } from '@haulnote/contract/customers/customer.route';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../dev/api-client';
import { siblingUrl } from '../../dev/database';
import { SetupError } from '../../server/src/core/setup-error';
import { startServer } from '../../server/src/server';
import { createCarrier } from '../support/carrier';
import { runProgram } from '../support/command';
import { SOURCE_SERVER, spawnServer } from '../support/server-process';
import { connectSocket } from '../support/socket';
import { serverForSuite } from '../support/suite';

const logs: string[] = [];
const server = await serverForSuite({ LOG_LEVEL: 'debug' }, { write: line => logs.push(line) });
const environment = { ...server.environment, LOG_LEVEL: 'error' };

/** A WebSocket that is opened and then never read. */
const openSilentSocket = async url => {
  const headers = {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  const upgrade = request(`${url}/socket.io/?EIO=4&transport=websocket`, { headers }).end();
  return (await once(upgrade, 'upgrade'))[1];
};

test('/health names a media folder that cannot be written, and recovers with it', async () => {
  const readHealth = () => createApiClient(server.url).attempt(getHealth);
  // A file in the folder's place stops even root, which permissions would not.
  await rm(environment.MEDIA_DIR, { recursive: true });
  await writeFile(environment.MEDIA_DIR, '');
  expect(await readHealth()).toMatchObject({
    status: 503,
    body: { ok: false, database: true, media: false },
  });

  await rm(environment.MEDIA_DIR);
  await mkdir(environment.MEDIA_DIR);
  expect(await readHealth()).toMatchObject({ status: 200, body: { ok: true } });
});

test('a missing database ends the server with one plain line that holds no password', async () => {
  const { code, output } = await runProgram(process.execPath, SOURCE_SERVER, {
    environment: { ...environment, DATABASE_URL: siblingUrl('haulnote_test_missing') },
  });
  expect(code).toBe(1);
  expect(output).toMatch(/^Cannot use PostgreSQL at [^@\n]+ set DATABASE_URL [^\n]+$/);
});

test.each([
  [{ DATABASE_URL: '' }, /^DATABASE_URL must be an address/],
  [{ PORT: 'eighty' }, /^PORT must be a whole number/],
  [{ PORT: new URL(server.url).port }, /is in use\. Set PORT/],
  [{ PUBLIC_URL: 'haulnote.example.com' }, /^PUBLIC_URL must be an address/],
  [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY must list addresses/],
  [{ TRUST_PROXY: '1' }, /^TRUST_PROXY must list addresses/],
])('the setting %o is refused by name', async (setting, message) => {
  const error = await startServer({ ...environment, ...setting }).catch(thrown => thrown);
  expect(error).toBeInstanceOf(SetupError);
  expect(error.message).toMatch(message);
});

test('SIGTERM closes the sockets, lets a request under way finish, and exits cleanly', async () => {
  const { admin, driver } = await createCarrier(server);
  const running = await spawnServer(environment, SOURCE_SERVER);
  const socket = await connectSocket(running.url, driver);
  const phoneWithoutSignal = await openSilentSocket(running.url);
  onTestFinished(() => phoneWithoutSignal.destroy());
  const slowWrite = request(running.url + createCustomer.path, {
    agent: new Agent({ keepAlive: true }),
    method: 'POST',
    headers: { ...admin.headers, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slowWrite, 'continue');

  const stopped = running.stop('SIGTERM');
  // For this reason a client reconnects by itself.
  expect(await new Promise(resolve => socket.once('disconnect', resolve))).toBe('transport close');
  const [response] = await once(slowWrite.end(JSON.stringify({ name: 'Padaria' })), 'response');
  const created = await json(response);

  expect(await stopped).toBe(0);
  expect((await admin.call(listCustomers)).rows).toMatchObject([{ id: created.id }]);
  expect(new Set(running.logs.map(line => JSON.parse(line).level))).toEqual(new Set(['info']));
});

test('logs hold no token, password or customer data, whatever goes wrong', async () => {
  const { admin, driver, addTrip } = await createCarrier(server);
  const trip = await addTrip();
  const secret = 'Conceição';
  await connectSocket(server.url, driver);
  await driver.start(trip);
  await driver.deliver(trip.deliveries[0], { receiverName: secret });
  await driver.attempt(login, { body: { ...driver, password: secret } });
  const renewed = await driver.call(refresh, { body: driver });
  await admin.attempt(listCustomers, { query: { q: secret, after: secret } });
  await admin.attempt(createCustomer, { body: { name: secret, email: secret } });
  for (const path of [`/${secret}?token=${driver.token}`, `/trips/%E0${secret}`, `/a/${secret}`])
    await fetch(server.url + path);
  await fetch(server.url + login.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": ${secret}}`,
  });
  await server.services.pool.query(
    'alter table customers add constraint broken check (name::int > 0) not valid',
  );
  expect((await admin.attempt(createCustomer, { body: { name: secret } })).status).toBe(500);
  await server.services.pool.query('alter table customers drop constraint broken');

  const lines = logs.map(line => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/auth/login', status: 401 }));
  expect(lines.find(({ level }) => level === 'error').err.code).toBe('22P02');
  const { customer } = trip.deliveries[0];
  const cookie = admin.headers.cookie.split('=')[1];
  for (const value of [
    'Concei',
    customer.name,
    customer.taxId,
    driver.email,
    driver.password,
    driver.token,
    driver.refreshToken,
    renewed.token,
    cookie,
  ])
    expect(logs.join('')).not.toContain(value);
});
