import { expect, test } from 'vitest';
import { serverForSuite } from '../support/suite';
import { KINDS } from './record-kinds';
import { simulate } from './simulate';
import { checkOut } from './versions/check-out';
import { kindNames } from './versions/present';

const server = await serverForSuite();

test('every kind of record that the app declares has its file in test/faults/kinds', () => {
  expect(Object.keys(KINDS).sort()).toEqual([...kindNames].sort());
});

test('through 1,500 faults and upgrades in either order, every saved record reaches the server once, with every field as recorded', async () => {
  const { breaches, coverage } = await simulate(server, { faults: 1500, seed: 1 });
  expect(breaches).toEqual([]);
  expect(coverage.gaps()).toEqual([]);
}, 300_000);

test('a clone that lacks the released commit is told how to get it', () => {
  expect(() => checkOut({ name: '0.1.0', commit: 'f'.repeat(40), workspaces: [] })).toThrow(
    /Haulnote 0.1.0 .* this clone lacks.*git fetch --unshallow/,
  );
});
