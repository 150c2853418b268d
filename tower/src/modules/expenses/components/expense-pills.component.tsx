import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { reviewTones } from '@haulnote/presentation/look/state-tones';
import { doubtsAbout } from '@haulnote/contract/expenses/doubt.rule';
import { isOverLimit, limitOf } from '@haulnote/contract/expenses/expense.rule';
import type { CompanyExpense } from '@haulnote/contract/expenses/review.route';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { Pill } from '../../../shared/ui/pill.component';
import { reviewText } from '../review.locales';

export const ExpensePills = ({ expense }: { expense: CompanyExpense }): ReactNode => {
  const t = useText(reviewText);
  const field = useText(expenseText);
  const term = useText(termText);
  const { company } = useSession();
  const { reviewStatus, original, amount, flag } = expense;
  const receivedAt = Date.parse(expense.receivedAt ?? expense.createdAt);
  const doubts = reviewStatus === 'pending' ? doubtsAbout(expense, expense, receivedAt) : [];
  return (
    <Group gap={4}>
      <Pill tone={reviewTones[reviewStatus]}>{term(`review.${reviewStatus}`)}</Pill>
      {original && <Pill tone="action">{field('corrected')}</Pill>}
      {isOverLimit(amount, limitOf(company, expense.category)) && (
        <Pill tone="occurrence">{t('overLimit')}</Pill>
      )}
      {doubts.map(doubt => (
        <Pill key={doubt} tone="occurrence">
          {t(`unlikely.${doubt}`)}
        </Pill>
      ))}
      {flag && <Pill tone="occurrence">{term(`flag.${flag}`)}</Pill>}
    </Group>
  );
};
