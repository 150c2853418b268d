import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { project, tileAt, tilePath, tilesOf } from '@haulnote/contract/map/tile.rule';
import { LAND_COLOUR } from '@haulnote/contract/map/view.rule';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { SetupError } from '../../../server/src/core/setup-error';
import { readPack } from '../../../server/src/modules/map/tile-pack';
import { buildMap } from '../build-map';
import { LABELS, LAYERS, WATER } from '../../../server/src/modules/map/painter/draw/style';
import { writePack } from '../pack';
import { writeExtract } from '../../../test/support/osm-extract';

const folder = mkdtempSync(join(tmpdir(), 'haulnote-map-'));
const pack = join(folder, 'tiles.zip');
afterAll(() => rmSync(folder, { recursive: true }));

const OLD_GROUND = LAYERS.forest.colour;
const bounds = [-48.51, -27.61, -48.5, -27.6];
const eastwards = lat => [-48.52, -48.49].map(lng => [lng, lat]);
const road = { tags: { highway: 'trunk', name: 'Avenida São João' }, line: eastwards(-27.603) };
const coast = { tags: { natural: 'coastline' }, line: eastwards(-27.607) };
const extract = (name, content) => writeExtract(join(folder, `${name}.osm.pbf`), content);
const town = extract('town', { bounds, ways: [road, coast] });

const fileOf = (name, bytes, size = bytes.length) => {
  writeFileSync(join(folder, name), bytes);
  truncateSync(join(folder, name), size);
  return join(folder, name);
};

const run = async (...args) => {
  const lines = [];
  await buildMap([...args, '--pack', pack], line => lines.push(line));
  return lines;
};

const coloursAround = async (lng, lat) => {
  const { tiles } = await readPack(pack);
  const rgb = await sharp(tiles.get(tilePath(tileAt({ lng, lat }, 15))))
    .flatten()
    .raw()
    .toBuffer();
  const all = rgb
    .toString('hex')
    .toUpperCase()
    .match(/.{6}/g)
    .map(hex => `#${hex}`);
  const [x, y] = Object.values(project({ lng, lat })).map(
    share => Math.floor(share * 2 ** 23) % 256,
  );
  return { here: all[y * 256 + x], inTile: new Set(all) };
};

beforeEach(async () => {
  const create = { width: 256, height: 256, channels: 3, background: OLD_GROUND };
  await writePack(pack, {
    manifest: { areas: [{ name: 'World', bounds: [-180, -85, 180, 85], minZoom: 0, maxZoom: 0 }] },
    tiles: new Map([['tiles/0/0/0.png', await sharp({ create }).png().toBuffer()]]),
  });
});

test('a region gets its road, its name and its sea, with the old map around it', async () => {
  const lines = await run(town);

  expect(lines[0]).toMatch(/^Estimate: \d+ tiles to draw, about [\d.]+ MB/);
  expect(lines.at(-2)).toMatch(/^Drawn (\d+) of \1 tiles$/);
  expect((await coloursAround(-48.5097, -27.603)).here).toBe(LAYERS.highway.colour);
  expect((await coloursAround(-48.505, -27.603)).inTile).toContain(LABELS.street.colour);
  expect((await coloursAround(-48.505, -27.605)).here).toBe(LAND_COLOUR);
  expect((await coloursAround(-48.505, -27.609)).here).toBe(WATER);
  expect((await coloursAround(-48.5102, -27.603)).here).toBe(OLD_GROUND);
});

test('redrawing a region replaces it, and removing it gives the old pack back', async () => {
  const before = readFileSync(pack);
  await run(town, '--name', 'Ilha', '--centre=-48.506,-27.604,-48.504,-27.602');
  const first = await readPack(pack);
  await run(town, '--name', 'Ilha', '--max-zoom', '13');
  const second = await readPack(pack);

  expect(first.manifest.areas.map(area => area.maxZoom)).toEqual([0, 15, 16]);
  expect(second.manifest.areas.map(area => area.maxZoom)).toEqual([0, 13]);
  expect(second.manifest.version).not.toBe(first.manifest.version);
  for (const { manifest, tiles } of [first, second]) {
    expect([...tiles.keys()]).toEqual(manifest.areas.flatMap(tilesOf).map(tilePath));
  }
  await run('--remove', 'Ilha');
  expect(readFileSync(pack)).toEqual(before);
});

test('a neighbouring region leaves the first one whole in the tiles that they share', async () => {
  await run(town);
  await run(extract('next', { bounds: [-48.5, -27.61, -48.49, -27.6], ways: [road] }));

  expect((await coloursAround(-48.5002, -27.609)).here).toBe(WATER);
  expect((await coloursAround(-48.4998, -27.609)).here).toBe(LAND_COLOUR);
});

test('a file that states no bounds covers its roads', async () => {
  const line = [bounds.slice(0, 2), bounds.slice(2)];
  await run(extract('unbounded', { ways: [{ ...road, line }] }), '--max-zoom', '12');

  expect((await readPack(pack)).manifest.areas[1]).toMatchObject({ name: 'unbounded', bounds });
});

test('an estimate changes nothing', async () => {
  const before = readFileSync(pack);

  expect(await run(town, '--estimate')).toEqual([expect.stringMatching(/^Estimate/)]);
  expect(readFileSync(pack)).toEqual(before);
});

const sound = readFileSync(town);
const flipped = sound.map((byte, index) => (index === sound.length - 20 ? 255 - byte : byte));

test.each([
  ['a missing file', [join(folder, 'none.osm.pbf')], 'There is no file'],
  ['an empty file', [fileOf('empty', '')], 'is damaged, cut short or not'],
  ['half a download', [fileOf('half', sound, sound.length - 30)], 'is damaged, cut short or not'],
  ['a changed byte', [fileOf('flipped', flipped)], 'is damaged, cut short or not'],
  ['an XML export', [fileOf('map.osm', '<?xml version="1.0"?><osm/>')], 'not an OpenStreetMap'],
  ['a huge file', [fileOf('huge', sound, 525e6)], 'larger than 500 MB'],
  ['a file without roads', [extract('coast', { bounds, ways: [coast] })], 'holds no roads'],
  ['a country', [extract('all', { bounds: [-74, -33, -35, 5], ways: [road] })], 'is too large'],
  ['swapped coordinates', [town, '--bounds=-27.61,-48.51,-27.6,-48.5'], 'lies outside the region'],
  ['three coordinates', [town, '--bounds=1,2,3'], '--bounds must be west,south,east,north'],
  ['words for coordinates', [town, '--centre=a,b,c,d'], '--centre must be west,south,east,north'],
  ['too close a zoom', [town, '--max-zoom', '19'], '--max-zoom must be from 12 to 17'],
  ['an unknown option', [town, '--fast'], 'Usage:'],
  ['removing the world', ['--remove', 'World'], 'is the base map'],
  ['removing an unknown region', ['--remove', 'Lima'], 'It holds World.'],
  ['a new base over a pack', ['--base', folder], '--base starts a new pack'],
])('%s is refused with the reason, and the old pack stays', async (_, args, reason) => {
  const before = readFileSync(pack);
  const error = await run(...args).catch(thrown => thrown);

  expect(error).toBeInstanceOf(SetupError);
  expect(error.message).toContain(reason);
  expect(readFileSync(pack)).toEqual(before);
});
