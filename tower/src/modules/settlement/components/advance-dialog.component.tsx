import { findProblems } from '@haulnote/contract/core/problem';
import { checkAmount } from '@haulnote/contract/expenses/expense.rule';
import { readTypedAmount } from '@haulnote/contract/expenses/typed-expense.rule';
import { NewAdvance, type SettlingDriver } from '@haulnote/contract/settlement/settlement.route';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useFormat, useLanguage, useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.util';
import { settlementRepository } from '../settlement.repository';
import { settlingText } from '../settling.locales';

interface AdvanceDialogProps {
  trip: Trip;
  driver: SettlingDriver;
  onClose(): void;
}

export const AdvanceDialog = ({ trip, driver, onClose }: AdvanceDialogProps): ReactNode => {
  const t = useText(settlingText);
  const field = useText(expenseText);
  const format = useFormat();
  const language = useLanguage();
  const [id] = useState(() => uuid());
  const amountOf = (typed: string): string => readTypedAmount(typed, language).value ?? '';
  const bodyOf = ({ amount, note }: { amount: string; note: string }): NewAdvance => ({
    id,
    driverId: driver.id,
    amount: amountOf(amount),
    note: note.trim() || null,
  });

  const form = useApiForm({
    text: settlingText,
    initial: { amount: '', note: '' },
    check: values => {
      const { value, problem } = readTypedAmount(values.amount, language);
      return {
        ...findProblems(NewAdvance, bodyOf(values)),
        ...(value === undefined ? { amount: problem } : checkAmount(value)),
      };
    },
    send: values =>
      settlementRepository.createAdvance.send({ params: { id: trip.id }, body: bodyOf(values) }),
    onDone: () => {
      showToast(t('recorded'));
      onClose();
    },
  });
  const amount = amountOf(form.watch('amount'));

  return (
    <FormDialog title={t('record')} form={form} onClose={onClose}>
      <Text>{t('recordFor', { name: driver.name, code: trip.code })}</Text>
      <TextField
        form={form}
        name="amount"
        inputMode="decimal"
        autoComplete="off"
        label={field('amount')}
        description={amount && field('readAs', { value: format.money(amount) })}
        data-autofocus
      />
      <TextField form={form} name="note" label={t('note')} />
    </FormDialog>
  );
};
