import { IoLocationOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { ReturnedBadge } from './components/returned-stops.component';
import { deliveriesText } from './deliveries.locales';
import { DeliveriesScreen } from './screens/deliveries/deliveries.screen';
import { DeliveryScreen } from './screens/delivery/delivery.screen';

export const towerModule: TowerModule = {
  routes: [
    { path: 'deliveries', Component: DeliveriesScreen },
    { path: 'deliveries/:id', Component: DeliveryScreen },
  ],
  nav: [
    {
      to: '/deliveries',
      icon: IoLocationOutline,
      text: deliveriesText,
      label: 'title',
      section: 'operations',
      order: 25,
      Badge: ReturnedBadge,
    },
  ],
};
