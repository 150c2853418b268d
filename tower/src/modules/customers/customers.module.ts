import { IoStorefrontOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { customersText } from './customers.locales';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'customers',
      lazy: lazyPage(() => import('./screens/customers/customers.screen'), 'CustomersScreen'),
    },
    {
      path: 'customers/:id',
      lazy: lazyPage(() => import('./screens/customer/customer.screen'), 'CustomerScreen'),
    },
  ],
  nav: [
    {
      to: '/customers',
      icon: IoStorefrontOutline,
      text: customersText,
      label: 'title',
      section: 'records',
      order: 72,
    },
  ],
};
