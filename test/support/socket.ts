import { io } from 'socket.io-client';

/** A socket as a signed-in account, with every event that it has received in `heard`. */
export const connectSocket = async (
  url: string,
  { token, headers }: { token?: string; headers?: Record<string, string> },
) => {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: { token },
    extraHeaders: headers,
  });
  const heard: [event: string, payload: unknown][] = [];
  socket.onAny((event, payload) => heard.push([event, payload]));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return Object.assign(socket, { heard });
};
