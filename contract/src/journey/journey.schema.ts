import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import {
  Id,
  Instant,
  NullableNumber,
  NullableString,
  orNull,
  placeEntries,
  text,
} from '../core/value.schema';
import { recordEntries } from '../trips/record.schema';

export const JOURNEY_TYPES = [
  'driving_start',
  'meal_break',
  'rest',
  'waiting',
  'loading',
  'unloading',
  'fuel_stop',
  'driving_end',
] as const;
export type JourneyType = (typeof JOURNEY_TYPES)[number];

export const NewJourneyEvent = v.object({
  id: Id,
  tripId: Id,
  type: v.picklist(JOURNEY_TYPES),
  at: Instant,
  ...placeEntries,
  note: orNull(text(LIMITS.freeText)),
});
export type NewJourneyEvent = v.InferOutput<typeof NewJourneyEvent>;

/** Marks an event that the office wrote. */
export const Correction = v.object({
  authorName: v.string(),
  reason: v.string(),
  /** The event that it stands in for, which is kept. Null if it was added. */
  replacesId: NullableString,
  /** It only strikes that event out, and counts for nothing itself. */
  isRemoval: v.boolean(),
});
export type Correction = v.InferOutput<typeof Correction>;

export const JourneyEvent = v.object({
  ...recordEntries,
  type: v.picklist(JOURNEY_TYPES),
  at: v.string(),
  lat: NullableNumber,
  lng: NullableNumber,
  note: NullableString,
  correction: v.optional(v.nullable(Correction)),
});
export type JourneyEvent = v.InferOutput<typeof JourneyEvent>;
