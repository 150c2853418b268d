import type { DrivingRules } from '../auth/auth.schema';
import { metresBetween, type Point } from '../core/place.util';
import { DRIVING_PRESETS } from '../journey/driving-presets';
import type { DayClock } from './day.rule';
import type {
  DayPlan,
  DayVehicle,
  PlanPlace,
  PlanTotals,
  RoutedStop,
  TripTerms,
} from './planner.schema';
import { legOfLength, type Leg } from './travel.rule';
import {
  evaluateTrip,
  type DrivingBreak,
  type StopNeeds,
  type TripEvaluation,
} from './trip-evaluation.rule';

/** A loaded truck in traffic, against a car on free roads. */
const TRUCK_SLOWNESS = 1.3;

// Stops that share an approximate place are not next door to each other.
const SHORTEST_LEG_METRES: Record<PlanPlace['precision'], number> = {
  pin: 0,
  postal_code: 300,
  district: 600,
  town: 1000,
};

export const legBetween = (from: PlanPlace | null, to: PlanPlace | null): Leg => {
  if (!from || !to) return { metres: 0, seconds: 0 };
  const metres = Math.max(
    metresBetween(from, to) ?? 0,
    SHORTEST_LEG_METRES[from.precision],
    SHORTEST_LEG_METRES[to.precision],
  );
  return legOfLength(metres, TRUCK_SLOWNESS);
};

export const pinnedAt = (point: Point | null): PlanPlace | null =>
  point && { lat: point.lat, lng: point.lng, precision: 'pin' };

export const gramsOf = (kilograms: number): number => Math.round(kilograms * 1000);

export const drivingBreakOf = (rules: DrivingRules): DrivingBreak | undefined => {
  const preset = DRIVING_PRESETS[rules];
  const limit = preset?.limits.find(({ rule }) => rule === 'break');
  return preset && limit
    ? { afterDrivingSeconds: limit.limitMinutes * 60, seconds: preset.fullBreak * 60 }
    : undefined;
};

export const termsOfDraft = (plan: DayPlan, vehicle: DayVehicle, clock: DayClock): TripTerms => ({
  origin: pinnedAt(plan.settings.depot),
  destination: pinnedAt(plan.settings.depot),
  stopSeconds: plan.settings.stopMinutes * 60,
  limits: {
    capacity: gramsOf(vehicle.capacityKg),
    startAt: clock.secondsAtTime(vehicle.draft.startTime ?? plan.startTime),
    workSeconds: plan.settings.workMinutes * 60,
    drivingBreak: plan.drivingBreak,
  },
});

export const needsOf = (stop: RoutedStop, serviceSeconds: number): StopNeeds & { id: string } => ({
  id: stop.id,
  load: stop.grams,
  serviceSeconds,
  windows: stop.windows,
});

/** Follows the stops in their order. One with no place adds its load and its time, but no driving. */
export const estimateTrip = (terms: TripTerms, stops: readonly RoutedStop[]): TripEvaluation => {
  let here = terms.origin;
  const legs = [...stops.map(stop => stop.place), terms.destination].map(place => {
    const leg = legBetween(here, place);
    here = place ?? here;
    return leg;
  });
  return evaluateTrip(
    terms.limits,
    stops.map(stop => needsOf(stop, terms.stopSeconds)),
    legs,
  );
};

export const totalsOf = (estimates: readonly TripEvaluation[]): PlanTotals => {
  const trips = estimates.filter(({ visits }) => visits.length > 0);
  const sum = (figureOf: (trip: TripEvaluation) => number): number =>
    trips.reduce((total, trip) => total + figureOf(trip), 0);
  return {
    tripCount: trips.length,
    stopCount: sum(trip => trip.visits.length),
    metres: sum(trip => trip.metres),
    seconds: sum(trip => trip.seconds),
    missedWindows: sum(trip => trip.missedWindows),
  };
};
