import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'trips/:id/closing',
      lazy: lazyPage(() => import('./screens/closing/closing.screen'), 'ClosingScreen'),
    },
  ],
};
