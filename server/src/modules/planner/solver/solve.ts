import { isWithinLimits } from '@haulnote/contract/planner/trip-evaluation.rule';
import { anneal } from './anneal';
import { pack } from './pack';
import { chainOfNearest, evaluateOrder, selectPlaces } from './places';
import { Search, type ProblemTraits, type SearchSetting } from './search';
import type { PlanProblem, PlanVehicle } from './solver.interface';
import { WorkingPlan, type StartingTrip } from './working-plan';

const PACKING_SHARE = 0.2;

/** One vehicle for each set of limits. */
const kindsOf = (vehicles: readonly PlanVehicle[]): PlanVehicle[] => {
  const keyOf = ({ capacity, startAt, workSeconds, drivingBreak }: PlanVehicle): string =>
    JSON.stringify([capacity, startAt, workSeconds, drivingBreak]);
  return [...new Map(vehicles.map(vehicle => [keyOf(vehicle), vehicle])).values()];
};

const traitsOf = (problem: PlanProblem, plan: WorkingPlan): ProblemTraits => {
  const kinds = kindsOf(plan.openTrips.map(trip => problem.vehicles[trip.index]!));
  const isServable = new Uint8Array(plan.tables.size);
  for (const place of plan.openPlaces)
    if (kinds.some(vehicle => isWithinLimits(evaluateOrder(problem, vehicle, [place]))))
      isServable[place] = 1;
  return {
    sparesVehicles: problem.goal !== 'least_distance',
    isFleetMixed: kinds.length > 1,
    isServable,
  };
};

/** Gives a trip that the search started, on the largest vehicle, to the smallest that can do it. */
const preferSmallVehicles = (plan: WorkingPlan, starts: readonly StartingTrip[]): void => {
  const smallestFirst = plan.openTrips.toReversed();
  for (const trip of smallestFirst) {
    if (trip.stopCount === 0 || starts[trip.index]!.order.length > 0) continue;
    for (const idle of smallestFirst) {
      if (idle.stopCount > 0 || idle.capacity >= trip.capacity) continue;
      plan.swapVehicles(trip, idle);
      if (plan.commitIfWithinLimits()) break;
    }
  }
};

const runPhases = async (
  problem: PlanProblem,
  starts: readonly StartingTrip[],
  setting: SearchSetting,
  endMark: number,
): Promise<number[][]> => {
  const plan = new WorkingPlan(problem, starts);
  const search = new Search(plan, traitsOf(problem, plan), setting);
  search.fill();
  if (plan.usedTrips.length > 0) {
    await pack(search, setting.budget.markAt(PACKING_SHARE, endMark));
    await anneal(search, endMark);
    preferSmallVehicles(plan, starts);
    search.fill();
  }
  return starts.map(({ isLocked, order }, n) => (isLocked ? order : [...plan.trips[n]!.stops()]));
};

/** Searches until the budget reaches `endMark`, and gives each vehicle's stops in order. */
export const solve: typeof runPhases = async (problem, starts, setting, endMark) => {
  // With near stops numbered alike, the legs that one move reads lie close together in memory.
  const chain = chainOfNearest(problem);
  const newPlaces = new Map(chain.map((place, n) => [place, n + 1]));
  const renumber = (places: number[]): number[] => places.map(place => newPlaces.get(place)!);
  const orders = await runPhases(
    { ...problem, ...selectPlaces(problem, chain) },
    starts.map(({ order, lockedPlaces, isLocked }) => ({
      order: renumber(order),
      lockedPlaces: renumber(lockedPlaces),
      isLocked,
    })),
    setting,
    endMark,
  );
  return orders.map(order => order.map(place => chain[place - 1]!));
};
