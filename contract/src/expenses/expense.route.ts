import { defineRoute } from '../core/route';
import { Receipt } from '../trips/record.schema';
import { NewExpense } from './expense.schema';

export const createExpense = defineRoute({
  method: 'POST',
  path: '/expenses',
  summary: 'Record an expense',
  access: 'driver',
  body: NewExpense,
  reply: Receipt,
});
