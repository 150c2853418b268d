import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { Advance, Expense, Payment } from '../expenses/expense.schema';

/** All that a driver keeps of a trip that went to somebody else. */
const FormerTrip = v.object({
  id: v.string(),
  code: v.string(),
  plannedStart: v.string(),
  expenses: v.array(Expense),
  advances: v.array(Advance),
  payments: v.array(Payment),
});
export type FormerTrip = v.InferOutput<typeof FormerTrip>;

export const listFormerTrips = defineRoute({
  method: 'GET',
  path: '/former-trips',
  summary: 'The driver’s own money on the open and recent trips that were taken from them',
  access: 'driver',
  reply: v.array(FormerTrip),
});
