import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Live } from '../live/live';

const IDLE_CHECK_MS = 50;

/** Makes closing wait up to `graceMs` for the requests under way, and for nothing else. */
export const drainOnClose = (app: FastifyInstance, { io }: Live, graceMs: number): void => {
  const webSockets = new Set<Socket>();
  app.server.on('upgrade', (_, socket: Socket) =>
    webSockets.add(socket.once('close', () => webSockets.delete(socket))),
  );

  app.addHook('preClose', async () => {
    io.engine.close();
    // A phone that has lost its signal never answers the goodbye.
    webSockets.forEach(socket => socket.destroySoon());
    // A proxy keeps its connection open after the last answer.
    const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
    const cutOff = setTimeout(() => app.server.closeAllConnections(), graceMs).unref();
    app.server.once('close', () => {
      clearInterval(idleCheck);
      clearTimeout(cutOff);
    });
  });
};
