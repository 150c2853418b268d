import { endTrip, getTrip, listTrips, startTrip } from '@haulnote/contract/trips/trip.route';
import { ApiError } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { driverRecordHandler } from '../driver-records';
import { listDriverTrips, loadDriverTrip } from './driver-trips.query';
import { postponeStart, recordEnd, recordStart } from './trip-status.service';

const takeStart = driverRecordHandler(recordStart);

export const driverTripsModule: ServerModule = {
  endpoints: [
    handle(listTrips, ({ actor }, { preparedDb }) => listDriverTrips(preparedDb, actor)),
    handle(getTrip, ({ actor, params }, { preparedDb }) =>
      loadDriverTrip(preparedDb, actor, params.id),
    ),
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
