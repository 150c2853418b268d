import { createExpense } from '@haulnote/contract/expenses/expense.route';
import { handle, type ServerModule } from '../../core/module';
import { receiving } from '../../shared/records/arrival.service';
import { recordExpense } from './expense.service';

export const expensesModule: ServerModule = {
  endpoints: [handle(createExpense, receiving(recordExpense))],
};
