import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import {
  Id,
  Latitude,
  Longitude,
  NullableNumber,
  NullableString,
  orNull,
} from '../core/value.schema';
import { Delivery, DELIVERY_STATUSES, RETURN_REASONS } from '../deliveries/delivery.schema';
import { RESOLVING_OUTCOMES } from '../deliveries/note.schema';
import { StopRevision } from '../deliveries/revision.schema';
import { PlannedDelivery, PlannedInvoice, PlannedItem } from './plan.schema';

/** A row that names its id keeps it, since a phone may have counted against it. */
const keptId = { id: orNull(Id) };

export const EditedInvoice = v.object({
  ...PlannedInvoice.entries,
  ...keptId,
  isFree: v.optional(v.boolean(), false),
  items: v.pipe(
    v.array(v.object({ ...PlannedItem.entries, ...keptId })),
    v.maxLength(LIMITS.itemsPerInvoice),
  ),
});
export type EditedInvoice = v.InferOutput<typeof EditedInvoice>;

/** What an operator decides about a stop. */
export const StopPlan = v.object({
  customer: PlannedDelivery.entries.customer,
  addressText: PlannedDelivery.entries.addressText,
  pin: v.nullable(v.object({ lat: Latitude, lng: Longitude })),
  addressParts: PlannedDelivery.entries.addressParts,
  reference: PlannedDelivery.entries.reference,
  instructions: PlannedDelivery.entries.instructions,
  window: PlannedDelivery.entries.window,
  invoices: v.array(EditedInvoice),
});
export type StopPlan = v.InferOutput<typeof StopPlan>;

/** Where a stop is. One on a cancelled trip has both that trip and a reason. */
export const Whereabouts = v.object({
  id: v.string(),
  tripId: NullableString,
  tripCode: NullableString,
  returnReason: v.nullable(v.picklist(RETURN_REASONS)),
});
export type Whereabouts = v.InferOutput<typeof Whereabouts>;

export const CompanyStop = v.object({ ...Delivery.entries, ...Whereabouts.entries });
export type CompanyStop = v.InferOutput<typeof CompanyStop>;

export const StopSummary = v.object({
  ...Whereabouts.entries,
  status: v.picklist(DELIVERY_STATUSES),
  /** The planned start of its trip, or of the last one that it was on. */
  plannedAt: v.string(),
  customerName: v.string(),
  customerTaxId: v.string(),
  addressText: v.string(),
  invoiceNumbers: v.array(v.string()),
  /** Those that fell short, where a stop with several was delivered in part. */
  shortInvoices: v.array(v.object({ number: v.string(), outcome: v.picklist(RESOLVING_OUTCOMES) })),
  totalValue: v.string(),
  /** All its invoices are. */
  isFree: v.boolean(),
  driverName: NullableString,
  /** Its late note, while it is pending and has one. */
  lateNoteId: NullableString,
  lateOutcome: v.nullable(v.picklist(RESOLVING_OUTCOMES)),
  /** These come from the note that stands, a late note, or else the last attempt since it was planned. */
  recordedAt: NullableString,
  occurrenceLabel: NullableString,
  receiverName: NullableString,
  receiverDoc: NullableString,
  isEnteredByOffice: v.optional(v.boolean()),
});
export type StopSummary = v.InferOutput<typeof StopSummary>;

export const UnseenEdit = v.object({ newest: StopRevision, rests: v.array(StopSummary) });
export type UnseenEdit = v.InferOutput<typeof UnseenEdit>;

/** A customer, with the place of their latest stop. */
export const KnownCustomer = v.object({
  id: v.string(),
  name: v.string(),
  taxId: v.string(),
  phone: v.string(),
  email: NullableString,
  addressText: NullableString,
  lat: NullableNumber,
  lng: NullableNumber,
});
export type KnownCustomer = v.InferOutput<typeof KnownCustomer>;

/** The two places for a stop besides a trip: waiting to be planned again, or given up. */
export const OFF_TRIP_PLACES = ['returned', 'dropped'] as const;

export const StopMove = v.object({
  /** Each with the trip on which the operator saw it, and its late note if they were shown one. */
  stops: v.pipe(
    v.array(v.object({ id: Id, tripId: v.nullable(Id), lateNoteId: v.nullish(Id) })),
    v.minLength(1),
    v.maxLength(LIMITS.deliveriesPerTrip),
  ),
  to: v.union([v.picklist(OFF_TRIP_PLACES), v.object({ tripId: Id })]),
});
export type StopMove = v.InferOutput<typeof StopMove>;
