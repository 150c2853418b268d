import { earlierCursorOf, withEarlier } from '@haulnote/contract/chat/chat.rule';
import type { ChatMessage } from '@haulnote/contract/chat/chat.schema';
import { useDocumentVisibility } from '@mantine/hooks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useReducer, useState } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useRequest } from '../../../shared/hooks/request.hook';
import { chatRepository, type ConversationPage } from '../chat.repository';

interface Conversation {
  latest: UseQueryResult<ConversationPage>;
  messages: ChatMessage[];
  /** Null at the conversation's start. */
  earlier: { loading: boolean; onClick(): void } | null;
  /** Says that this message has come into view. */
  markSeen(seq: number): void;
}

export const useConversation = (id: string): Conversation => {
  const latest = useLiveQuery(chatRepository.conversation, { params: { id }, query: {} });
  const { data, dataUpdatedAt } = latest;
  const [pagedIn, setPagedIn] = useState<ChatMessage[]>([]);
  const messages = withEarlier(pagedIn, data?.messages ?? []);
  const before = earlierCursorOf(messages);
  const paging = useRequest(chatRepository.conversation, {
    onDone: page => setPagedIn([...page.messages, ...messages]),
  });

  // A tab behind another tells no driver "read". A mark that fails is sent again after the next reload.
  const isInView = useDocumentVisibility() === 'visible';
  const [seq, markSeen] = useReducer((seen: number, shown: number) => Math.max(seen, shown), 0);
  const isMarkDue = isInView && seq > (data?.towerReadSeq ?? 0);
  useEffect(() => {
    if (isMarkDue)
      chatRepository.markRead.send({ params: { id }, body: { seq } }).catch(() => undefined);
  }, [isMarkDue, id, seq, dataUpdatedAt]);

  return {
    latest,
    messages,
    markSeen,
    earlier:
      before === null
        ? null
        : {
            loading: paging.isPending,
            onClick: () => paging.mutate({ params: { id }, query: { before } }),
          },
  };
};
