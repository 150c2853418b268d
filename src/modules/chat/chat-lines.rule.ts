import { isRead } from '@haulnote/contract/chat/chat.rule';
import type { ChatMessage, ReadMarks } from '@haulnote/contract/chat/chat.schema';
import type { OutboxItem } from '../../store/outbox/outbox.interface';
import { isFailed, isUnsent, itemsOf } from '../../store/outbox/outbox.rule';

export type Tick = 'queued' | 'delivered' | 'read' | 'failed';

/** A message as the driver sees it. Theirs have a tick, and the Tower's an author. */
export interface ChatLine extends Pick<ChatMessage, 'id' | 'body' | 'mediaKey' | 'sentAt'> {
  tick: Tick | null;
  author: string | null;
}

const storedLine = (message: ChatMessage, marks: ReadMarks): ChatLine => {
  const { id, body, mediaKey, sentAt, authorRole, authorName } = message;
  const content = { id, body, mediaKey, sentAt };
  return authorRole === 'tower'
    ? { ...content, tick: null, author: authorName }
    : { ...content, tick: isRead(message, marks) ? 'read' : 'delivered', author: null };
};

const outboxLine = (item: OutboxItem<'chat_message'>): ChatLine => {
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
export const chatLinesOf = (
  history: ChatMessage[],
  marks: ReadMarks,
  outbox: readonly OutboxItem[],
): ChatLine[] => [
  ...history.map(message => storedLine(message, marks)),
  ...itemsOf(outbox, 'chat_message')
    .filter(item => !history.some(({ id }) => id === item.id))
    .map(outboxLine),
];
