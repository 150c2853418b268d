import {
  CHAT_EVENTS,
  type AuthorRole,
  type ChatMessage,
  NewChatMessage,
} from '@haulnote/contract/chat/chat.schema';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/actors';
import { sideBySide } from '../../core/database/batches';
import { NOW } from '../../core/database/database';
import { invalid } from '../../core/http/api-error';
import { ROOMS } from '../../core/live/rooms';
import type { Services } from '../../core/module';
import { transact, type Transaction } from '../../core/transaction';
import { writeOnce } from '../../shared/write-once.service';
import { checkOwnMedia } from '../media';
import { MESSAGE_COLUMNS, READ_MARK_COLUMNS } from './chat.columns';

const sideOf = ({ role }: Actor): AuthorRole => (role === 'driver' ? 'driver' : 'tower');

/** An upload goes to one driver: sharing it again would take it from the first. */
const shareImage = async (
  { db }: Transaction,
  mediaKey: string,
  driverId: string,
): Promise<void> => {
  await db
    .updateTable('media')
    .set({ sharedWith: driverId })
    .where('id', '=', mediaKey)
    .where('mime', 'like', 'image/%')
    .where(eb => eb('sharedWith', 'is', null).or('sharedWith', '=', driverId))
    .returning('id')
    .executeTakeFirstOrThrow(() => invalid({ mediaKey: 'invalid' }));
};

const appendMessage = async (
  tx: Transaction,
  driverId: string,
  { id, body, mediaKey, sentAt }: NewChatMessage,
): Promise<ChatMessage> => {
  const { db, actor, companyId } = tx;
  const authorRole = sideOf(actor);
  await checkOwnMedia(tx, { mediaKey });
  if (mediaKey && authorRole === 'tower') await shareImage(tx, mediaKey, driverId);

  // The row stays locked until the commit, so no reader sees a number before all lower ones.
  const unreadCount = authorRole === 'driver' ? 1 : 0;
  const counting = db
    .insertInto('conversations')
    .values({ id: driverId, companyId, lastSeq: 1, lastReceivedAt: NOW, unreadCount })
    .onConflict(existing =>
      existing.column('id').doUpdateSet(eb => ({
        lastSeq: eb('conversations.lastSeq', '+', 1),
        lastReceivedAt: NOW,
        unreadCount: eb('conversations.unreadCount', '+', unreadCount),
      })),
    )
    .executeTakeFirstOrThrow();
  const inserting = db
    .insertInto('chatMessages')
    .values({
      id,
      companyId,
      conversationId: driverId,
      seq: db.selectFrom('conversations').select('lastSeq').where('id', '=', driverId),
      authorRole,
      authorId: actor.id,
      authorName: actor.name,
      body,
      mediaKey,
      sentAt: sql`least(${sentAt ?? null}::timestamptz, now())`,
    })
    .returning(MESSAGE_COLUMNS)
    .executeTakeFirstOrThrow();
  const [, message] = await sideBySide(counting, inserting);
  const { seq } = message;
  tx.record({ type: 'conversation.message_sent', subjectId: driverId, after: { seq } });
  return message;
};

/** Stores a message once, and hands it to the driver's phones, less the one that it came from. */
export const postMessage = (
  services: Services,
  actor: Actor,
  { driverId, fromSocket = [] }: { driverId: string; fromSocket?: string | string[] },
  sent: NewChatMessage,
): Promise<ChatMessage> => {
  const route = { path: CHAT_EVENTS.send, body: NewChatMessage };
  const write = { id: sent.id, route, targetId: driverId, body: sent };
  return writeOnce(services, actor, write, async tx => {
    const message = await appendMessage(tx, driverId, sent);
    tx.afterCommit(live =>
      live.emit(ROOMS.account(driverId), CHAT_EVENTS.message, message, fromSocket),
    );
    return { reply: message };
  });
};

/** Moves the reader's side's mark, only ever forward and never past the last message. */
export const markRead = (
  services: Services,
  reader: Actor,
  driverId: string,
  upTo: number,
): Promise<void> =>
  transact(services, reader, async ({ db, companyId, record, afterCommit }) => {
    const side = sideOf(reader);
    const mark = `${side}ReadSeq` as const;
    const before = await db
      .selectFrom('conversations')
      .selectAll()
      .where('id', '=', driverId)
      .where('companyId', '=', companyId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const seq = Math.min(upTo, before?.lastSeq ?? 0);
    if (!before || seq <= before[mark]) return;

    const { numUpdatedRows } = await db
      .updateTable('chatMessages')
      .set({ readAt: NOW })
      .where('conversationId', '=', driverId)
      .where(eb => eb.between('seq', before[mark] + 1, seq))
      .where('authorRole', '<>', side)
      .executeTakeFirstOrThrow();
    const unreadCount = before.unreadCount - (side === 'tower' ? Number(numUpdatedRows) : 0);
    const marks = await db
      .updateTable('conversations')
      .set({ [mark]: seq, unreadCount })
      .where('id', '=', driverId)
      .returning(READ_MARK_COLUMNS)
      .executeTakeFirstOrThrow();
    record({ type: `conversation.read_by_${side}`, subjectId: driverId, after: { seq } });
    afterCommit(live => live.emit(ROOMS.account(driverId), CHAT_EVENTS.read, marks));
  });
