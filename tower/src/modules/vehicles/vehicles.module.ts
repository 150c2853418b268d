import { IoBusOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { VehiclesScreen } from './screens/vehicles/vehicles.screen';
import { vehiclesText } from './vehicles.locales';

export const towerModule: TowerModule = {
  routes: [{ path: 'vehicles', Component: VehiclesScreen }],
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
