import { randomUUID } from 'node:crypto';
import { listChatMessages } from '@haulnote/contract/chat/chat.route';
import { CHAT_EVENTS, NewChatMessage } from '@haulnote/contract/chat/chat.schema';
import { Server } from 'socket.io';
import { parseOrRefuse } from '../../server/src/core/http/api-error';
import { handle } from '../../server/src/core/module';
import { now } from '../support/records';
import { once } from './trip-routes';

/** The Socket.IO stand-in: it acknowledges messages, and can reply as the Tower. */
export const attachMemoryChat = (httpServer, state, driverOf) => {
  const io = new Server(httpServer, { serveClient: false });
  const messages = [];
  const readSeqs = new Map();
  const conversationOf = ({ id }) => messages.filter(({ conversationId }) => conversationId === id);
  const append = (driver, fields) => {
    messages.push({
      conversationId: driver.id,
      seq: conversationOf(driver).length + 1,
      mediaKey: null,
      sentAt: now(),
      readAt: null,
      ...fields,
    });
    return messages.at(-1);
  };

  io.use((socket, next) =>
    next(driverOf(socket.handshake.auth.token) ? undefined : new Error('unauthorized')),
  );
  io.on('connection', socket => {
    const driver = driverOf(socket.handshake.auth.token);
    socket.join(driver.id);
    socket.on(CHAT_EVENTS.read, ({ seq }) => readSeqs.set(driver, seq));
    socket.on(CHAT_EVENTS.send, sent => {
      try {
        const fields = {
          ...parseOrRefuse(NewChatMessage, sent),
          authorRole: 'driver',
          authorName: driver.name,
        };
        socket.emit(CHAT_EVENTS.ack, {
          id: sent.id,
          message: once(state, sent.id, [driver.id, fields], () => append(driver, fields)),
        });
      } catch ({ status, body }) {
        socket.emit(CHAT_EVENTS.ack, { id: sent.id, error: { status, ...body } });
      }
    });
  });

  return {
    io,
    history: handle(listChatMessages, ({ actor, query: { since = 0, before = Infinity } }) => ({
      messages: conversationOf(actor).filter(({ seq }) => seq > since && seq < before),
      hasMore: false,
      driverReadSeq: readSeqs.get(actor) ?? 0,
      towerReadSeq: 0,
    })),
    replyAsTower: (driver, body) =>
      io.to(driver.id).emit(
        CHAT_EVENTS.message,
        append(driver, {
          id: randomUUID(),
          body,
          authorRole: 'tower',
          authorName: 'Olívia Ramos',
        }),
      ),
  };
};
