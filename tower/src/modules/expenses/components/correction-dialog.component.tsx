import { findProblems } from '@haulnote/contract/core/problem';
import { doubtsAbout } from '@haulnote/contract/expenses/doubt.rule';
import { EXPENSE_CATEGORIES, PAYERS } from '@haulnote/contract/expenses/expense.schema';
import { ExpenseCorrection } from '@haulnote/contract/expenses/review.route';
import {
  readTypedAmount,
  readTypedExpense,
  toTypedExpense,
} from '@haulnote/contract/expenses/typed-expense.rule';
import {
  describeDoubts,
  type DoubtedExpense,
} from '@haulnote/presentation/expenses/doubt-wording.util';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import { SimpleGrid, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { LongTextField, SelectField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useFormat, useLanguage, useText } from '../../../shared/i18n/text.hook';
import { ConfirmDialog } from '../../../shared/ui/dialog.component';
import { showToast } from '../../../shared/ui/toast.util';
import { expensesRepository } from '../expenses.repository';
import { reviewText } from '../review.locales';
import { BesideReceipt, type ExpenseDialogProps } from './beside-receipt.component';

/** `comment` is what was typed in the review that led here. */
export const CorrectionDialog = ({
  expense,
  notice,
  comment,
  onClose,
}: ExpenseDialogProps & { comment: string }): ReactNode => {
  const t = useText(reviewText);
  const field = useText(expenseText);
  const term = useText(termText);
  const format = useFormat();
  const language = useLanguage();
  const { currency } = expense;
  const form = useApiForm({
    text: reviewText,
    initial: { ...toTypedExpense(expense, language), reviewComment: comment },
    check: ({ reviewComment, ...typed }) => {
      const { facts, problems } = readTypedExpense(typed, language);
      return {
        ...findProblems(ExpenseCorrection.entries.to, { ...facts, reviewComment }),
        ...problems,
      };
    },
    send: ({ reviewComment, ...typed }) =>
      expensesRepository.correct.send({
        params: expense,
        body: { from: expense, to: { ...readTypedExpense(typed, language).facts, reviewComment } },
      }),
    onDone: () => {
      showToast(t('done.corrected'));
      onClose();
    },
  });
  const amount = readTypedAmount(form.watch('amount'), language).value;

  const [doubted, setDoubted] = useState<DoubtedExpense | null>(null);
  const [openedAt] = useState(Date.now);
  const askOrSubmit = form.handleSubmit(typed => {
    const { facts } = readTypedExpense(typed, language);
    const doubts = doubtsAbout(facts, expense, openedAt);
    if (doubts.length > 0) setDoubted({ facts, doubts, trip: expense });
    else form.submit();
  });
  const confirm = (): void => {
    setDoubted(null);
    form.submit();
  };

  return (
    <FormDialog
      title={t('correctTitle')}
      size="xl"
      form={{ ...form, submit: askOrSubmit, isUnsaved: () => comment !== '' || form.isUnsaved() }}
      submitLabel={t('correctAndApprove')}
      onClose={onClose}
    >
      {!form.isSending && notice}
      <BesideReceipt receiptKey={expense.receiptKey}>
        <Text fw={700}>
          {expense.driverName} · {expense.tripCode} · {expense.vehiclePlate}
        </Text>
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
          <SelectField
            form={form}
            name="category"
            label={field('category')}
            data={EXPENSE_CATEGORIES.map(value => ({ value, label: term(`category.${value}`) }))}
          />
          <TextField
            form={form}
            name="amount"
            inputMode="decimal"
            label={field('amount')}
            description={amount && field('readAs', { value: format.money(amount, currency) })}
            data-autofocus
          />
          <TextField form={form} name="date" type="date" label={field('date')} />
          <SelectField
            form={form}
            name="paidBy"
            label={field('paidBy')}
            data={PAYERS.map(value => ({ value, label: term(`paidBy.${value}`) }))}
          />
          {form.watch('category') === 'fuel' && (
            <>
              <TextField form={form} name="litres" inputMode="decimal" label={field('litres')} />
              <TextField
                form={form}
                name="odometer"
                inputMode="numeric"
                label={field('odometer')}
              />
            </>
          )}
        </SimpleGrid>
        <LongTextField form={form} name="note" rows={2} label={field('note')} />
        <LongTextField
          form={form}
          name="reviewComment"
          rows={2}
          label={field('comment')}
          description={t('correctionHint')}
        />
      </BesideReceipt>
      {doubted && (
        <ConfirmDialog
          title={field('doubtTitle')}
          label={field('doubtConfirm')}
          cancelLabel={field('doubtCancel')}
          isBusy={false}
          onConfirm={confirm}
          onCancel={() => setDoubted(null)}
        >
          <Text>{describeDoubts(doubted, field, format)}</Text>
        </ConfirmDialog>
      )}
    </FormDialog>
  );
};
