import type { CompanyTrip } from '@haulnote/contract/planning/company-trip.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { useTripView } from '../../hooks/trip-view.hook';
import { useLiveTrip } from './live-trip.hook';

interface TripViewModel {
  id: string;
  query: UseQueryResult<CompanyTrip>;
  tab: 'stops' | 'timeline';
  showTab(tab: string | null): void;
}

export const useTripViewModel = (): TripViewModel => {
  const { id = '' } = useParams();
  const { view, show } = useTripView();
  return {
    id,
    query: useLiveTrip(id),
    tab: view ?? 'stops',
    showTab: tab => show({ view: tab === 'timeline' ? tab : null }),
  };
};
