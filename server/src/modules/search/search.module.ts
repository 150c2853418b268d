import { search } from '@haulnote/contract/search/search.route';
import { handle, type ServerModule } from '../../core/module';
import { searchStops } from './stop-search.query';
import { searchTrips } from './trip-search.query';

export const searchModule: ServerModule = {
  endpoints: [
    handle(search, async ({ actor, query }, { db }) => {
      const [stops, trips] = await Promise.all([
        searchStops(db, actor.companyId, query.q),
        searchTrips(db, actor.companyId, query.q),
      ]);
      return { ...stops, ...trips };
    }),
  ],
};
