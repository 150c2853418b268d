import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { SettlementCard } from './components/settlement-card.component';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'trips/:id/settlement',
      lazy: lazyPage(() => import('./screens/print/print.screen'), 'PrintScreen'),
    },
  ],
  slots: { tripSettlement: SettlementCard },
};
