import * as v from 'valibot';
import { pageEntries } from '../core/page.schema';
import { Day, Id, NullableNumber, NullableString, text } from '../core/value.schema';
import { DELIVERY_STATUSES, Invoice } from '../deliveries/delivery.schema';
import { Note } from '../deliveries/note.schema';
import { Shipper } from '../deliveries/revision.schema';

/** `returned` went back to its shipper, and `withdrawn` is on no stop that is still to be driven. */
export const LISTED_STATES = [...DELIVERY_STATUSES, 'returned', 'withdrawn'] as const;

/** An `unconfirmed` invoice has a note whose revision release 1.0.0 did not keep. */
export const InvoiceState = v.picklist([...LISTED_STATES, 'unconfirmed']);
export type InvoiceState = v.InferOutput<typeof InvoiceState>;

const INVOICE_ORDERS = ['newest', 'oldest', 'highest', 'lowest'] as const;
export type InvoiceOrder = (typeof INVOICE_ORDERS)[number];

/** As a filter's `shipperId`, it finds the invoices that name no shipper. */
export const NO_SHIPPER = 'none';

export const MOST_TOTALLED_INVOICES = 50_000;
export const MOST_INVOICES_AT_ONCE = 10_000;

export const InvoiceMatch = v.object({
  /** A whole invoice number or access key, bare or as printed. */
  invoice: v.optional(text()),
  shipperId: v.optional(v.union([Id, v.literal(NO_SHIPPER)])),
  state: v.optional(v.picklist(LISTED_STATES)),
  /** Whoever recorded the result. */
  driverId: v.optional(Id),
  /** The days on which the result was recorded. */
  from: v.optional(Day),
  to: v.optional(Day),
  stub: v.optional(v.picklist(['missing'])),
});
export type InvoiceMatch = v.InferOutput<typeof InvoiceMatch>;

export const InvoiceFilter = v.object({
  ...InvoiceMatch.entries,
  order: v.optional(v.picklist(INVOICE_ORDERS)),
  ...pageEntries,
});
export type InvoiceFilter = v.InferOutput<typeof InvoiceFilter>;

/** An invoice on the stop that it waits on, or else on the stop of its last result. */
export const InvoiceSummary = v.object({
  ...v.pick(Invoice, [
    'id',
    'number',
    'accessKey',
    'totalValue',
    'isFree',
    'issuedAt',
    'deliveryId',
  ]).entries,
  series: NullableString,
  shipper: v.nullable(Shipper),
  weightKg: NullableString,
  volumes: NullableNumber,
  customerName: v.string(),
  customerTaxId: v.string(),
  addressText: v.string(),
  tripId: NullableString,
  tripCode: NullableString,
  state: InvoiceState,
  /** A driver recorded the stop after it was taken from them, and the office has yet to decide. */
  hasLateNote: v.boolean(),
  recordedAt: NullableString,
  /** When the office sent what was left of it back to its shipper. */
  returnedAt: NullableString,
  isEnteredByOffice: v.boolean(),
  driverName: NullableString,
  receiverName: NullableString,
  receiverDoc: NullableString,
  occurrenceCode: NullableString,
  occurrenceLabel: NullableString,
  stubKey: NullableString,
  stubRequired: v.boolean(),
  /** Its goods stayed with the receiver, and there is no photo of its stub. */
  lacksStub: v.boolean(),
});
export type InvoiceSummary = v.InferOutput<typeof InvoiceSummary>;

export const InvoiceTotals = v.object({
  count: v.number(),
  totalValue: v.string(),
  weightKg: NullableString,
  volumes: NullableNumber,
});
export type InvoiceTotals = v.InferOutput<typeof InvoiceTotals>;

/** One note, and the invoice with the result and quantities that it gives. */
export const InvoiceVisit = v.object({ note: Note, invoice: Invoice });
export type InvoiceVisit = v.InferOutput<typeof InvoiceVisit>;

export const InvoiceResult = v.object({
  ...Invoice.entries,
  ...InvoiceSummary.entries,
  /** Oldest first. */
  visits: v.array(InvoiceVisit),
});
export type InvoiceResult = v.InferOutput<typeof InvoiceResult>;

export const ShipperAssignment = v.object({
  shipperId: Id,
  /** Left out, it means every invoice that matches. */
  invoices: v.optional(v.pipe(v.array(v.object({ id: Id })), v.maxLength(MOST_INVOICES_AT_ONCE))),
  match: v.omit(InvoiceMatch, ['shipperId']),
});
export type ShipperAssignment = v.InferOutput<typeof ShipperAssignment>;
