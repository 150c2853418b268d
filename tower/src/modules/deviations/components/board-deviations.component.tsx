import type { ReactNode } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { EmptyState } from '../../../shared/ui/empty-state.component';
import { deviationsText } from '../deviations.locales';
import { deviationsRepository } from '../deviations.repository';
import { DeviationFeed } from './deviation-feed.component';
import { OpenCount } from './open-count.component';

export const BoardDeviations = (): ReactNode => {
  const t = useText(deviationsText);
  const worst = useLiveQuery(deviationsRepository.worst, {});
  return (
    <DeviationFeed
      title={t('openTitle')}
      badge={<OpenCount />}
      h="100%"
      deviations={worst}
      filter={{}}
      leadOf={({ tripCode, driverName }) => `${tripCode} · ${driverName}`}
      empty={
        <EmptyState
          icon={IoCheckmarkDoneOutline}
          tone="done"
          title={t('empty')}
          hint={t('emptyHint')}
        />
      }
    />
  );
};
