import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { Done, Id, IdParams, Instant, orNull, requiredText } from '../core/value.schema';
import { JOURNEY_TYPES } from './journey.schema';
import { Logbook } from './logbook.schema';
import { MonthFilter } from './own-logbook.route';

export const DriverLogbook = v.object({ driverName: v.string(), logbook: Logbook });
export type DriverLogbook = v.InferOutput<typeof DriverLogbook>;

export const getDriverLogbook = defineRoute({
  method: 'GET',
  path: '/tower/api/drivers/:id/logbook',
  summary: 'A driver’s logbook for a month, by default the present one',
  access: 'operator',
  params: IdParams,
  query: MonthFilter,
  reply: DriverLogbook,
});

export const NewCorrection = v.object({
  id: Id,
  tripId: Id,
  type: v.picklist(JOURNEY_TYPES),
  at: Instant,
  reason: requiredText(),
  /** The event that this one stands in for. Null adds an event. */
  replacesId: orNull(Id),
  /** Strikes that event out, and puts nothing in its place. */
  isRemoval: v.optional(v.boolean(), false),
});
export type NewCorrection = v.InferOutput<typeof NewCorrection>;

export const correctLogbook = defineRoute({
  method: 'POST',
  path: '/tower/api/drivers/:id/logbook/corrections',
  summary: 'Add, correct or strike out a journey event, with a reason',
  access: 'operator',
  params: IdParams,
  body: NewCorrection,
  reply: Done,
});
