import {
  CHAT_PAGE_SIZE,
  NOTHING_READ,
  type ChatHistory,
  type HistoryRange,
} from '@haulnote/contract/chat/chat.schema';
import type { Database } from '../../core/database/database';
import { MESSAGE_COLUMNS, READ_MARK_COLUMNS } from './chat.columns';

/** Messages are numbered without gaps, so a page is a range of numbers. */
export const loadHistory = async (
  db: Database,
  companyId: string,
  driverId: string,
  { since, before = Infinity }: HistoryRange,
): Promise<ChatHistory> => {
  const { lastSeq, ...marks } = (await db
    .selectFrom('conversations')
    .select(['lastSeq', ...READ_MARK_COLUMNS])
    .where('id', '=', driverId)
    .where('companyId', '=', companyId)
    .executeTakeFirst()) ?? { lastSeq: 0, ...NOTHING_READ };

  const oldest = (since ?? 0) + 1;
  const newest = Math.min(lastSeq, before - 1);
  if (oldest > newest) return { ...marks, messages: [], hasMore: false };

  const first = since === undefined ? Math.max(oldest, newest - CHAT_PAGE_SIZE + 1) : oldest;
  const messages = await db
    .selectFrom('chatMessages')
    .select(MESSAGE_COLUMNS)
    .where('conversationId', '=', driverId)
    .where(eb => eb.between('seq', first, Math.min(newest, first + CHAT_PAGE_SIZE - 1)))
    .orderBy('seq')
    .execute();
  return { ...marks, messages, hasMore: newest - oldest >= CHAT_PAGE_SIZE };
};
