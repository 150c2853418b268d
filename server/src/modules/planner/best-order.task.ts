import { inOrderOf } from '@haulnote/contract/core/in-order.util';
import {
  estimateTrip,
  legBetween,
  needsOf,
  totalsOf,
} from '@haulnote/contract/planner/estimate.rule';
import type { BestOrder, RoutedStop, TripTerms } from '@haulnote/contract/planner/planner.schema';
import { symmetricMatrixOf, type TravelMatrix } from '@haulnote/contract/planner/travel.rule';
import { defineBackgroundTask } from '../../core/tasks/background-task';
import { searchOptionsOf } from './search-options';
import { findBestOrder } from './solver/solver';
import type { SearchOptions } from './solver/solver.interface';

interface OrderInput {
  terms: TripTerms;
  stops: RoutedStop[];
}

/** A trip on the road does not end where it now is, so the way back has legs of its own. */
const matrixOf = ({ terms, stops }: OrderInput): TravelMatrix => {
  const matrix = symmetricMatrixOf([terms.origin, ...stops.map(({ place }) => place)], legBetween);
  stops.forEach(({ place }, index) => {
    const wayBack = legBetween(place, terms.destination);
    matrix.metres[(index + 1) * matrix.size] = wayBack.metres;
    matrix.seconds[(index + 1) * matrix.size] = wayBack.seconds;
  });
  return matrix;
};

/** Stops with no place keep their positions, and the others are sorted around them. */
const sortStops = async (
  { terms, stops }: OrderInput,
  options: SearchOptions,
): Promise<RoutedStop[]> => {
  const placed = stops.filter(({ place }) => place);
  if (placed.length < 2) return stops;
  const problem = {
    vehicle: terms.limits,
    stops: placed.map(stop => needsOf(stop, terms.stopSeconds)),
    matrix: matrixOf({ terms, stops: placed }),
  };
  const sorted = inOrderOf((await findBestOrder(problem, options)).stopIds, placed);
  return stops.map(stop => (stop.place ? (sorted.shift() as RoutedStop) : stop));
};

export const bestOrderTask = defineBackgroundTask<OrderInput, BestOrder>({
  name: 'best-order',
  file: import.meta.url,
  length: 'seconds',
  access: 'operator',
  run: async (input, context) => {
    const { terms, stops } = input;
    const sorted = await sortStops(input, searchOptionsOf(stops.length, context));
    const from = stops.map(({ id }) => id);
    const before = totalsOf([estimateTrip(terms, stops)]);
    const after = totalsOf([estimateTrip(terms, sorted)]);
    // The search did not count the time spent at stops with no place.
    return after.missedWindows > before.missedWindows
      ? { from, to: from, before, after: before }
      : { from, to: sorted.map(({ id }) => id), before, after };
  },
});
