import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import { IoCalendarOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'timesheets',
      lazy: lazyPage(() => import('./screens/timesheets/timesheets.screen'), 'TimesheetsScreen'),
    },
    {
      path: 'timesheets/:id',
      lazy: lazyPage(() => import('./screens/timesheet/timesheet.screen'), 'TimesheetScreen'),
    },
  ],
  nav: [
    {
      to: '/timesheets',
      icon: IoCalendarOutline,
      text: timesheetText,
      label: 'many',
      section: 'operations',
      order: 62,
    },
  ],
};
