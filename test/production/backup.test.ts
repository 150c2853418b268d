import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listCustomers } from '@haulnote/contract/customers/customer.route';
import { listRegions } from '@haulnote/contract/map/region.route';
import { getStreetTiles, TILES_PER_BATCH } from '@haulnote/contract/map/street-batch.route';
import { tileKeysAround } from '@haulnote/contract/map/trip-tiles.rule';
import { getMedia } from '@haulnote/contract/media/media.route';
import { getTrip } from '@haulnote/contract/trips/trip.route';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient, signInStaff } from '../../dev/api-client';
import { startServer } from '../../server/src/server';
import { createCarrier } from '../support/carrier';
import { runProgram } from '../support/command';
import { driverActions } from '../support/driver-actions';
import { cityExtract, PORTO_ALEGRE_CENTRE, stopsWithin } from '../support/made-up-city';
import { addRegion } from '../support/regions';
import { createTestStorage } from '../support/server';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();

const manual = await readFile('docs/deployment.md', 'utf8');

const commandsUnder = heading => manual.split(`### ${heading}\n`)[1].match(/```sh\n(.*?)```/s)[1];

const download = async (client, storageKey) =>
  Buffer.from(
    await (await client.fetch(getMedia, { params: { storageKey } })).arrayBuffer(),
  ).toString('base64');

test('a backup made and restored by the manual’s commands holds everything, media and streets included', async () => {
  const { driver, admin, addTrip } = await createCarrier(server);
  const planned = await addTrip();
  await driver.start(planned);
  await driver.deliver(planned.deliveries[0], { photos: 1 });
  const trip = await driver.call(getTrip, { params: planned });
  const region = await addRegion(admin, cityExtract().buffer);
  const keys = tileKeysAround([region], stopsWithin(PORTO_ALEGRE_CENTRE, 8));
  const batch = { query: { keys: keys.slice(-TILES_PER_BATCH).join() } };
  const streets = await driver.call(getStreetTiles, batch);
  expect(streets.tiles).toHaveLength(TILES_PER_BATCH);

  const cwd = await mkdtemp(join(tmpdir(), 'haulnote-backup-'));
  const target = await createTestStorage();
  onTestFinished(() => Promise.all([target.remove(), rm(cwd, { recursive: true })]));
  const follow = (heading, { environment }) =>
    runProgram('sh', ['-ec', commandsUnder(heading)], { cwd, environment });
  expect(await follow('Back up', server)).toEqual({ code: 0, output: '' });
  expect(await follow('Restore', target)).toEqual({ code: 0, output: '' });

  const restored = await startServer(target.environment);
  onTestFinished(restored.stop);
  const phone = createApiClient(restored.url, driver.headers);
  expect(await phone.call(getTrip, { params: trip })).toEqual(trip);
  const [{ signatureKey, attachments }] = trip.deliveries[0].notes;
  for (const key of [signatureKey, attachments[0].storageKey])
    expect(await download(phone, key)).toBe(await download(driver, key));

  await driverActions(phone).deliver(trip.deliveries[1]);
  const tower = await signInStaff(restored.url, admin);
  expect((await tower.call(listCustomers, { query: { q: 'customer' } })).rows).toHaveLength(2);
  expect((await tower.call(listRegions)).regions).toEqual([region]);
  expect(await phone.call(getStreetTiles, batch)).toEqual(streets);
});
