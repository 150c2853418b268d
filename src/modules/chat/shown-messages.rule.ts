import { isRead } from '@haulnote/contract/chat/chat.rule';
import type { ChatMessage, ReadMarks } from '@haulnote/contract/chat/chat.schema';
import { isFailed, isUnsent, itemsOf } from '../../store/outbox/item.rule';
import type { OutboxItem } from '../../store/outbox/outbox.interface';

export type Tick = 'queued' | 'delivered' | 'read' | 'failed';

/** A message as the driver sees it. Theirs have a tick, and the Tower's an author. */
export interface ShownMessage extends Pick<ChatMessage, 'id' | 'body' | 'mediaKey' | 'sentAt'> {
  tick: Tick | null;
  author: string | null;
}

const fromHistory = (message: ChatMessage, marks: ReadMarks): ShownMessage => {
  const { id, body, mediaKey, sentAt, authorRole, authorName } = message;
  const content = { id, body, mediaKey, sentAt };
  return authorRole === 'tower'
    ? { ...content, tick: null, author: authorName }
    : { ...content, tick: isRead(message, marks) ? 'read' : 'delivered', author: null };
};

const fromOutbox = (item: OutboxItem<'chat_message'>): ShownMessage => {
  const unfailed = isUnsent(item) ? 'queued' : 'delivered';
  return {
    ...item.payload,
    id: item.id,
    mediaKey: item.file?.id ?? null,
    tick: isFailed(item) ? 'failed' : unfailed,
    author: null,
  };
};

/** The history, then what is only in the outbox. A message that is in both shows once. */
export const shownMessagesOf = (
  history: ChatMessage[],
  marks: ReadMarks,
  outbox: readonly OutboxItem[],
): ShownMessage[] => [
  ...history.map(message => fromHistory(message, marks)),
  ...itemsOf(outbox, 'chat_message')
    .filter(item => !history.some(({ id }) => id === item.id))
    .map(fromOutbox),
];
