import { TripFilter } from '@haulnote/contract/planning/planning.route';
import type { TripRow } from '@haulnote/contract/planning/company-trip.schema';
import { useDisclosure } from '@mantine/hooks';
import type { Download } from '../../../../core/repository';
import { useFilteredList, type FilteredList } from '../../../../shared/lists/list.hook';
import { tripsRepository } from '../../trips.repository';

interface TripsViewModel extends FilteredList<TripFilter, TripRow> {
  download: Download;
  isPlanning: boolean;
  planning: { open(): void; close(): void };
}

export const useTripsViewModel = (): TripsViewModel => {
  const [isPlanning, planning] = useDisclosure();
  return {
    ...useFilteredList(tripsRepository.list, TripFilter),
    download: tripsRepository.export,
    isPlanning,
    planning,
  };
};
