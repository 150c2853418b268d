import { IoReaderOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { auditText } from './audit.locales';

export const towerModule: TowerModule = {
  routes: [
    { path: 'audit', lazy: lazyPage(() => import('./screens/audit/audit.screen'), 'AuditScreen') },
  ],
  nav: [
    {
      to: '/audit',
      icon: IoReaderOutline,
      text: auditText,
      label: 'title',
      section: 'company',
      order: 95,
      isForAdmins: true,
    },
  ],
};
