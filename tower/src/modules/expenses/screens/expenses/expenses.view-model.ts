import type { Page } from '@haulnote/contract/core/page.schema';
import { Id } from '@haulnote/contract/core/value.schema';
import {
  ExpenseFilter,
  listExpenses,
  type CompanyExpense,
} from '@haulnote/contract/expenses/review.route';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocation, useSearchParams } from 'react-router';
import * as v from 'valibot';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useUrlFilters, type SetFilters } from '../../../../shared/hooks/url-filters.hook';

interface ExpensesViewModel {
  filters: ExpenseFilter;
  setFilters: SetFilters<ExpenseFilter>;
  expenses: UseQueryResult<Page<CompanyExpense>>;
  /** It stands in the address, so that other pages can link to an expense. */
  openId: string | null;
  open(id: string | null): void;
}

export const useExpensesViewModel = (): ExpensesViewModel => {
  const [filters, setFilters] = useUrlFilters(ExpenseFilter);
  const [search, setSearch] = useSearchParams();
  const { state } = useLocation();
  const { expense, ...listAddress } = Object.fromEntries(search);
  return {
    filters,
    setFilters,
    expenses: useLiveQuery(listExpenses, { query: filters }, ['expenses']),
    openId: v.is(Id, expense) ? expense : null,
    open: id =>
      setSearch(id ? { ...listAddress, expense: id } : listAddress, {
        state,
        replace: true,
        preventScrollReset: true,
      }),
  };
};
