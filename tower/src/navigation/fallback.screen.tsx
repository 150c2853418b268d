import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCompassOutline, IoConstructOutline } from 'react-icons/io5';
import { commonText } from '../shared/i18n/common.locales';
import { useText } from '../shared/i18n/text.hook';
import { EmptyState } from '../shared/ui/empty-state.component';

export const NotFound = (): ReactNode => {
  const t = useText(commonText);
  return <EmptyState icon={IoCompassOutline} title={t('notFound')} hint={t('error.not_found')} />;
};

export const Crashed = (): ReactNode => {
  const t = useText(commonText);
  return (
    <EmptyState
      icon={IoConstructOutline}
      tone="failed"
      title={t('crashed')}
      hint={t('crashedHint')}
    >
      <Button variant="default" onClick={() => window.location.reload()}>
        {t('retry')}
      </Button>
    </EmptyState>
  );
};
