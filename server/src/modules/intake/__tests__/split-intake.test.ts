import { expect, test } from 'vitest';
import { splitIntake, STOPS_PER_PART } from '../split-intake';

/** Each trip has a part's worth of stored stops, and may list invoices that are on another's first stop. */
const partsOf = (codes, takesFrom = {}) => {
  const trips = codes.map((code, place) => ({ code, place }));
  const stops = trips.flatMap(({ place }) =>
    Array.from({ length: STOPS_PER_PART }, (_, n) => ({
      id: `${place}/${n}`,
      clues: [`trip ${place}`],
    })),
  );
  const cluesByTrip = trips.map(({ place }) => [`trip ${place}`]);
  for (const [taker, giver] of Object.entries(takesFrom)) {
    cluesByTrip[taker].push(`invoice ${taker}`);
    stops[giver * STOPS_PER_PART].clues.push(`invoice ${taker}`);
  }
  const parts = splitIntake(
    trips,
    codes.map(code => [code]),
    { stops, cluesByTrip },
  );
  for (const part of parts) {
    const own = stops.filter(({ id }) =>
      part.trips.some(({ place }) => id.startsWith(`${place}/`)),
    );
    expect(part.stopIds).toEqual(own.map(({ id }) => id));
  }
  return parts.map(part => part.trips.map(({ place }) => place));
};

test('trips that have nothing in common are matched apart', () => {
  expect(partsOf(['A', 'B', 'C'])).toEqual([[0], [1], [2]]);
});

test('trips are matched together when invoices move between them, however indirectly', () => {
  expect(partsOf(['A', 'B', 'C', 'D'], { 0: 3, 3: 2 })).toEqual([[0, 2, 3], [1]]);
});

test('trips of one code are matched together, and rows without a code with everything', () => {
  expect(partsOf(['A', 'B', 'A'])).toEqual([[0, 2], [1]]);
  expect(partsOf(['A', 'B', ''])).toEqual([[0, 1, 2]]);
});
