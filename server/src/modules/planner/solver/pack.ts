import { BATCH, type Search } from './search';
import { NO_TRIP, type WorkingPlan } from './working-plan';
import type { WorkingTrip } from './working-trip';

const IDLE_ITERATIONS_PER_STOP = 300;
const MOST_RETRIED = 5;

/** Tries to make way for a few waiting stops, if need be by leaving out ones that wait less often. */
const tryMakingWay = (search: Search, waiting: number[], waits: Float64Array): boolean => {
  const { plan, random } = search;
  const { metres, unplannedCount } = plan;
  const first = random.below(waiting.length);
  const pending: number[] = [];
  for (let n = 0; n < Math.min(waiting.length, MOST_RETRIED); n++)
    pending.push(waiting[(first + n) % waiting.length]!);
  let waitsSaved = 0;
  for (const place of pending) waitsSaved += ++waits[place]!;

  // The room that a stop needs may have to come from far away.
  const centre = random.fraction() < 0.5 ? pending[0]! : random.pick(plan.openPlaces);
  if (!search.ruin(centre, pending)) return false;
  if (!search.recreate(pending, pending.length, Infinity)) return false;
  // A locked stop goes back to its vehicle even when that is one too many.
  if (plan.usedTrips.length > search.inserter.maxTrips) return false;
  for (const place of pending) if (plan.tripOf[place] === NO_TRIP) waitsSaved -= waits[place]!;
  if (plan.unplannedCount < unplannedCount) return true;
  return waitsSaved > 0 || (waitsSaved === 0 && plan.metres < metres);
};

/** Works the waiting stops in, whatever the distance, and tells whether all found a place. */
const placeWaitingStops = async (search: Search, endMark: number): Promise<boolean> => {
  const { plan, budget } = search;
  const waits = new Float64Array(plan.tables.size).fill(1);
  const patience = IDLE_ITERATIONS_PER_STOP * plan.openPlaces.length;
  let waiting = search.waitingPlaces();
  let fewestWaiting = waiting.length;
  for (let idle = 0; waiting.length > 0 && idle < patience && budget.used < endMark;) {
    for (let n = 0; n < BATCH && waiting.length > 0; n++)
      if (tryMakingWay(search, waiting, waits)) {
        search.accept();
        waiting = search.waitingPlaces();
      } else plan.rollback();
    idle = waiting.length < fewestWaiting ? 0 : idle + BATCH;
    fewestWaiting = Math.min(fewestWaiting, waiting.length);
    await search.finishBatch();
  }
  return waiting.length === 0;
};

const totalOf = (trips: readonly WorkingTrip[], key: 'load' | 'capacity'): number =>
  trips.reduce((sum, trip) => sum + trip[key], 0);

/** The trip with the fewest stops, if the largest vehicles could carry the load without it. */
const findSpareTrip = (plan: WorkingPlan): WorkingTrip | undefined => {
  const { usedTrips, openTrips } = plan;
  if (usedTrips.length < 2) return undefined;
  const capacityLeft = totalOf(openTrips.slice(0, usedTrips.length - 1), 'capacity');
  if (capacityLeft < totalOf(usedTrips, 'load')) return undefined;
  return usedTrips
    .filter(trip => !plan.hasLockedStop(trip))
    .sort((a, b) => a.stopCount - b.stopCount)[0];
};

/** Finds a place for every stop that it can, and then frees one vehicle after another. */
export const pack = async (search: Search, endMark: number): Promise<void> => {
  const { plan, inserter } = search;
  while ((await placeWaitingStops(search, endMark)) && search.traits.sparesVehicles) {
    const spare = findSpareTrip(plan);
    if (!spare) break;
    plan.setStops(spare, new Int32Array());
    plan.commit();
    inserter.maxTrips = plan.usedTrips.length;
  }
  inserter.maxTrips = Infinity;
  search.best.restore();
};
