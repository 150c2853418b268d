import type { Page } from '@haulnote/contract/core/page.schema';
import type { TripFilter } from '@haulnote/contract/planning/planning.route';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import type { Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import { selectTripSummaries } from '../../shared/trips/trip.query';

export const pageTrips = (
  db: Database,
  companyId: string,
  { status, after }: TripFilter,
): Promise<Page<TripSummary>> => {
  const trips = selectTripSummaries(db, companyId);
  return paginate(status ? trips.where('status', '=', status) : trips, {
    by: ['trips.plannedStart', 'trips.id'],
    direction: 'desc',
    after,
  });
};
