import { expect, test } from 'vitest';
import { serverForSuite } from '../support/suite';
import { simulate } from './simulate';

const server = await serverForSuite();

test('through 1,500 faults, every saved record reaches the server once, whole, under its driver', async () => {
  const { breaches, records } = await simulate(server, { faults: 1500, seed: 1 });
  expect(breaches).toEqual([]);
  expect(Object.keys(records)).toEqual(
    expect.arrayContaining(['start', 'note', 'attachment', 'expense', 'chat_message', 'end']),
  );
});
