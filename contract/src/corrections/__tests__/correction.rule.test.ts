import { expect, test } from 'vitest';
import { isUnlikelyStart, lastReadingOf } from '../correction.rule';

test.each([
  [12_000, 120_000, true],
  [12_000, 1200, true],
  [12_000, 12_000, false],
  [12_000, 14_000, false],
  [null, 120_000, false],
])('after a reading of %s, a start at %s is unlikely: %s', (last, reading, isUnlikely) => {
  expect(isUnlikelyStart(last, reading)).toBe(isUnlikely);
});

test('the last reading takes in the driver’s latest trip on that vehicle', () => {
  const trip = { id: 'next', vehicle: { id: 'truck', lastOdometer: 9000 } };
  const ended = (vehicleId, startedAt, endOdometer) => ({ vehicleId, startedAt, endOdometer });
  const earlier = [
    ended('truck', '2027-01-04', 99_000),
    ended('truck', '2027-01-05', 12_000),
    ended('van', '2027-01-06', 50_000),
  ];
  expect([lastReadingOf(trip, earlier), lastReadingOf(trip, [])]).toEqual([12_000, 9000]);
});
