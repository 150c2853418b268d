import type { Page } from '@haulnote/contract/core/page.schema';
import { listCompanyTrips, TripFilter } from '@haulnote/contract/planning/planning.route';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useUrlFilters, type SetFilters } from '../../../../shared/hooks/url-filters.hook';

interface TripsViewModel {
  filters: TripFilter;
  setFilters: SetFilters<TripFilter>;
  trips: UseQueryResult<Page<TripSummary>>;
}

export const useTripsViewModel = (): TripsViewModel => {
  const [filters, setFilters] = useUrlFilters(TripFilter);
  return {
    filters,
    setFilters,
    trips: useLiveQuery(listCompanyTrips, { query: filters }, ['trips']),
  };
};
