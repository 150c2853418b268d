import type { Random } from './random';
import { NO_TRIP, type WorkingPlan } from './working-plan';
import type { WorkingTrip } from './working-trip';

const MEAN_STOPS_REMOVED = 12;
const LONGEST_STRING = 15;
const SPLIT_CHANCE = 0.5;
const LONGER_GAP_CHANCE = 0.99;

/** Removes `length` consecutive stops around a place, at times sparing a run in their midst. */
const removeString = (
  plan: WorkingPlan,
  random: Random,
  trip: WorkingTrip,
  place: number,
  length: number,
  removed: number[],
): void => {
  let spared = 0;
  if (length > 1 && length < trip.stopCount && random.fraction() < SPLIT_CHANCE)
    do spared++;
    while (length + spared < trip.stopCount && random.fraction() < LONGER_GAP_CHANCE);

  let position = 1;
  while (trip.places[position] !== place) position++;
  const span = length + spared;
  const earliest = Math.max(1, position - span + 1);
  const latest = Math.min(position, trip.stopCount - span + 1);
  const start = earliest + random.below(latest - earliest + 1);
  const beforeGap = spared === 0 ? length : 1 + random.below(length - 1);
  plan.remove(trip, start + beforeGap + spared, length - beforeGap, removed);
  plan.remove(trip, start, beforeGap, removed);
};

/**
 * Removes a string of stops from each of a few trips that pass near the centre, which frees room
 * and time in one area (Christiaens and Vanden Berghe, 2020). Adds the stops to `removed`.
 */
export const ruin = (
  plan: WorkingPlan,
  random: Random,
  centre: number,
  removed: number[],
): void => {
  const tripCount = plan.usedTrips.length;
  if (tripCount === 0) return;
  const meanStops = (plan.openPlaces.length - plan.unplannedCount) / tripCount;
  const longest = Math.min(LONGEST_STRING, meanStops);
  let strings = 1 + random.below((4 * MEAN_STOPS_REMOVED) / (1 + longest) - 1);
  const mayRepeatTrip = strings > tripCount;

  const neighbours = plan.tables.neighboursOf(centre);
  for (let n = 0; n < neighbours.length && strings > 0; n++) {
    const place = neighbours[n]!;
    if (plan.tripOf[place] === NO_TRIP) continue;
    const trip = plan.trips[plan.tripOf[place]!]!;
    if (plan.isChanged(trip) && !mayRepeatTrip) continue;
    const length = 1 + random.below(Math.min(trip.stopCount, longest));
    removeString(plan, random, trip, place, length, removed);
    strings--;
  }
};
