import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { gatherTopics } from '../gather-topics';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const listen = () => {
  const heard = [];
  const { announce } = gatherTopics(
    topics => heard.push(topics.join()),
    topic => topic === 'trip:watched',
    { freeMessages: 2, restMs: 100 },
  );
  return { announce, take: () => heard.splice(0) };
};

test('topics that keep coming go out together once a rest, and at once again after a pause', () => {
  const { announce, take } = listen();
  for (const id of [1, 2, 3, 4]) announce(['trips', `trip:${id}`]);
  expect(take()).toEqual(['trips,trip:1', 'trips,trip:2']);
  vi.advanceTimersByTime(100);
  expect(take()).toEqual(['trips,trip:3,trip:4']);

  announce(['expenses']);
  expect(take()).toEqual([]);
  vi.advanceTimersByTime(200);
  announce(['trips']);
  expect(take()).toEqual(['expenses', 'trips']);
});

test('an urgent topic never waits, and takes those that do along', () => {
  const { announce, take } = listen();
  for (const id of [1, 2, 3]) announce([`trip:${id}`]);
  announce(['trip:watched']);
  expect(take()).toEqual(['trip:1', 'trip:2', 'trip:3,trip:watched']);
  vi.advanceTimersByTime(1000);
  expect(take()).toEqual([]);
});
