import { journeyListText } from '@haulnote/contract/journey/journey-list.locales';
import { IoTimeOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { JourneysScreen } from './screens/journeys/journeys.screen';

export const towerModule: TowerModule = {
  routes: [{ path: 'journeys', Component: JourneysScreen }],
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
