import { MEGABYTE } from '@haulnote/contract/core/limits';
import { expect, test } from 'vitest';
import { keysToEvict } from '../tile-budget.rule';

const held = sizes =>
  Object.entries(sizes).map(([key, megabytes]) => ({ key, bytes: megabytes * MEGABYTE }));

test('nothing is evicted within the budget', () => {
  expect(keysToEvict(held({ old: 29 }), ['next'], ['next'])).toEqual([]);
});

test('past the budget, the oldest tiles that no trip needs go first', () => {
  const tiles = held({ needed: 10, oldest: 0.25, older: 1, newest: 18.75 });

  expect(keysToEvict(tiles, ['next', 'needed'], ['next'])).toEqual(['oldest', 'older']);
});

test('the running trip takes room from a later one, and a later one takes none from it', () => {
  const tiles = held({ running: 15, later: 15 });

  expect(keysToEvict(tiles, ['running', 'next', 'later'], ['next'])).toEqual(['later']);
  expect(keysToEvict(tiles, ['running', 'later', 'next'], ['next'])).toBeNull();
});
