import type { Expense } from '@haulnote/contract/expenses/expense.schema';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '../../../shared/app.context';
import { PhotoGrid } from '../../../shared/components/photo-grid.component';
import { commonText } from '../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Button } from '../../../shared/ui/button.component';
import { Confirmation } from '../../../shared/ui/confirm-sheet.component';
import { Sheet } from '../../../shared/ui/sheet.component';
import { Text } from '../../../shared/ui/text.component';
import { showToast } from '../../../shared/ui/toast.component';
import { saveErrorOf } from '../../../sync/outbox.service';
import { expensesText } from '../expenses.locales';
import { useExpenseStage } from '../hooks/expense-stage.hook';
import { ExpenseSummary } from './expense-summary.component';
import { Lines } from './lines.component';

interface ExpenseSheetProps {
  expense: Expense;
  tripCode: string;
  onClose(): void;
}

/** A whole expense, with what the driver can still do about it. */
export const ExpenseSheet = ({ expense, tripCode, onClose }: ExpenseSheetProps): ReactNode => {
  const t = useText(expensesText);
  const field = useText(expenseText);
  const term = useText(termText);
  const common = useText(commonText);
  const format = useFormat();
  const navigation = useNavigation();
  const { outbox } = useWorkspace();
  const stage = useExpenseStage(expense);
  const [isDeleting, setIsDeleting] = useState(false);
  const { id, tripId, litres, odometer, receiptKey, note } = expense;
  const named = `${term(`category.${expense.category}`)} ${format.money(expense.amount, expense.currency)} (${format.day(expense.date)})`;

  const edit = (): void => {
    onClose();
    navigation.navigate('ExpenseForm', { tripId, recordId: id });
  };
  const erase = (): void => {
    onClose();
    outbox.discard(id).catch(error => showToast(common(`save.${saveErrorOf(error)}`), 'failed'));
  };
  const requestCorrection = (): void => {
    onClose();
    navigation.navigate('Chat', {
      draft: t('correctionDraft', { code: tripCode, expense: named }),
    });
  };

  if (isDeleting && stage === 'editable')
    return (
      <Sheet title={t('deleteTitle')} icon="trash-outline" tone="failed" onClose={onClose}>
        <Confirmation
          tone="failed"
          text={t('deleteText', { expense: named })}
          confirm={{ label: t('delete'), onPress: erase }}
          onCancel={onClose}
        />
      </Sheet>
    );
  return (
    <Sheet title={field('one')} onClose={onClose}>
      <ExpenseSummary expense={expense} />
      {litres !== null && odometer !== null && (
        <Lines
          lines={[
            { label: field('litres'), value: `${format.number(litres)} L` },
            { label: field('odometer'), value: `${format.number(odometer)} km` },
          ]}
        />
      )}
      {note ? <Text>{note}</Text> : null}
      <PhotoGrid photos={receiptKey ? [receiptKey] : []} />
      {stage === 'editable' && (
        <>
          <Button icon="create-outline" label={t('edit')} onPress={edit} />
          <Button
            variant="outline"
            tone="failed"
            icon="trash-outline"
            label={t('delete')}
            onPress={() => setIsDeleting(true)}
          />
        </>
      )}
      {stage === 'confirming' && (
        <Banner tone="unsent" icon="hourglass-outline" text={t('confirmingHint')} />
      )}
      {stage === 'locked' && (
        <>
          <Banner tone="neutral" icon="lock-closed-outline" text={t('lockedHint')} />
          <Button
            variant="outline"
            icon="chatbubble-outline"
            label={t('requestCorrection')}
            onPress={requestCorrection}
          />
        </>
      )}
    </Sheet>
  );
};
