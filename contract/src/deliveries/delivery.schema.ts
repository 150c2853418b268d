import * as v from 'valibot';
import { arrivalEntries, Eta } from '../arrivals/arrival.schema';
import { Id, Instant, NullableString } from '../core/value.schema';
import { Note, RESOLVING_OUTCOMES } from './note.schema';
import { RevisionCustomer, RevisionInvoice, RevisionItem, StopRevision } from './revision.schema';

export const DELIVERY_STATUSES = ['pending', ...RESOLVING_OUTCOMES] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

/** Why a stop is on no trip. All but `dropped` wait in the Tower to be planned again. */
export const RETURN_REASONS = [
  'handed_back',
  'unseen',
  'removed',
  'cancelled',
  'reopened',
  'dropped',
] as const;
export type ReturnReason = (typeof RETURN_REASONS)[number];

/** The stop's own name and contact, with the last receiver at its site. */
export const Customer = v.object({
  id: v.string(),
  ...RevisionCustomer.entries,
  lastReceiverName: NullableString,
  lastReceiverDoc: NullableString,
});
export type Customer = v.InferOutput<typeof Customer>;

export const Item = v.object({
  ...RevisionItem.entries,
  invoiceId: v.string(),
  deliveredQuantity: NullableString,
});
export type Item = v.InferOutput<typeof Item>;

export const Invoice = v.object({
  ...RevisionInvoice.entries,
  deliveryId: v.string(),
  items: v.array(Item),
  /** The company or the shipper wants a photo of its signed stub. */
  stubRequired: v.optional(v.boolean(), false),
  /** These come from the note that stands, and are null without one. */
  outcome: v.nullish(v.picklist(RESOLVING_OUTCOMES), null),
  occurrenceCode: v.nullish(v.string(), null),
  occurrenceLabel: v.nullish(v.string(), null),
  stubKey: v.nullish(v.string(), null),
});
export type Invoice = v.InferOutput<typeof Invoice>;

/** A stop. It shows the revision of the note that stands, or else its newest. */
export const Delivery = v.object({
  id: v.string(),
  tripId: NullableString,
  sequence: v.number(),
  status: v.picklist(DELIVERY_STATUSES),
  customerId: v.string(),
  siteId: v.nullish(v.string(), null),
  ...StopRevision.entries,
  customer: Customer,
  invoices: v.array(Invoice),
  /** The stop whose note left these goods still to deliver. */
  restOfId: v.nullish(v.string(), null),
  /** Its site's, which apply unless the stop has a window of its own. */
  receivingHours: v.nullish(
    v.array(v.object({ days: v.array(v.number()), from: v.string(), to: v.string() })),
    null,
  ),
  /** From the note that stands. An ERP also gets them for the pending stop at which the driver is. */
  ...arrivalEntries,
  /** Worked out when an ERP reads a running trip, and no part of the trip's revision. */
  eta: v.nullish(Eta, null),
  /** In the order that they arrived. */
  notes: v.array(Note),
});
export type Delivery = v.InferOutput<typeof Delivery>;

export const HandBack = v.object({ id: Id, tripId: Id, at: Instant });
export type HandBack = v.InferOutput<typeof HandBack>;
