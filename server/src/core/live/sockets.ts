import type { Socket } from 'socket.io';
import type { Actor } from '../access/actors';
import { admits } from '../access/authorize';
import { sessionCookieOf } from '../access/session-cookie';
import { forbidden, parseOrRefuse, unauthorized } from '../http/api-error';
import { isCrossOrigin } from '../http/same-origin';
import { toApiError } from '../http/to-api-error';
import type { Services, SocketEvent } from '../module';
import { ROOMS } from './rooms';
import { openTowerFeed } from './tower-feed';

const identify = async (
  { actors, settings }: Services,
  { auth, headers }: Socket['handshake'],
): Promise<Actor> => {
  const cookie = isCrossOrigin(headers, settings.PUBLIC_URL) ? undefined : sessionCookieOf(headers);
  const token = typeof auth.token === 'string' ? auth.token : cookie;
  const actor = token && (await actors.bySessionToken(token));
  if (!actor || !admits('member', actor)) throw unauthorized();
  return actor;
};

export const acceptSockets = (services: Services, events: readonly SocketEvent[]): void => {
  const { io } = services.live;

  io.use((socket, next) => {
    identify(services, socket.handshake).then(
      actor => {
        socket.data.actor = actor;
        next();
      },
      error => next(new Error(toApiError(error, services.log).code)),
    );
  });

  io.on('connection', socket => {
    const actor: Actor = socket.data.actor;
    const audience = actor.role === 'driver' ? ROOMS.drivers : ROOMS.tower;
    if (actor.role !== 'driver') openTowerFeed(socket);
    socket.join([
      audience(actor.companyId),
      ROOMS.account(actor.id),
      ROOMS.session(actor.sessionId),
    ]);

    for (const event of events) {
      socket.on(event.name, async (sent: unknown) => {
        try {
          if (!admits(event.access, actor)) throw forbidden();
          await event.handler(
            { actor, socket, payload: parseOrRefuse(event.payload, sent) },
            services,
          );
        } catch (error) {
          const refusal = toApiError(error, services.log);
          event.onRefusal?.(socket, sent, refusal);
        }
      });
    }
  });
};
