import { IoPeopleOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { SettingsPage } from '../../shared/records/settings-page.component';
import { accountsText } from './accounts.locales';
import { DriversScreen } from './screens/drivers/drivers.screen';
import { OperatorsScreen } from './screens/operators/operators.screen';

export const towerModule: TowerModule = {
  routes: [
    { path: 'drivers', Component: DriversScreen },
    {
      Component: SettingsPage,
      children: [{ path: 'settings/operators', Component: OperatorsScreen }],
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
