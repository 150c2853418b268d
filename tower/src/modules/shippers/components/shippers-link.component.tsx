import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoBusinessOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { shippersText } from '../shippers.locales';
import { shippersRepository } from '../shippers.repository';

/** Leads to the shippers while they are too few for the side bar to list. */
export const ShippersLink = (): ReactNode => {
  const t = useText(shippersText);
  const shippers = useLiveQuery(shippersRepository.all, {}).data;
  if (!shippers || shippers.length > 1) return null;
  return (
    <Button
      component={Link}
      to="/shippers"
      variant="default"
      leftSection={<IoBusinessOutline size={18} aria-hidden />}
    >
      {t('title')}
    </Button>
  );
};
