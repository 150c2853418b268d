import { DeviationFilter } from '@haulnote/contract/deviations/deviation.route';
import type { Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { useOpenId, type OpenId } from '../../../../shared/hooks/open-id.hook';
import { useFilteredList, type FilteredList } from '../../../../shared/lists/list.hook';
import { deviationsRepository } from '../../deviations.repository';

export const useDeviationsViewModel = (): FilteredList<DeviationFilter, Deviation> & OpenId => ({
  ...useFilteredList(deviationsRepository.list, DeviationFilter),
  ...useOpenId('deviation'),
});
