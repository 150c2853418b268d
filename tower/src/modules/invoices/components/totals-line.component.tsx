import {
  MOST_TOTALLED_INVOICES,
  type InvoiceTotals,
} from '@haulnote/contract/invoices/invoice.schema';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { invoicesText } from '../invoices.locales';

export const TotalsLine = ({ totals }: { totals: InvoiceTotals | null | undefined }): ReactNode => {
  const t = useText(invoicesText);
  const format = useFormat();
  const label = useText(proofText);
  const figures = totals && [
    t('count', { count: totals.count, total: format.number(totals.count) }),
    format.invoiceValue(totals),
    totals.weightKg && `${format.number(totals.weightKg)} kg`,
    totals.volumes && label('volumes', { count: totals.volumes }),
  ];
  return (
    <Text role="status" mih={21} fw={totals ? 700 : undefined} c={totals ? undefined : 'dimmed'}>
      {totals === null
        ? t('tooManyToSum', { most: format.number(MOST_TOTALLED_INVOICES) })
        : figures?.filter(Boolean).join(' · ')}
    </Text>
  );
};
