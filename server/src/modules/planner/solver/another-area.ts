import type { Search } from './search';
import { NO_TRIP } from './working-plan';

const AREA_STOPS = 80;

/**
 * When the fleet is too small, a vehicle may serve more stops somewhere else, and no run of small
 * changes leads there. This gives up one whole trip for the unplanned stops around a random one.
 */
export const tryAnotherArea = (search: Search): void => {
  const { plan, random, inserter } = search;
  const waiting = search.waitingPlaces();
  const trip = random.pick(plan.usedTrips);
  if (waiting.length === 0 || plan.hasLockedStop(trip)) return;

  const rankBefore = search.rank();
  const area = plan.tables.neighboursOf(random.pick(waiting)).subarray(0, AREA_STOPS);
  const givenUp = trip.stops();
  plan.setStops(trip, new Int32Array());
  for (const place of [...area, ...givenUp])
    if (plan.tripOf[place] === NO_TRIP && search.traits.isServable[place])
      inserter.insert(place, Infinity, 0);
  if (search.rank() < rankBefore) search.accept();
  else plan.rollback();
};
