import type { Socket } from 'socket.io-client';
import { ignore } from './async.util';
import type { Cancel, Clock } from './clock';
import type { ServerConnection } from './http.client';
import type { TokenKeeper } from './tokens.service';

export interface LiveLink {
  /** Emit only while `socket.connected`: a buffered event would go out at some later time. */
  socket: Socket;
  /** Connects now if the phone is online, without waiting out a backoff. */
  wake(): void;
  close(): void;
}

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

/** One socket for one sign-in, so that nothing is ever sent under the next driver's token. */
export const openLiveLink = (
  { serverUrl, transport, online }: ServerConnection,
  tokens: TokenKeeper,
  clock: Clock,
): LiveLink => {
  const [, origin = serverUrl, prefix = ''] = /^(\w+:\/\/[^/]+)(.*)$/.exec(serverUrl) ?? [];
  let offeredToken = '';
  let refusals = 0;
  let cancelRetry: Cancel = ignore;
  let isClosed = false;

  const socket = transport.openSocket(origin, {
    path: `${prefix}/socket.io`,
    // Polling would need every request to reach the same server process.
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnectionDelayMax: LONGEST_RETRY_MS,
    auth: give => {
      offeredToken = tokens.current().token;
      give({ token: offeredToken });
    },
  });

  const wake = (): void => {
    cancelRetry();
    if (isClosed || !online.get()) socket.disconnect();
    else if (!socket.connected) socket.disconnect().connect();
  };

  // Socket.IO gives up for good after a refused handshake or a disconnect by the server.
  const retryByHand = (): void => {
    cancelRetry();
    if (!isClosed)
      cancelRetry = clock.after(
        Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * (2 ** refusals++ - 1)),
        wake,
      );
  };

  socket.on('connect', () => {
    refusals = 0;
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') retryByHand();
  });
  socket.on('connect_error', async error => {
    if (socket.active) return;
    if (error.message === 'unauthorized') await tokens.renew(offeredToken).catch(ignore);
    retryByHand();
  });

  return {
    socket,
    wake,
    close: () => {
      isClosed = true;
      wake();
    },
  };
};
