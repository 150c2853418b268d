import { expect, test, vi } from 'vitest';
import { createTaps } from '../notifications/taps.service';

test('the tap that launched the app is heard once, though Android reports it twice', () => {
  const taps = createTaps();
  const open = vi.fn();
  taps.tell('chat');
  taps.tell('chat');
  taps.listen(open)();
  taps.listen(open);
  expect(open.mock.calls).toEqual([['chat']]);
});

test('a tap after Android destroyed the screens waits for the new ones', () => {
  const taps = createTaps();
  const [before, after] = [vi.fn(), vi.fn()];
  const destroy = taps.listen(before);
  taps.tell('chat');
  destroy();
  taps.tell('driving');
  taps.listen(after);
  expect([before.mock.calls, after.mock.calls]).toEqual([[['chat']], [['driving']]]);
});
