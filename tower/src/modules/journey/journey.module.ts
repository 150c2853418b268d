import { journeyListText } from '@haulnote/presentation/journey/journey-list.locales';
import { IoTimeOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'journeys',
      lazy: lazyPage(() => import('./screens/journeys/journeys.screen'), 'JourneysScreen'),
    },
  ],
  nav: [
    {
      to: '/journeys',
      icon: IoTimeOutline,
      text: journeyListText,
      label: 'title',
      section: 'operations',
      order: 60,
    },
  ],
};
