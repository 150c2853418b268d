import { suggestCustomers } from '@haulnote/contract/planning/stop.route';
import type { KnownCustomer } from '@haulnote/contract/planning/stop.schema';
import { useLiveQuery } from '../hooks/live-query.hook';
import { useSettledText } from '../hooks/settled-text.hook';

export const useCustomerSuggestions = (typed: string): KnownCustomer[] => {
  const q = useSettledText(typed);
  const { data = [] } = useLiveQuery(suggestCustomers, { query: { q } }, [], { enabled: q !== '' });
  return q && typed ? data : [];
};
