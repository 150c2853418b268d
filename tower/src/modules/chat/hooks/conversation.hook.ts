import { earlierCursorOf, withEarlier } from '@haulnote/contract/chat/chat.rule';
import type { ChatMessage } from '@haulnote/contract/chat/chat.schema';
import { getConversation, markConversationRead } from '@haulnote/contract/chat/inbox.route';
import type { ReplyOf } from '@haulnote/contract/core/route';
import { useDocumentVisibility } from '@mantine/hooks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { callApi } from '../../../core/api.client';
import { useAction } from '../../../shared/hooks/action.hook';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';

interface Conversation {
  latest: UseQueryResult<ReplyOf<typeof getConversation>>;
  messages: ChatMessage[];
  /** Null at the conversation's start. */
  earlier: { loading: boolean; onClick(): void } | null;
}

export const useConversation = (id: string): Conversation => {
  const latest = useLiveQuery(getConversation, { params: { id }, query: {} }, [
    `conversation:${id}`,
    'accounts',
  ]);
  const { data, dataUpdatedAt } = latest;
  const [pagedIn, setPagedIn] = useState<ChatMessage[]>([]);
  const messages = withEarlier(pagedIn, data?.messages ?? []);
  const before = earlierCursorOf(messages);
  const paging = useAction(getConversation, {
    onDone: page => setPagedIn([...page.messages, ...messages]),
  });

  // A tab behind another tells no driver "read". A mark that fails is sent again after the next reload.
  const isInView = useDocumentVisibility() === 'visible';
  const seq = data?.messages.at(-1)?.seq ?? 0;
  const isMarkDue = isInView && seq > (data?.towerReadSeq ?? 0);
  useEffect(() => {
    if (isMarkDue)
      callApi(markConversationRead, { params: { id }, body: { seq } }).catch(() => undefined);
  }, [isMarkDue, id, seq, dataUpdatedAt]);

  return {
    latest,
    messages,
    earlier:
      before === null
        ? null
        : {
            loading: paging.isPending,
            onClick: () => paging.mutate({ params: { id }, query: { before } }),
          },
  };
};
