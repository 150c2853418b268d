import { IoWarningOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { BoardDeviations } from './components/board-deviations.component';
import { OpenCount } from './components/open-count.component';
import { TripDeviations } from './components/trip-deviations.component';
import { deviationsText } from './deviations.locales';
import { DeviationsScreen } from './screens/deviations/deviations.screen';

export const towerModule: TowerModule = {
  routes: [{ path: 'deviations', Component: DeviationsScreen }],
  nav: [
    {
      to: '/deviations',
      icon: IoWarningOutline,
      text: deviationsText,
      label: 'title',
      section: 'operations',
      order: 30,
      Badge: OpenCount,
    },
  ],
  slots: { boardDeviations: BoardDeviations, tripDeviations: TripDeviations },
};
