import { findProblems } from '@haulnote/contract/core/problem';
import { ExpenseVerdict } from '@haulnote/contract/expenses/review.route';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { Button, Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { LongTextField } from '../../../shared/forms/fields.component';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Dialog } from '../../../shared/ui/dialog.component';
import { showToast } from '../../../shared/ui/toast.util';
import { expensesRepository } from '../expenses.repository';
import { reviewText } from '../review.locales';
import { BesideReceipt, type ExpenseDialogProps } from './beside-receipt.component';
import { ExpenseFactList } from './expense-facts.component';
import { ExpensePills } from './expense-pills.component';

export const ReviewDialog = ({
  expense,
  notice,
  onCorrect,
  onClose,
}: ExpenseDialogProps & { onCorrect(comment: string): void }): ReactNode => {
  const t = useText(reviewText);
  const field = useText(expenseText);
  const form = useApiForm<ExpenseVerdict, ExpenseVerdict>({
    text: reviewText,
    initial: { reviewStatus: 'approved', reviewComment: '' },
    check: to => findProblems(ExpenseVerdict, to),
    send: to =>
      expensesRepository.review
        .send({ params: expense, body: { from: expense, to } })
        .then(() => to),
    onDone: ({ reviewStatus }) => {
      showToast(t(`done.${reviewStatus}`));
      onClose();
    },
  });

  const deciding = (status: ExpenseVerdict['reviewStatus']) => ({
    disabled: status === expense.reviewStatus,
    loading: form.isSending && form.getValues('reviewStatus') === status,
    onClick: (): void => {
      form.setValue('reviewStatus', status);
      form.submit();
    },
  });

  return (
    <Dialog title={field('one')} size="xl" isUnsaved={form.isUnsaved} onClose={onClose}>
      <Stack gap="sm">
        {!form.isSending && notice}
        <BesideReceipt receiptKey={expense.receiptKey}>
          <ExpensePills expense={expense} />
          <ExpenseFactList expense={expense} />
          <LongTextField
            form={form}
            name="reviewComment"
            rows={2}
            label={field('comment')}
            description={t('commentHint')}
            data-autofocus
          />
        </BesideReceipt>
        {form.refusal && <Banner tone="failed">{form.refusal}</Banner>}
        <Group gap="xs" mt="xs">
          <Button
            variant="default"
            mr="auto"
            onClick={() => onCorrect(form.getValues('reviewComment'))}
          >
            {t('correct')}
          </Button>
          <Button variant="outline" color="failed" {...deciding('rejected')}>
            {t('reject')}
          </Button>
          <Button {...deciding('approved')}>{t('approve')}</Button>
        </Group>
      </Stack>
    </Dialog>
  );
};
