import * as v from 'valibot';
import { NullableNumber, NullableString } from '../core/value.schema';

/** Who issued an invoice. Either part is empty when it is not known. */
export const Shipper = v.object({ name: v.string(), taxId: v.string() });
export type Shipper = v.InferOutput<typeof Shipper>;

export const AddressParts = v.object({
  district: NullableString,
  city: NullableString,
  state: NullableString,
  postalCode: NullableString,
  municipalityCode: NullableString,
});
export type AddressParts = v.InferOutput<typeof AddressParts>;

/** The instants between which a stop receives goods. */
export const DeliveryWindow = v.object({ from: v.string(), to: v.string() });
export type DeliveryWindow = v.InferOutput<typeof DeliveryWindow>;

export const RevisionCustomer = v.object({
  name: v.string(),
  taxId: v.string(),
  phone: v.string(),
  email: NullableString,
});
export type RevisionCustomer = v.InferOutput<typeof RevisionCustomer>;

export const RevisionItem = v.object({
  id: v.string(),
  description: v.string(),
  quantity: v.string(),
  unit: v.string(),
});
export type RevisionItem = v.InferOutput<typeof RevisionItem>;

export const RevisionInvoice = v.object({
  /** The same in every revision, and on every stop that carries the invoice. */
  id: v.string(),
  number: v.string(),
  accessKey: v.string(),
  totalValue: v.string(),
  /** Without this, a `totalValue` of zero means that nobody gave one. */
  isFree: v.optional(v.boolean()),
  /** The stop carries only what came back of the invoice, and `totalValue` is that of the whole. */
  isPart: v.optional(v.boolean()),
  issuedAt: NullableString,
  shipper: v.nullish(Shipper, null),
  series: v.nullish(v.string(), null),
  weightKg: v.nullish(v.string(), null),
  volumes: v.nullish(v.number(), null),
  remark: v.nullish(v.string(), null),
  items: v.array(RevisionItem),
});
export type RevisionInvoice = v.InferOutput<typeof RevisionInvoice>;

/** As the server keeps it, with every field but the rare `isPart` and `isFree` spelt out. */
export type StoredInvoice = RevisionInvoice & Required<Omit<RevisionInvoice, 'isPart' | 'isFree'>>;

/** All that a driver is shown of a stop at one time. A `Delivery` can stand wherever one is read. */
export const StopRevision = v.object({
  /** Names the revision. It is null for a stop's first. */
  editedAt: v.nullish(v.string(), null),
  customer: RevisionCustomer,
  addressText: v.string(),
  addressParts: v.nullish(AddressParts, null),
  lat: NullableNumber,
  lng: NullableNumber,
  /** The sender's own id. */
  reference: v.nullish(v.string(), null),
  instructions: v.nullish(v.string(), null),
  window: v.nullish(DeliveryWindow, null),
  invoices: v.array(RevisionInvoice),
});
export type StopRevision = v.InferOutput<typeof StopRevision>;
