import * as v from 'valibot';
import { Instant, Latitude, Longitude } from '../core/value.schema';

export const NewPoint = v.object({
  at: Instant,
  lat: Latitude,
  lng: Longitude,
  /** Taken as the navigation app took the screen, which explains the silence that follows. */
  beforeNavigation: v.optional(v.boolean()),
});
export type NewPoint = v.InferOutput<typeof NewPoint>;

/** `at` is by the server's clock where the phone's was wrong, and never in the future. */
export const TrackPoint = v.object({ at: v.string(), lat: v.number(), lng: v.number() });
export type TrackPoint = v.InferOutput<typeof TrackPoint>;

/** A trip's newest point. */
export const TripPosition = v.object({ tripId: v.string(), ...TrackPoint.entries });
export type TripPosition = v.InferOutput<typeof TripPosition>;

/** To the Tower, with a list of the positions that have just moved. */
export const POSITIONS_EVENT = 'positions';
