import type { SiteSuggestion } from '@haulnote/contract/customers/site.schema';
import type { KnownCustomer } from '@haulnote/contract/planning/stop.schema';
import { useSuggestions } from '../../../shared/hooks/suggestions.hook';
import { customersRepository } from '../customers.repository';
import { sitesRepository } from '../sites.repository';

export const useCustomerSuggestions = (typed: string): KnownCustomer[] =>
  useSuggestions(customersRepository.suggestions, typed) ?? [];

export const useSiteSuggestions = (typed: string): SiteSuggestion[] =>
  useSuggestions(sitesRepository.suggestions, typed) ?? [];
