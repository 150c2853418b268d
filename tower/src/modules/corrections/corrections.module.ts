import type { TowerModule } from '../../shared/module.interface';
import { StopCorrectionButtons } from './components/stop-buttons.component';
import { TripCorrections } from './components/trip-corrections.component';

export const towerModule: TowerModule = {
  slots: {
    tripCorrections: TripCorrections,
    deliveryActions: StopCorrectionButtons,
  },
};
