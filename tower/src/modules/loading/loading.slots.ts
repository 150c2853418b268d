import type { Fillings } from '../../shared/module.interface';
import { LoadBanner } from './components/load-banner.component';
import { ReleaseListsButton, TripListButton } from './components/list-buttons.component';

export const slots: Fillings = {
  tripActions: TripListButton,
  tripWarnings: LoadBanner,
  releaseActions: ReleaseListsButton,
};
