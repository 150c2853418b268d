import {
  ExpenseFilter,
  type CompanyExpense,
  type ExpenseTotal,
} from '@haulnote/contract/expenses/review.route';
import { useDisclosure } from '@mantine/hooks';
import { useState } from 'react';
import type { Download } from '../../../../core/repository';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useOpenId, type OpenId } from '../../../../shared/hooks/open-id.hook';
import { useRequest } from '../../../../shared/hooks/request.hook';
import { useFilteredList, type FilteredList } from '../../../../shared/lists/list.hook';
import { useSession } from '../../../../shared/session.context';
import { showToast } from '../../../../shared/ui/toast.util';
import { useText } from '../../../../shared/i18n/text.hook';
import { expensesRepository } from '../../expenses.repository';
import { reviewText } from '../../review.locales';

export interface Approval {
  /** The rows of this page that await review. */
  pending: CompanyExpense[];
  chosen: CompanyExpense[];
  choose(expenses: CompanyExpense[]): void;
  approve(): void;
  isApproving: boolean;
}

// A sum reads every matching row, so a busy day's expenses do not each start one.
const TOTALS_REST_MS = 2000;

const useApproval = (rows: readonly CompanyExpense[] = []): Approval => {
  const t = useText(reviewText);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const request = useRequest(expensesRepository.approveAll, {
    text: reviewText,
    onDone: () => {
      showToast(t('done.approvedChosen'));
      setChosenIds([]);
    },
  });
  const pending = rows.filter(({ reviewStatus }) => reviewStatus === 'pending');
  const chosen = pending.filter(({ id }) => chosenIds.includes(id));
  return {
    pending,
    chosen,
    choose: expenses => setChosenIds(expenses.map(({ id }) => id)),
    approve: () =>
      request.mutate({ body: { expenses: chosen.map(from => ({ id: from.id, from })) } }),
    isApproving: request.isPending,
  };
};

interface ExpensesViewModel extends FilteredList<ExpenseFilter, CompanyExpense>, OpenId {
  exportList: Download;
  approval: Approval;
  totals: ExpenseTotal[];
  canEditLimits: boolean;
  isEditingLimits: boolean;
  editingLimits: { open(): void; close(): void };
}

export const useExpensesViewModel = (): ExpensesViewModel => {
  const list = useFilteredList(expensesRepository.list, ExpenseFilter);
  const { after: _, ...query } = list.filters;
  const totals = useLiveQuery(expensesRepository.totals, { query }, { restMs: TOTALS_REST_MS });
  const [isEditingLimits, editingLimits] = useDisclosure();
  return {
    ...list,
    approval: useApproval(list.page.data?.rows),
    totals: (!totals.isPlaceholderData && totals.data) || [],
    canEditLimits: useSession().account.role === 'admin',
    isEditingLimits,
    editingLimits,
    exportList: expensesRepository.export,
    ...useOpenId('expense'),
  };
};
