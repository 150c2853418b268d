import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { IdParams } from '../core/value.schema';
import { TrackPoint } from './location.schema';

export const getTripTrack = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/:id/track',
  summary: 'A trip’s points, oldest first, and its last position',
  access: 'operator',
  params: IdParams,
  reply: v.object({ points: v.array(TrackPoint), position: v.nullable(TrackPoint) }),
});
