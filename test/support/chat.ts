import { randomUUID } from 'node:crypto';
import { CHAT_EVENTS } from '@haulnote/contract/chat/chat.schema';
import { sendTowerMessage } from '@haulnote/contract/chat/inbox.route';

/** Sends over a driver's socket, and gives the acknowledgement. */
export const sendChat = (socket, fields = {}) => {
  const message = { id: randomUUID(), body: 'Arrived at dock', ...fields };
  return new Promise(resolve => {
    const onAck = ack => {
      if (ack.id !== message.id) return;
      socket.off(CHAT_EVENTS.ack, onAck);
      resolve(ack);
    };
    socket.on(CHAT_EVENTS.ack, onAck).emit(CHAT_EVENTS.send, message);
  });
};

export const replyTo = (staff, { id }, body: string, fields = {}) =>
  staff.call(sendTowerMessage, { params: { id }, body: { id: randomUUID(), body, ...fields } });

/** Gives drivers a conversation of messages "Old 1" to "Old <count>", the odd ones theirs, all read. */
export const insertOldMessages = ({ pool }, driverIds: string[], count: number) =>
  pool.query(
    `with begun as (
      insert into conversations
      select id, company_id, $2::int, now() - random() * interval '1 day', $2::int, $2::int, 0
      from accounts where id = any($1) returning id, company_id
    )
    insert into chat_messages (id, company_id, conversation_id, seq, author_role, author_id, author_name, body, sent_at)
    select gen_random_uuid(), company_id, id, seq, (array['tower', 'driver'])[seq % 2 + 1], id, 'Rui Teles',
      'Old ' || seq, now() - interval '1 day'
    from begun, generate_series(1, $2::int) seq`,
    [driverIds, count],
  );
