import type { Fillings } from '../../shared/module.interface';
import { DeliveryProofButton, TripProofButton } from './components/proof-buttons.component';

export const slots: Fillings = {
  tripActions: TripProofButton,
  deliveryActions: DeliveryProofButton,
};
