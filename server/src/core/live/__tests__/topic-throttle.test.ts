import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { throttleTopics } from '../topic-throttle';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('a list’s topic that keeps coming goes out once a rest, while other rooms and single records never wait', () => {
  const heard = [];
  const announce = throttleTopics((room, topics) => heard.push(`${room} ${topics}`), {
    freeRepeats: 2,
    restMs: 100,
  });
  for (let count = 0; count < 4; count++) announce('a', ['trips', 'trip:1']);
  announce('b', ['trips']);
  expect(heard.splice(0)).toEqual([
    'a trips,trip:1',
    'a trips,trip:1',
    'a trip:1',
    'a trip:1',
    'b trips',
  ]);

  vi.advanceTimersByTime(100);
  announce('a', ['trips']);
  expect(heard.splice(0)).toEqual(['a trips']);
  vi.advanceTimersByTime(200);
  expect(heard.splice(0)).toEqual(['a trips']);
  announce('a', ['trips']);
  expect(heard).toEqual(['a trips']);
});
