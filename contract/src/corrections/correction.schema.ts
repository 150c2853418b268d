import * as v from 'valibot';
import { Id, Instant, NullableNumber, NullableString, Odometer } from '../core/value.schema';

/** Who in the office entered something in a driver's place, and why. */
export const OfficeEntry = v.object({ authorName: v.string(), reason: v.string() });
export type OfficeEntry = v.InferOutput<typeof OfficeEntry>;

export const TRIP_STEPS = ['start', 'end'] as const;
export type TripStep = (typeof TRIP_STEPS)[number];

export const TripCorrection = v.object({
  id: v.string(),
  step: v.picklist(TRIP_STEPS),
  /**
   * `corrected` replaced `formerOdometer`. `entered` is the office's start or end, in a driver's place.
   * `kept` is a driver's record that arrived too late to take effect.
   */
  kind: v.picklist(['corrected', 'entered', 'kept']),
  odometer: v.number(),
  formerOdometer: NullableNumber,
  authorId: v.string(),
  authorName: v.string(),
  /** Null if the author is a driver. */
  reason: NullableString,
  /** When its author recorded it. */
  at: v.string(),
});
export type TripCorrection = v.InferOutput<typeof TripCorrection>;

/** A driver's correction of the reading on which a trip started. */
export const StartCorrection = v.object({ id: Id, odometer: Odometer, at: Instant });
export type StartCorrection = v.InferOutput<typeof StartCorrection>;
