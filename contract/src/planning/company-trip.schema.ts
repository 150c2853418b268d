import * as v from 'valibot';
import { NullableString } from '../core/value.schema';
import { Trip, TripSummary } from '../trips/trip.schema';
import { PlannedTrip } from './plan.schema';
import { Whereabouts } from './stop.schema';

const { code, vehicleId, driverId, plannedStart } = PlannedTrip.entries;

/** What an operator decides about a trip, apart from its stops. */
export const TripDetails = v.object({
  code,
  vehicleId,
  driverId: v.nullable(driverId.wrapped),
  plannedStart,
});
export type TripDetails = v.InferOutput<typeof TripDetails>;

export const TripRow = v.object({
  ...TripSummary.entries,
  /** By how much an open trip's pending stops outweigh its vehicle's capacity, or else 0. */
  overloadKg: v.number(),
});
export type TripRow = v.InferOutput<typeof TripRow>;

export const FormerStop = v.object({
  ...Whereabouts.entries,
  customerName: v.string(),
  leftAt: v.string(),
});
export type FormerStop = v.InferOutput<typeof FormerStop>;

/** Its `deliveries` include the former stops that hold evidence recorded on this trip. */
export const CompanyTrip = v.object({
  ...Trip.entries,
  /** Pass it as `since` to get, in `deliveries`, only the stops that may have changed. */
  asOf: v.string(),
  /** Every stop, changed or not, in sequence. */
  stopIds: v.array(v.string()),
  cancelledAt: NullableString,
  formerStops: v.array(FormerStop),
});
export type CompanyTrip = v.InferOutput<typeof CompanyTrip>;
