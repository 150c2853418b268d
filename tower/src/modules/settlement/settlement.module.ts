import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'trips/:id/settlement',
      lazy: lazyPage(() => import('./screens/print/print.screen'), 'PrintScreen'),
    },
  ],
};
