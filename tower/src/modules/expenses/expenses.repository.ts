import {
  correctExpense,
  exportExpenses,
  getExpense,
  listExpenses,
  reviewExpense,
} from '@haulnote/contract/expenses/review.route';
import { defineDownload, defineRead, defineWrite } from '../../core/repository';

export const expensesRepository = {
  list: defineRead(listExpenses, ['expenses']),
  one: defineRead(getExpense, ['expenses']),
  review: defineWrite(reviewExpense),
  correct: defineWrite(correctExpense),
  export: defineDownload(exportExpenses),
};
