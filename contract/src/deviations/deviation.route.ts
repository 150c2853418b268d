import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import { pageEntries, pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Day, Done, Id, IdParams, text } from '../core/value.schema';
import { Deviation, DEVIATION_KINDS, DeviationDetail, SEVERITIES } from './deviation.schema';

export const DeviationFilter = v.object({
  /** The open ones when left out. */
  status: v.optional(v.picklist(['closed', 'all'])),
  kind: v.optional(v.picklist(DEVIATION_KINDS)),
  severity: v.optional(v.picklist(SEVERITIES)),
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

export const MOST_DEVIATIONS_RANKED = 15;

export const listWorstDeviations = defineRoute({
  method: 'GET',
  path: '/tower/api/deviations/worst',
  summary: 'The 15 worst open deviations, the latest first within a severity',
  access: 'operator',
  reply: v.object({ rows: v.array(Deviation) }),
});

/** Counting stops just past this, so that a neglected list costs no more. */
export const MOST_DEVIATIONS_COUNTED = 999;

export const countOpenDeviations = defineRoute({
  method: 'GET',
  path: '/tower/api/deviations/count',
  summary: 'How many deviations above low severity are open, up to 1,000',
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

const Comment = v.optional(text(LIMITS.freeText), '');

export const closeDeviation = defineRoute({
  method: 'POST',
  path: '/tower/api/deviations/:id/close',
  summary: 'Close a deviation with a comment if its kind needs one; 409 if someone else has',
  access: 'operator',
  params: IdParams,
  body: v.object({ comment: Comment }),
  reply: Done,
});

export const closeDeviations = defineRoute({
  method: 'POST',
  path: '/tower/api/deviations/close',
  summary: 'Close those of these deviations that are open, with a comment if one of them needs it',
  access: 'operator',
  body: v.object({
    deviations: v.pipe(v.array(IdParams), v.nonEmpty('required'), v.maxLength(LIMITS.pageSize)),
    comment: Comment,
  }),
  reply: Done,
});
