import * as v from 'valibot';
import { pageEntries, pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { IdParams } from '../core/value.schema';
import { Trip, TRIP_STATUSES, TripSummary } from '../trips/trip.schema';

export const TripFilter = v.object({
  status: v.optional(v.picklist(TRIP_STATUSES)),
  ...pageEntries,
});
export type TripFilter = v.InferOutput<typeof TripFilter>;

export const listCompanyTrips = defineRoute({
  method: 'GET',
  path: '/tower/api/trips',
  summary: 'The company’s trips, latest first',
  access: 'operator',
  query: TripFilter,
  reply: pageOf(TripSummary),
});

export const getCompanyTrip = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/:id',
  summary: 'A trip with all of its evidence',
  access: 'operator',
  params: IdParams,
  reply: Trip,
});
