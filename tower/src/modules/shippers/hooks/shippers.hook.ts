import type { Shipper } from '@haulnote/contract/deliveries/revision.schema';
import type { CompanyShipper } from '@haulnote/contract/shippers/shipper.schema';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useSuggestions } from '../../../shared/hooks/suggestions.hook';
import { useIdentifiers } from '../../../shared/i18n/text.hook';
import { shippersRepository } from '../shippers.repository';

export const useShipperSuggestions = (typed: string): CompanyShipper[] =>
  useSuggestions(shippersRepository.list, typed)?.rows ?? [];

export const useAllShippers = (): CompanyShipper[] =>
  useLiveQuery(shippersRepository.all, {}).data ?? [];

/** A company with one shipper is never asked about it. */
export const useHasSeveralShippers = (): boolean => useAllShippers().length > 1;

/** A shipper that only access keys have told of has no name yet. */
export const useShipperName = (): ((shipper: Shipper | null) => string) => {
  const written = useIdentifiers();
  return shipper => (shipper ? shipper.name || written.taxId(shipper.taxId) : '');
};
