import { IoKeyOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { erpText } from './erp.locales';
import { KeysScreen } from './screens/keys/keys.screen';

export const towerModule: TowerModule = {
  routes: [{ path: 'erp-keys', Component: KeysScreen }],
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
