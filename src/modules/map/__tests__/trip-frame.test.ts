import { expect, test } from 'vitest';
import { tripFrame } from '../trip-frame.rule';

const kmNorth = km => ({ lat: -22.9 + km / 111, lng: -42.8 });

test.each([
  ['1 km from the only stop is in the frame', [0], 1, true],
  ['40 km from a round of 3 km is left out of the frame', [0, 3], 40, false],
  ['100 km short of a haul of 500 km is in the frame', [0, 500], -100, true],
])('a driver %s', (_, stopKms, driverKm, isFramed) => {
  const [stops, driver] = [stopKms.map(kmNorth), kmNorth(driverKm)];

  expect(tripFrame(stops, driver)).toEqual(isFramed ? [...stops, driver] : stops);
});
