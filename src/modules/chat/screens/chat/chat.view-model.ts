import { earlierCursorOf, withEarlier } from '@haulnote/contract/chat/chat.rule';
import type { ChatMessage } from '@haulnote/contract/chat/chat.schema';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { asFailure } from '../../../../core/failure';
import { useWorkspace } from '../../../../shared/app.context';
import { useSignal } from '../../../../shared/hooks/signal.hook';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { showToast } from '../../../../shared/ui/toast.component';
import { selectOutboxItems } from '../../../../store/outbox/outbox.selector';
import { useAppSelector } from '../../../../store/store.hook';
import { fetchEarlier } from '../../repositories/history.repository';
import { shownMessagesOf, type ShownMessage } from '../../shown-messages.rule';
import { selectUnread } from '../../store/chat.selector';
import { conversationSeen } from '../../store/chat.slice';

// About one line of a message.
const END_IN_SIGHT = 40;

interface ChatViewModel {
  /** Newest first, as an inverted list takes them. */
  shownMessages: ShownMessage[];
  history: 'fetched' | 'loading' | 'unreachable';
  isOnline: boolean;
  /** Null at the conversation's start. */
  earlier: { busy: boolean; onPress(): void } | null;
  /** Takes the distance from the newest message, which stays unread while it is out of sight. */
  scrolledTo(offset: number): void;
}

export const useChatViewModel = (): ChatViewModel => {
  const t = useText(commonText);
  const { api, store, device } = useWorkspace();
  const chat = useAppSelector(state => state.chat);
  const unread = useAppSelector(selectUnread);
  const outbox = useAppSelector(selectOutboxItems);
  const isServerAway = useAppSelector(state => state.status.refreshFailure !== null);
  const [pagedIn, setPagedIn] = useState<ChatMessage[]>([]);
  const [busy, setBusy] = useState(false);
  const isOnline = useSignal(device.online);
  const isForeground = useSignal(device.foreground);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const isInView = useIsFocused() && isForeground && isAtEnd;

  useEffect(() => {
    if (isInView && unread.length > 0) store.dispatch(conversationSeen());
  }, [isInView, unread, store]);

  const messages = useMemo(() => withEarlier(pagedIn, chat.messages), [pagedIn, chat.messages]);
  const cursor = earlierCursorOf(messages);

  const showEarlier = async (before: string): Promise<void> => {
    setBusy(true);
    await fetchEarlier(api, before).then(
      page => setPagedIn([...page, ...messages]),
      error => showToast(t(`failure.${asFailure(error).kind}`), 'failed'),
    );
    setBusy(false);
  };

  const unfetched = isOnline && !isServerAway ? 'loading' : 'unreachable';
  return {
    isOnline,
    scrolledTo: offset => setIsAtEnd(offset < END_IN_SIGHT),
    shownMessages: useMemo(
      () => shownMessagesOf(messages, chat, outbox).reverse(),
      [messages, chat, outbox],
    ),
    history: chat.isFetched ? 'fetched' : unfetched,
    earlier: cursor === null ? null : { busy, onPress: () => showEarlier(cursor) },
  };
};
