import type { TowerModule } from '../../shared/module.interface';
import { LoadBanner } from './components/load-banner.component';
import { ReleaseListsButton, TripListButton } from './components/list-buttons.component';

export const towerModule: TowerModule = {
  slots: {
    tripActions: TripListButton,
    tripWarnings: LoadBanner,
    releaseActions: ReleaseListsButton,
  },
};
