import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import { defineRoute } from '../core/route';
import { IdParams, orNull, requiredText, text } from '../core/value.schema';
import { Delivery, Invoice } from '../deliveries/delivery.schema';
import { StopCounts } from '../imports/import.schema';
import { getMedia } from '../media/media.route';
import { FormerStop } from '../planning/company-trip.schema';
import { PlannedDelivery, PlannedTrip } from '../planning/plan.schema';
import { Trip, TripSummary } from '../trips/trip.schema';

const { code, plannedStart, deliveries } = PlannedTrip.entries;

export const ErpTrip = v.object({
  code,
  vehiclePlate: requiredText(),
  /** An e-mail address, a licence number or a name. Without one, any driver of the vehicle. */
  driver: orNull(text()),
  plannedStart,
  deliveries: v.pipe(deliveries, v.minLength(1)),
});
export type ErpTrip = v.InferOutput<typeof ErpTrip>;

export const ErpReceipt = v.object({
  id: v.string(),
  ...StopCounts.entries,
  warnings: v.array(v.object({ field: v.string(), code: v.string(), message: v.string() })),
});
export type ErpReceipt = v.InferOutput<typeof ErpReceipt>;

export const ErpDeliveries = v.object({
  deliveries: v.pipe(v.array(PlannedDelivery), v.minLength(1), v.maxLength(LIMITS.importInvoices)),
});
export type ErpDeliveries = v.InferOutput<typeof ErpDeliveries>;

/** A delivery that has left the trip: it is on `tripId`, or has a `returnReason`. */
const FormerDelivery = v.object({
  ...v.omit(FormerStop, ['tripCode']).entries,
  status: Delivery.entries.status,
  invoices: v.array(v.pick(Invoice, ['number', 'accessKey'])),
});
export type FormerDelivery = v.InferOutput<typeof FormerDelivery>;

const TripResult = v.object({ ...Trip.entries, formerDeliveries: v.array(FormerDelivery) });
export type TripResult = v.InferOutput<typeof TripResult>;

export const TripChanges = v.object({
  trips: v.array(TripSummary),
  /** Pass it as `after` next time. */
  cursor: v.string(),
  hasMore: v.boolean(),
});
export type TripChanges = v.InferOutput<typeof TripChanges>;

export const sendErpTrip = defineRoute({
  method: 'POST',
  path: '/erp/trips',
  summary: 'Create a trip, or correct and add to the one with this code. It is safe to repeat',
  access: 'erp',
  body: ErpTrip,
  listsGoods: true,
  reply: ErpReceipt,
});

export const sendErpDeliveries = defineRoute({
  method: 'POST',
  path: '/erp/deliveries',
  summary: 'Send deliveries to be planned in the Control Tower. It is safe to repeat',
  access: 'erp',
  body: ErpDeliveries,
  listsGoods: true,
  reply: v.omit(ErpReceipt, ['id']),
});

export const getErpTrip = defineRoute({
  method: 'GET',
  path: '/erp/trips/:id',
  summary: 'A trip with its results',
  access: 'erp',
  params: IdParams,
  reply: TripResult,
});

export const listErpChanges = defineRoute({
  method: 'GET',
  path: '/erp/changes',
  summary: 'The trips that changed after a cursor',
  access: 'erp',
  query: v.object({ after: v.optional(v.pipe(v.string(), v.regex(/^\d{1,15}$/)), '0') }),
  reply: TripChanges,
});

export const getErpMedia = defineRoute({
  method: 'GET',
  path: '/erp/media/:storageKey',
  summary: 'A signature, photo or file',
  access: 'erp',
  params: getMedia.params,
});
