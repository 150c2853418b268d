import { expect, test } from 'vitest';
import { regionAreaOf } from '../region.rule';
import { keyOfTile, tileAt, tileOfKey } from '../tile.rule';
import { tileKeysAround } from '../trip-tiles.rule';

const squareOf = km => [-52, -30, -52 + km / 96, -30 + km / 111];

test('a wider region is drawn less closely, and a state not at all', () => {
  const zooms = [10, 100, 200, 600].map(km => regionAreaOf(squareOf(km))?.maxZoom);

  expect(zooms).toEqual([16, 16, 15, undefined]);
});

test('a trip wants each level around its stops once, coarsest first, and nothing outside the regions', () => {
  const areas = [regionAreaOf(squareOf(20))];
  const stop = { lat: -29.9, lng: -51.9 };
  const twoBlocksAway = { lat: stop.lat + 0.0025, lng: stop.lng - 0.0025 };
  const keys = tileKeysAround(areas, [stop, stop]);
  const zooms = keys.map(key => tileOfKey(key).z);

  expect([...new Set(zooms)]).toEqual([11, 12, 13, 14, 15, 16]);
  expect(zooms).toEqual(zooms.toSorted());
  expect(new Set(keys).size).toBe(keys.length);
  expect(keys).toContain(keyOfTile(tileAt(twoBlocksAway, 16)));
  expect(tileKeysAround(areas, [{ lat: -22.9, lng: -42.8 }])).toEqual([]);
});
