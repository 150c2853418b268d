import { IoStorefrontOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { customersText } from './customers.locales';
import { CustomersScreen } from './screens/customers/customers.screen';

export const towerModule: TowerModule = {
  routes: [{ path: 'customers', Component: CustomersScreen }],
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
