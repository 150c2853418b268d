import { isOfOneRecord, LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import type { Server } from 'socket.io';
import { gatherTopics, type Gatherer } from './gather-topics';
import { announceHere } from './tower-feed';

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
export const createRelay = (io: Server): { emit: Emit; flush(): void } => {
  const emitHere = ([rooms, event, payload, except = []]: Emitted): void => {
    if (event !== LIVE_EVENTS.changed) io.local.to(rooms).except(except).emit(event, payload);
    else for (const room of [rooms].flat()) announceHere(io, room, payload as Topic[]);
  };
  io.on(RELAYED, (batch: Emitted[]) => batch.forEach(emitHere));

  const emitElsewhere = emitInBatches(batch => io.serverSideEmit(RELAYED, batch));
  const gatherers = new Map<string, Gatherer>();
  // A Tower on another process may be watching any one record.
  const announceElsewhere = (room: string, topics: Topic[]): void => {
    const gatherer =
      gatherers.get(room) ??
      gatherTopics(gathered => emitElsewhere(room, LIVE_EVENTS.changed, gathered), isOfOneRecord);
    gatherers.set(room, gatherer);
    gatherer.announce(topics);
  };

  const emit: Emit = (...emitted) => {
    const [rooms, event, payload] = emitted;
    // Socket.IO reads an empty list of rooms as "everyone".
    if (rooms.length === 0) return;
    emitHere(emitted);
    if (event !== LIVE_EVENTS.changed) emitElsewhere(...emitted);
    else for (const room of [rooms].flat()) announceElsewhere(room, payload as Topic[]);
  };
  return { emit, flush: () => gatherers.forEach(({ flush }) => flush()) };
};
