import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import { pageEntries, pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Done, Id, IdParams, NullableString, requiredText, text } from '../core/value.schema';
import { ChatHistory, ChatMessage, HistoryRange, NewChatMessage, ReadUpTo } from './chat.schema';

const correspondentEntries = {
  /** The driver's id. */
  id: v.string(),
  name: v.string(),
  plate: NullableString,
};

export const InboxRow = v.object({
  ...correspondentEntries,
  unreadCount: v.number(),
  /** With only the start of a long body. */
  lastMessage: v.nullable(v.pick(ChatMessage, ['authorRole', 'body', 'sentAt'])),
});
export type InboxRow = v.InferOutput<typeof InboxRow>;

/** Conversations come newest first. A search lists drivers by name, written to or not. */
export const InboxFilter = v.object({
  show: v.optional(v.literal('unread')),
  q: v.optional(text()),
  ...pageEntries,
});
export type InboxFilter = v.InferOutput<typeof InboxFilter>;

export const Correspondent = v.object({
  ...correspondentEntries,
  active: v.boolean(),
  runningTrip: v.nullable(v.object({ id: v.string(), code: v.string() })),
});
export type Correspondent = v.InferOutput<typeof Correspondent>;

export const listConversations = defineRoute({
  method: 'GET',
  path: '/tower/api/conversations',
  summary: 'The chat inbox',
  access: 'operator',
  query: InboxFilter,
  reply: pageOf(InboxRow),
});

export const countUnreadMessages = defineRoute({
  method: 'GET',
  path: '/tower/api/unread-messages',
  summary: 'How many of the drivers’ messages no operator has read',
  access: 'operator',
  reply: v.object({ count: v.number() }),
});

export const getConversation = defineRoute({
  method: 'GET',
  path: '/tower/api/conversations/:id',
  summary: 'A driver, and a page of the conversation with them',
  access: 'operator',
  params: IdParams,
  query: HistoryRange,
  reply: v.object({ ...ChatHistory.entries, driver: Correspondent }),
});

export const sendTowerMessage = defineRoute({
  method: 'POST',
  path: '/tower/api/conversations/:id/messages',
  summary: 'Write to a driver',
  access: 'operator',
  params: IdParams,
  body: NewChatMessage,
  reply: ChatMessage,
});

export const NewBroadcast = v.object({ id: Id, body: requiredText(LIMITS.freeText) });
export type NewBroadcast = v.InferOutput<typeof NewBroadcast>;

export const sendBroadcast = defineRoute({
  method: 'POST',
  path: '/tower/api/broadcasts',
  summary: 'Write to every driver whose trip is in progress; a repeat writes to nobody',
  access: 'operator',
  body: NewBroadcast,
  reply: v.object({ driverCount: v.number() }),
});

export const markConversationRead = defineRoute({
  method: 'POST',
  path: '/tower/api/conversations/:id/read',
  summary: 'Mark a driver’s messages read, up to a sequence number',
  access: 'operator',
  params: IdParams,
  body: ReadUpTo,
  reply: Done,
});
