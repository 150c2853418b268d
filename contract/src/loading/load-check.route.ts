import { defineRoute } from '../core/route';
import { Receipt } from '../trips/record.schema';
import { NewLoadCheck } from './load-check.schema';

export const createLoadCheck = defineRoute({
  method: 'POST',
  path: '/load-checks',
  summary: 'Say which invoices are on the vehicle, in place of the trip’s last check',
  access: 'driver',
  body: NewLoadCheck,
  reply: Receipt,
});
