import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { Done, Id, IdParams, Money, orNull, text } from '../core/value.schema';

export const NewAdvance = v.object({
  /** Minted when the form opens, which makes a repeat harmless. */
  id: Id,
  /** Who takes the money. If the trip is no longer theirs, the answer is 409 `driver_changed`. */
  driverId: Id,
  amount: Money,
  note: orNull(text()),
});
export type NewAdvance = v.InferOutput<typeof NewAdvance>;

export const createAdvance = defineRoute({
  method: 'POST',
  path: '/tower/api/trips/:id/advances',
  summary: 'Record money handed to a trip’s driver',
  access: 'operator',
  params: IdParams,
  body: NewAdvance,
  reply: Done,
});

export const removeAdvance = defineRoute({
  method: 'DELETE',
  path: '/tower/api/advances/:id',
  summary: 'Remove an advance that was recorded by mistake',
  access: 'operator',
  params: IdParams,
  reply: Done,
});

export const SettlingDriver = v.object({ id: v.string(), name: v.string() });
export type SettlingDriver = v.InferOutput<typeof SettlingDriver>;

export const listSettlingDrivers = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/:id/settling-drivers',
  summary: 'A trip’s driver, then any earlier one who took or spent money on it',
  access: 'operator',
  params: IdParams,
  reply: v.array(SettlingDriver),
});

const NewPayment = v.object({
  /** Minted by the caller, which makes a repeat harmless. */
  id: Id,
  driverId: Id,
  /** The balance as the operator saw it. If it has moved, the answer is 409 `balance_changed`. */
  amount: v.pipe(v.string(), v.regex(/^-?\d{1,13}(\.\d{1,2})?$/, 'not_an_amount')),
  currency: text(3),
});
export type NewPayment = v.InferOutput<typeof NewPayment>;

export const createPayment = defineRoute({
  method: 'POST',
  path: '/tower/api/trips/:id/payments',
  summary: 'Mark a driver’s balance on a trip as settled',
  access: 'operator',
  params: IdParams,
  body: NewPayment,
  reply: Done,
});

export const removePayment = defineRoute({
  method: 'DELETE',
  path: '/tower/api/payments/:id',
  summary: 'Reopen a balance that was marked as settled by mistake',
  access: 'operator',
  params: IdParams,
  reply: Done,
});
