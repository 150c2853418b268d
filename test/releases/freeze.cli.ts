import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { createCompanyKey } from '@haulnote/contract/erp/company-key.route';
import { startLocalGateway } from '../../dev/sms-gateway';
import { linkIn, PUBLIC_URL } from '../support/acceptance';
import { createCarrier } from '../support/carrier';
import { startTestServer } from '../support/server';
import { senderTo } from './exchange';
import { PRESENT_APP } from './present-app';
import { openRecordingPhone } from './recording-phone';
import { BLANKS } from './secrets';
import * as story from './story';

const { version } = JSON.parse(await readFile('package.json', 'utf8'));
const folder = process.argv[2] ?? join('test/releases', version);
if (existsSync(folder)) {
  console.error(`${folder} exists, and a frozen release never changes.`);
  process.exit(1);
}

const gateway = await startLocalGateway();
const server = await startTestServer({ SMS_GATEWAY_URL: gateway.url, PUBLIC_URL });
const { pool } = server.services;

const writeJson = (name, value) =>
  writeFile(join(folder, `${name}.json`), `${JSON.stringify(value, null, 1)}\n`);

const idsOf = async query => (await pool.query(query)).rows.map(({ id }) => id);

const answerLink = async (phone, answer) => {
  const find = () => gateway.sent.find(({ to }) => to === phone);
  while (!find()) await sleep(50);
  await fetch(linkIn(find(), server), { method: 'POST', body: new URLSearchParams({ answer }) });
};

const createWorld = async () => {
  const carrier = await createCarrier(server);
  const { id: vehicleId } = await carrier.addVehicle('KXP4B07');
  const bia = await carrier.addDriver({
    name: 'Bia Lacerda',
    licenceNumber: '07731904428',
    defaultVehicleId: vehicleId,
  });
  const accounts = { davi: carrier.driver, bia, office: carrier.admin };
  const { secret } = await carrier.admin.call(createCompanyKey, { body: { name: 'ERP' } });
  const send = senderTo(server.url, {
    davi: carrier.driver.headers,
    bia: bia.headers,
    office: carrier.admin.headers,
    erp: { authorization: `Bearer ${secret}` },
  });
  const exchanges = [];
  const record = exchange =>
    exchanges.some(earlier => isDeepStrictEqual(earlier, exchange)) || exchanges.push(exchange);
  const otherSessionIds = await idsOf('select id from sessions');
  return {
    carrier,
    accounts,
    send,
    exchanges,
    otherSessionIds,
    answerLink,
    relief: { driverId: bia.id, vehicleId },
    davi: await openRecordingPhone(server.url, 'davi', accounts.davi, record),
    bia: await openRecordingPhone(server.url, 'bia', bia, record),
    read: (caller, path) => send({ caller, method: 'GET', path }),
    ask: async (caller, method, path, body) => {
      const exchange = await send({ caller, method, path, body });
      if (exchange.status >= 300) throw new Error(`${path}: ${JSON.stringify(exchange.reply)}`);
      record(exchange);
      return exchange.reply;
    },
  };
};

/** Gives how many exchanges the plain trip took, and the cursors that the ERP held along the way. */
const playStory = async world => {
  const cursors = ['0'];
  const followFeed = async () =>
    cursors.push((await world.read('erp', `/erp/changes?after=${cursors.at(-1)}`)).reply.cursor);
  const plain = await story.plainTrip(world);
  const plainCount = world.exchanges.length;
  await story.afterThePlainTrip(world, plain);
  await story.cancelledTrip(world);
  await followFeed();
  const reassigned = await story.reassignedTrip(world);
  await story.importedTrips(world);
  const running = await story.runningTrip(world, plain.deliveries[3]);
  await followFeed();
  await story.unsentWork(world, { running, reassigned });
  return { plainCount, cursors };
};

