import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { socket } from '../live.client';
import { queryClient } from '../query.client';

vi.mock('socket.io-client', async () => {
  const { EventEmitter } = await import('node:events');
  return { io: () => new EventEmitter() };
});
vi.useFakeTimers();

/** A screen that shows how often its topic has changed. */
const open = async topic => {
  const screen = { changes: 0, loads: 0 };
  const queryFn = async () => {
    screen.loads++;
    return screen.changes;
  };
  const observer = new QueryObserver(queryClient, {
    queryKey: [topic],
    queryFn,
    meta: { topics: [topic] },
  });
  onTestFinished(observer.subscribe(() => {}));
  await vi.advanceTimersByTimeAsync(0);
  const change = async (thenMs: number) => {
    screen.changes++;
    socket.emit('changed', [topic]);
    await vi.advanceTimersByTimeAsync(thenMs);
  };
  return { screen, change, shown: () => observer.getCurrentResult().data };
};

test('a list that keeps changing slows down, ends up right, and is quick again after a pause', async () => {
  const { screen, change, shown } = await open('deviations');
  for (let count = 0; count < 60; count++) await change(500);
  expect(screen.loads).toBeLessThan(30);
  await vi.advanceTimersByTimeAsync(3000);
  expect(shown()).toBe(60);
  await change(100);
  await change(0);
  expect(shown()).toBe(62);
});

test('one trip shows each change at once, however many came before', async () => {
  const { change, shown } = await open('trip:1');
  for (let count = 1; count <= 20; count++) {
    await change(0);
    expect(shown()).toBe(count);
    await vi.advanceTimersByTimeAsync(500);
  }
});

test('the server is told which records are in view, and again after a reconnect', async () => {
  const told = [];
  socket.on('watch', topics => told.push(topics));
  socket.connected = true;
  await open('trip:7');
  await open('expenses');
  await open('conversation:8');
  socket.emit('connect');
  const both = ['trip:7', 'conversation:8'];
  expect(told).toEqual([['trip:7'], both, both]);
});
