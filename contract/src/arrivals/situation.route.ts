import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { IdParams } from '../core/value.schema';
import { TripSituation } from './situation.schema';

export const getTripSituation = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/:id/situation',
  summary: 'Where a trip stands and when its stops are expected; null unless it is running',
  access: 'operator',
  params: IdParams,
  reply: v.object({ at: v.string(), situation: v.nullable(TripSituation) }),
});
