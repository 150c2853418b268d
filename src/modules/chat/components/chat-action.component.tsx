import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { IconButton } from '../../../shared/ui/icon-button.component';
import { useAppSelector } from '../../../store/store.hook';
import { chatText } from '../chat.locales';
import { selectUnread } from '../store/chat.selector';

export const ChatAction = (): ReactNode => {
  const t = useText(chatText);
  const navigation = useNavigation();
  const count = useAppSelector(state => selectUnread(state).length);
  if (useRoute().name === 'Chat') return null;
  return (
    <IconButton
      icon="chatbubble-outline"
      label={count > 0 ? t('chatUnread', { count }) : t('chat')}
      count={count}
      onPress={() => navigation.navigate('Chat', undefined, { pop: true })}
    />
  );
};
