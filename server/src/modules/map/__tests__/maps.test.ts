import { tileAt, tilePath, tilesOf } from '@haulnote/contract/map/tile.rule';
import { expect, test } from 'vitest';
import { serverForSuite } from '../../../../../test/support/suite';
import { BUNDLED_PACK, readPack } from '../tile-pack';

const server = await serverForSuite();
const { manifest, tiles } = await readPack(BUNDLED_PACK);
const get = path => fetch(`${server.url}/map/${path}`);
const manaus = tilePath(tileAt({ lat: -3.1, lng: -60 }, 8));

test('the bundled pack holds exactly the tiles that its manifest promises', () => {
  const promised = new Set(manifest.areas.flatMap(tilesOf).map(tilePath));

  expect([...tiles.keys()].sort()).toEqual([...promised].sort());
});

test('the server gives out the same manifest and tiles that the app bundles', async () => {
  const tile = await get(manaus);

  expect(await (await get('manifest')).json()).toEqual(manifest);
  expect(tile.headers.get('content-type')).toBe('image/png');
  expect(Buffer.from(await tile.arrayBuffer())).toEqual(Buffer.from(tiles.get(manaus)));
});

test('a tile is cached for good only under the version of its own pack', async () => {
  const cachingOf = async version =>
    (await get(`${manaus}?version=${version}`)).headers.get('cache-control');

  expect(await cachingOf(manifest.version)).toContain('immutable');
  expect(await cachingOf('another')).toBe('no-store');
});

test('a tile that the pack lacks is not found, and a malformed one is refused', async () => {
  expect((await get('tiles/18/0/0.png')).status).toBe(404);
  expect((await get('tiles/8/-1/x.png')).status).toBe(400);
});
