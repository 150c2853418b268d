import { endTrip, getTrip, listTrips, startTrip } from '@haulnote/contract/trips/trip.route';
import { handle, type ServerModule } from '../../core/module';
import { driverRecordHandler } from '../driver-records';
import { listDriverTrips, loadDriverTrip } from './driver-trips.query';
import { recordEnd, recordStart } from './trip-status.service';

export const driverTripsModule: ServerModule = {
  endpoints: [
    handle(listTrips, ({ actor }, services) => listDriverTrips(services, actor)),
    handle(getTrip, ({ actor, params }, { db }) => loadDriverTrip(db, actor, params.id)),
    handle(startTrip, driverRecordHandler(recordStart)),
    handle(endTrip, driverRecordHandler(recordEnd)),
  ],
};
