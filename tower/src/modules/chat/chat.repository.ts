import { getBoardFigures } from '@haulnote/contract/board/board.route';
import {
  countUnreadMessages,
  getConversation,
  listConversations,
  markConversationRead,
  sendBroadcast,
  sendTowerMessage,
} from '@haulnote/contract/chat/inbox.route';
import type { ReplyOf } from '@haulnote/contract/core/route';
import { defineRead, defineWrite } from '../../core/repository';

export type ConversationPage = ReplyOf<typeof getConversation>;

export const chatRepository = {
  inbox: defineRead(listConversations, ['conversations', 'accounts']),
  unreadCount: defineRead(countUnreadMessages, ['conversations']),
  conversation: defineRead(getConversation, ({ params }) => [
    `conversation:${params.id}`,
    'accounts',
  ]),
  reply: defineWrite(sendTowerMessage),
  broadcast: defineWrite(sendBroadcast),
  fleet: defineRead(getBoardFigures, ['trips', 'vehicles', 'accounts', 'company']),
  markRead: defineWrite(markConversationRead),
};
