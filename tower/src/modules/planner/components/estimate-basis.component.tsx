import type { StopToPlan } from '@haulnote/contract/planner/planner.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { estimateText } from '../estimate.locales';
import { isApproximate } from '../plan-view.rule';

/** Says how far the figures for these stops can be trusted. */
export const EstimateBasis = ({ stops }: { stops: readonly StopToPlan[] }): ReactNode => {
  const t = useText(estimateText);
  const approximate = stops.filter(isApproximate).length;
  const unplaced = stops.filter(({ place }) => !place).length;
  return (
    <Text size="xs" c="dimmed">
      {t('basis')} {approximate > 0 && t('basisApproximate', { count: approximate })}{' '}
      {unplaced > 0 && t('basisUnplaced', { count: unplaced })}
    </Text>
  );
};
