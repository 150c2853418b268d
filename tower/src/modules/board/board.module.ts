import { IoPulseOutline } from 'react-icons/io5';
import { prefetch } from '../../core/repository';
import type { TowerModule } from '../../shared/module.interface';
import { boardText } from './board.locales';
import { boardRepository } from './board.repository';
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
  prefetchBoard: () => {
    prefetch(boardRepository.trips, { query: {} });
    prefetch(boardRepository.vehicles, {});
    prefetch(boardRepository.figures, {});
  },
};
