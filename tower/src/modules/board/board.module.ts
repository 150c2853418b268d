import { IoPulseOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { boardText } from './board.locales';
import { TripTrack } from './components/trip-track.component';
import { BoardScreen } from './screens/board/board.screen';

export const towerModule: TowerModule = {
  routes: [{ index: true, Component: BoardScreen }],
  nav: [
    {
      to: '/',
      icon: IoPulseOutline,
      text: boardText,
      label: 'title',
      section: 'operations',
      order: 10,
    },
  ],
  slots: { tripTrack: TripTrack },
};
