import { metresBetween, type Point } from '../core/place.util';

/** The drive from one place to the next. */
export interface Leg {
  metres: number;
  seconds: number;
}

/** The leg from place `a` to place `b` is at `a * size + b`. The way back may differ. */
export interface TravelMatrix {
  size: number;
  metres: Int32Array;
  seconds: Int32Array;
}

// The curve below fits town deliveries and gains speed without end, so long hauls need a ceiling.
const TOP_METRES_PER_SECOND = 60_000 / 3600;

/** The time is a car's on free roads, multiplied by `slowness`. */
export const legOfLength = (metres: number, slowness = 1): Leg => {
  const seconds = Math.max(1.5 * metres ** 0.72, metres / TOP_METRES_PER_SECOND);
  return { metres, seconds: Math.round(seconds * slowness) };
};

/** Estimates a leg from the straight line between its ends. */
export const estimateLeg = (from: Point, to: Point, slowness = 1): Leg =>
  legOfLength(metresBetween(from, to) ?? 0, slowness);

/** For legs that are the same both ways: each pair of places is measured once. */
export const symmetricMatrixOf = <P>(
  places: readonly P[],
  legBetween: (from: P, to: P) => Leg,
): TravelMatrix => {
  const size = places.length;
  const metres = new Int32Array(size * size);
  const seconds = new Int32Array(size * size);
  for (let a = 0; a < size; a++)
    for (let b = 0; b < a; b++) {
      const leg = legBetween(places[a]!, places[b]!);
      metres[a * size + b] = metres[b * size + a] = leg.metres;
      seconds[a * size + b] = seconds[b * size + a] = leg.seconds;
    }
  return { size, metres, seconds };
};

/** The legs that join the places, in their order. */
export const legsAlong = (matrix: TravelMatrix, places: readonly number[]): Leg[] =>
  places.slice(1).map((to, n) => {
    const cell = places[n]! * matrix.size + to;
    return { metres: matrix.metres[cell]!, seconds: matrix.seconds[cell]! };
  });
