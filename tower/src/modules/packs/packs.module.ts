import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'invoices/packs',
      lazy: lazyPage(() => import('./screens/packs/packs.screen'), 'PacksScreen'),
    },
  ],
};
