import type { Invoice, Item } from '@haulnote/contract/deliveries/delivery.schema';
import { describeGoodsValue } from '@haulnote/presentation/text/goods-value.util';
import { termText } from '@haulnote/presentation/text/term.locales';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { Anchor, Box, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette, tones } from '../../../shared/theme';
import { Pill, StatusPill } from '../../../shared/ui/pill.component';
import { mediaRepository } from '../../media';
import { useStopWords } from '../hooks/stop-words.hook';
import { stopDetailText } from '../stop-detail.locales';

const FIRST_ITEMS = 4;

const isShort = ({ quantity, deliveredQuantity }: Item): boolean =>
  deliveredQuantity !== null && Number(deliveredQuantity) < Number(quantity);

/** A long list folds, but never hides what a partial delivery left short. */
const ItemLines = ({ invoice: { items, outcome } }: { invoice: Invoice }): ReactNode => {
  const t = useText(stopDetailText);
  const format = useFormat();
  const words = useStopWords();
  const [isWhole, setIsWhole] = useState(false);
  const shown = items.filter(
    (item, index) => isWhole || index < FIRST_ITEMS || (outcome !== 'refused' && isShort(item)),
  );
  const amountOf = (item: Item): string =>
    item.deliveredQuantity === null
      ? words.amount(item)
      : t('deliveredOf', {
          delivered: format.number(item.deliveredQuantity),
          ordered: words.amount(item),
        });

  return (
    <>
      {shown.map(item => (
        <Group
          key={item.id}
          wrap="nowrap"
          align="baseline"
          c={isShort(item) ? tones.occurrence.ink : palette.secondary}
        >
          <Text flex={1}>{item.description}</Text>
          <Text fw={isShort(item) ? 700 : undefined}>{amountOf(item)}</Text>
        </Group>
      ))}
      {shown.length < items.length && (
        <Anchor component="button" type="button" onClick={() => setIsWhole(true)}>
          {t('allItems', { total: items.length })}
        </Anchor>
      )}
    </>
  );
};

const StubMark = ({
  invoice: { stubKey, stubRequired, outcome },
}: {
  invoice: Invoice;
}): ReactNode => {
  const t = useText(stopDetailText);
  if (stubKey)
    return (
      <Anchor href={mediaRepository.urlOf(stubKey)} target="_blank" size="xs">
        {t('stub')}
      </Anchor>
    );
  return (
    stubRequired &&
    outcome &&
    outcome !== 'refused' && <Pill tone="unsent">{t('stubMissing')}</Pill>
  );
};

/** A lone invoice's result is its note's, so only several show one each. */
export const InvoiceLines = ({ invoices }: { invoices: readonly Invoice[] }): ReactNode => {
  const label = useText(stopText);
  const format = useFormat();
  const term = useText(termText);
  const words = useStopWords();
  return invoices.map(invoice => {
    const { id, number, remark, outcome, occurrenceCode, occurrenceLabel } = invoice;
    const title = label('invoice', { number });
    const hasResult = invoices.length > 1 && outcome;
    const cargo = words.cargo(invoice);
    return (
      <Box key={id} role="group" aria-label={title} bg={palette.page} bdrs="md" px="sm" py={8}>
        <Group gap="xs" wrap="nowrap" align="baseline">
          <Group gap="xs" flex={1} align="baseline" style={{ rowGap: 0 }}>
            <Text fw={700}>{title}</Text>
            {hasResult && <StatusPill status={outcome} />}
            <StubMark invoice={invoice} />
            <Text size="xs" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
              {words.issue(invoice)}
            </Text>
          </Group>
          <Text fw={700} flex="none">
            {describeGoodsValue(invoice, term, format)}
          </Text>
        </Group>
        {cargo && (
          <Text size="xs" c="dimmed">
            {cargo}
          </Text>
        )}
        {remark && (
          <Text size="xs" c="dimmed" lineClamp={2} title={remark}>
            {remark}
          </Text>
        )}
        {hasResult && occurrenceLabel && (
          <Text fw={600} c={tones.occurrence.ink}>
            {occurrenceCode} · {occurrenceLabel}
          </Text>
        )}
        <ItemLines invoice={invoice} />
      </Box>
    );
  });
};
