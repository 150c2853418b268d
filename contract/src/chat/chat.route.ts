import { defineRoute } from '../core/route';
import { ChatHistory, HistoryRange } from './chat.schema';

export const listChatMessages = defineRoute({
  method: 'GET',
  path: '/chat/messages',
  summary: 'A page of the driver’s conversation with the Control Tower',
  access: 'driver',
  query: HistoryRange,
  reply: ChatHistory,
});
