import { TripFilter } from '@haulnote/contract/planning/planning.route';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { useDisclosure } from '@mantine/hooks';
import { useFilteredList, type FilteredList } from '../../../../shared/lists/list.hook';
import { tripsRepository } from '../../trips.repository';

interface TripsViewModel extends FilteredList<TripFilter, TripSummary> {
  isPlanning: boolean;
  planning: { open(): void; close(): void };
}

export const useTripsViewModel = (): TripsViewModel => {
  const [isPlanning, planning] = useDisclosure();
  return { ...useFilteredList(tripsRepository.list, TripFilter), isPlanning, planning };
};
