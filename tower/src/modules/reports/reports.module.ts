import { IoStatsChartOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { reportsNavText } from './nav.locales';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'reports',
      lazy: lazyPage(() => import('./screens/reports/reports.screen'), 'ReportsScreen'),
    },
  ],
  nav: [
    {
      to: '/reports',
      icon: IoStatsChartOutline,
      text: reportsNavText,
      label: 'title',
      section: 'operations',
      order: 70,
    },
  ],
};
