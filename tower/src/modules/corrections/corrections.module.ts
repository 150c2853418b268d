import type { TowerModule } from '../../shared/module.interface';
import { StopCorrectionButtons } from './components/stop-buttons.component';
import { TripCorrections } from './components/trip-corrections.component';
import { TripCorrectionMenu } from './components/trip-menu.component';

export const towerModule: TowerModule = {
  slots: {
    tripActions: TripCorrectionMenu,
    tripCorrections: TripCorrections,
    deliveryActions: StopCorrectionButtons,
  },
};
