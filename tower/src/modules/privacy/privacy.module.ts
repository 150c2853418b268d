import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { lazySettingsLayout } from '../settings';

export const towerModule: TowerModule = {
  routes: [
    {
      lazy: lazySettingsLayout,
      children: [
        {
          path: 'settings/personal-data',
          lazy: lazyPage(
            () => import('./screens/personal-data/personal-data.screen'),
            'PersonalDataScreen',
          ),
        },
      ],
    },
  ],
};
