import { IoPeopleOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { lazySettingsLayout } from '../settings';
import { accountsText } from './accounts.locales';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'drivers',
      lazy: lazyPage(() => import('./screens/drivers/drivers.screen'), 'DriversScreen'),
    },
    {
      lazy: lazySettingsLayout,
      children: [
        {
          path: 'settings/operators',
          lazy: lazyPage(() => import('./screens/operators/operators.screen'), 'OperatorsScreen'),
        },
      ],
    },
  ],
  nav: [
    {
      to: '/drivers',
      icon: IoPeopleOutline,
      text: accountsText,
      label: 'drivers',
      section: 'records',
      order: 70,
    },
  ],
};
