import type { Expense } from '@haulnote/contract/expenses/expense.schema';
import { isEditable } from '../../../store/outbox/outbox.rule';
import { selectPendingItems } from '../../../store/outbox/outbox.selector';
import { useAppSelector } from '../../../store/store.hook';

/** `confirming`: it was sent and no answer came, so the server may hold it. */
export type ExpenseStage = 'editable' | 'confirming' | 'locked';

export const useExpenseStage = ({ id }: Expense): ExpenseStage =>
  useAppSelector(state => {
    const item = selectPendingItems(state).find(pending => pending.id === id);
    if (!item) return 'locked';
    return isEditable(item) ? 'editable' : 'confirming';
  });
