import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Pill } from '../../../shared/ui/pill.component';
import { boardText } from '../board.locales';
import { minutesSince, useNow } from '../../../shared/hooks/now.hook';
import { isSilent } from '../position.rule';

export const PositionAge = ({ at }: { at: string | null | undefined }): ReactNode => {
  const t = useText(boardText);
  const format = useFormat();
  const now = useNow();
  if (!at) return <Text c="dimmed">{t('noPosition')}</Text>;
  const minutes = minutesSince(at, now);
  const age = minutes < 1 ? t('justNow') : t('ago', { duration: format.duration(minutes) });
  return isSilent(at, now) ? <Pill tone="unsent">{age}</Pill> : <Text>{age}</Text>;
};
