import { createExpense } from '@haulnote/contract/expenses/expense.route';
import {
  correctExpense,
  exportExpenses,
  getExpense,
  listExpenses,
  reviewExpense,
} from '@haulnote/contract/expenses/review.route';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { driverRecordHandler } from '../driver-records';
import { sendExpenseExport } from './expense-export.task';
import { loadExpense, pageExpenses } from './expense-list.query';
import { recordExpense } from './expense.service';
import { correct, review } from './review.service';

export const expensesModule: ServerModule = {
  endpoints: [
    handle(createExpense, driverRecordHandler(recordExpense)),
    handle(listExpenses, ({ actor, query }, { db }) => pageExpenses(db, actor.companyId, query)),
    handle(exportExpenses, sendExpenseExport),
    handle(getExpense, ({ actor, params }, { db }) => loadExpense(db, actor.companyId, params.id)),
    handle(reviewExpense, changeHandler(review)),
    handle(correctExpense, changeHandler(correct)),
  ],
};
