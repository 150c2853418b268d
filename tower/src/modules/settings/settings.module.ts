import { IoSettingsOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { lazySettingsLayout } from './settings-layout';
import { settingsPageText } from './settings-page.locales';

export const towerModule: TowerModule = {
  routes: [
    {
      lazy: lazySettingsLayout,
      children: [
        {
          path: 'settings',
          lazy: lazyPage(() => import('./screens/company/company.screen'), 'CompanyScreen'),
        },
        {
          path: 'settings/occurrence-types',
          lazy: lazyPage(
            () => import('./screens/occurrence-types/occurrence-types.screen'),
            'OccurrenceTypesScreen',
          ),
        },
      ],
    },
  ],
  nav: [
    {
      to: '/settings',
      icon: IoSettingsOutline,
      text: settingsPageText,
      label: 'title',
      section: 'company',
      order: 90,
      isForAdmins: true,
    },
  ],
};
