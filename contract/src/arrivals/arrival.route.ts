import { defineRoute } from '../core/route';
import { Receipt } from '../trips/record.schema';
import { NewStopTap } from './arrival.schema';

export const createStopTap = defineRoute({
  method: 'POST',
  path: '/stop-taps',
  summary: 'Record an arrival at a stop, take one back, or choose the next stop',
  access: 'driver',
  body: NewStopTap,
  reply: Receipt,
});
