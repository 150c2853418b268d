import { IoReaderOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { auditText } from './audit.locales';
import { AuditScreen } from './screens/audit/audit.screen';

export const towerModule: TowerModule = {
  routes: [{ path: 'audit', Component: AuditScreen }],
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
