import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import { defineRoute } from '../core/route';
import { Day, Done, Id, IdParams, text } from '../core/value.schema';
import { TripDetails } from '../planning/company-trip.schema';
import {
  DayPlanParts,
  DraftEdit,
  PlanSettings,
  StopToPlan,
  TripName,
  TripOutlook,
} from './planner.schema';

const MOST_VEHICLES = 2000;

const forVehicles = <Item extends v.GenericSchema>(item: Item) =>
  v.pipe(v.array(item), v.minLength(1), v.maxLength(MOST_VEHICLES));

/** Today, on the company's clocks, when left out. */
const DayQuery = v.object({ day: v.optional(Day) });

const StartedTask = v.object({ taskId: v.string() });

export const listStopsToPlan = defineRoute({
  method: 'GET',
  path: '/tower/api/plan/stops',
  summary: 'The waiting and returned stops, with their places and a day’s receiving windows',
  access: 'operator',
  query: DayQuery,
  reply: v.object({ stops: v.array(StopToPlan), hasMore: v.boolean() }),
});

export const getDayPlan = defineRoute({
  method: 'GET',
  path: '/tower/api/plan',
  summary: 'A day’s vehicles with their draft trips',
  access: 'operator',
  query: DayQuery,
  reply: DayPlanParts,
});

export const savePlanSettings = defineRoute({
  method: 'PUT',
  path: '/tower/api/plan/settings',
  summary: 'Change the depot or the working day; what is left out stays',
  access: 'operator',
  body: v.partial(PlanSettings),
  reply: Done,
});

export const editDrafts = defineRoute({
  method: 'PUT',
  path: '/tower/api/plan/drafts',
  summary: 'Change draft trips, all or none; 409 if one no longer is as `from` has it',
  access: 'operator',
  body: v.object({ day: Day, edits: forVehicles(DraftEdit) }),
  reply: Done,
});

export const suggestTrips = defineRoute({
  method: 'POST',
  path: '/tower/api/plan/suggestions',
  summary: 'Start a task that fills these vehicles, and changes nothing',
  access: 'operator',
  body: v.object({ day: Day, vehicles: forVehicles(v.object({ id: Id })) }),
  reply: StartedTask,
});

export const findDraftOrder = defineRoute({
  method: 'POST',
  path: '/tower/api/plan/best-order',
  summary: 'Start a task that finds the best order of a draft trip, and changes nothing',
  access: 'operator',
  body: v.object({ day: Day, vehicleId: Id }),
  reply: StartedTask,
});

const TripToRelease = v.object({
  ...TripDetails.entries,
  /** Left empty, it is the day's next number. */
  code: text(),
  /** As the operator saw them. */
  stops: v.pipe(v.array(v.object({ id: Id, revision: v.number() })), v.minLength(1)),
});
export type TripToRelease = v.InferOutput<typeof TripToRelease>;

export const releaseDrafts = defineRoute({
  method: 'POST',
  path: '/tower/api/plan/releases',
  summary: 'Turn drafts into trips, all or none, once for each `requestId`',
  access: 'operator',
  body: v.object({ requestId: Id, day: Day, trips: forVehicles(TripToRelease) }),
  reply: v.object({ trips: v.array(TripName) }),
});

export const getTripOutlook = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/:id/outlook',
  summary: 'A trip’s pending stops, with all that an estimate of them needs',
  access: 'operator',
  params: IdParams,
  reply: TripOutlook,
});

export const findTripOrder = defineRoute({
  method: 'POST',
  path: '/tower/api/trips/:id/best-order',
  summary: 'Start a task that finds the best order of a trip’s pending stops, and changes nothing',
  access: 'operator',
  params: IdParams,
  reply: StartedTask,
});

const StopIds = v.pipe(v.array(Id), v.maxLength(LIMITS.deliveriesPerTrip));

export const reorderTrip = defineRoute({
  method: 'PUT',
  path: '/tower/api/trips/:id/order',
  summary: 'Put all of a trip’s pending stops in another order; 409 unless they are as in `from`',
  access: 'operator',
  params: IdParams,
  body: v.object({ from: StopIds, to: StopIds }),
  reply: Done,
});
