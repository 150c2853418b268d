import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { IdParams } from '../core/value.schema';
import { Receipt } from './record.schema';
import { TripChanges, TripListChanges, TripListMarks, TripMarks } from './trip-changes.schema';
import { Trip, TripEnd, TripStart, TripSummary } from './trip.schema';

export const listTrips = defineRoute({
  method: 'GET',
  path: '/trips',
  summary: 'The open and recently closed trips of the driver and their vehicle',
  access: 'driver',
  reply: v.array(TripSummary),
});

export const getTripListChanges = defineRoute({
  method: 'GET',
  path: '/trip-list',
  summary: 'How the driver’s list of trips differs from the copy that they hold',
  access: 'driver',
  query: TripListMarks,
  reply: TripListChanges,
});

export const getTrip = defineRoute({
  method: 'GET',
  path: '/trips/:id',
  summary: 'A trip with its deliveries, journey and expenses',
  access: 'driver',
  params: IdParams,
  reply: Trip,
});

export const getOwnTripChanges = defineRoute({
  method: 'GET',
  path: '/trips/:id/changes',
  summary:
    'How a trip differs from the copy that the driver holds, or null if it must be fetched whole',
  access: 'driver',
  params: IdParams,
  query: TripMarks,
  reply: v.object({ changes: v.nullable(TripChanges) }),
});

export const startTrip = defineRoute({
  method: 'POST',
  path: '/trips/:id/start',
  summary: 'Start a trip, and claim it if it has no driver',
  access: 'driver',
  params: IdParams,
  body: TripStart,
  reply: Receipt,
});

export const endTrip = defineRoute({
  method: 'POST',
  path: '/trips/:id/end',
  summary: 'End a trip whose deliveries are all resolved',
  access: 'driver',
  params: IdParams,
  body: TripEnd,
  reply: Receipt,
});
