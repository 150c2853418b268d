import type { CompanyShipper } from '@haulnote/contract/shippers/shipper.schema';
import { useSuggestions } from '../../../shared/hooks/suggestions.hook';
import { shippersRepository } from '../shippers.repository';

export const useShipperSuggestions = (typed: string): CompanyShipper[] =>
  useSuggestions(shippersRepository.list, typed)?.rows ?? [];
