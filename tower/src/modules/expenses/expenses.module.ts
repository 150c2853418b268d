import { expenseText } from '@haulnote/contract/expenses/expense.locales';
import { IoWalletOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { ExpensesScreen } from './screens/expenses/expenses.screen';

export const towerModule: TowerModule = {
  routes: [{ path: 'expenses', Component: ExpensesScreen }],
  nav: [
    {
      to: '/expenses',
      icon: IoWalletOutline,
      text: expenseText,
      label: 'title',
      section: 'operations',
      order: 50,
    },
  ],
};
