import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'trips/import',
      lazy: lazyPage(() => import('./screens/import/import.screen'), 'ImportScreen'),
    },
  ],
};
