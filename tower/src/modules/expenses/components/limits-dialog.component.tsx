import { toTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import { limitFieldsOf } from '@haulnote/contract/expenses/expense.rule';
import {
  EXPENSE_CATEGORIES,
  type ExpenseCategory,
} from '@haulnote/contract/expenses/expense.schema';
import { readTypedAmount } from '@haulnote/contract/expenses/typed-expense.rule';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import { SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { useEditForm } from '../../../shared/forms/edit-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useFormat, useLanguage, useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { showToast } from '../../../shared/ui/toast.util';
import { expensesRepository } from '../expenses.repository';
import { reviewText } from '../review.locales';

const byCategory = <Value,>(
  valueOf: (category: ExpenseCategory) => Value,
): Record<ExpenseCategory, Value> =>
  Object.fromEntries(EXPENSE_CATEGORIES.map(category => [category, valueOf(category)])) as Record<
    ExpenseCategory,
    Value
  >;

export const LimitsDialog = ({ onClose }: { onClose(): void }): ReactNode => {
  const t = useText(reviewText);
  const field = useText(expenseText);
  const term = useText(termText);
  const format = useFormat();
  const language = useLanguage();
  const { company } = useSession();
  const stored = limitFieldsOf(company);
  const read = (typed: Record<ExpenseCategory, string>): typeof stored =>
    byCategory(category => readTypedAmount(typed[category], language).value ?? null);

  const form = useEditForm({
    stored,
    read,
    initial: byCategory(category => toTypedNumber(stored[category] ?? '', language)),
    check: typed =>
      Object.fromEntries(
        EXPENSE_CATEGORIES.flatMap(category => {
          const { problem } = readTypedAmount(typed[category], language);
          return problem && typed[category].trim() ? [[category, problem]] : [];
        }),
      ),
    save: body => expensesRepository.editLimits.send({ body }),
    onDone: () => {
      showToast(t('limitsSaved'));
      onClose();
    },
  });
  const limits = read(form.watch());

  return (
    <FormDialog title={t('limitsTitle')} size="lg" form={form} onClose={onClose}>
      <Text>{t('limitsHint', { limit: format.money(company.expenseLimit) })}</Text>
      <SimpleGrid cols={{ base: 2, xs: 3 }} spacing="sm">
        {EXPENSE_CATEGORIES.map(category => (
          <TextField
            key={category}
            form={form}
            name={category}
            label={term(`category.${category}`)}
            placeholder={toTypedNumber(company.expenseLimit, language)}
            description={
              limits[category] && field('readAs', { value: format.money(limits[category]) })
            }
            inputMode="decimal"
            autoComplete="off"
          />
        ))}
      </SimpleGrid>
      <FieldConflicts
        form={form}
        words={byCategory<[string, string]>(category => [
          term(`category.${category}`),
          format.money(form.stored[category] ?? company.expenseLimit),
        ])}
      />
    </FormDialog>
  );
};
