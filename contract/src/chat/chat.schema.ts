import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import type { ApiErrorBody } from '../core/problem';
import { Id, Instant, orNull, text } from '../core/value.schema';
import { StorageKey } from '../media/media.route';

export const CHAT_EVENTS = {
  send: 'chat:send',
  ack: 'chat:ack',
  message: 'chat:message',
  read: 'chat:read',
} as const;

export const NewChatMessage = v.object({
  id: Id,
  body: v.optional(text(LIMITS.freeText), ''),
  mediaKey: orNull(StorageKey),
  sentAt: v.optional(Instant),
});
export type NewChatMessage = v.InferOutput<typeof NewChatMessage>;

/** The answer to `chat:send`, sent after the commit. `error` is set when it was not stored. */
export interface ChatAck {
  id: string;
  error?: ApiErrorBody & { status: number };
}
