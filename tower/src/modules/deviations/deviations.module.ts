import { IoWarningOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import { prefetch } from '../../core/repository';
import type { TowerModule } from '../../shared/module.interface';
import { Alarm } from './alarm/alarm.component';
import { BoardDeviations } from './components/board-deviations.component';
import { OpenCount } from './components/open-count.component';
import { deviationsText } from './deviations.locales';
import { deviationsRepository } from './deviations.repository';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'deviations',
      lazy: lazyPage(() => import('./screens/deviations/deviations.screen'), 'DeviationsScreen'),
    },
  ],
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
  slots: { headerAlerts: Alarm, boardDeviations: BoardDeviations },
  prefetchBoard: () => prefetch(deviationsRepository.worst, {}),
};
