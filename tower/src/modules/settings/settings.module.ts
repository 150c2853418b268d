import { IoSettingsOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { SettingsPage } from '../../shared/records/settings-page.component';
import { settingsPageText } from '../../shared/records/settings-page.locales';
import { CompanyScreen } from './screens/company/company.screen';
import { OccurrenceTypesScreen } from './screens/occurrence-types/occurrence-types.screen';

export const towerModule: TowerModule = {
  routes: [
    {
      Component: SettingsPage,
      children: [
        { path: 'settings', Component: CompanyScreen },
        { path: 'settings/occurrence-types', Component: OccurrenceTypesScreen },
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
