import { expect, test } from 'vitest';
import { closestZoomAt, cornersToFit, stackLayers, tileLayersOf } from '../native-map.rule';

const areas = [
  { name: 'World', bounds: [-180, -85, 180, 85], minZoom: 0, maxZoom: 5 },
  { name: 'Town', bounds: [-43, -23, -42.7, -22.8], minZoom: 11, maxZoom: 15 },
  { name: 'Brazil', bounds: [-74, -34, -34, 5], minZoom: 6, maxZoom: 8 },
  { name: 'Port', bounds: [-51.3, -30.1, -51.1, -30], minZoom: 11, maxZoom: 15 },
];
const inTown = { lat: -22.9, lng: -42.8 };
const inland = { lat: -15.8, lng: -47.9 };

test('each level at which an area ends gets one layer, coarsest first', () => {
  expect(tileLayersOf(areas)).toEqual([
    { minimumZ: 0, maximumNativeZ: 5 },
    { minimumZ: 6, maximumNativeZ: 8 },
    { minimumZ: 9, maximumNativeZ: 15 },
  ]);
});

test('the company’s streets go over a pack layer that is no sharper, and under one that is', () => {
  const layers = stackLayers(areas, ['16-1-1', '15-1-1', '12-1-1', '15-1-2']);

  expect(layers.map(layer => `${layer.source} ${layer.maximumNativeZ}`).join(', ')).toBe(
    'pack 5, pack 8, streets 12, pack 15, streets 15, streets 16',
  );
});

test('zooming stops before the tiles there can no longer be scaled up', () => {
  expect([inTown, inland].map(point => closestZoomAt(areas, point))).toEqual([18, 14]);
});

test('a lone pin is given some streets around it, and a long trip is fitted as it is', () => {
  const [from, to] = cornersToFit(areas, [inTown], 256);

  expect(to.lng - from.lng).toBeCloseTo(360 / 2 ** 16, 8);
  expect(cornersToFit(areas, [inTown, inland], 256)).toEqual([
    { lat: inTown.lat, lng: inland.lng },
    { lat: inland.lat, lng: inTown.lng },
  ]);
});
