import * as v from 'valibot';
import { SyncReport } from '../accounts/account.schema';
import { AtStop, ExpectedStop } from '../arrivals/situation.schema';
import { NullableString } from '../core/value.schema';
import { Deviation } from '../deviations/deviation.schema';
import { TripPosition } from '../locations/location.schema';
import { TripSummary } from '../trips/trip.schema';

export const BoardFigures = v.object({
  day: v.string(),
  tripsInProgress: v.number(),
  /** Planned for today or earlier, and not started. */
  tripsToStart: v.number(),
  tripsFinished: v.number(),
  /** Pending on the trips in progress. */
  stopsLeft: v.number(),
  delivered: v.number(),
  partial: v.number(),
  refused: v.number(),
  /** What the company has set up so far. */
  has: v.object({ vehicle: v.boolean(), driver: v.boolean(), trip: v.boolean() }),
});
export type BoardFigures = v.InferOutput<typeof BoardFigures>;

export const BoardTrip = v.object({
  ...TripSummary.entries,
  locatedAt: NullableString,
  openDeviations: v.number(),
  worstDeviation: v.nullable(v.pick(Deviation, ['id', 'kind', 'severity'])),
  atStop: v.nullable(AtStop),
  /** The first stop that the driver has not reached. */
  nextStop: v.nullable(ExpectedStop),
  isEstimateRough: v.boolean(),
  syncReport: v.nullable(SyncReport),
});
export type BoardTrip = v.InferOutput<typeof BoardTrip>;

/** At the trip's start until its first point arrives. */
export const BoardVehicle = v.object({
  ...TripPosition.entries,
  plate: v.string(),
  driverName: v.string(),
});
export type BoardVehicle = v.InferOutput<typeof BoardVehicle>;
