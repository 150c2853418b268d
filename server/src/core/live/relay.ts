import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import type { Server } from 'socket.io';
import { throttleTopics } from './topic-throttle';

const RELAYED = 'relayed';

export type Emit = (
  rooms: string | string[],
  event: string,
  payload?: unknown,
  except?: string | string[],
) => void;

type Emitted = Parameters<Emit>;

/** Passes on together all that is emitted in one go, as after a commit. */
export const emitInBatches = (send: (batch: Emitted[]) => void): Emit => {
  const unsent: Emitted[] = [];
  return (...emitted) => {
    if (unsent.push(emitted) === 1) queueMicrotask(() => send(unsent.splice(0)));
  };
};

/**
 * This process's sockets hear at once. The other processes get all that one commit says as one
 * message, where the adapter alone would ask PostgreSQL once for each event, and wait for it.
 */
export const createRelay = (io: Server): Emit => {
  const announce = throttleTopics((room, topics) =>
    io.local.to(room).emit(LIVE_EVENTS.changed, topics),
  );
  const emitHere = ([rooms, event, payload, except = []]: Emitted): void => {
    if (event !== LIVE_EVENTS.changed) io.local.to(rooms).except(except).emit(event, payload);
    else for (const room of [rooms].flat()) announce(room, payload as Topic[]);
  };
  io.on(RELAYED, (batch: Emitted[]) => batch.forEach(emitHere));

  const emitElsewhere = emitInBatches(batch => io.serverSideEmit(RELAYED, batch));
  return (...emitted) => {
    // Socket.IO reads an empty list of rooms as "everyone".
    if (emitted[0].length === 0) return;
    emitHere(emitted);
    emitElsewhere(...emitted);
  };
};
