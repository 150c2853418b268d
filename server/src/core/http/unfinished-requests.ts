import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import type { Timeouts } from '../timeouts';

// Bytes that lie unread mean that the server is the slow one.
const awaitsCaller = (request: IncomingMessage): boolean =>
  !request.complete && request.readableLength === 0;

/** Cuts a request that has stopped arriving. Once it is whole, its answer may take any time. */
export const cutSilentCallers = ({ server, log }: FastifyInstance, timeouts: Timeouts): void => {
  server.requestTimeout = timeouts.wholeRequestMs;
  server.setTimeout(timeouts.callerSilenceMs);
  // Node ends a connection that times out, unless a listener such as this one decides.
  server.on('request', (request, response) =>
    response.on('timeout', () => {
      if (!awaitsCaller(request)) return request.socket.setTimeout(timeouts.callerSilenceMs);
      log.info({ method: request.method }, 'caller went silent');
      return request.socket.destroy();
    }),
  );
};

/**
 * Reads to its end a body that was answered early. Most clients read no answer until they have sent
 * everything, and the connection's next request waits behind the rest.
 */
export const discardUnreadBodies = (app: FastifyInstance): void => {
  app.addHook('onSend', ({ raw: body }, reply, _, send) => {
    if (body.complete) return send();
    body.unpipe().resume();
    // Closing under a caller who is still sending would lose the answer.
    reply.removeHeader('connection');
    if (reply.raw.shouldKeepAlive) send();
    else finished(body, () => send());
  });
};
