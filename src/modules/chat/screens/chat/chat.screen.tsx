import { conversationText, describeDay } from '@haulnote/presentation/chat/chat.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import dayjs from 'dayjs';
import { useRef, type ReactNode } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useApp } from '../../../../shared/app.context';
import { Screen } from '../../../../shared/components/screen.component';
import { useNow } from '../../../../shared/hooks/now.hook';
import { usePermission } from '../../../../shared/hooks/permission.hook';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { layout } from '../../../../shared/theme';
import { Banner } from '../../../../shared/ui/banner.component';
import { Button } from '../../../../shared/ui/button.component';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { SkeletonList } from '../../../../shared/ui/skeleton.component';
import { chatText } from '../../chat.locales';
import { Bubble } from '../../components/bubble.component';
import { Composer } from '../../components/composer.component';
import { styles } from './chat.style';
import { useChatViewModel } from './chat.view-model';

const Notice = ({ isOnline }: { isOnline: boolean }): ReactNode => {
  const t = useText(chatText);
  const { isMissing, remedy } = usePermission('notifications');
  if (isOnline && !isMissing) return null;
  return (
    <View style={styles.notice}>
      {isOnline ? (
        <Banner
          tone="neutral"
          icon="notifications-off-outline"
          text={t('notificationsOff')}
          action={remedy}
        />
      ) : (
        <Banner tone="neutral" icon="cloud-offline-outline" text={t('offline')} />
      )}
    </View>
  );
};

export const ChatScreen = (): ReactNode => {
  const t = useText(chatText);
  const shared = useText(conversationText);
  const term = useText(termText);
  const format = useFormat();
  const now = useNow();
  const list = useRef<FlatList>(null);
  const { KeyboardAvoider } = useApp().device.views;
  const { shownMessages, history, isOnline, earlier, scrolledTo } = useChatViewModel();

  const whileEmpty = {
    loading: <SkeletonList />,
    fetched: (
      <EmptyState icon="chatbubbles-outline" title={shared('empty')} hint={t('emptyHint')} />
    ),
    unreachable: (
      <EmptyState
        icon="cloud-offline-outline"
        tone="unsent"
        title={t('notFetched')}
        hint={t('notFetchedHint')}
      />
    ),
  };

  return (
    <KeyboardAvoider>
      <Screen
        title={t('chat')}
        subtitle={term('controlTower')}
        footer={<Composer onSent={() => list.current?.scrollToOffset({ offset: 0 })} />}
      >
        <Notice isOnline={isOnline} />
        {shownMessages.length === 0 ? (
          <ScrollView contentContainerStyle={layout.page}>{whileEmpty[history]}</ScrollView>
        ) : (
          <FlatList
            ref={list}
            inverted
            role="group"
            aria-label={shared('messages')}
            tabIndex={0}
            data={shownMessages}
            initialNumToRender={12}
            windowSize={7}
            onScroll={({ nativeEvent }) => scrolledTo(nativeEvent.contentOffset.y)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            ListFooterComponent={
              earlier && <Button variant="plain" label={shared('earlier')} {...earlier} />
            }
            renderItem={({ item, index }) => {
              const isSameDay = dayjs(item.sentAt).isSame(
                shownMessages[index + 1]?.sentAt ?? 0,
                'day',
              );
              return (
                <Bubble {...item} day={isSameDay ? null : describeDay(item.sentAt, now, format)} />
              );
            }}
          />
        )}
      </Screen>
    </KeyboardAvoider>
  );
};
