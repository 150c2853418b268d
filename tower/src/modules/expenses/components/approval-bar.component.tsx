import type { ExpenseTotal } from '@haulnote/contract/expenses/review.route';
import { Button, Checkbox, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { reviewText } from '../review.locales';
import type { Approval } from '../screens/expenses/expenses.view-model';

interface ApprovalBarProps {
  approval: Approval;
  /** Of all that the filters match, on every page. */
  totals: ExpenseTotal[];
}

export const ApprovalBar = ({ approval, totals }: ApprovalBarProps): ReactNode => {
  const t = useText(reviewText);
  const format = useFormat();
  const { pending, chosen, choose, approve, isApproving } = approval;
  return (
    <Group gap="md" pl={17} mih={36}>
      {pending.length > 0 && (
        <Checkbox
          label={t('selectAll')}
          checked={chosen.length === pending.length}
          indeterminate={chosen.length > 0 && chosen.length < pending.length}
          onChange={({ target }) => choose(target.checked ? pending : [])}
        />
      )}
      {chosen.length > 0 && (
        <Button loading={isApproving} onClick={approve}>
          {t('approveChosen', { count: chosen.length })}
        </Button>
      )}
      <Group gap="lg" ml="auto">
        {totals.map(({ currency, count, total, rejected }) => (
          <Group key={currency} gap="xs" align="baseline">
            <Text c="dimmed">
              {t('totalOf', { count })}
              {Number(rejected) > 0 &&
                `, ${t('withoutRejected', { amount: format.money(rejected, currency) })}`}
            </Text>
            <Text fz={18} fw={800}>
              {format.money(total, currency)}
            </Text>
          </Group>
        ))}
      </Group>
    </Group>
  );
};
