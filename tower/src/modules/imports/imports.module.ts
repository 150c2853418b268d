import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { ImportButton } from './components/import-button.component';
import { PinOffer } from './components/pin-offer.component';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'trips/import',
      lazy: lazyPage(() => import('./screens/import/import.screen'), 'ImportScreen'),
    },
  ],
  slots: { tripListActions: ImportButton, deliveryActions: PinOffer },
};
