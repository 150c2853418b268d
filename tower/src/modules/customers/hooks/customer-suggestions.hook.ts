import type { KnownCustomer } from '@haulnote/contract/planning/stop.schema';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useSettledText } from '../../../shared/hooks/settled-text.hook';
import { customersRepository } from '../customers.repository';

export const useCustomerSuggestions = (typed: string): KnownCustomer[] => {
  const q = useSettledText(typed);
  const { data = [] } = useLiveQuery(
    customersRepository.suggestions,
    { query: { q } },
    { enabled: q !== '' },
  );
  return q && typed ? data : [];
};
