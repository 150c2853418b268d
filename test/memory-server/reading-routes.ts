import { isDeepStrictEqual } from 'node:util';
import { changesOfLogbook } from '@haulnote/contract/journey/logbook-changes.rule';
import {
  logbookTripOf,
  mergeLogbooks,
  recordsOnTrip,
} from '@haulnote/contract/journey/logbook-parts.rule';
import { Logbook } from '@haulnote/contract/journey/logbook.schema';
import { getOwnLogbook, getOwnLogbookChanges } from '@haulnote/contract/journey/own-logbook.route';
import {
  changesOfTrip,
  changesOfTripList,
  outlineOf,
} from '@haulnote/contract/trips/trip-changes.rule';
import { forEachList } from '@haulnote/contract/trips/trip-changes.schema';
import {
  getOwnTripChanges,
  getTrip,
  getTripListChanges,
  listTrips,
} from '@haulnote/contract/trips/trip.route';
import { Trip, TripSummary } from '@haulnote/contract/trips/trip.schema';
import * as v from 'valibot';
import { notFound } from '../../server/src/core/http/api-error';
import { handle } from '../../server/src/core/module';

const stopChangesBetween = (earlier, stops) => ({
  outlines: stops.map(outlineOf),
  stops: stops.flatMap((whole, at) =>
    earlier.some(stop => isDeepStrictEqual(stop, whole)) ? [] : { at, ...outlineOf(whole), whole },
  ),
  leftStopIds: earlier.map(({ id }) => id).filter(id => stops.every(stop => stop.id !== id)),
});

/** Trips and the logbook, whole or as changes. It has no events, so it remembers the stops that it served. */
export const readingRoutes = ({ trips, readTrip }, tripsOf) => {
  const servedStops = new Map();

  const driverViewOf = trip =>
    v.parse(Trip, {
      ...forEachList(() => []),
      notices: [],
      ...readTrip(trip),
      asOf: String(trip.revision),
      stopsMark: '0',
    });
  const serveTrip = (actor, { id }) => {
    if (!tripsOf(actor).includes(trips.get(id))) throw notFound();
    const trip = driverViewOf(trips.get(id));
    servedStops.set(`${id}/${trip.asOf}`, trip.deliveries);
    return trip;
  };
  const summariesOf = actor => tripsOf(actor).map(trip => v.parse(TripSummary, driverViewOf(trip)));
  const logbookOf = actor =>
    v.parse(
      Logbook,
      mergeLogbooks(
        [...trips.values()]
          .map(trip => ({
            trips: [logbookTripOf(trip, tripsOf(actor).includes(trip))],
            ...recordsOnTrip(trip, actor.id),
          }))
          .filter(({ events, visits }) => events.length + visits.length > 0),
      ),
    );

  return [
    handle(listTrips, ({ actor }) => summariesOf(actor)),
    handle(getTripListChanges, ({ actor, query }) => changesOfTripList(summariesOf(actor), query)),
    handle(getTrip, ({ actor, params }) => serveTrip(actor, params)),
    handle(getOwnTripChanges, ({ actor, params, query }) => {
      const earlier = servedStops.get(`${params.id}/${query.since}`);
      const trip = serveTrip(actor, params);
      return {
        changes: earlier
          ? changesOfTrip(trip, query, stopChangesBetween(earlier, trip.deliveries))
          : null,
      };
    }),
    handle(getOwnLogbook, ({ actor }) => logbookOf(actor)),
    handle(getOwnLogbookChanges, ({ actor, query }) => ({
      changes: changesOfLogbook(logbookOf(actor), query),
    })),
  ];
};
