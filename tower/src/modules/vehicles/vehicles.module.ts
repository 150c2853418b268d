import { IoBusOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { vehiclesText } from './vehicles.locales';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'vehicles',
      lazy: lazyPage(() => import('./screens/vehicles/vehicles.screen'), 'VehiclesScreen'),
    },
  ],
  nav: [
    {
      to: '/vehicles',
      icon: IoBusOutline,
      text: vehiclesText,
      label: 'title',
      section: 'records',
      order: 71,
    },
  ],
};
