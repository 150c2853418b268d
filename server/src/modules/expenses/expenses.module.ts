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
import { sendExport } from '../exports';
import { expenseColumns } from './expense-columns';
import { loadExpense, pageExpenses } from './expense-list.query';
import { recordExpense } from './expense.service';
import { correct, review } from './review.service';

export const expensesModule: ServerModule = {
  endpoints: [
    handle(createExpense, driverRecordHandler(recordExpense)),
    handle(listExpenses, ({ actor, query }, { db }) => pageExpenses(db, actor.companyId, query)),
    handle(exportExpenses, (call, { db }) =>
      sendExport(call, db, {
        name: 'expenses',
        columns: expenseColumns,
        page: ({ after, size }) =>
          pageExpenses(db, call.actor.companyId, { ...call.query, after }, size),
      }),
    ),
    handle(getExpense, ({ actor, params }, { db }) => loadExpense(db, actor.companyId, params.id)),
    handle(reviewExpense, changeHandler(review)),
    handle(correctExpense, changeHandler(correct)),
  ],
};
