import { LIMITS } from '@haulnote/contract/core/limits';
import { clockOf, receivesThisDay, workEndOf } from '@haulnote/contract/planner/day.rule';
import { editsOf } from '@haulnote/contract/planner/draft.rule';
import {
  legBetween,
  needsOf,
  pinnedAt,
  termsOfDraft,
} from '@haulnote/contract/planner/estimate.rule';
import type {
  DayPlan,
  DayVehicle,
  LeftOutReason,
  RoutedStop,
  Suggestion,
} from '@haulnote/contract/planner/planner.schema';
import { symmetricMatrixOf } from '@haulnote/contract/planner/travel.rule';
import { isTooMuchForTrip, sumGoods } from '@haulnote/contract/planning/trip-size.rule';
import { defineBackgroundTask } from '../../core/tasks/background-task';
import { loadGoodsCounter, type GoodsCounter } from '../../shared/trip-size.service';
import { searchOptionsOf } from './search-options';
import { planTrips } from './solver/solver';
import type { Plan, PlanProblem, SearchOptions } from './solver/solver.interface';

/** The chosen vehicles, and the stops that are on their drafts or on none. */
interface SuggestionInput {
  plan: DayPlan;
  stops: RoutedStop[];
}

const obstacleOf = (stop: RoutedStop): LeftOutReason | null => {
  if (stop.hasLateNote) return 'late_note';
  return stop.place ? null : 'no_place';
};

const lockedIdsOf = ({ draft }: DayVehicle): string[] =>
  draft.stops.filter(stop => stop.isLocked).map(({ id }) => id);

const problemOf = (plan: DayPlan, vehicles: DayVehicle[], stops: RoutedStop[]): PlanProblem => {
  const clock = clockOf(plan);
  const stopIds = new Set(stops.map(({ id }) => id));
  return {
    vehicles: vehicles.map(vehicle => ({
      id: vehicle.id,
      ...termsOfDraft(plan, vehicle, clock).limits,
      stopIds: vehicle.draft.stops.map(({ id }) => id).filter(id => stopIds.has(id)),
      lockedStopIds: lockedIdsOf(vehicle),
    })),
    stops: stops.map(stop => needsOf(stop, plan.settings.stopMinutes * 60)),
    matrix: symmetricMatrixOf(
      [pinnedAt(plan.settings.depot), ...stops.map(({ place }) => place)],
      legBetween,
    ),
  };
};

/** Drops the unlocked stops that would make a trip hold more than it may. */
const withinLimits = (stopIds: string[], locked: Set<string>, goodsOf: GoodsCounter): string[] => {
  const kept = new Set(locked);
  let goods = goodsOf([...locked]);
  for (const id of stopIds.filter(each => !locked.has(each))) {
    const withStop = sumGoods([goods, goodsOf([id])]);
    if (kept.size >= LIMITS.deliveriesPerTrip || isTooMuchForTrip(withStop)) continue;
    kept.add(id);
    goods = withStop;
  }
  return stopIds.filter(id => kept.has(id));
};

const suggest = async (
  { plan, stops }: SuggestionInput,
  goodsOf: GoodsCounter,
  options: SearchOptions,
): Promise<Suggestion> => {
  const routable = new Set(stops.filter(stop => !obstacleOf(stop)).map(({ id }) => id));
  // No route can be drawn around a locked stop that cannot be routed, so its trip stays as it is.
  const isKept = (vehicle: DayVehicle): boolean =>
    vehicle.draft.isLocked || lockedIdsOf(vehicle).some(id => !routable.has(id));
  const keptIds = new Set(
    plan.vehicles.filter(isKept).flatMap(({ draft }) => draft.stops.map(({ id }) => id)),
  );
  const vehicles = plan.vehicles.filter(vehicle => !isKept(vehicle));
  const open = stops.filter(({ id }) => !keptIds.has(id));
  const toRoute = open.filter(({ id }) => routable.has(id));

  const { trips, unplanned }: Plan =
    vehicles.length > 0 && toRoute.length > 0
      ? await planTrips(problemOf(plan, vehicles, toRoute), options)
      : { trips: [], unplanned: [] };

  const stopsOf = (vehicle: DayVehicle): DayVehicle['draft']['stops'] => {
    const locked = new Set(lockedIdsOf(vehicle));
    const order = trips.find(({ vehicleId }) => vehicleId === vehicle.id)?.stopIds ?? [];
    return withinLimits(order, locked, goodsOf).map(id => ({ id, isLocked: locked.has(id) }));
  };
  const planned = new Set(vehicles.flatMap(stopsOf).map(({ id }) => id));
  const solverReasons = new Map(unplanned.map(({ stopId, reason }) => [stopId, reason]));
  const workEndsAt = workEndOf(plan, clockOf(plan));
  const reasonOf = (stop: RoutedStop): LeftOutReason =>
    obstacleOf(stop) ??
    (receivesThisDay(stop.windows, workEndsAt)
      ? (solverReasons.get(stop.id) ?? 'no_room')
      : 'not_this_day');
  return {
    edits: editsOf(vehicles, vehicle => ({ stops: stopsOf(vehicle) })),
    leftOut: open
      .filter(({ id }) => !planned.has(id))
      .map(stop => ({ stopId: stop.id, reason: reasonOf(stop) })),
  };
};

export const suggestTask = defineBackgroundTask<SuggestionInput, Suggestion>({
  name: 'suggest-trips',
  file: import.meta.url,
  length: 'seconds',
  access: 'operator',
  run: async (input, context) => {
    const stopIds = input.stops.map(({ id }) => id);
    const goodsOf = await loadGoodsCounter(context.db, stopIds);
    return suggest(input, goodsOf, searchOptionsOf(stopIds.length, context));
  },
});
