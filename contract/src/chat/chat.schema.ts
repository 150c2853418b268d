import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import type { ApiErrorBody } from '../core/problem';
import { Id, Instant, NullableString, orNull, text } from '../core/value.schema';
import { StorageKey } from '../media/media.route';

export const CHAT_EVENTS = {
  /** From a driver, with a `NewChatMessage`. */
  send: 'chat:send',
  /** To the socket that sent, with a `ChatAck`. */
  ack: 'chat:ack',
  /** To a driver, with a `ChatMessage` from the Tower or from another phone of theirs. */
  message: 'chat:message',
  /** From a driver, with a `ReadUpTo`; to a driver, with both sides' `ReadMarks`. */
  read: 'chat:read',
} as const;

export const CHAT_PAGE_SIZE = 100;

const AUTHOR_ROLES = ['driver', 'tower'] as const;
export type AuthorRole = (typeof AUTHOR_ROLES)[number];

export const NewChatMessage = v.pipe(
  v.object({
    id: Id,
    body: v.optional(text(LIMITS.freeText), ''),
    mediaKey: orNull(StorageKey),
    sentAt: v.optional(Instant),
  }),
  v.forward(
    v.check(({ body, mediaKey }) => body !== '' || mediaKey !== null, 'required'),
    ['body'],
  ),
);
export type NewChatMessage = v.InferOutput<typeof NewChatMessage>;

export const ChatMessage = v.object({
  id: v.string(),
  /** A driver has one conversation, which goes by their id. */
  conversationId: v.string(),
  /** Counts the conversation's messages from 1, without gaps, in the order that they committed. */
  seq: v.number(),
  authorRole: v.picklist(AUTHOR_ROLES),
  authorName: v.string(),
  body: v.string(),
  mediaKey: NullableString,
  sentAt: v.string(),
  readAt: NullableString,
});
export type ChatMessage = v.InferOutput<typeof ChatMessage>;

/** The answer to `chat:send`, sent after the commit. It holds either the stored message or an error. */
export interface ChatAck {
  id: string;
  message?: ChatMessage;
  error?: ApiErrorBody & { status: number };
}

const Seq = v.pipe(v.number(), v.integer('not_whole'), v.minValue(0), v.maxValue(2 ** 31 - 1));

export const ReadUpTo = v.object({ seq: Seq });

/** The last message that each side has read. */
export const ReadMarks = v.object({ driverReadSeq: v.number(), towerReadSeq: v.number() });
export type ReadMarks = v.InferOutput<typeof ReadMarks>;

export const NOTHING_READ: ReadMarks = { driverReadSeq: 0, towerReadSeq: 0 };

const TypedSeq = v.optional(v.pipe(v.string(), v.transform(Number), Seq));

/** `since` reads forward. Without it the page is the newest one, or the newest `before` a message. */
export const HistoryRange = v.object({ since: TypedSeq, before: TypedSeq });
export type HistoryRange = v.InferOutput<typeof HistoryRange>;

export const ChatHistory = v.object({
  ...ReadMarks.entries,
  /** Oldest first. */
  messages: v.array(ChatMessage),
  /** Whether another page lies in the direction that was read. */
  hasMore: v.boolean(),
});
export type ChatHistory = v.InferOutput<typeof ChatHistory>;
