import { IoChatbubblesOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { chatText } from './chat.locales';
import { UnreadTotal } from './components/unread-count.component';
import { ChatScreen } from './screens/chat/chat.screen';

export const towerModule: TowerModule = {
  routes: [{ path: 'chat/:driverId?', Component: ChatScreen }],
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
