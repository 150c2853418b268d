import type { Invoice, Item } from '@haulnote/contract/deliveries/delivery.schema';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { Anchor, Box, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette, tones } from '../../../shared/theme';
import { stopActionsText } from '../stop-actions.locales';

const FIRST_ITEMS = 4;

const isShort = ({ quantity, deliveredQuantity }: Item): boolean =>
  deliveredQuantity !== null && Number(deliveredQuantity) < Number(quantity);

/** A long invoice folds, but never hides what a partial delivery left short. */
export const InvoiceLines = ({
  invoice,
  isPartial,
}: {
  invoice: Invoice;
  isPartial: boolean;
}): ReactNode => {
  const t = useText(stopActionsText);
  const label = useText(stopText);
  const format = useFormat();
  const [isWhole, setIsWhole] = useState(false);
  const { number, accessKey, issuedAt, totalValue, items } = invoice;
  const shown = items.filter(
    (item, index) => isWhole || index < FIRST_ITEMS || (isPartial && isShort(item)),
  );
  const amountOf = ({ quantity, deliveredQuantity, unit }: Item): string => {
    const ordered = `${format.number(quantity)} ${unit}`;
    return deliveredQuantity === null
      ? ordered
      : t('deliveredOf', { delivered: format.number(deliveredQuantity), ordered });
  };

  return (
    <Box bg={palette.page} bdrs="md" px="sm" py={8} mt="xs">
      <Group gap="xs" wrap="nowrap" align="baseline">
        <Text fw={700}>{label('invoice', { number })}</Text>
        <Text size="xs" c="dimmed" flex={1}>
          {[issuedAt && format.day(issuedAt), accessKey].filter(Boolean).join(' · ')}
        </Text>
        <Text fw={700} flex="none">
          {format.money(totalValue)}
        </Text>
      </Group>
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
        <Anchor component="button" onClick={() => setIsWhole(true)}>
          {t('allItems', { total: items.length })}
        </Anchor>
      )}
    </Box>
  );
};
