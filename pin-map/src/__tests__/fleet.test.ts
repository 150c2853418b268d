import { expect, test } from 'vitest';
import { groupVehicles } from '../fleet.rule';

const parked = (count, lng) =>
  Array.from({ length: count }, (_, index) => ({ id: `${lng} ${index}`, lat: -22.9, lng }));
const sizesAt = (zoom, vehicles) =>
  [...groupVehicles(vehicles, zoom).values()].map(group => group.length);

test('a small fleet keeps every flag', () => {
  expect(sizesAt(5, parked(3, -43))).toEqual([1, 1, 1]);
});

test('a large fleet is grouped by place, and comes apart as the map zooms in', () => {
  const fleet = [...parked(50, -43), ...parked(20, -43.2), ...parked(1, -60)];

  expect(sizesAt(4, fleet)).toEqual([70, 1]);
  expect(sizesAt(12, fleet)).toEqual([50, 20, 1]);
  expect(sizesAt(18, fleet)).toHaveLength(71);
});
