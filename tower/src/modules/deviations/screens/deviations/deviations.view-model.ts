import type { Page } from '@haulnote/contract/core/page.schema';
import { DeviationFilter, listDeviations } from '@haulnote/contract/deviations/deviation.route';
import type { Deviation } from '@haulnote/contract/deviations/deviation.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useUrlFilters, type SetFilters } from '../../../../shared/hooks/url-filters.hook';

interface DeviationsViewModel {
  filters: DeviationFilter;
  setFilters: SetFilters<DeviationFilter>;
  deviations: UseQueryResult<Page<Deviation>>;
  openId: string | null;
  open(id: string | null): void;
}

export const useDeviationsViewModel = (): DeviationsViewModel => {
  const [filters, setFilters] = useUrlFilters(DeviationFilter);
  const [openId, open] = useState<string | null>(null);
  const deviations = useLiveQuery(listDeviations, { query: filters }, ['deviations']);
  return { filters, setFilters, deviations, openId, open };
};
