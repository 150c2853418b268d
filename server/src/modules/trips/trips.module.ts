import { endTrip, getTrip, listTrips, startTrip } from '@haulnote/contract/trips/trip.route';
import { handle, type ServerModule } from '../../core/module';
import { receiving } from '../../shared/records/arrival.service';
import { recordEnd, recordStart } from './trip-status.service';
import { listDriverTrips, loadDriverTrip } from './trips.query';

export const tripsModule: ServerModule = {
  endpoints: [
    handle(listTrips, ({ actor }, services) => listDriverTrips(services, actor)),
    handle(getTrip, ({ actor, params }, { db }) => loadDriverTrip(db, actor, params.id)),
    handle(startTrip, receiving(recordStart)),
    handle(endTrip, receiving(recordEnd)),
  ],
};
