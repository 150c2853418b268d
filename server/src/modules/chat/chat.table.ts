import type { ChatMessage } from '@haulnote/contract/chat/chat.schema';
import type { Generated } from 'kysely';
import type { OfCompany } from '../../core/database/tables';

interface ConversationsTable extends OfCompany {
  id: string;
  lastSeq: number;
  lastReceivedAt: string;
  driverReadSeq: Generated<number>;
  towerReadSeq: Generated<number>;
  unreadCount: number;
}

interface ChatMessagesTable extends OfCompany, ChatMessage {
  authorId: string;
  receivedAt: Generated<string>;
}

declare module '../../core/database/tables' {
  interface Tables {
    conversations: ConversationsTable;
    chatMessages: ChatMessagesTable;
  }
}

export const MESSAGE_COLUMNS = [
  'id',
  'conversationId',
  'seq',
  'authorRole',
  'authorName',
  'body',
  'mediaKey',
  'sentAt',
  'readAt',
] as const;

export const READ_MARK_COLUMNS = ['driverReadSeq', 'towerReadSeq'] as const;
