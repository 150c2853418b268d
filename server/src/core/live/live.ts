import type { Server as HttpServer } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { LIMITS } from '@haulnote/contract/core/limits';
import type pg from 'pg';
import { Server } from 'socket.io';
import type { Actors } from '../access/actors';
import { createLiveAdapter } from './adapter';
import { createRelay, type Emit } from './relay';
import { ROOMS } from './rooms';

const SESSIONS_ENDED = 'sessions:ended';

/** Reaches sockets on every server process. Call it after the commit. */
export interface Live {
  io: Server;
  emit: Emit;
  dropSessions(sessionIds: readonly string[]): void;
  /** First tells the other processes all that they have yet to hear. */
  close(): Promise<void>;
}

const RECONNECT_SPACING_MS = 5;

// Each one wakes a phone's radio. Proxies cut a socket that has been quiet for a minute.
const PING_MS = 45_000;

/** A client that reconnects proves its session again and fetches what it missed. */
const reconnectAll = (io: Server): void =>
  [...io.sockets.sockets.values()].forEach((socket, index) =>
    setTimeout(() => socket.conn.close(), index * RECONNECT_SPACING_MS).unref(),
  );

export const createLive = (
  http: HttpServer,
  pool: pg.Pool,
  actors: Actors,
  onError: (error: Error) => void,
): Live => {
  const io: Server = new Server(http, {
    serveClient: false,
    pingInterval: PING_MS,
    maxHttpBufferSize: LIMITS.jsonBodyBytes,
    adapter: createLiveAdapter(pool, { onError, onResume: () => reconnectAll(io) }),
  });
  io.on(SESSIONS_ENDED, actors.forgetAll);
  const { emit, flush } = createRelay(io);

  return {
    io,
    emit,
    close: async () => {
      flush();
      await nextTurn();
      await io.close();
    },
    dropSessions: sessionIds => {
      if (sessionIds.length === 0) return;
      actors.forgetAll();
      io.serverSideEmit(SESSIONS_ENDED);
      io.in(sessionIds.map(ROOMS.session)).disconnectSockets(true);
    },
  };
};
