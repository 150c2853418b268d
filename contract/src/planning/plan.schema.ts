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

const PlannedShipper = v.object({ name: v.nullish(text(), ''), taxId: v.nullish(text(), '') });

const PlannedAddressParts = v.object({
  district: orNull(text()),
  city: orNull(text()),
  state: orNull(text()),
  postalCode: orNull(text()),
  municipalityCode: orNull(text()),
});

const PlannedWindow = v.pipe(
  v.object({ from: Instant, to: Instant }),
  v.forward(
    v.check(({ from, to }) => from <= to, 'invalid'),
    ['to'],
  ),
);

const Volumes = v.pipe(
  v.number(),
  v.integer('not_whole'),
  v.minValue(0),
  v.maxValue(LIMITS.volumes),
);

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
  /** Its value of zero is true, and does not stand for a missing one. */
  isFree: v.optional(v.boolean()),
  issuedAt: orNull(Day),
  shipper: orNull(PlannedShipper),
  series: orNull(text()),
  weightKg: orNull(Quantity),
  volumes: orNull(Volumes),
  remark: orNull(text(LIMITS.freeText)),
  items: v.optional(v.pipe(v.array(PlannedItem), v.maxLength(LIMITS.itemsPerInvoice)), []),
});
export type PlannedInvoice = v.InferOutput<typeof PlannedInvoice>;

/** For a source that says none of these. */
export const NO_INVOICE_DETAILS = {
  shipper: null,
  series: null,
  weightKg: null,
  volumes: null,
  remark: null,
} as const;

export const NO_STOP_DETAILS = {
  addressParts: null,
  reference: null,
  instructions: null,
  window: null,
} as const;

export const PlannedDelivery = v.object({
  customer: PlannedCustomer,
  addressText: requiredText(LIMITS.address),
  addressParts: orNull(PlannedAddressParts),
  ...placeEntries,
  /** The sender's own id. */
  reference: orNull(text()),
  instructions: orNull(text(LIMITS.freeText)),
  window: orNull(PlannedWindow),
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
