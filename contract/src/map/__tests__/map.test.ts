import fc from 'fast-check';
import { expect, test } from 'vitest';
import { project, sourceOf, tileAt } from '../tile.rule';
import { boundsOf, closestOpeningZoom, fanOut, homeFrame, PIN_SIZE } from '../view.rule';

const areas = [
  { name: 'World', bounds: [-180, -90, 180, 90], minZoom: 0, maxZoom: 5 },
  { name: 'Town', bounds: [-43, -23, -42.7, -22.8], minZoom: 11, maxZoom: 15 },
];
const inTown = { lat: -22.9, lng: -42.8 };
const lisbon = { lat: 38.72, lng: -9.14 };

test('tiles are numbered as on any web map', () => {
  expect(tileAt({ lat: 51.5074, lng: -0.1278 }, 10)).toEqual({ z: 10, x: 511, y: 340 });
});

test.each([
  [inTown, 14, 14],
  [inTown, 18, 15],
  [inTown, 9, 5],
  [lisbon, 14, 5],
])('at %o, level %i is drawn from level %i', (point, zoom, expected) => {
  expect(sourceOf(areas, tileAt(point, zoom)).tile).toEqual(tileAt(point, expected));
});

test('every place on Earth has a tile, laid so that the place stays under its pin', () => {
  const degrees = limit => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), fc.nat(18), (lat, lng, zoom) => {
      const wanted = tileAt({ lat, lng }, zoom);
      const { tile, left, top, size } = sourceOf(areas, wanted);
      const { x, y } = project({ lat, lng });

      expect(left + (x * 2 ** tile.z - tile.x) * size).toBeCloseTo(
        (x * 2 ** zoom - wanted.x) * 256,
      );
      expect(top + (y * 2 ** tile.z - tile.y) * size).toBeCloseTo((y * 2 ** zoom - wanted.y) * 256);
    }),
  );
});

test('a map opens on the streets where it has them, and further out where it does not', () => {
  const opening = (...points) => closestOpeningZoom(areas, boundsOf(points));

  expect(opening(inTown)).toBe(16);
  expect(opening(lisbon)).toBe(6);
  expect(opening(lisbon, { lat: 38.75, lng: -9.2 })).toBe(10);
});

test('an empty map shows the region that was added last', () => {
  expect(boundsOf(homeFrame(areas))).toEqual(areas[1].bounds);
});

test('pins at one address do not cover each other, and the others stay where they are', () => {
  const [apart, ...shifts] = fanOut([lisbon, ...Array(12).fill(inTown)]).map(pin => pin.shift);
  const gaps = shifts.flatMap((a, index) =>
    shifts.slice(0, index).map(b => Math.hypot(a.x - b.x, a.y - b.y)),
  );

  expect([apart, shifts[0]]).toEqual(Array(2).fill({ x: 0, y: 0 }));
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(PIN_SIZE);
});
