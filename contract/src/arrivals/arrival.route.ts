import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { IdParams } from '../core/value.schema';
import { Receipt } from '../trips/record.schema';
import { NewStopTap } from './arrival.schema';
import { TripSituation } from './situation.schema';

export const createStopTap = defineRoute({
  method: 'POST',
  path: '/stop-taps',
  summary: 'Record an arrival at a stop, take one back, or choose the next stop',
  access: 'driver',
  body: NewStopTap,
  reply: Receipt,
});

export const getTripSituation = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/:id/situation',
  summary: 'Where a trip stands and when its stops are expected; null unless it is running',
  access: 'operator',
  params: IdParams,
  reply: v.object({ at: v.string(), situation: v.nullable(TripSituation) }),
});
