import { DeviationFilter } from '@haulnote/contract/deviations/deviation.route';
import type { Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { useState } from 'react';
import { useFilteredList, type FilteredList } from '../../../../shared/lists/list.hook';
import { deviationsRepository } from '../../deviations.repository';

interface DeviationsViewModel extends FilteredList<DeviationFilter, Deviation> {
  openId: string | null;
  open(id: string | null): void;
}

export const useDeviationsViewModel = (): DeviationsViewModel => {
  const [openId, open] = useState<string | null>(null);
  return { ...useFilteredList(deviationsRepository.list, DeviationFilter), openId, open };
};
