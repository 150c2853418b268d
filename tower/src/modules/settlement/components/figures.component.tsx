import {
  debtOf,
  type Account,
  type Settlement,
} from '@haulnote/contract/settlement/settlement.rule';
import {
  balanceLines,
  tripLines,
  type Line,
} from '@haulnote/presentation/settlement/settlement-lines.util';
import { settlementText } from '@haulnote/presentation/settlement/settlement.locales';
import { Box, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette, tones } from '../../../shared/theme';
import { settlingText } from '../settling.locales';

const STATE_TONES = { open: tones.action, settled: tones.done, reopened: tones.unsent };

const Lines = ({ lines }: { lines: Line[] }): ReactNode => (
  <Stack component="dl" gap={4} m={0}>
    {lines.map(({ label, value }, index) => (
      <Group key={index} justify="space-between" wrap="nowrap">
        <Text component="dt" c={palette.secondary}>
          {label}
        </Text>
        <Text component="dd" fw={600}>
          {value}
        </Text>
      </Group>
    ))}
  </Stack>
);

interface BalanceProps {
  settlement: Settlement;
  /** Drawn under each balance that is owed. */
  renderAction?(account: Account): ReactNode;
}

export const Balance = ({ settlement, renderAction }: BalanceProps): ReactNode => {
  const t = useText(settlingText);
  const words = useText(settlementText);
  const format = useFormat();
  return (
    <Stack gap="xs">
      {settlement.accounts.map(account => {
        const { debtor, amount } = debtOf(account);
        const { tint, edge, ink } = STATE_TONES[account.state];
        return (
          <Box key={account.currency} p="sm" bg={tint} bd={`1px solid ${edge}`} bdrs="md">
            <Text fw={700} c={ink}>
              {debtor === 'nobody'
                ? words(account.state === 'settled' ? 'settled' : 'even')
                : t(`owes.${debtor}`)}
            </Text>
            <Text fz={22} fw={800} mb={4}>
              {format.money(amount, account.currency)}
            </Text>
            {account.state === 'reopened' && (
              <Text size="xs" mb={6}>
                {words('reopened')}
              </Text>
            )}
            <Lines lines={balanceLines(account, words, format)} />
            {debtor !== 'nobody' && renderAction?.(account)}
          </Box>
        );
      })}
      {settlement.unreviewedCount > 0 && (
        <Text size="xs" c="dimmed">
          {words('unreviewed', { count: settlement.unreviewedCount })}
        </Text>
      )}
    </Stack>
  );
};

export const TripFigures = ({ settlement }: { settlement: Settlement }): ReactNode => (
  <Lines lines={tripLines(settlement, useText(settlementText), useFormat())} />
);
