import { getCompanyTrip, listCompanyTrips } from '@haulnote/contract/planning/planning.route';
import { handle, type ServerModule } from '../../core/module';
import { loadTrip } from '../../shared/trips/trip.query';
import { pageTrips } from './trip-list.query';

export const planningModule: ServerModule = {
  endpoints: [
    handle(listCompanyTrips, ({ actor, query }, { db }) => pageTrips(db, actor.companyId, query)),
    handle(getCompanyTrip, ({ actor, params }, { db }) =>
      loadTrip(db, actor.companyId, params.id, { withFormerStops: true }),
    ),
  ],
};
