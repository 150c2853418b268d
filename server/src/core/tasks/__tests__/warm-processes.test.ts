import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createWarmProcesses } from '../warm-processes';

const taskProcess = { isAlive: () => true, kill: async () => {} };

test('one task waits for the process of a short run, and a second does not', async () => {
  const warm = createWarmProcesses();
  const takeSoon = () => warm.waitIfOneIsDue().then(() => warm.take('thumbnail'));
  warm.expectAfter(nextTurn().then(() => warm.keep(taskProcess, 'timing-check')));
  expect(await Promise.all([takeSoon(), takeSoon()])).toEqual([taskProcess, undefined]);
});

test('a short run that hangs keeps nobody waiting for good', async () => {
  const warm = createWarmProcesses();
  warm.expectAfter(new Promise(() => {}));
  await warm.waitIfOneIsDue();
  expect(warm.take('thumbnail')).toBeUndefined();
});
