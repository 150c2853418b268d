import type { Trip } from '@haulnote/contract/trips/trip.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { tripsRepository } from '../../../trips';

interface PrintViewModel {
  id: string;
  query: UseQueryResult<Trip>;
}

export const usePrintViewModel = (): PrintViewModel => {
  const { id = '' } = useParams();
  return { id, query: useLiveQuery(tripsRepository.one, { params: { id } }) };
};
