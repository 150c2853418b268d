import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { signInDriver, signInStaff } from '../../dev/api-client';
import { hashPassword } from '../../server/src/core/access/secrets';
import { startServer } from '../../server/src/server';
import { createDisk, createFakeDevice } from '../support/fake-device';
import { createTestStorage } from '../support/server';
import { senderTo } from './exchange';
import { launchPhone } from './phone';
import { BLANKS } from './secrets';
import { withCorrections } from './corrections';

const ROOT = 'test/releases';

const readRelease = (version: string) => {
  const read = name => readFileSync(join(ROOT, version, name), 'utf8');
  const json = name => JSON.parse(read(`${name}.json`));
  return {
    version,
    dump: read('database.sql'),
    accounts: json('accounts'),
    app: json('app'),
    phones: json('phones'),
    requests: json('requests'),
    answers: withCorrections(json('answers')),
    replySchemas: json('reply-schemas'),
  };
};

export const RELEASES = readdirSync(ROOT, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(({ name }) => readRelease(name));

const password = randomUUID();
const passwordHash = await hashPassword(password);
const erpKey = `haulnote_key_${randomUUID()}`;
const refreshTokenOf = driverId => `${password}-${driverId}`;

// Not the server's own function, so that a change to it cannot go unseen.
const storedFormOf = secret => createHash('sha256').update(secret).digest('base64url');

// However long ago the release was frozen, its sessions are alive and its closed trips recent.
const AS_IF_JUST_STOPPED = `
  set search_path = public;
  update sessions set expires_at = now() + interval '1 day';
  update trips set closed_at = closed_at + (now() - (select max(closed_at) from trips));`;

const restoreDatabase = async ({ dump, accounts }, connectionString) => {
  const secrets = [
    [BLANKS.passwordHash, passwordHash],
    [BLANKS.erpKeyHash, storedFormOf(erpKey)],
    ...accounts.map(({ id }) => [BLANKS.refreshHashOf(id), storedFormOf(refreshTokenOf(id))]),
  ];
  const filled = secrets.reduce(
    (sql, [blank, secret]) => sql.replaceAll(blank, () => secret),
    dump,
  );
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(filled + AS_IF_JUST_STOPPED).finally(() => client.end());
};

/** The present server, started on a release's database and media, until the test ends. */
export const upgradeServer = async release => {
  const { environment, remove } = await createTestStorage();
  onTestFinished(remove);
  await restoreDatabase(release, environment.DATABASE_URL);
  await cp(join(ROOT, release.version, 'media'), environment.MEDIA_DIR, { recursive: true });
  const server = await startServer(environment);
  onTestFinished(server.stop);

  const headers = { erp: { authorization: `Bearer ${erpKey}` } };
  for (const { caller, email } of release.accounts) {
    const signIn = caller === 'office' ? signInStaff : signInDriver;
    headers[caller] = (await signIn(server.url, { email, password })).headers;
  }
  return {
    ...server,
    headers,
    send: senderTo(server.url, headers),
    download: async (caller, path) => {
      const response = await fetch(server.url + path, { headers: headers[caller] });
      return Buffer.from(await response.arrayBuffer());
    },
  };
};

/** The present app, opened with no signal on a release's storage, until the test ends. */
export const upgradePhone = async ({ secret, rows, documents }, serverUrl) => {
  const device = createFakeDevice(serverUrl, {
    ...createDisk(),
    secret: secret
      .replace(BLANKS.serverUrl, serverUrl)
      .replace(BLANKS.refreshToken, refreshTokenOf(JSON.parse(secret).driverId)),
    rows: new Map(Object.entries(rows)),
    documents: new Map(
      Object.entries(documents).map(([path, base64]) => [path, Buffer.from(base64, 'base64')]),
    ),
  });
  device.online.set(false);
  const phone = await launchPhone(device);
  onTestFinished(phone.close);
  return phone;
};
