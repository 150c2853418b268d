import { DONE } from '@haulnote/contract/core/value.schema';
import { createExpense } from '@haulnote/contract/expenses/expense.route';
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
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { driverRecordHandler } from '../driver-records';
import { sendExpenseExport } from './expense-export.task';
import { loadExpense, pageExpenses, sumExpenses } from './expense-list.query';
import { recordExpense } from './expense.service';
import { editLimits } from './limits.service';
import { approveAll, correct, review } from './review.service';

export const expensesModule: ServerModule = {
  endpoints: [
    handle(createExpense, driverRecordHandler(recordExpense)),
    handle(listExpenses, ({ actor, query }, { db }) => pageExpenses(db, actor.companyId, query)),
    handle(totalExpenses, ({ actor, query }, { db }) => sumExpenses(db, actor.companyId, query)),
    handle(exportExpenses, sendExpenseExport),
    handle(getExpense, ({ actor, params }, { db }) => loadExpense(db, actor.companyId, params.id)),
    handle(reviewExpense, changeHandler(review)),
    handle(correctExpense, changeHandler(correct)),
    handle(approveExpenses, async ({ actor, body }, services) => {
      await transact(services, actor, tx => approveAll(tx, body));
      return DONE;
    }),
    handle(editExpenseLimits, async ({ actor, body }, services) => {
      await transact(services, actor, tx => editLimits(tx, body));
      return DONE;
    }),
  ],
};
