import { IoKeyOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { erpText } from './erp.locales';

export const towerModule: TowerModule = {
  routes: [
    { path: 'erp-keys', lazy: lazyPage(() => import('./screens/keys/keys.screen'), 'KeysScreen') },
  ],
  nav: [
    {
      to: '/erp-keys',
      icon: IoKeyOutline,
      text: erpText,
      label: 'title',
      section: 'company',
      order: 92,
      isForAdmins: true,
    },
  ],
};
