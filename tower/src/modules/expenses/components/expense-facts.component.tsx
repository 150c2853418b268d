import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import type { ExpenseFacts } from '@haulnote/contract/expenses/expense.schema';
import type { CompanyExpense } from '@haulnote/contract/expenses/review.route';
import { termText } from '@haulnote/presentation/text/term.locales';
import { SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Fact } from '../../../shared/ui/fact.component';
import { TypedText } from '../../../shared/ui/text.component';
import { reviewText } from '../review.locales';

/** Each field as it stands, over what the driver entered where the two differ. */
export const ExpenseFactList = ({ expense }: { expense: CompanyExpense }): ReactNode => {
  const t = useText(reviewText);
  const field = useText(expenseText);
  const term = useText(termText);
  const format = useFormat();

  const inWords = (facts: ExpenseFacts): Record<keyof ExpenseFacts, string | null> => ({
    category: term(`category.${facts.category}`),
    amount: format.money(facts.amount, expense.currency),
    date: format.day(facts.date),
    paidBy: term(`paidBy.${facts.paidBy}`),
    litres: facts.litres && `${format.number(facts.litres)} L`,
    odometer: facts.odometer === null ? null : `${format.number(facts.odometer)} km`,
    note: facts.note,
  });
  const [present, entered] = [inWords(expense), inWords(expense.original ?? expense)];

  const fact = (name: keyof ExpenseFacts): ReactNode =>
    (present[name] || entered[name]) && (
      <Fact key={name} label={field(name)}>
        {present[name] || '—'}
        {present[name] !== entered[name] && (
          <Text size="xs" c="dimmed">
            {t('entered', { value: entered[name] || '—' })}
          </Text>
        )}
      </Fact>
    );

  return (
    <>
      <SimpleGrid cols={2} spacing="xs">
        {(['category', 'amount', 'date', 'paidBy', 'litres', 'odometer'] as const).map(fact)}
        <Fact label={field('driver')}>{expense.driverName}</Fact>
        <Fact label={field('trip')}>
          {expense.tripCode} · {expense.vehiclePlate}
        </Fact>
      </SimpleGrid>
      {fact('note')}
      {expense.reviewedAt && (
        <Fact label={field('reviewer')}>
          {expense.reviewerName} · {format.dateTime(expense.reviewedAt)}
          <TypedText>{expense.reviewComment}</TypedText>
        </Fact>
      )}
    </>
  );
};
