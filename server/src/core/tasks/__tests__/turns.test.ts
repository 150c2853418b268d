import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTurns } from '../turns';

/** Tasks are named by their company's letter and a number. */
const turnsFor = cap => {
  const turns = createTurns(cap);
  const running = new Map();
  const ask = async (length, names, signal = new AbortController().signal) => {
    for (const name of names.split(' '))
      turns.take(name[0], length, signal).then(
        endTurn => running.set(name, endTurn),
        () => {},
      );
    await settle();
    return [...running.keys()].join(' ');
  };
  const end = async name => {
    running.get(name)();
    running.delete(name);
    await settle();
    return [...running.keys()].join(' ');
  };
  return { ask, end };
};

test('companies take turns, however many tasks one has queued first', async () => {
  const { ask, end } = turnsFor(2);
  const order = [await ask('seconds', 'a1 a2 a3 a4 b1 b2 c1')];
  while (order.length < 7) order.push(await end(order.at(-1)));
  expect(order.join(' ')).toBe('a1 b1 c1 a2 b2 a3 a4');
});

test('no more than the cap run at once', async () => {
  const { ask, end } = turnsFor(3);
  expect(await ask('moment', 'a1 a2 b1 c1 d1')).toBe('a1 a2 b1');
  expect(await end('a2')).toBe('a1 b1 c1');
});

test('longer tasks leave room for shorter ones, of the same company or another', async () => {
  const { ask, end } = turnsFor(3);
  expect(await ask('minutes', 'a1 a2 b1')).toBe('a1');
  expect(await ask('seconds', 'a3 b2')).toBe('a1 a3');
  expect(await ask('moment', 'a4 b3')).toBe('a1 a3 a4');
  expect(await end('a4')).toBe('a1 a3 b3');
});

test('a stream of short tasks does not starve a long one', async () => {
  const { ask, end } = turnsFor(2);
  await ask('moment', 'a1 a2 a3 a4');
  await ask('minutes', 'a5');
  expect(await end('a1')).toBe('a2 a5');
});

test('a caller who leaves the queue gets no turn', async () => {
  const { ask, end } = turnsFor(2);
  const caller = new AbortController();
  await ask('seconds', 'a1');
  await ask('seconds', 'b1', caller.signal);
  await ask('seconds', 'c1');
  caller.abort();
  expect(await end('a1')).toBe('c1');
});
