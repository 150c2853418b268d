import { setTimeout as sleep } from 'node:timers/promises';
import multipart from '@fastify/multipart';
import { LIMITS } from '@haulnote/contract/core/limits';
import Fastify from 'fastify';
import * as v from 'valibot';
import { ApiError, parseOrRefuse, unauthorized } from '../../server/src/core/http/api-error';
import { checkVersions } from '../../server/src/modules/auth/version-check.service';
import { attachMemoryChat } from './memory-chat';
import { createMemoryState } from './memory-state';
import { sessionRoutes } from './session-routes';
import { tripRoutes } from './trip-routes';

const CODES = { 401: 'unauthorized', 409: 'conflict', 500: 'server_error' };

interface Fault {
  status?: keyof typeof CODES;
  code?: string;
  delayMs?: number;
  hangs?: boolean;
  /** Commits, then cuts the connection. */
  dropReply?: boolean;
  times?: number;
}

/** The driver API with no database, which misbehaves on request. */
export const startMemoryServer = async () => {
  const state = createMemoryState();
  const faults = new Map<string, Fault[]>();
  const driverOf = token =>
    state.sessions.find(session => session.token === token && !session.isExpired)?.driver;
  const app = Fastify({ forceCloseConnections: true });
  await app.register(multipart, {
    attachFieldsToBody: true,
    limits: { fileSize: LIMITS.fileBytes },
  });
  await checkVersions(app);
  app.setErrorHandler(({ status = 500, body, stack }, _, reply) =>
    reply.status(status).send(body ?? stack),
  );
  const chat = attachMemoryChat(app.server, state, driverOf);

  for (const { route, handler } of [...sessionRoutes(state), ...tripRoutes(state), chat.history]) {
    const answer = async (request, reply) => {
      const {
        status,
        code = CODES[status],
        delayMs,
        hangs,
        dropReply,
      } = faults.get(`${route.method} ${route.path}`)?.shift() ?? {};
      if (delayMs) await sleep(delayMs);
      if (hangs) await new Promise(() => {});
      if (status) throw Object.assign(new ApiError('server_error'), { status, code });
      const actor = driverOf(request.headers.authorization?.split(' ')[1]);
      if (route.access !== 'public' && !actor) throw unauthorized();
      const [params, query, body] = ['params', 'query', 'body'].map(
        part => route[part] && parseOrRefuse(route[part], request[part]),
      );
      const result = await handler({ actor, params, query, body, request });
      if (dropReply) reply.raw.destroy();
      return route.reply ? v.parse(route.reply, result) : result;
    };
    app.route({
      method: route.method,
      url: route.path,
      config: { contract: route },
      handler: answer,
    });
  }

  return {
    ...state,
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    replyAsTower: chat.replyAsTower,
    /** Spoils the next requests to a route, named as in `POST /trips/:id/start`. */
    spoil: (route: string, fault: Fault) => faults.set(route, Array(fault.times ?? 1).fill(fault)),
    expireTokens: () =>
      state.sessions.forEach(session => Object.assign(session, { isExpired: true })),
    stop: async () => {
      chat.io.engine.close();
      await app.close();
    },
  };
};
