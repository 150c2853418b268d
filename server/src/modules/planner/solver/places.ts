import { legsAlong } from '@haulnote/contract/planner/travel.rule';
import {
  evaluateTrip,
  type TripEvaluation,
  type VehicleLimits,
} from '@haulnote/contract/planner/trip-evaluation.rule';
import type { OrderedTrip, PlanProblem } from './solver.interface';

// Inside the solver a stop is known by its place: its row in the matrix.

export const DEPOT = 0;

export type Places = Pick<PlanProblem, 'stops' | 'matrix'>;

export const stopPlacesOf = ({ stops }: Places): number[] => stops.map((_, n) => n + 1);

export const evaluateOrder = (
  { stops, matrix }: Places,
  vehicle: VehicleLimits,
  order: readonly number[],
): TripEvaluation =>
  evaluateTrip(
    vehicle,
    order.map(place => stops[place - 1]!),
    order.length === 0 ? [] : legsAlong(matrix, [DEPOT, ...order, DEPOT]),
  );

export const describeOrder = (
  places: Places,
  vehicle: VehicleLimits,
  order: readonly number[],
): OrderedTrip => ({
  stopIds: order.map(place => places.stops[place - 1]!.id),
  evaluation: evaluateOrder(places, vehicle, order),
});

/** Every stop, each followed by the nearest one that is left. */
export const chainOfNearest = (places: Places): number[] => {
  const { size, metres } = places.matrix;
  const chain = stopPlacesOf(places);
  for (let at = 1; at < chain.length; at++) {
    const row = chain[at - 1]! * size;
    let nearest = at;
    for (let other = at + 1; other < chain.length; other++)
      if (metres[row + chain[other]!]! < metres[row + chain[nearest]!]!) nearest = other;
    [chain[at], chain[nearest]] = [chain[nearest]!, chain[at]!];
  }
  return chain;
};

/** The depot and some of the stops, numbered afresh in the order given. */
export const selectPlaces = ({ stops, matrix }: Places, chosen: readonly number[]): Places => {
  const kept = [DEPOT, ...chosen];
  const select = (cells: Int32Array): Int32Array => {
    const selected = new Int32Array(kept.length ** 2);
    let next = 0;
    for (const from of kept)
      for (const to of kept) selected[next++] = cells[from * matrix.size + to]!;
    return selected;
  };
  return {
    stops: chosen.map(place => stops[place - 1]!),
    matrix: { size: kept.length, metres: select(matrix.metres), seconds: select(matrix.seconds) },
  };
};
