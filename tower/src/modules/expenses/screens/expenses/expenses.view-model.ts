import { Id } from '@haulnote/contract/core/value.schema';
import { ExpenseFilter, type CompanyExpense } from '@haulnote/contract/expenses/review.route';
import { useLocation, useSearchParams } from 'react-router';
import * as v from 'valibot';
import type { Download } from '../../../../core/repository';
import { useFilteredList, type FilteredList } from '../../../../shared/lists/list.hook';
import { expensesRepository } from '../../expenses.repository';

interface ExpensesViewModel extends FilteredList<ExpenseFilter, CompanyExpense> {
  /** It stands in the address, so that other pages can link to an expense. */
  openId: string | null;
  open(id: string | null): void;
  exportList: Download;
}

export const useExpensesViewModel = (): ExpensesViewModel => {
  const [search, setSearch] = useSearchParams();
  const { state } = useLocation();
  const { expense, ...listAddress } = Object.fromEntries(search);
  return {
    ...useFilteredList(expensesRepository.list, ExpenseFilter),
    exportList: expensesRepository.export,
    openId: v.is(Id, expense) ? expense : null,
    open: id =>
      setSearch(id ? { ...listAddress, expense: id } : listAddress, {
        state,
        replace: true,
        preventScrollReset: true,
      }),
  };
};
