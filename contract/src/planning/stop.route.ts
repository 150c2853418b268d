import * as v from 'valibot';
import { editSchemaOf } from '../core/edit.rule';
import { exportEntries } from '../core/export.schema';
import { pageEntries, pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Day, Done, Id, IdParams, requiredText, text } from '../core/value.schema';
import { DELIVERY_STATUSES } from '../deliveries/delivery.schema';
import {
  CompanyStop,
  KnownCustomer,
  OFF_TRIP_PLACES,
  StopMove,
  StopPlan,
  StopSummary,
  UnseenEdit,
} from './stop.schema';

/** Why the office changes a stop. Its driver is shown this. */
const reasonEntries = { reason: v.optional(text()) };

export type WithReason<Change> = Change & { reason?: string };

export const StopFilter = v.object({
  status: v.optional(v.picklist([...DELIVERY_STATUSES, ...OFF_TRIP_PLACES])),
  /** A whole invoice number or access key, bare or as printed. */
  invoice: v.optional(text()),
  customerId: v.optional(Id),
  driverId: v.optional(Id),
  from: v.optional(Day),
  to: v.optional(Day),
  ...pageEntries,
});
export type StopFilter = v.InferOutput<typeof StopFilter>;

export const listStops = defineRoute({
  method: 'GET',
  path: '/tower/api/deliveries',
  summary: 'The company’s deliveries, latest first',
  access: 'operator',
  query: StopFilter,
  reply: pageOf(StopSummary),
});

export const exportStops = defineRoute({
  method: 'GET',
  path: '/tower/api/deliveries/export',
  summary: 'Every delivery that matches the filters, as CSV or XLSX',
  access: 'operator',
  query: v.object({ ...v.omit(StopFilter, ['after']).entries, ...exportEntries }),
});

export const countReturnedStops = defineRoute({
  method: 'GET',
  path: '/tower/api/deliveries/returned-count',
  summary: 'How many stops wait to be planned again',
  access: 'operator',
  reply: v.object({ count: v.number() }),
});

export const getStop = defineRoute({
  method: 'GET',
  path: '/tower/api/deliveries/:id',
  summary: 'A stop with all of its evidence, on a trip or not',
  access: 'operator',
  params: IdParams,
  reply: CompanyStop,
});

export const getUnseenEdit = defineRoute({
  method: 'GET',
  path: '/tower/api/deliveries/:id/unseen-edit',
  summary: 'A stop’s newest revision, and the stops that carry what its note left to deliver',
  access: 'operator',
  params: IdParams,
  reply: UnseenEdit,
});

export const addStop = defineRoute({
  method: 'POST',
  path: '/tower/api/trips/:id/deliveries',
  summary: 'Add a stop to the end of an open trip, once for each `requestId`',
  access: 'operator',
  params: IdParams,
  body: v.object({ requestId: Id, ...StopPlan.entries, ...reasonEntries }),
  listsGoods: true,
  reply: v.object({ id: v.string() }),
});

export const editStop = defineRoute({
  method: 'PUT',
  path: '/tower/api/deliveries/:id',
  summary: 'Change a pending stop; 409 if a field in `to` no longer holds its value in `from`',
  access: 'operator',
  params: IdParams,
  body: v.object({ ...editSchemaOf(StopPlan).entries, ...reasonEntries }),
  listsGoods: true,
  reply: Done,
});

export const reorderStop = defineRoute({
  method: 'PUT',
  path: '/tower/api/deliveries/:id/sequence',
  summary: 'Give a pending stop another place in its trip',
  access: 'operator',
  params: IdParams,
  body: v.object({
    tripId: Id,
    sequence: v.pipe(v.number(), v.integer('not_whole'), v.minValue(1)),
  }),
  reply: Done,
});

export const moveStops = defineRoute({
  method: 'POST',
  path: '/tower/api/deliveries/move',
  summary: 'Move pending stops to a trip, take them off theirs, or drop them',
  access: 'operator',
  body: v.object({ ...StopMove.entries, ...reasonEntries }),
  reply: Done,
});

export const reopenStop = defineRoute({
  method: 'POST',
  path: '/tower/api/deliveries/:id/reopen',
  summary: 'Set aside a stop’s standing or late note, so that the stop is to be delivered again',
  access: 'operator',
  params: IdParams,
  body: v.object({ noteId: Id, reason: v.optional(text(), '') }),
  reply: Done,
});

export const makeNoteStand = defineRoute({
  method: 'POST',
  path: '/tower/api/deliveries/:id/standing-note',
  summary: 'Make a late note resolve its stop',
  access: 'operator',
  params: IdParams,
  body: v.object({ noteId: Id, reason: requiredText() }),
  reply: Done,
});

export const suggestCustomers = defineRoute({
  method: 'GET',
  path: '/tower/api/customer-suggestions',
  summary: 'A few customers by name, tax id or id, each with their last address and pin',
  access: 'operator',
  query: v.object({ q: v.optional(text()), id: v.optional(Id) }),
  reply: v.array(KnownCustomer),
});
