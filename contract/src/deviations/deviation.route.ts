import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import { pageEntries, pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Day, Done, Id, IdParams, requiredText } from '../core/value.schema';
import { Deviation, DEVIATION_KINDS, DeviationDetail } from './deviation.schema';

export const DeviationFilter = v.object({
  /** The open ones when left out. */
  status: v.optional(v.picklist(['closed', 'all'])),
  kind: v.optional(v.picklist(DEVIATION_KINDS)),
  driverId: v.optional(Id),
  tripId: v.optional(Id),
  from: v.optional(Day),
  to: v.optional(Day),
  ...pageEntries,
});
export type DeviationFilter = v.InferOutput<typeof DeviationFilter>;

export const listDeviations = defineRoute({
  method: 'GET',
  path: '/tower/api/deviations',
  summary: 'Deviations, the latest flagged first; only the open ones unless a status is given',
  access: 'operator',
  query: DeviationFilter,
  reply: pageOf(Deviation),
});

/** Counting stops just past this, so that a neglected list costs no more. */
export const MOST_DEVIATIONS_COUNTED = 999;

export const countOpenDeviations = defineRoute({
  method: 'GET',
  path: '/tower/api/deviations/count',
  summary: 'How many deviations are open, up to 1,000',
  access: 'operator',
  reply: v.object({ count: v.number() }),
});

export const getDeviation = defineRoute({
  method: 'GET',
  path: '/tower/api/deviations/:id',
  summary: 'A deviation with its evidence',
  access: 'operator',
  params: IdParams,
  reply: DeviationDetail,
});

export const closeDeviation = defineRoute({
  method: 'POST',
  path: '/tower/api/deviations/:id/close',
  summary: 'Close a deviation with a comment; 409 if it is already closed',
  access: 'operator',
  params: IdParams,
  body: v.object({ comment: requiredText(LIMITS.freeText) }),
  reply: Done,
});
