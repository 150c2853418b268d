import { JourneyFilter, type CompanyJourneyEvent } from '@haulnote/contract/journey/journey.route';
import type { Download } from '../../../../core/repository';
import { useFilteredList, type FilteredList } from '../../../../shared/lists/list.hook';
import { journeysRepository } from '../../journey.repository';

interface JourneysViewModel extends FilteredList<JourneyFilter, CompanyJourneyEvent> {
  exportList: Download;
}

export const useJourneysViewModel = (): JourneysViewModel => ({
  ...useFilteredList(journeysRepository.list, JourneyFilter),
  exportList: journeysRepository.export,
});
