import { changesOfTripList } from '@haulnote/contract/trips/trip-changes.rule';
import {
  endTrip,
  getOwnTripChanges,
  getTrip,
  getTripListChanges,
  listTrips,
  startTrip,
} from '@haulnote/contract/trips/trip.route';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import type { FastifyRequest } from 'fastify';
import type { Actor } from '../../core/access/actors';
import { ApiError } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { driverRecordHandler } from '../driver-records';
import { loadDriverTrip } from './driver-trips.query';
import { loadTripChanges } from './trip-changes.query';
import { createTripLister, type ListDriverTrips } from './trip-list.query';
import { postponeStart, recordEnd, recordStart } from './trip-status.service';

const takeStart = driverRecordHandler(recordStart);

const LIST_TRIPS = 'listDriverTrips';

const listTripsOf = ({
  actor,
  request,
}: {
  actor: Actor;
  request: FastifyRequest;
}): Promise<TripSummary[]> => request.server.getDecorator<ListDriverTrips>(LIST_TRIPS)(actor);

export const driverTripsModule: ServerModule = {
  setUp: async (app, { preparedDb }) => {
    app.decorate(LIST_TRIPS, createTripLister(preparedDb));
  },
  endpoints: [
    handle(listTrips, listTripsOf),
    handle(getTripListChanges, async call =>
      changesOfTripList(await listTripsOf(call), call.query),
    ),
    handle(getTrip, ({ actor, params }, { preparedDb }) =>
      loadDriverTrip(preparedDb, actor, params.id),
    ),
    handle(getOwnTripChanges, async ({ actor, params, query }, { preparedDb }) => ({
      changes: await loadTripChanges(preparedDb, actor, params.id, query),
    })),
    handle(startTrip, (call, services) =>
      takeStart(call, services).catch(async error => {
        if (error instanceof ApiError && error.code === 'active_trip_exists')
          await transact(services, call.actor, tx => postponeStart(tx, call.body, call.params.id));
        throw error;
      }),
    ),
    handle(endTrip, driverRecordHandler(recordEnd)),
  ],
};
