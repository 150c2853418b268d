import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { digestOf } from '../digest.util';
import { changesOfList, ListMark, markOfList, withListChanges } from '../list-changes.rule';

const list = fc.array(fc.oneof(fc.constantFrom('a', 'b'), fc.record({ id: fc.nat(2) })));

test('a list’s changes turn any held copy into it', () => {
  fc.assert(
    fc.property(list, list, list, fc.integer({ min: 1, max: 8 }), (start, a, b, singles) => {
      const [held, present] = [start.concat(a), start.concat(b)];
      const mark = v.parse(ListMark, markOfList(held, singles));
      expect(withListChanges(held, changesOfList(present, mark))).toEqual(present);
    }),
    { numRuns: 500 },
  );
});

test('a list that grows, or changes near its end, sends only that', () => {
  const held = Array.from({ length: 100 }, (_, id) => ({ id }));
  const changesTo = present => changesOfList(structuredClone(present), markOfList(held));
  expect(changesTo(held)).toBeUndefined();
  expect(changesTo([...held.with(98, { id: 'edited' }), { id: 'new' }])).toEqual({
    length: 101,
    items: [
      { at: 98, item: { id: 'edited' } },
      { at: 100, item: { id: 'new' } },
    ],
  });
});

test('near values have different digests', () => {
  const digests = Array.from({ length: 200_000 }, (_, revision) => digestOf({ revision }));
  expect(new Set(digests).size).toBe(digests.length);
});
