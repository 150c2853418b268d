import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { IdParams, NullableString } from '../core/value.schema';

export const TrackingLink = v.object({ url: v.string(), expiresAt: v.string() });
export type TrackingLink = v.InferOutput<typeof TrackingLink>;

const MESSAGE_STATES = ['waiting', 'sent', 'failed'] as const;
export type TrackingMessageState = (typeof MESSAGE_STATES)[number];

export const TripTracking = v.object({
  /** In E.164. */
  driverMobile: NullableString,
  messages: v.array(v.object({ deliveryId: v.string(), state: v.picklist(MESSAGE_STATES) })),
});
export type TripTracking = v.InferOutput<typeof TripTracking>;

const newLink = {
  method: 'POST',
  summary: 'Make a link to the receiver’s tracking page. Earlier links go on working',
  params: IdParams,
  reply: TrackingLink,
} as const;

export const createTrackingLink = defineRoute({
  ...newLink,
  path: '/tower/api/deliveries/:id/tracking-link',
  access: 'operator',
});

export const createErpTrackingLink = defineRoute({
  ...newLink,
  path: '/erp/deliveries/:id/tracking-link',
  access: 'erp',
});

export const getTripTracking = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/:id/tracking',
  summary: 'The driver’s mobile number, and how each stop’s tracking message fared',
  access: 'operator',
  params: IdParams,
  reply: TripTracking,
});

// The path is short because it travels in an SMS. Any token is let in, so that a mangled one gets a page.
export const showTrackingPage = defineRoute({
  method: 'GET',
  path: '/t/:token',
  summary: 'The receiver’s tracking page',
  access: 'public',
  params: v.object({ token: v.string() }),
});
