import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { requiredText } from '../core/value.schema';
import { StopSummary } from '../planning/stop.schema';
import { TripSummary } from '../trips/trip.schema';

export const SearchHits = v.object({
  /** By invoice number or access key, then the latest ones of the customers found. */
  stops: v.array(StopSummary),
  /** Whether more stops carry exactly this invoice number than are shown. */
  hasMoreStops: v.boolean(),
  /** By code, then the latest ones of the vehicles found. */
  trips: v.array(TripSummary),
  customers: v.array(v.object({ id: v.string(), name: v.string(), taxId: v.string() })),
  shippers: v.array(v.object({ id: v.string(), name: v.string(), taxId: v.string() })),
  vehicles: v.array(v.object({ id: v.string(), plate: v.string(), model: v.string() })),
});
export type SearchHits = v.InferOutput<typeof SearchHits>;

export const search = defineRoute({
  method: 'GET',
  path: '/tower/api/search',
  summary:
    'The best few matches for an invoice number, access key, customer, shipper, plate or trip code',
  access: 'operator',
  query: v.object({ q: requiredText() }),
  reply: SearchHits,
});
