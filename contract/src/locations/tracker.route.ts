import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { Instant, Latitude, Longitude, requiredText } from '../core/value.schema';

/** What is read of the JSON that Traccar forwards. */
export const TrackerReport = v.object({
  device: v.object({ uniqueId: requiredText() }),
  position: v.object({
    fixTime: Instant,
    latitude: Latitude,
    longitude: Longitude,
    valid: v.optional(v.boolean(), true),
  }),
});
export type TrackerReport = v.InferOutput<typeof TrackerReport>;

const TRACKER_RESULTS = ['kept', 'no_fix', 'unknown_tracker', 'outside_trip'] as const;
export type TrackerResult = (typeof TRACKER_RESULTS)[number];

// A position that is not kept is still a success, since a forwarder sends a refused one again.
export const sendTrackerPosition = defineRoute({
  method: 'POST',
  path: '/erp/positions',
  summary: 'Record where a vehicle’s tracker was, if that was during a trip',
  access: 'tracker',
  body: TrackerReport,
  reply: v.object({ result: v.picklist(TRACKER_RESULTS) }),
});
