import type { TravelMatrix } from '@haulnote/contract/planner/travel.rule';
import type {
  StopNeeds,
  TripEvaluation,
  VehicleLimits,
} from '@haulnote/contract/planner/trip-evaluation.rule';

// All but `SearchControls` survives a structured clone. Times and loads are whole numbers.

export interface PlanStop extends StopNeeds {
  id: string;
}

/** A vehicle makes at most one trip, from the depot and back to it. */
export interface PlanVehicle extends VehicleLimits {
  id: string;
  /** Its trip in the plan to start from, in order. */
  stopIds?: readonly string[];
  /**
   * Those of `stopIds` that stay on this vehicle, in any order. If they alone break a limit they
   * still stay, and the vehicle takes no other stop.
   */
  lockedStopIds?: readonly string[];
  /** The trip stays exactly as `stopIds` has it, whatever limits it breaks. */
  isLocked?: boolean;
}

export interface PlanProblem {
  vehicles: readonly PlanVehicle[];
  stops: readonly PlanStop[];
  /** Place 0 is the depot, and place `n + 1` is `stops[n]`. */
  matrix: TravelMatrix;
  /** What counts first once as many stops as possible are planned. The default is few vehicles. */
  goal?: 'fewest_vehicles' | 'least_distance';
}

/** One trip to sort, with its stops in their present order. */
export interface OrderProblem extends Pick<PlanProblem, 'stops' | 'matrix'> {
  vehicle: VehicleLimits;
}

export interface OrderedTrip {
  stopIds: string[];
  evaluation: TripEvaluation;
}

export interface PlannedTrip extends OrderedTrip {
  vehicleId: string;
}

export type UnplannedReason =
  /** It is more than any of the vehicles carries when empty. */
  | 'too_heavy'
  /** No vehicle that can carry it arrives before it closes, even by driving straight there. */
  | 'window_unreachable'
  /** Every vehicle that could serve it is too full, or locked. */
  | 'no_room'
  /** Serving it would overrun a working day or miss a window. */
  | 'no_time';

export interface Plan {
  /** One for each vehicle that has stops, in the order of the vehicles. */
  trips: PlannedTrip[];
  unplanned: { stopId: string; reason: UnplannedReason }[];
}

/** The search ends at the first limit reached, or sooner once it stops improving. */
export interface SearchLimits {
  /** The same problem, seed and `iterations` give the same plan, if `seconds` is absent. */
  seed?: number;
  /** 20 when neither limit is given. */
  seconds?: number;
  iterations?: number;
}

/** The best plan so far. */
export interface SearchProgress {
  /** How much of the limit is used, from 0 to 1. */
  fraction: number;
  metres: number;
  tripCount: number;
  unplannedCount: number;
}

export interface SearchControls {
  /** Aborting ends the search, which then gives the best plan so far. */
  signal?: AbortSignal;
  /** Called about ten times a second. */
  onProgress?(progress: SearchProgress): void;
  /** The clock that `seconds` is measured on, in milliseconds. */
  now?(): number;
}

export type SearchOptions = SearchLimits & SearchControls;
