import * as v from 'valibot';
import { StopTap } from '../arrivals/arrival.schema';
import { Vehicle } from '../auth/auth.schema';
import { UndeliveredStop } from '../closing/bring-back.schema';
import { LIMITS } from '../core/limits';
import {
  Id,
  Instant,
  NullableNumber,
  NullableString,
  Odometer,
  placeEntries,
} from '../core/value.schema';
import { TripCorrection } from '../corrections/correction.schema';
import { Delivery } from '../deliveries/delivery.schema';
import { Advance, Expense, Payment } from '../expenses/expense.schema';
import { JourneyEvent } from '../journey/journey.schema';
import { LoadCheck } from '../loading/load-check.schema';
import { ProblemReport } from '../problems/problem-report.schema';
import { Notice } from './notice.schema';

export const TRIP_STATUSES = ['available', 'in_progress', 'finished', 'cancelled'] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const TripSummary = v.object({
  id: v.string(),
  code: v.string(),
  status: v.picklist(TRIP_STATUSES),
  /** Its driver has set out, and it stays `available` until their other trip is over. */
  isStartPostponed: v.optional(v.boolean()),
  /** Changes whenever anything in the trip does, so a phone fetches only what changed. */
  revision: v.number(),
  /** Only a driver's trip has it. Unlike a revision, it is not given out again after a backup is restored. */
  asOf: v.optional(v.string()),
  vehicleId: v.string(),
  vehiclePlate: v.string(),
  driverId: NullableString,
  driverName: NullableString,
  plannedStart: v.string(),
  startedAt: NullableString,
  endedAt: NullableString,
  startOdometer: NullableNumber,
  endOdometer: NullableNumber,
  deliveryCount: v.number(),
  resolvedCount: v.number(),
  /** The stops that left it once it was on the road. `deliveryCount` leaves them out. */
  departedCount: v.optional(v.number()),
  isEndedByOffice: v.optional(v.boolean()),
});
export type TripSummary = v.InferOutput<typeof TripSummary>;

export const Trip = v.object({
  ...TripSummary.entries,
  startLat: NullableNumber,
  startLng: NullableNumber,
  endLat: NullableNumber,
  endLng: NullableNumber,
  vehicle: Vehicle,
  /** Oldest first. */
  corrections: v.optional(v.array(TripCorrection)),
  deliveries: v.array(Delivery),
  /** In the order of saving. */
  stopTaps: v.optional(v.array(StopTap)),
  journeyEvents: v.array(JourneyEvent),
  expenses: v.array(Expense),
  advances: v.array(Advance),
  /** Oldest first. */
  loadChecks: v.optional(v.array(LoadCheck)),
  /** In the order in which they arrived. */
  problemReports: v.optional(v.array(ProblemReport)),
  payments: v.optional(v.array(Payment)),
  /** A driver's trip lacks other drivers' expenses, and has their fuel here. Null if they spent nothing. */
  litresOfOthers: v.nullish(v.string()),
  /** A driver's trip has these two for `bringBackOf`. The second holds the keys of the lines that were received in full. */
  undelivered: v.optional(v.array(UndeliveredStop)),
  checkedIn: v.optional(v.array(v.string())),
  /** Only a driver's trip has them, oldest first. */
  notices: v.optional(v.array(Notice)),
  /** A driver's phone hands it back when it asks for the trip's changes. */
  stopsMark: v.optional(v.string()),
});
export type Trip = v.InferOutput<typeof Trip>;

export const TripStart = v.object({ id: Id, odometer: Odometer, at: Instant, ...placeEntries });
export type TripStart = v.InferOutput<typeof TripStart>;

export const TripEnd = v.object({
  ...TripStart.entries,
  /** The stops that the phone knew. A pending stop that is not listed goes back to the Tower. */
  knownDeliveryIds: v.optional(v.pipe(v.array(Id), v.maxLength(LIMITS.deliveriesPerTrip))),
});
export type TripEnd = v.InferOutput<typeof TripEnd>;
