import type { Server } from 'socket.io';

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
  const emitHere = ([rooms, event, payload, except = []]: Emitted): unknown =>
    io.local.to(rooms).except(except).emit(event, payload);
  io.on(RELAYED, (batch: Emitted[]) => batch.forEach(emitHere));

  const emitElsewhere = emitInBatches(batch => io.serverSideEmit(RELAYED, batch));
  return (...emitted) => {
    // Socket.IO reads an empty list of rooms as "everyone".
    if (emitted[0].length === 0) return;
    emitHere(emitted);
    emitElsewhere(...emitted);
  };
};
