import * as v from 'valibot';
import { Id, Instant, NullableNumber, NullableString } from '../core/value.schema';
import { Note, RESOLVING_OUTCOMES } from './note.schema';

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

export const Customer = v.object({
  id: v.string(),
  name: v.string(),
  taxId: v.string(),
  phone: v.string(),
  email: NullableString,
  lastReceiverName: NullableString,
  lastReceiverDoc: NullableString,
});
export type Customer = v.InferOutput<typeof Customer>;

export const Item = v.object({
  id: v.string(),
  invoiceId: v.string(),
  description: v.string(),
  quantity: v.string(),
  unit: v.string(),
  deliveredQuantity: NullableString,
});
export type Item = v.InferOutput<typeof Item>;

export const Invoice = v.object({
  id: v.string(),
  deliveryId: v.string(),
  number: v.string(),
  accessKey: v.string(),
  totalValue: v.string(),
  issuedAt: NullableString,
  items: v.array(Item),
});
export type Invoice = v.InferOutput<typeof Invoice>;

export const Delivery = v.object({
  id: v.string(),
  tripId: NullableString,
  sequence: v.number(),
  status: v.picklist(DELIVERY_STATUSES),
  lat: NullableNumber,
  lng: NullableNumber,
  addressText: v.string(),
  customerId: v.string(),
  customer: Customer,
  invoices: v.array(Invoice),
  /** When its customer or its invoices last changed. */
  editedAt: v.nullish(v.string()),
  /** In the order that they arrived. */
  notes: v.array(Note),
});
export type Delivery = v.InferOutput<typeof Delivery>;

export const HandBack = v.object({ id: Id, tripId: Id, at: Instant });
export type HandBack = v.InferOutput<typeof HandBack>;
