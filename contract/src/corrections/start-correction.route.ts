import { defineRoute } from '../core/route';
import { IdParams } from '../core/value.schema';
import { Receipt } from '../trips/record.schema';
import { StartCorrection } from './correction.schema';

export const correctStart = defineRoute({
  method: 'POST',
  path: '/trips/:id/start-corrections',
  summary: 'Correct the odometer reading on which a trip started',
  access: 'driver',
  params: IdParams,
  body: StartCorrection,
  reply: Receipt,
});
