import { listChatMessages } from '@haulnote/contract/chat/chat.route';
import type { ChatMessage } from '@haulnote/contract/chat/chat.schema';
import type { Api } from '../../../core/api.client';
import { lastInSequence, type ChatState, type FetchedHistory } from '../store/chat.slice';

/** What came after the messages on the phone or, if that is over a page, the newest page in their place. */
export const fetchMissed = async (
  api: Api,
  { messages: held, isFetched }: ChatState,
): Promise<FetchedHistory> => {
  const last = isFetched && lastInSequence(held);
  let isRenumbered = false;
  if (last) {
    // One message of overlap shows that the server's numbers still mean what the phone's do.
    const page = await api.call(listChatMessages, { query: { since: String(last.seq - 1) } });
    const [overlap, ...messages] = page.messages;
    isRenumbered = overlap?.id !== last.id;
    if (!isRenumbered && !page.hasMore) return { ...page, messages, outdatedIds: [], isRenumbered };
  }
  const newest = await api.call(listChatMessages, { query: {} });
  return { ...newest, outdatedIds: held.map(({ id }) => id), isRenumbered };
};

export const fetchEarlier = async (api: Api, before: string): Promise<ChatMessage[]> =>
  (await api.call(listChatMessages, { query: { before } })).messages;
