import { defineExport } from '../exports';
import { expenseColumns } from './expense-columns';
import { pageExpenses } from './expense-list.query';

export const sendExpenseExport = defineExport(import.meta.url, {
  name: 'expenses',
  columns: expenseColumns,
  page: (db, company, filter: Parameters<typeof pageExpenses>[2], size) =>
    pageExpenses(db, company.id, filter, size),
});
