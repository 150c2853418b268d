import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import { defineRoute } from '../core/route';
import { Done, IdParams } from '../core/value.schema';
import { NewPoint } from './location.schema';

export const sendLocations = defineRoute({
  method: 'POST',
  path: '/trips/:id/locations',
  summary: 'Record where the phone was, in any order and whatever the trip’s state',
  access: 'driver',
  params: IdParams,
  body: v.object({ points: v.pipe(v.array(NewPoint), v.maxLength(LIMITS.pointsPerCall)) }),
  reply: Done,
});
