import * as v from 'valibot';
import { Id, Instant, text } from '../core/value.schema';
import { recordEntries } from '../trips/record.schema';

/** What a driver found on the vehicle. It says nothing of an invoice that is in neither list. */
export const NewLoadCheck = v.object({
  id: Id,
  tripId: Id,
  vehicleId: Id,
  at: Instant,
  loadedInvoiceIds: v.array(Id),
  missingInvoiceIds: v.array(Id),
  /** For each loaded invoice in turn, its `digestOfGoods` when it was ticked. */
  goodsDigests: v.optional(v.array(text())),
});
export type NewLoadCheck = v.InferOutput<typeof NewLoadCheck>;

export const LoadCheck = v.object({
  ...recordEntries,
  vehicleId: v.string(),
  at: v.string(),
  loadedInvoiceIds: v.array(v.string()),
  missingInvoiceIds: v.array(v.string()),
  goodsDigests: v.optional(v.array(v.string())),
});
export type LoadCheck = v.InferOutput<typeof LoadCheck>;

export const MissingInvoice = v.object({
  id: v.string(),
  number: v.string(),
  customerName: v.string(),
});
export type MissingInvoice = v.InferOutput<typeof MissingInvoice>;
