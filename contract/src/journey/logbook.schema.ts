import * as v from 'valibot';
import { NullableString } from '../core/value.schema';
import { JourneyEvent } from './journey.schema';

/** A logbook reaches this far beyond the times asked for, since clocks run on from one day to the next. */
export const LOGBOOK_MARGIN_MS = 48 * 3_600_000;

export const LogbookEvent = v.pick(JourneyEvent, [
  'id',
  'tripId',
  'type',
  'at',
  'note',
  'correction',
]);
export type LogbookEvent = v.InferOutput<typeof LogbookEvent>;

/** The driver's time at a stop, as far as it is known. */
export const Visit = v.object({
  id: v.string(),
  tripId: v.string(),
  arrivedAt: NullableString,
  /** When the note was saved. Null while the driver is still there. */
  savedAt: NullableString,
});
export type Visit = v.InferOutput<typeof Visit>;

/** What became of a trip, for one of its drivers. */
export const LogbookTrip = v.object({
  id: v.string(),
  code: v.string(),
  startedAt: NullableString,
  /** Null unless this driver ended it. */
  endedAt: NullableString,
  /** Each time that it was cancelled or passed to someone else, and when it came back. */
  losses: v.array(v.object({ at: v.string(), regainedAt: NullableString })),
});
export type LogbookTrip = v.InferOutput<typeof LogbookTrip>;

/** All that one driver's hours are read from. Events of one instant stand in the order of saving. */
export const Logbook = v.object({
  trips: v.array(LogbookTrip),
  events: v.array(LogbookEvent),
  visits: v.array(Visit),
});
export type Logbook = v.InferOutput<typeof Logbook>;
