import type { CompanyStop } from '@haulnote/contract/planning/stop.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { stopsRepository, useStopActions, type StopActions } from '../../../stops';

interface DeliveryViewModel extends StopActions {
  query: UseQueryResult<CompanyStop>;
}

export const useDeliveryViewModel = (): DeliveryViewModel => {
  const { id = '' } = useParams();
  const query = useLiveQuery(stopsRepository.one, { params: { id } });
  return { ...useStopActions(query.data ? [query.data] : []), query };
};
