import type { TowerModule } from '../../shared/module.interface';
import { ImportButton } from './components/import-button.component';
import { PinOffer } from './components/pin-offer.component';
import { ImportScreen } from './screens/import/import.screen';

export const towerModule: TowerModule = {
  routes: [{ path: 'trips/import', Component: ImportScreen }],
  slots: { tripListActions: ImportButton, deliveryActions: PinOffer },
};
