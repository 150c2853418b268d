import { useAppSelector } from '../../../store/store.hook';

/** ISO 4217's "no currency" stands in until the first refresh brings the company's. */
export const useCurrency = (): string =>
  useAppSelector(state => state.catalog.profile?.company.currency ?? 'XXX');
