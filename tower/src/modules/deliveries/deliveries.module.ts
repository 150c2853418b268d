import { IoLocationOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { deliveriesText } from './deliveries.locales';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'deliveries',
      lazy: lazyPage(() => import('./screens/deliveries/deliveries.screen'), 'DeliveriesScreen'),
    },
    {
      path: 'deliveries/:id',
      lazy: lazyPage(() => import('./screens/delivery/delivery.screen'), 'DeliveryScreen'),
    },
  ],
  nav: [
    {
      to: '/deliveries',
      icon: IoLocationOutline,
      text: deliveriesText,
      label: 'title',
      section: 'operations',
      order: 25,
    },
  ],
};
