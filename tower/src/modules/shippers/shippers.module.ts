import { IoBusinessOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { WithSeveralShippers } from './components/with-several-shippers.component';
import { shippersText } from './shippers.locales';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'shippers',
      lazy: lazyPage(() => import('./screens/shippers/shippers.screen'), 'ShippersScreen'),
    },
  ],
  nav: [
    {
      to: '/shippers',
      icon: IoBusinessOutline,
      text: shippersText,
      label: 'title',
      section: 'records',
      order: 73,
      Gate: WithSeveralShippers,
    },
  ],
};
