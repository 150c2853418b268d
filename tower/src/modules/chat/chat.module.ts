import { IoChatbubblesOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { chatText } from './chat.locales';
import { UnreadTotal } from './components/unread-count.component';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'chat/:driverId?',
      lazy: lazyPage(() => import('./screens/chat/chat.screen'), 'ChatScreen'),
    },
  ],
  nav: [
    {
      to: '/chat',
      icon: IoChatbubblesOutline,
      text: chatText,
      label: 'title',
      section: 'operations',
      order: 40,
      Badge: UnreadTotal,
    },
  ],
};
