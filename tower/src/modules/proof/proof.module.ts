import type { TowerModule } from '../../shared/module.interface';
import { DeliveryProofLink, TripProofLink } from './components/proof-links.component';

export const towerModule: TowerModule = {
  slots: { tripActions: TripProofLink, deliveryActions: DeliveryProofLink },
};
