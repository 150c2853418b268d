import {
  approveExpenses,
  correctExpense,
  editExpenseLimits,
  exportExpenses,
  getExpense,
  listExpenses,
  reviewExpense,
  totalExpenses,
} from '@haulnote/contract/expenses/review.route';
import { defineDownload, defineRead, defineWrite } from '../../core/repository';

export const expensesRepository = {
  list: defineRead(listExpenses, ['expenses']),
  one: defineRead(getExpense, ['expenses']),
  totals: defineRead(totalExpenses, ['expenses']),
  approveAll: defineWrite(approveExpenses),
  editLimits: defineWrite(editExpenseLimits),
  review: defineWrite(reviewExpense),
  correct: defineWrite(correctExpense),
  export: defineDownload(exportExpenses),
};
