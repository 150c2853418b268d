import { isWithinLimits } from '@haulnote/contract/planner/trip-evaluation.rule';
import { orderStops } from './order-stops';
import { evaluateOrder, selectPlaces } from './places';
import type { SearchSetting } from './search';
import type { PlanProblem } from './solver.interface';
import type { StartingTrip } from './working-plan';

const REORDERING_SHARE = 0.2;

/**
 * Reads the plan to start from. A trip that breaks a limit keeps only its locked stops, and if they
 * break one even in their best order, it is locked whole.
 */
export const startingTripsOf = async (
  problem: PlanProblem,
  setting: SearchSetting,
): Promise<StartingTrip[]> => {
  const placeById = new Map(problem.stops.map(({ id }, n) => [id, n + 1]));
  const placesOf = (ids: readonly string[]): number[] => ids.map(id => placeById.get(id)!);
  const starts = problem.vehicles.map(vehicle => {
    const { stopIds = [], lockedStopIds = [], isLocked = false } = vehicle;
    const lockedPlaces = placesOf(stopIds.filter(id => lockedStopIds.includes(id)));
    return { vehicle, order: placesOf(stopIds), lockedPlaces, isLocked };
  });
  const needsRepair = ({ vehicle, order, isLocked }: (typeof starts)[number]): boolean =>
    !isLocked && !isWithinLimits(evaluateOrder(problem, vehicle, order));

  for (const start of starts.filter(needsRepair)) start.order = start.lockedPlaces;

  const broken = starts.filter(needsRepair);
  const endMark = setting.budget.markAt(REORDERING_SHARE, 1);
  for (const [n, start] of broken.entries()) {
    const { vehicle, lockedPlaces } = start;
    const mark = setting.budget.markAt(1 / (broken.length - n), endMark);
    const order = await orderStops(
      { ...selectPlaces(problem, lockedPlaces), vehicle },
      setting,
      mark,
    );
    start.order = order.map(place => lockedPlaces[place - 1]!);
    start.isLocked = needsRepair(start);
  }
  return starts;
};
