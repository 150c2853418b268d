import { EventEmitter } from 'node:events';
import { Server } from 'socket.io';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLiveAdapter } from '../adapter';

test('a connection that is cut as it starts to listen is replaced by one, and closing gives that back', async () => {
  vi.useFakeTimers();
  onTestFinished(vi.useRealTimers);
  const held = new Set();
  let connections = 0;
  const connect = async () => {
    const isCut = ++connections === 1;
    const client = Object.assign(new EventEmitter(), {
      release: () => held.delete(client),
      query: async () => {
        if (isCut && client.emit('end')) throw new Error('Connection terminated');
      },
    });
    held.add(client);
    return client;
  };
  const onResume = vi.fn();
  const pool = { connect, query: async () => {} };
  const io = new Server({ adapter: createLiveAdapter(pool, { onError: () => {}, onResume }) });

  await vi.advanceTimersByTimeAsync(10_000);
  expect([connections, held.size, onResume.mock.calls.length]).toEqual([2, 1, 1]);
  await io.sockets.adapter.close();
  expect(held.size).toBe(0);
});
