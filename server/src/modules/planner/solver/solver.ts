import { Budget } from './budget';
import { checkProblem } from './check-problem';
import { orderStops } from './order-stops';
import { describeOrder, evaluateOrder, stopPlacesOf } from './places';
import { Random } from './random';
import type { SearchSetting } from './search';
import { solve } from './solve';
import type {
  OrderedTrip,
  OrderProblem,
  Plan,
  PlanProblem,
  SearchOptions,
} from './solver.interface';
import { startingTripsOf } from './starting-trips';
import { reasonLeftOut } from './unplanned-reason';
import type { StartingTrip } from './working-plan';

const silentSettingOf = (options: SearchOptions): SearchSetting => ({
  budget: new Budget(options),
  random: new Random(options.seed ?? 1),
  report: () => null,
});

/** The search does not see locked trips, so its reports have them added. */
const reportWithLocked = (
  problem: PlanProblem,
  starts: StartingTrip[],
): SearchSetting['report'] => {
  const locked = starts.flatMap(({ isLocked, order }, n) =>
    isLocked && order.length > 0 ? [evaluateOrder(problem, problem.vehicles[n]!, order)] : [],
  );
  const lockedMetres = locked.reduce((sum, trip) => sum + trip.metres, 0);
  return ({ metres, tripCount, unplannedCount }) => ({
    metres: metres + lockedMetres,
    tripCount: tripCount + locked.length,
    unplannedCount,
  });
};

const describePlan = (problem: PlanProblem, starts: StartingTrip[], orders: number[][]): Plan => {
  const trips = problem.vehicles.map((vehicle, n) => ({
    vehicleId: vehicle.id,
    ...describeOrder(problem, vehicle, orders[n]!),
  }));
  const rooms = problem.vehicles.map(({ capacity = Infinity }, n) =>
    starts[n]!.isLocked ? -Infinity : capacity - trips[n]!.evaluation.load,
  );
  const planned = new Set(orders.flat());
  return {
    trips: trips.filter(trip => trip.stopIds.length > 0),
    unplanned: stopPlacesOf(problem)
      .filter(place => !planned.has(place))
      .map(place => ({
        stopId: problem.stops[place - 1]!.id,
        reason: reasonLeftOut(problem, rooms, place),
      })),
  };
};

/**
 * Plans as many stops as it can, then on as few vehicles, then over as little distance. Only what
 * is locked can break a limit, and a starting plan that breaks none is never made worse.
 */
export const planTrips = async (problem: PlanProblem, options: SearchOptions): Promise<Plan> => {
  const setting = silentSettingOf(options);
  checkProblem(problem);
  const starts = await startingTripsOf(problem, setting);
  const report = reportWithLocked(problem, starts);
  return describePlan(problem, starts, await solve(problem, starts, { ...setting, report }, 1));
};

/**
 * Sorts one trip and keeps every stop: the fewest missed windows, then the least lateness and
 * overtime, then the least distance. The result is never worse than the order given.
 */
export const findBestOrder = async (
  problem: OrderProblem,
  options: SearchOptions,
): Promise<OrderedTrip> => {
  const setting: SearchSetting = { ...silentSettingOf(options), report: best => best };
  checkProblem({ ...problem, vehicles: [{ ...problem.vehicle, id: '' }] });
  return describeOrder(problem, problem.vehicle, await orderStops(problem, setting, 1));
};
