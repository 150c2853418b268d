import { removeRegion } from '@haulnote/contract/map/region.route';
import { tileKeysAround } from '@haulnote/contract/map/trip-tiles.rule';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../test/support/carrier';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import {
  cityExtract,
  PORTO_ALEGRE_CENTRE,
  stopsWithin,
} from '../../../../test/support/made-up-city';
import { startItem } from '../../../../test/support/outbox-items';
import { addRegion } from '../../../../test/support/regions';
import { serverForSuite } from '../../../../test/support/suite';
import { pathOfTile } from '../repositories/tile-files.repository';
import { streetsFeature } from '../streets.feature';
import { FREE_BYTES_TO_FETCH, FREE_BYTES_TO_KEEP } from '../tile-budget.rule';

const FETCH = 'GET /map/streets/tiles';

const server = await serverForSuite();
const deliveries = stopsWithin(PORTO_ALEGRE_CENTRE, 8);
const carrier = await createCarrier(server);
const wanted = tileKeysAround([await addRegion(carrier.admin, cityExtract().buffer)], deliveries);

const openPhone = async company => {
  const driver = await company.addDriver();
  const phone = await openHeadlessPhone(server.url, driver, [streetsFeature]);
  const { documents } = phone.device.disk;
  const syncLater = () => {
    phone.clock.skew += 1000;
    return phone.sync();
  };
  return Object.assign(phone, {
    syncLater,
    files: documents,
    fetchCount: () => phone.requests.filter(line => line === FETCH).length,
    getTrip: async () => {
      const trip = await company.addTrip({ driverId: driver.id, deliveries });
      await syncLater();
      return trip;
    },
    holdsAll: () =>
      expect
        .poll(() => {
          const { version } = phone.state.catalog.profile.streets;
          const fresh = phone.state.streets.tiles.filter(
            tile =>
              tile.version === version &&
              documents.get(pathOfTile(tile.key))?.length === tile.bytes,
          );
          return [fresh.map(({ key }) => key).sort(), documents.size];
        })
        .toEqual([wanted.toSorted(), wanted.length]),
  });
};

test('a phone follows its company from no region to one, to its replacement and to none', async () => {
  const company = await createCarrier(server);
  const phone = await openPhone(company);
  await phone.getTrip();
  await phone.syncLater();
  expect(phone.requests.filter(line => line.includes('/map'))).toEqual([]);

  const { id } = await addRegion(company.admin, cityExtract().buffer);
  await phone.syncLater();
  await phone.holdsAll();
  const before = phone.files.get(pathOfTile(wanted.at(-1)));

  const withBuildings = cityExtract(PORTO_ALEGRE_CENTRE, { buildingsPerBlock: 2 });
  await addRegion(company.admin, withBuildings.buffer, { regionId: id });
  await phone.syncLater();
  await phone.holdsAll();
  expect(phone.files.get(pathOfTile(wanted.at(-1)))).not.toEqual(before);

  await company.admin.call(removeRegion, { params: { id } });
  await phone.syncLater();
  await expect.poll(() => phone.files.size).toBe(0);
  expect(phone.state.streets.tiles).toEqual([]);
});

test('tiles outlive a restart, those that a kill damaged are fetched again, and a sign-out removes all', async () => {
  const phone = await openPhone(carrier);
  await phone.getTrip();
  await phone.holdsAll();
  await phone.workspace.store.commit('streets');
  const [short, lost] = wanted;
  phone.files.set(pathOfTile(short), Buffer.from('half'));
  phone.files.delete(pathOfTile(lost));
  phone.files.set(pathOfTile('16-1-1'), Buffer.from('never listed'));
  const asked = [];
  phone.wire = ({ line, url }, send) => {
    if (line === FETCH) asked.push(new URL(url).searchParams.get('keys'));
    return send();
  };

  await phone.restart();
  await phone.syncLater();
  await phone.holdsAll();
  expect(asked).toEqual([`${short},${lost}`]);

  await phone.workspace.close({ forgetSynced: true });
  expect(phone.files.size).toBe(0);
});

test.each([
  ['a captive portal’s page', () => '<html>Accept the terms</html>'],
  ['half a reply', text => text.slice(0, text.length / 2)],
])('%s is not kept as a tile', async (_, spoil) => {
  const phone = await openPhone(carrier);
  phone.wire = async ({ line }, send) => {
    const reply = await send();
    return line === FETCH ? { status: 200, text: spoil(reply.text) } : reply;
  };
  await phone.getTrip();
  await expect.poll(() => phone.syncLater().then(phone.fetchCount)).toBeGreaterThan(1);
  expect([phone.files.size, phone.state.streets.tiles]).toEqual([0, []]);

  phone.wire = (_request, send) => send();
  await phone.syncLater();
  await phone.holdsAll();
});

test('no further tile is asked for while a record waits', async () => {
  const phone = await openPhone(carrier);
  let release;
  const held = new Promise(resolve => (release = resolve));
  phone.wire = async ({ line }, send) => {
    if (line.endsWith('/start')) return { status: 502, text: '' };
    if (line === FETCH) await held;
    return send();
  };
  const trip = await phone.getTrip();
  await expect.poll(phone.fetchCount).toBe(1);
  await phone.save(startItem(trip));
  release();
  await expect.poll(() => phone.files.size).toBeGreaterThan(0);
  await phone.syncLater();
  expect([phone.pending.length, phone.fetchCount()]).toEqual([1, 1]);

  phone.wire = (_request, send) => send();
  await phone.syncLater();
  await phone.syncLater();
  await phone.holdsAll();
  expect(phone.pending).toEqual([]);
});

test('a filling disk stops the tiles, and a nearly full one gets their room back with no signal', async () => {
  const phone = await openPhone(carrier);
  phone.device.system.freeBytes = FREE_BYTES_TO_FETCH - 1;
  await phone.getTrip();
  await phone.syncLater();
  expect(phone.fetchCount()).toBe(0);

  phone.device.system.freeBytes = FREE_BYTES_TO_FETCH;
  await phone.syncLater();
  await phone.holdsAll();

  phone.device.system.freeBytes = FREE_BYTES_TO_KEEP - 1;
  phone.device.online.set(false);
  await expect.poll(() => phone.files.size).toBe(0);
});
