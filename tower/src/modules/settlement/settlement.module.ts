import type { TowerModule } from '../../shared/module.interface';
import { SettlementCard } from './components/settlement-card.component';
import { PrintScreen } from './screens/print/print.screen';

export const towerModule: TowerModule = {
  routes: [{ path: 'trips/:id/settlement', Component: PrintScreen }],
  slots: { tripSettlement: SettlementCard },
};
