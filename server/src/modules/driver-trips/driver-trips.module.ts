import { changesOfTripList } from '@haulnote/contract/trips/trip-changes.rule';
import {
  endTrip,
  getOwnTripChanges,
  getTrip,
  getTripListChanges,
  listTrips,
  startTrip,
} from '@haulnote/contract/trips/trip.route';
import { ApiError } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { driverRecordHandler } from '../driver-records';
import { listDriverTrips, loadDriverTrip } from './driver-trips.query';
import { loadTripChanges } from './trip-changes.query';
import { postponeStart, recordEnd, recordStart } from './trip-status.service';

const takeStart = driverRecordHandler(recordStart);

export const driverTripsModule: ServerModule = {
  endpoints: [
    handle(listTrips, ({ actor }, { preparedDb }) => listDriverTrips(preparedDb, actor)),
    handle(getTripListChanges, async ({ actor, query }, { preparedDb }) =>
      changesOfTripList(await listDriverTrips(preparedDb, actor), query),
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
