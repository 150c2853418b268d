import { MOST_DEVIATIONS_COUNTED } from '@haulnote/contract/deviations/deviation.route';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { Pill } from '../../../shared/ui/pill.component';
import { deviationsRepository } from '../deviations.repository';

export const OpenCount = (): ReactNode => {
  const count = useLiveQuery(deviationsRepository.openCount, {}).data?.count ?? 0;
  return (
    count > 0 && (
      <Pill tone="occurrence">
        {count > MOST_DEVIATIONS_COUNTED ? `${MOST_DEVIATIONS_COUNTED}+` : count}
      </Pill>
    )
  );
};
