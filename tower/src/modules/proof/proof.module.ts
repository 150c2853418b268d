import type { TowerModule } from '../../shared/module.interface';
import { DeliveryProofButton, TripProofButton } from './components/proof-buttons.component';

export const towerModule: TowerModule = {
  slots: { tripActions: TripProofButton, deliveryActions: DeliveryProofButton },
};
