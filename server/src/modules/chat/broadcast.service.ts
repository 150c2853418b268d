import { CHAT_EVENTS, type ChatMessage } from '@haulnote/contract/chat/chat.schema';
import { sendBroadcast, type NewBroadcast } from '@haulnote/contract/chat/inbox.route';
import type { ReplyOf } from '@haulnote/contract/core/route';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/actors';
import { ROOMS } from '../../core/live/rooms';
import type { Services } from '../../core/module';
import type { Transaction } from '../../core/transaction';
import { writeOnce } from '../../shared/write-once.service';
import { MESSAGE_COLUMNS } from './chat.columns';

// Conversations are locked in the order of their ids, so that two broadcasts cannot deadlock.
const appendForDriversOnRoad = async (
  { db, actor, companyId }: Transaction,
  body: string,
): Promise<ChatMessage[]> => {
  const { rows } = await sql<ChatMessage>`
    with numbered as (
      insert into conversations (id, company_id, last_seq, last_received_at, unread_count)
      select driver_id, company_id, 1, now(), 0 from trips
      where company_id = ${companyId} and status = 'in_progress' order by driver_id
      on conflict (id) do update set last_seq = conversations.last_seq + 1, last_received_at = now()
      returning id, company_id, last_seq
    )
    insert into chat_messages (id, company_id, conversation_id, seq, author_role, author_id, author_name, body, sent_at)
    select gen_random_uuid(), company_id, id, last_seq, 'tower', ${actor.id}, ${actor.name}, ${body}, now()
    from numbered
    returning ${sql.join(MESSAGE_COLUMNS.map(sql.ref))}`.execute(db);
  return rows;
};

/** Writes to all the drivers on the road or to none, each in their own conversation. */
export const postBroadcast = (
  services: Services,
  actor: Actor,
  sent: NewBroadcast,
): Promise<ReplyOf<typeof sendBroadcast>> =>
  writeOnce(services, actor, { id: sent.id, route: sendBroadcast, body: sent }, async tx => {
    const messages = await appendForDriversOnRoad(tx, sent.body);
    for (const message of messages) {
      const { conversationId: driverId, seq } = message;
      tx.record({ type: 'conversation.message_sent', subjectId: driverId, after: { seq } });
      tx.afterCommit(live => live.emit(ROOMS.account(driverId), CHAT_EVENTS.message, message));
    }
    return { reply: { driverCount: messages.length } };
  });
