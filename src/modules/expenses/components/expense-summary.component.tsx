import type { Expense, ExpenseCategory } from '@haulnote/contract/expenses/expense.schema';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { reviewTones } from '@haulnote/presentation/look/state-tones';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space, tones } from '../../../shared/theme';
import { IconDisc, type IconName } from '../../../shared/ui/icon.component';
import { Pill } from '../../../shared/ui/pill.component';
import { Text } from '../../../shared/ui/text.component';
import { SyncBadge } from '../../sync-status';
import { expensesText } from '../expenses.locales';
import { useExpenseStage } from '../hooks/expense-stage.hook';

const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  fuel: 'water-outline',
  toll: 'ticket-outline',
  meal: 'restaurant-outline',
  lodging: 'bed-outline',
  parking: 'car-outline',
  maintenance: 'construct-outline',
  other: 'pricetag-outline',
};

/** What was spent, where it stands, and what the Tower made of it. */
export const ExpenseSummary = ({ expense }: { expense: Expense }): ReactNode => {
  const t = useText(expensesText);
  const field = useText(expenseText);
  const term = useText(termText);
  const format = useFormat();
  const stage = useExpenseStage(expense);
  const { amount, currency, originalAmount, reviewStatus, reviewComment } = expense;

  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <IconDisc name={CATEGORY_ICONS[expense.category]} />
        <View style={layout.grow}>
          <View style={styles.headline}>
            <Text variant="title">{term(`category.${expense.category}`)}</Text>
            <Text variant="title" style={reviewStatus === 'rejected' && styles.struck}>
              {format.money(amount, currency)}
            </Text>
          </View>
          <Text variant="meta">
            {format.day(expense.date)} · {term(`paidBy.${expense.paidBy}`)}
          </Text>
        </View>
      </View>
      <View style={layout.wrap}>
        {stage === 'confirming' ? (
          <Pill tone="unsent" icon="hourglass-outline" label={t('confirming')} />
        ) : (
          <SyncBadge recordId={expense.id} />
        )}
        {stage === 'locked' && (
          <Pill tone={reviewTones[reviewStatus]} label={term(`review.${reviewStatus}`)} />
        )}
        {originalAmount !== null && <Pill tone="action" label={field('corrected')} />}
        {expense.receiptKey !== null && (
          <Pill tone="neutral" icon="receipt-outline" label={field('receipt')} />
        )}
      </View>
      {originalAmount !== null && originalAmount !== amount && (
        <Text variant="meta">
          {t('youEntered', { amount: format.money(originalAmount, currency) })}
        </Text>
      )}
      {reviewComment ? (
        <Text colour={reviewStatus === 'rejected' ? tones.failed.ink : undefined}>
          {t('towerSays', { comment: reviewComment })}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  headline: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0, columnGap: space.sm },
  struck: { color: palette.muted, textDecorationLine: 'line-through' },
});
