import { existsSync, readdirSync, rmSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { getProfile } from '@haulnote/contract/auth/auth.route';
import {
  discardExtract,
  drawExtract,
  estimateExtract,
  listRegions,
  removeRegion,
  renameRegion,
  uploadExtract,
} from '@haulnote/contract/map/region.route';
import { getStreetTiles } from '@haulnote/contract/map/street-batch.route';
import { getStreetsManifest, getStreetTile } from '@haulnote/contract/map/streets.route';
import { keyOfTile, project, tileAt } from '@haulnote/contract/map/tile.rule';
import { LAND_COLOUR } from '@haulnote/contract/map/view.rule';
import { cancelTask, getTask } from '@haulnote/contract/tasks/task.route';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { createCarrier } from '../../../../../test/support/carrier';
import { cityExtract, PORTO_ALEGRE } from '../../../../../test/support/made-up-city';
import { encodeExtract } from '../../../../../test/support/osm-extract';
import {
  addRegion,
  drawEstimated,
  extractForm,
  settledRegions,
  uploadAndEstimate,
} from '../../../../../test/support/regions';
import { createTestStorage } from '../../../../../test/support/server';
import { serverForSuite } from '../../../../../test/support/suite';
import { startServer } from '../../../server';
import { extractPathOf } from '../extract-file';
import { LAYERS, WATER } from '../painter/draw/style';
import { regionFolderOf } from '../region-file';
import { sweepRetiredRegions } from '../regions.service';

const server = await serverForSuite();
const { MEDIA_DIR } = server.environment;

const HIGHWAY = LAYERS.highway.colour;
const bounds = [-51.22, -30.05, -51.21, -30.02];
const highwayAlong = (lat, west = -51.23, east = -51.2) => ({
  tags: { highway: 'trunk' },
  line: [west, east].map(lng => [lng, lat]),
});
const north = encodeExtract({ bounds, ways: [highwayAlong(-30.025)] });
const south = encodeExtract({ bounds, ways: [highwayAlong(-30.045)] });
const slowToDraw = cityExtract(PORTO_ALEGRE).buffer;

const colourAt = async (admin, lng, lat) => {
  const response = await admin.fetch(getStreetTile, { params: tileAt({ lng, lat }, 16) });
  if (!response.ok) return response.status;
  const [left, top] = Object.values(project({ lng, lat })).map(
    at => Math.floor(at * 2 ** 24) % 256,
  );
  const rgba = await sharp(await response.arrayBuffer())
    .extract({ left, top, width: 1, height: 1 })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return rgba[3] ? `#${rgba.toString('hex', 0, 3).toUpperCase()}` : 'clear';
};

/** Gives the task once it is under way. */
const beginDrawing = async (admin, extract) => {
  await admin.call(drawExtract, { params: extract, body: { name: 'Slow' } });
  const task = { params: { id: (await admin.call(listRegions)).extract.taskId } };
  await expect
    .poll(async () => (await admin.call(getTask, task)).progress, { timeout: 30_000 })
    .not.toBeNull();
  return task;
};

test('an extract is estimated first, then drawn for its own company alone', async () => {
  const [{ admin, driver }, other] = [await createCarrier(server), await createCarrier(server)];
  const extract = await uploadAndEstimate(admin, north);

  expect(extract.estimate.area).toMatchObject({ bounds, minZoom: 11, maxZoom: 16 });
  expect(await colourAt(admin, -51.215, -30.025)).toBe(404);

  const region = await drawEstimated(admin, extract);
  const manifest = await admin.call(getStreetsManifest);
  const tile = tileAt({ lng: -51.215, lat: -30.025 }, 16);
  const batch = { query: { keys: `${keyOfTile(tile)},16-1-1` } };
  const png = await admin.fetch(getStreetTile, {
    params: tile,
    query: { version: manifest.version },
  });
  const base64 = Buffer.from(await png.arrayBuffer()).toString('base64');

  expect(region).toMatchObject({ name: 'Porto Alegre', sizeBytes: extract.estimate.sizeBytes });
  expect(await colourAt(admin, -51.215, -30.025)).toBe(HIGHWAY);
  expect(png.headers.get('cache-control')).toMatch(/^private.*immutable/);
  expect((await driver.call(getProfile)).streets).toEqual(manifest);
  expect((await driver.call(getStreetTiles, batch)).tiles).toEqual([
    { key: keyOfTile(tile), base64 },
  ]);
  await expect.poll(() => existsSync(extractPathOf(MEDIA_DIR, extract.id))).toBe(false);

  expect(await other.admin.call(listRegions)).toEqual({ regions: [], extract: null });
  expect(await colourAt(other.admin, -51.215, -30.025)).toBe(404);
  expect(await other.driver.call(getProfile)).not.toHaveProperty('streets');
  expect((await other.driver.call(getStreetTiles, batch)).tiles).toEqual([]);
});

test('a tile is clear past the bounds and far from the roads, so that other maps show through', async () => {
  const { admin } = await createCarrier(server);
  await addRegion(admin, north);

  expect(await colourAt(admin, -51.2101, -30.027)).toBe(LAND_COLOUR);
  expect(await colourAt(admin, -51.2099, -30.027)).toBe('clear');
  expect(await colourAt(admin, -51.215, -30.045)).toBe('clear');

  await addRegion(admin, south);
  const east = { bounds: [-51.21, -30.03, -51.2, -30.02], ways: [highwayAlong(-30.027)] };
  await addRegion(admin, encodeExtract(east));

  expect(await colourAt(admin, -51.215, -30.025)).toBe(HIGHWAY);
  expect(await colourAt(admin, -51.215, -30.045)).toBe(HIGHWAY);
  expect(await colourAt(admin, -51.2101, -30.027)).toBe(LAND_COLOUR);
  expect(await colourAt(admin, -51.2099, -30.027)).toBe(HIGHWAY);
});

test('a region that reaches round its neighbour hides none of the neighbour’s streets', async () => {
  const { admin } = await createCarrier(server);
  const fuller = [-30.0236, -30.0239, -30.0242, -30.0261, -30.0264].map(lat => ({
    tags: { highway: 'residential', name: 'Rua da Divisa' },
    line: [
      [-51.23, lat],
      [-51.2, lat + 0.0004],
    ],
  }));
  await addRegion(admin, encodeExtract({ bounds, ways: fuller }));
  expect(await colourAt(admin, -51.215, -30.025)).toBe(LAND_COLOUR);

  await addRegion(admin, north);
  expect(await colourAt(admin, -51.215, -30.025)).toBe(HIGHWAY);
  expect(await colourAt(admin, -51.215, -30.024)).not.toBe(LAND_COLOUR);
});

test('a region is renamed, replaced and removed, and its old files outlast a running backup', async () => {
  const { admin, driver, companyId } = await createCarrier(server);
  const folder = regionFolderOf(MEDIA_DIR, companyId);
  const ageFiles = () => readdirSync(folder).forEach(name => utimesSync(join(folder, name), 1, 1));
  const filesAfterSweep = () =>
    sweepRetiredRegions(server.services).then(() => readdirSync(folder).length);
  const { id } = await addRegion(admin, north);
  const { version } = await admin.call(getStreetsManifest);
  const rename = name =>
    admin.attempt(renameRegion, {
      params: { id },
      body: { from: { name: 'Porto Alegre' }, to: { name } },
    });

  expect((await rename('Capital')).status).toBe(200);
  expect((await rename('Centro')).body.code).toBe('edit_conflict');
  expect((await admin.call(getStreetsManifest)).version).toBe(version);

  ageFiles();
  expect(await addRegion(admin, south, { regionId: id })).toMatchObject({ id, name: 'Capital' });
  expect((await admin.call(getStreetsManifest)).version).not.toBe(version);
  expect(await colourAt(admin, -51.215, -30.025)).toBe('clear');
  expect(await filesAfterSweep()).toBe(2);
  ageFiles();
  expect(await filesAfterSweep()).toBe(1);
  expect(await colourAt(admin, -51.215, -30.045)).toBe(HIGHWAY);

  await admin.call(removeRegion, { params: { id } });
  expect(await colourAt(admin, -51.215, -30.045)).toBe(404);
  expect(await driver.call(getProfile)).not.toHaveProperty('streets');
  expect(await filesAfterSweep()).toBe(1);
});

test('a bad file changes nothing, and says what is wrong with it', async () => {
  const { admin } = await createCarrier(server);
  const region = await addRegion(admin, north);
  const query = { regionId: region.id };
  const refusalOf = async bytes =>
    (await admin.attempt(uploadExtract, { query, form: extractForm(bytes) })).body.code;
  const failureOf = async bytes => {
    const extract = await uploadAndEstimate(admin, bytes, query);
    const drawing = await admin.attempt(drawExtract, { params: extract, body: { name: 'Bad' } });
    expect(drawing.body.code).toBe('extract_not_estimated');
    return (await admin.call(getTask, { params: { id: extract.taskId } })).failure.code;
  };
  const river = { ...highwayAlong(-30.03), tags: { waterway: 'river' } };

  expect(await refusalOf('')).toBe('extract_damaged');
  expect(await refusalOf('<?xml version="1.0"?><osm/>')).toBe('extract_damaged');
  expect(await failureOf(south.subarray(0, -30))).toBe('extract_damaged');
  expect(await failureOf(south.with(-20, 255 - south.at(-20)))).toBe('extract_damaged');
  expect(await failureOf(encodeExtract({ bounds, ways: [river] }))).toBe('extract_without_roads');
  expect((await admin.call(listRegions)).regions).toEqual([region]);
  expect(await colourAt(admin, -51.215, -30.025)).toBe(HIGHWAY);
});

test('a state is drawn in parts from one upload, and a lake that leaves the part stays whole', async () => {
  const { admin } = await createCarrier(server);
  const state = [-57.7, -33.8, -49.6, -27];
  const shore = {
    line: [
      [-51.216, -29],
      [-51.216, -30.028],
      [-51.216, -31],
    ],
  };
  const farShore = {
    line: [
      [-51.216, -31],
      [-53, -30],
      [-51.216, -29],
    ],
  };
  const ways = [
    highwayAlong(-30.025, -51.214, -50),
    highwayAlong(-31.77, -52.345, -52),
    shore,
    farShore,
  ];
  const relations = [
    { tags: { type: 'multipolygon', natural: 'water' }, outer: [shore, farShore] },
  ];
  const extract = await uploadAndEstimate(admin, encodeExtract({ bounds: state, ways, relations }));
  const estimateSquare = async (west, bottom) => {
    const part = { west, south: bottom, east: west + 0.01, north: bottom + 0.01 };
    const { body } = await admin.attempt(estimateExtract, { params: extract, body: { part } });
    return body.code ?? (await settledRegions(admin)).extract;
  };

  expect(extract).toMatchObject({ fileBounds: state, estimate: null, taskState: 'done' });
  expect(await estimateSquare(10, 10)).toBe('extract_without_roads');
  await drawEstimated(admin, await estimateSquare(-51.22, -30.03));
  await drawEstimated(admin, await estimateSquare(-52.35, -31.775), 'Pelotas');

  expect(await colourAt(admin, -51.2101, -30.025)).toBe(HIGHWAY);
  expect(await colourAt(admin, -51.219, -30.022)).toBe(WATER);
  expect(await colourAt(admin, -52.342, -31.77)).toBe(HIGHWAY);

  rmSync(extractPathOf(MEDIA_DIR, extract.id));
  expect(await estimateSquare(-51.22, -30.03)).toBe('file_missing');
  await admin.call(discardExtract, { params: extract });
  expect(await admin.call(listRegions)).toMatchObject({ extract: null, regions: { length: 2 } });
});

test('a cancelled drawing keeps nothing, and one whose region is removed does not bring it back', async () => {
  const { admin } = await createCarrier(server);
  const region = await addRegion(admin, north);
  const extract = await uploadAndEstimate(admin, slowToDraw, { regionId: region.id });

  const task = await beginDrawing(admin, extract);
  const second = await admin.attempt(uploadExtract, { form: extractForm(south) });
  await admin.call(cancelTask, task);
  expect(second.body.code).toBe('extract_busy');
  expect(await admin.call(listRegions)).toMatchObject({
    regions: [region],
    extract: {
      taskState: 'cancelled',
      estimate: { ...extract.estimate, area: { ...extract.estimate.area, name: 'Slow' } },
    },
  });

  const again = await beginDrawing(admin, extract);
  await admin.call(removeRegion, { params: region });
  expect((await admin.call(getTask, again)).state).toBe('cancelled');
  expect(await admin.call(listRegions)).toEqual({ regions: [], extract: null });
});

test('a drawing goes on after the server restarts', async () => {
  const storage = await createTestStorage();
  let running = await startServer(storage.environment);
  onTestFinished(() => running.stop().then(storage.remove));
  const { admin } = await createCarrier(running);
  const extract = await uploadAndEstimate(admin, cityExtract().buffer);
  await admin.call(drawExtract, { params: extract, body: { name: 'Centro' } });
  await running.stop();

  running = await startServer(storage.environment);
  const returned = createApiClient(running.url, admin.headers);
  expect(await settledRegions(returned)).toMatchObject({
    extract: null,
    regions: [{ name: 'Centro', sizeBytes: extract.estimate.sizeBytes }],
  });
});