const readEverything = async ({ read }) => {
  const paths = [];
  for (const driver of ['davi', 'bia']) {
    const trips = (await read(driver, '/trips')).reply.map(({ id }) => `/trips/${id}`);
    for (const path of ['/me', '/occurrence-types', '/chat/messages', '/trips', ...trips])
      paths.push([driver, path]);
  }
  for (const id of await idsOf('select id from trips order by code'))
    paths.push(['erp', `/erp/trips/${id}`]);
  for (const id of await idsOf('select id from deliveries where return_reason is not null'))
    paths.push(['office', `/tower/api/deliveries/${id}`]);
  return Promise.all(paths.map(([caller, path]) => read(caller, path)));
};

const dumpDatabase = async ({ otherSessionIds }) => {
  const flags = ['--no-owner', '--no-privileges', '--column-inserts', '--rows-per-insert=1000'];
  const dump = execFileSync('pg_dump', [...flags, server.environment.DATABASE_URL]).toString();
  const rowsOf = async table => (await pool.query(`select * from ${table}`)).rows;
  const phoneSessions = (await rowsOf('sessions')).filter(
    ({ id }) => !otherSessionIds.includes(id),
  );
  const blanks = [
    ...(await rowsOf('accounts')).map(row => [row.password_hash, BLANKS.passwordHash]),
    ...(await rowsOf('company_keys')).map(row => [row.secret_hash, BLANKS.erpKeyHash]),
    ...phoneSessions.map(row => [row.refresh_hash, BLANKS.refreshHashOf(row.account_id)]),
  ];
  return blanks
    .reduce((text, [secret, blank]) => text.replaceAll(secret, blank), dump)
    .replace(/^(--|\\(un)?restrict ).*\n/gm, '')
    .replace(/\n{3,}/g, '\n\n');
};

/** The JSON Schema of each reply that the app or an ERP can get, from the OpenAPI document. */
const readReplySchemas = async ({ read }) => {
  const { paths, components } = (await read('erp', '/openapi.json')).reply;
  const routes = Object.entries(paths)
    .filter(([path]) => !path.startsWith('/tower/'))
    .flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, { responses }]) => [
        `${method.toUpperCase()} ${path}`,
        responses['2XX'].content['application/json']?.schema,
      ]),
    );
  return { error: components.schemas.Error, routes: Object.fromEntries(routes) };
};

try {
  const world = await createWorld();
  const { accounts, exchanges, davi, bia, read, send } = world;
  const { plainCount, cursors } = await playStory(world);
  const requests = { plainTrip: exchanges.slice(0, plainCount), rest: exchanges.slice(plainCount) };

  await mkdir(folder);
  await writeFile(join(folder, 'database.sql'), await dumpDatabase(world));
  await cp(server.environment.MEDIA_DIR, join(folder, 'media'), { recursive: true });
  await writeJson('phones', [await davi.freeze(), await bia.freeze()]);
  await writeJson('app', PRESENT_APP);
  await writeJson('requests', requests);
  await writeJson('reply-schemas', await readReplySchemas(world));
  await writeJson(
    'accounts',
    Object.entries(accounts).map(([caller, { id, email }]) => ({ caller, id, email })),
  );

  // From here the release goes on from the frozen moment, to show what a later one must answer.
  const stored = await readEverything(world);
  const feed = [];
  for (const cursor of cursors) feed.push(await read('erp', `/erp/changes?after=${cursor}`));
  for (const phone of [davi, bia]) {
    await phone.goOnline();
    if (phone.unsentIds().length > 0) throw new Error('An outbox did not drain');
    await phone.close();
  }
  const drained = (await readEverything(world)).filter(({ path }) => !path.startsWith('/trips'));
  const erpRepeats = [];
  for (const request of exchanges.filter(({ path }) => path === '/erp/trips'))
    erpRepeats.push(await send(request));
  await writeJson('answers', { stored, feed, drained, erpRepeats });
  console.log(`Froze ${version} in ${folder}.`);
} catch (error) {
  console.error(error);
  process.exitCode = 1;
}
gateway.stop();
await server.stop();
process.exit();
