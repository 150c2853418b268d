import { listChatMessages } from '@haulnote/contract/chat/chat.route';
import {
  CHAT_EVENTS,
  NewChatMessage,
  ReadUpTo,
  type ChatAck,
} from '@haulnote/contract/chat/chat.schema';
import {
  countUnreadMessages,
  getConversation,
  listConversations,
  markConversationRead,
  sendBroadcast,
  sendTowerMessage,
} from '@haulnote/contract/chat/inbox.route';
import { DONE, text } from '@haulnote/contract/core/value.schema';
import * as v from 'valibot';
import { handle, type ServerModule, type SocketEvent } from '../../core/module';
import { postBroadcast } from './broadcast.service';
import { loadHistory } from './history.query';
import { countUnread, loadCorrespondent, loadInbox } from './inbox.query';
import { markRead, postMessage } from './message.service';

const Identified = v.object({ id: text() });

const sendEvent: SocketEvent<typeof NewChatMessage> = {
  name: CHAT_EVENTS.send,
  access: 'driver',
  payload: NewChatMessage,
  handler: async ({ actor, socket, payload }, services) => {
    const route = { driverId: actor.id, fromSocket: socket.id };
    const message = await postMessage(services, actor, route, payload);
    socket.emit(CHAT_EVENTS.ack, { id: message.id, message } satisfies ChatAck);
  },
  onRefusal: (socket, sent, { status, body }) => {
    const id = v.is(Identified, sent) ? sent.id : '';
    socket.emit(CHAT_EVENTS.ack, { id, error: { ...body, status } } satisfies ChatAck);
  },
};

const readEvent: SocketEvent<typeof ReadUpTo> = {
  name: CHAT_EVENTS.read,
  access: 'driver',
  payload: ReadUpTo,
  handler: ({ actor, payload }, services) => markRead(services, actor, actor.id, payload.seq),
};

export const chatModule: ServerModule = {
  socketEvents: [sendEvent, readEvent],
  endpoints: [
    handle(listChatMessages, ({ actor, query }, { db }) =>
      loadHistory(db, actor.companyId, actor.id, query),
    ),

    handle(listConversations, ({ actor, query }, { db }) => loadInbox(db, actor.companyId, query)),
    handle(countUnreadMessages, ({ actor }, { db }) => countUnread(db, actor.companyId)),
    handle(getConversation, async ({ actor, params, query }, { db }) => ({
      driver: await loadCorrespondent(db, actor.companyId, params.id),
      ...(await loadHistory(db, actor.companyId, params.id, query)),
    })),
    handle(sendTowerMessage, async ({ actor, params, body }, services) => {
      const driver = await loadCorrespondent(services.db, actor.companyId, params.id);
      return postMessage(services, actor, { driverId: driver.id }, body);
    }),
    handle(sendBroadcast, ({ actor, body }, services) => postBroadcast(services, actor, body)),
    handle(markConversationRead, async ({ actor, params, body }, services) => {
      const driver = await loadCorrespondent(services.db, actor.companyId, params.id);
      await markRead(services, actor, driver.id, body.seq);
      return DONE;
    }),
  ],
};
