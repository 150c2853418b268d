import { once } from 'node:events';
import { vi } from 'vitest';

/** Sends an event, and waits until the server has dealt with it, since not every event is answered. */
export const emitAndSettle = async (server, socket, event, payload) => {
  const handler = vi.spyOn(event, 'handler');
  const arrival = once(server.services.live.io.sockets.sockets.get(socket.id), event.name);
  socket.emit(event.name, payload);
  await arrival;
  await Promise.allSettled(handler.mock.results.map(({ value }) => value));
  handler.mockRestore();
};
