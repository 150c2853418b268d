import { IoGitBranchOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { WaitingCount } from './components/waiting-count.component';
import { estimateText } from './estimate.locales';

export const towerModule: TowerModule = {
  routes: [
    { path: 'plan', lazy: lazyPage(() => import('./screens/plan/plan.screen'), 'PlanScreen') },
  ],
  nav: [
    {
      to: '/plan',
      icon: IoGitBranchOutline,
      text: estimateText,
      label: 'toPlan',
      section: 'operations',
      order: 15,
      Badge: WaitingCount,
    },
  ],
};
