import type { PropsWithChildren, ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { shippersRepository } from '../shippers.repository';

/** A company with one shipper is never asked about it. */
export const WithSeveralShippers = ({ children }: PropsWithChildren): ReactNode => {
  const { data } = useLiveQuery(shippersRepository.list, { query: {} });
  return data && data.rows.length > 1 && children;
};
