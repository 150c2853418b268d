import { EXPENSE_CATEGORIES, PAYERS } from '@haulnote/contract/expenses/expense.schema';
import { describeDoubts } from '@haulnote/presentation/expenses/doubt-wording.util';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { Routes } from '../../../../navigation/routes';
import { ChoiceField } from '../../../../shared/forms/choice-field.component';
import { DateField } from '../../../../shared/forms/date-field.component';
import { FormScreen } from '../../../../shared/forms/form-screen.component';
import { PhotosField } from '../../../../shared/forms/photos-field.component';
import { TextField } from '../../../../shared/forms/text-field.component';
import { useNow } from '../../../../shared/hooks/now.hook';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { Banner } from '../../../../shared/ui/banner.component';
import { ConfirmSheet } from '../../../../shared/ui/confirm-sheet.component';
import { withOptionalTrip } from '../../../trips';
import { expensesText } from '../../expenses.locales';
import { useExpenseFormViewModel } from './expense-form.view-model';

export const ExpenseFormScreen = withOptionalTrip<Routes['ExpenseForm']>(function ExpenseForm({
  trip,
  tripLabel,
  recordId,
}) {
  const t = useText(expensesText);
  const field = useText(expenseText);
  const term = useText(termText);
  const format = useFormat();
  const now = useNow();
  const model = useExpenseFormViewModel({ trip, tripLabel }, recordId);
  const { form, amount, litres, currency, passedLimit, receipt } = model;
  const { control } = form;

  return (
    <FormScreen
      title={t(recordId ? 'editTitle' : 'add')}
      subtitle={tripLabel.code}
      submission={model}
    >
      <ChoiceField
        control={control}
        name="category"
        label={field('category')}
        problemText={expensesText}
        choices={EXPENSE_CATEGORIES.map(value => ({ value, label: term(`category.${value}`) }))}
      />
      <TextField
        control={control}
        name="amount"
        label={field('amount')}
        hint={amount && field('readAs', { value: format.money(amount, currency) })}
        icon="cash-outline"
        unit={currency}
        inputMode="decimal"
      />
      {passedLimit !== null && (
        <Banner tone="unsent" text={t('overLimit', { limit: format.money(passedLimit) })} />
      )}
      {model.isFuel && (
        <>
          <TextField
            control={control}
            name="litres"
            label={field('litres')}
            hint={litres && field('readAs', { value: `${format.number(litres)} L` })}
            icon="water-outline"
            unit="L"
            inputMode="decimal"
          />
          <TextField
            control={control}
            name="odometer"
            label={field('odometer')}
            hint={model.isOdometerPrefilled ? t('lastReading') : undefined}
            icon="speedometer-outline"
            unit="km"
            inputMode="numeric"
          />
        </>
      )}
      <PhotosField
        fieldId={form.getValues('id')}
        label={t('receiptPhoto')}
        photos={receipt ? [receipt] : []}
        limit={1}
        keepDraft={model.keepDraft}
        onChange={([photo]) => form.setValue('receipt', photo ?? null)}
      />
      <ChoiceField
        control={control}
        name="paidBy"
        label={field('paidBy')}
        choices={PAYERS.map(value => ({ value, label: t(`payer.${value}`) }))}
      />
      <DateField
        control={control}
        name="date"
        mode="date"
        max={new Date(now)}
        label={field('date')}
        emptyLabel={t('today')}
      />
      <TextField control={control} name="note" label={field('note')} multiline />
      {model.doubted && (
        <ConfirmSheet
          icon="help-circle-outline"
          tone="unsent"
          title={field('doubtTitle')}
          text={describeDoubts(model.doubted, field, format)}
          confirm={{ label: field('doubtConfirm'), onPress: () => model.answerDoubts(true) }}
          cancelLabel={field('doubtCancel')}
          onCancel={() => model.answerDoubts(false)}
        />
      )}
    </FormScreen>
  );
});
