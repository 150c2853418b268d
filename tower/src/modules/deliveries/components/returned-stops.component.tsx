import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoArrowUndoOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { deliveriesText } from '../deliveries.locales';
import { deliveriesRepository } from '../deliveries.repository';

export const ReturnedBanner = (): ReactNode => {
  const t = useText(deliveriesText);
  const count = useLiveQuery(deliveriesRepository.returnedCount, {}).data?.count ?? 0;
  const link = (
    <Button component={Link} to="/deliveries?status=returned" variant="default" size="xs">
      {t('show')}
    </Button>
  );
  return (
    count > 0 && (
      <Banner tone="unsent" icon={IoArrowUndoOutline} action={link}>
        {t('waiting', { count })}
      </Banner>
    )
  );
};
