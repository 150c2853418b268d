import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { IoWalletOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'expenses',
      lazy: lazyPage(() => import('./screens/expenses/expenses.screen'), 'ExpensesScreen'),
    },
  ],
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
