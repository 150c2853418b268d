import * as v from 'valibot';
import { DeliveryWindow } from '../deliveries/revision.schema';
import { ARRIVAL_SOURCES, Eta } from './arrival.schema';

/** Why a pending stop has no expected time. */
const NO_ETA_REASONS = [
  'arrived',
  'no_position',
  'old_position',
  'no_pin',
  'resting',
  'held_up',
  'too_far_ahead',
] as const;
export type NoEtaReason = (typeof NO_ETA_REASONS)[number];

/** The stop at which the driver is. */
export const AtStop = v.object({
  deliveryId: v.string(),
  customerName: v.string(),
  since: v.string(),
  source: v.picklist(ARRIVAL_SOURCES),
});
export type AtStop = v.InferOutput<typeof AtStop>;

export const ExpectedStop = v.object({
  deliveryId: v.string(),
  customerName: v.string(),
  /** How many stops come first, the one at which the driver is included. */
  stopsAhead: v.number(),
  /** Exactly one of these two is null. */
  eta: v.nullable(Eta),
  noEtaReason: v.nullable(v.picklist(NO_ETA_REASONS)),
  /** Its own, or the period of its site's hours today that the visit is expected to meet or miss. */
  window: v.nullable(DeliveryWindow),
  /** How long after the window closes the driver is expected, or 0. */
  lateMinutes: v.number(),
});
export type ExpectedStop = v.InferOutput<typeof ExpectedStop>;

/** Where a running trip stands. It is worked out when it is read, and is no part of the trip's revision. */
export const TripSituation = v.object({
  atStop: v.nullable(AtStop),
  /** Every stop that still needs a visit, in the order expected. */
  stops: v.array(ExpectedStop),
  /** False while the company has too few deliveries to learn its pace from, and a usual one is assumed. */
  isPaceLearned: v.boolean(),
});
export type TripSituation = v.InferOutput<typeof TripSituation>;
