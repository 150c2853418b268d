import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import {
  Day,
  Email,
  Id,
  Instant,
  Money,
  orNull,
  placeEntries,
  Quantity,
  requiredText,
  text,
} from '../core/value.schema';

export const PlannedCustomer = v.object({
  name: requiredText(),
  taxId: v.optional(text(), ''),
  phone: v.optional(text(), ''),
  email: orNull(Email),
});
export type PlannedCustomer = v.InferOutput<typeof PlannedCustomer>;

export const PlannedItem = v.object({
  description: requiredText(LIMITS.address),
  quantity: Quantity,
  unit: v.optional(text(), ''),
});
export type PlannedItem = v.InferOutput<typeof PlannedItem>;

export const PlannedInvoice = v.object({
  number: requiredText(),
  accessKey: v.optional(text(), ''),
  totalValue: v.optional(Money, '0'),
  issuedAt: orNull(Day),
  items: v.optional(v.pipe(v.array(PlannedItem), v.maxLength(LIMITS.itemsPerInvoice)), []),
});
export type PlannedInvoice = v.InferOutput<typeof PlannedInvoice>;

export const PlannedDelivery = v.object({
  customer: PlannedCustomer,
  addressText: requiredText(LIMITS.address),
  ...placeEntries,
  invoices: v.optional(v.array(PlannedInvoice), []),
});
export type PlannedDelivery = v.InferOutput<typeof PlannedDelivery>;

export const PlannedTrip = v.object({
  code: requiredText(),
  vehicleId: Id,
  driverId: orNull(Id),
  plannedStart: Instant,
  deliveries: v.pipe(v.array(PlannedDelivery), v.maxLength(LIMITS.deliveriesPerTrip)),
});
export type PlannedTrip = v.InferOutput<typeof PlannedTrip>;
