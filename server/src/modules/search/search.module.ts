import { search } from '@haulnote/contract/search/search.route';
import { handle, type ServerModule } from '../../core/module';
import { searchShippers } from './shipper-search.query';
import { searchStops } from './stop-search.query';
import { searchTrips } from './trip-search.query';

export const searchModule: ServerModule = {
  endpoints: [
    handle(search, async ({ actor, query }, { db }) => {
      const [stops, trips, shippers] = await Promise.all([
        searchStops(db, actor.companyId, query.q),
        searchTrips(db, actor.companyId, query.q),
        searchShippers(db, actor.companyId, query.q),
      ]);
      return { ...stops, ...trips, shippers };
    }),
  ],
};
