import { NO_SHIPPER } from '@haulnote/contract/invoices/invoice.schema';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { useHasSeveralShippers } from '../../shippers';
import { invoicesText } from '../invoices.locales';
import { useTotals } from '../totals.hook';

export const UnnamedBanner = (): ReactNode => {
  const t = useText(invoicesText);
  const totals = useTotals({ shipperId: NO_SHIPPER }, useHasSeveralShippers());
  if (totals === undefined || totals?.count === 0) return null;
  const action = (
    <Button component={Link} to={`/invoices?shipperId=${NO_SHIPPER}`} variant="default" size="xs">
      {t('show')}
    </Button>
  );
  return (
    <Banner tone="unsent" action={action}>
      {t('unnamed')}
    </Banner>
  );
};
