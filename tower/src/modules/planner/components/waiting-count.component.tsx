import type { ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { Pill } from '../../../shared/ui/pill.component';
import { plannerRepository } from '../planner.repository';

export const WaitingCount = (): ReactNode => {
  const count = useLiveQuery(plannerRepository.waitingCount, {}).data?.count ?? 0;
  return count > 0 && <Pill tone="action">{count}</Pill>;
};
