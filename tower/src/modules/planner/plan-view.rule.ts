import { clockOf, type DayClock } from '@haulnote/contract/planner/day.rule';
import { withEdits } from '@haulnote/contract/planner/draft.rule';
import { estimateTrip, termsOfDraft, totalsOf } from '@haulnote/contract/planner/estimate.rule';
import type {
  DayPlan,
  DayVehicle,
  DraftEdit,
  PlanTotals,
  StopToPlan,
} from '@haulnote/contract/planner/planner.schema';
import type { TripEvaluation } from '@haulnote/contract/planner/trip-evaluation.rule';

/** Each carries white text, and neighbours in the list are far apart in hue. */
const TRIP_COLOURS = [
  '#0E7BB0',
  '#C2410C',
  '#1F7A38',
  '#7C3AED',
  '#BE185D',
  '#A16207',
  '#0F766E',
  '#1E3A8A',
  '#7F1D1D',
  '#4D7C0F',
  '#A21CAF',
  '#4F46E5',
];

export interface VehicleView extends DayVehicle {
  colour: string;
  stops: StopToPlan[];
  startAt: number;
  estimate: TripEvaluation;
}

export interface PlanView extends DayPlan {
  clock: DayClock;
  vehicles: VehicleView[];
  /** On no draft of any day. */
  waiting: StopToPlan[];
  /** The drafted ones in their trips' order, and then those that wait. */
  stops: StopToPlan[];
  totals: PlanTotals;
}

/** The day as it stands after these edits, with each draft's stops and estimate. */
export const planViewOf = (
  plan: DayPlan,
  stops: readonly StopToPlan[],
  edits: readonly DraftEdit[],
): PlanView => {
  const clock = clockOf(plan);
  const stopOf = new Map(stops.map(stop => [stop.id, stop]));
  const vehicles = withEdits(plan.vehicles, edits).map((vehicle, index) => {
    const terms = termsOfDraft(plan, vehicle, clock);
    const own = vehicle.draft.stops.flatMap(({ id }) => stopOf.get(id) ?? []);
    const colour = TRIP_COLOURS[index % TRIP_COLOURS.length] as string;
    return {
      ...vehicle,
      colour,
      stops: own,
      startAt: terms.limits.startAt,
      estimate: estimateTrip(terms, own),
    };
  });
  const drafted = vehicles.flatMap(vehicle => vehicle.stops);
  const taken = new Set([
    ...drafted.map(({ id }) => id),
    ...plan.otherDays.flatMap(({ stopIds }) => stopIds),
  ]);
  const waiting = stops.filter(({ id }) => !taken.has(id));
  const totals = totalsOf(vehicles.map(({ estimate }) => estimate));
  return { ...plan, clock, vehicles, waiting, stops: [...drafted, ...waiting], totals };
};

export const gramsIn = (stops: readonly StopToPlan[]): number =>
  stops.reduce((sum, { grams }) => sum + grams, 0);

export const areaOf = ({ district, city }: StopToPlan): string =>
  [district, city].filter(Boolean).join(', ');

export const isApproximate = ({ place }: StopToPlan): boolean =>
  place !== null && place.precision !== 'pin';
