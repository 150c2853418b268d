import { MOST_PACK_INVOICES, type PackOffer } from '@haulnote/contract/packs/pack.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAlbumsOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { packsText } from '../packs.locales';

export const OfferSummary = ({
  count,
  changedCount,
  missingStubCount,
  unnamedCount,
}: PackOffer): ReactNode => {
  const t = useText(packsText);
  const format = useFormat();
  if (count === 0) return <Banner tone="neutral">{t('error.nothing_to_pack')}</Banner>;
  if (count > MOST_PACK_INVOICES)
    return <Banner tone="unsent">{t('error.too_many_invoices')}</Banner>;
  return (
    <Banner tone="action" icon={IoAlbumsOutline}>
      {t('count', { count, total: format.number(count) })}
      {changedCount > 0 && <Text size="xs">{t('changed', { count: changedCount })}</Text>}
      {unnamedCount > 0 && <Text size="xs">{t('unnamed', { count: unnamedCount })}</Text>}
      {missingStubCount > 0 && (
        <Text size="xs">{t('missingStubs', { count: missingStubCount })}</Text>
      )}
    </Banner>
  );
};
