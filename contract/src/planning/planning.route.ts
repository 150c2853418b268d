import * as v from 'valibot';
import { editSchemaOf } from '../core/edit.rule';
import { exportEntries } from '../core/export.schema';
import { pageEntries, pageOf } from '../core/page.schema';
import { AsOf } from '../trips/trip-changes.schema';
import { defineRoute } from '../core/route';
import { Day, Done, Id, IdParams, text } from '../core/value.schema';
import { TRIP_STATUSES } from '../trips/trip.schema';
import { CompanyTrip, TripDetails, TripRow } from './company-trip.schema';
import { PlannedTrip } from './plan.schema';

/** Finished and cancelled trips that the office has yet to close. */
export const UNCLOSED_STATUSES = ['not_checked_in', 'not_settled'] as const;

export const TripFilter = v.object({
  /** `open` is available or in progress. */
  status: v.optional(v.picklist([...TRIP_STATUSES, 'open', ...UNCLOSED_STATUSES])),
  /** Part of a code or a plate. */
  q: v.optional(text()),
  driverId: v.optional(Id),
  vehicleId: v.optional(Id),
  from: v.optional(Day),
  to: v.optional(Day),
  ...pageEntries,
});
export type TripFilter = v.InferOutput<typeof TripFilter>;

export const listCompanyTrips = defineRoute({
  method: 'GET',
  path: '/tower/api/trips',
  summary: 'The company’s trips, latest first',
  access: 'operator',
  query: TripFilter,
  reply: pageOf(TripRow),
});

export const exportTrips = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/export',
  summary: 'The company’s trips, as CSV or XLSX',
  access: 'operator',
  query: v.object({ ...TripFilter.entries, ...exportEntries }),
});

export const getCompanyTrip = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/:id',
  summary: 'A trip with all of its evidence',
  access: 'operator',
  params: IdParams,
  reply: CompanyTrip,
});

export const getTripChanges = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/:id/changes',
  summary: 'A trip with only the stops that may have changed since an earlier reading',
  access: 'operator',
  params: IdParams,
  query: v.object({ since: v.optional(AsOf) }),
  reply: CompanyTrip,
});

export const createTrip = defineRoute({
  method: 'POST',
  path: '/tower/api/trips',
  summary: 'Plan a trip',
  access: 'operator',
  body: PlannedTrip,
  listsGoods: true,
  reply: v.object({ id: v.string() }),
});

export const editTrip = defineRoute({
  method: 'PUT',
  path: '/tower/api/trips/:id',
  summary: 'Change or reassign a trip; 409 if a field in `to` no longer holds its value in `from`',
  access: 'operator',
  params: IdParams,
  body: editSchemaOf(TripDetails),
  reply: Done,
});

export const cancelCompanyTrip = defineRoute({
  method: 'POST',
  path: '/tower/api/trips/:id/cancel',
  summary: 'Cancel a trip; its pending stops wait to be planned again',
  access: 'operator',
  params: IdParams,
  body: v.object({ reason: v.optional(text(), '') }),
  reply: Done,
});
