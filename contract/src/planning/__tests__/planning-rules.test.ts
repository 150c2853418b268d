import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { customerIdentityOf } from '../customer.rule';
import { editBetween, findConflicts } from '../../core/edit.rule';
import { resequence } from '../stop.rule';
import { readTypedPin, toTypedPin } from '../typed-pin.rule';

test('two edits clash exactly where both changed a field to different values', () => {
  const plan = fc.record({ a: fc.nat(2), b: fc.array(fc.nat(1), { maxLength: 1 }) });
  fc.assert(
    fc.property(plan, plan, plan, (opened, theirs, mine) => {
      const disputed = ['a', 'b'].filter(
        field => new Set([opened, theirs, mine].map(each => String(each[field]))).size === 3,
      );
      expect(Object.keys(findConflicts(theirs, editBetween(opened, mine)))).toEqual(disputed);
    }),
  );
});

describe('reordering', () => {
  const stopsAt = (...numbers) => numbers.map(sequence => ({ id: `s${sequence}`, sequence }));

  test('a stop steps over the number of a resolved one, in either direction', () => {
    const swapped = [
      { id: 's3', sequence: 1 },
      { id: 's1', sequence: 3 },
    ];
    expect(resequence(stopsAt(1, 3, 4), { id: 's3', sequence: 2 })).toEqual(swapped);
    expect(resequence(stopsAt(1, 3, 4), { id: 's1', sequence: 2 })).toEqual(swapped);
  });

  test('pending stops keep their set of numbers, and the others their order', () => {
    const numbers = fc.uniqueArray(fc.integer({ min: 1, max: 12 }), { minLength: 1 });
    fc.assert(
      fc.property(numbers, fc.nat(), fc.integer({ min: 1, max: 14 }), (held, pick, sequence) => {
        const pending = stopsAt(...held.toSorted((a, b) => a - b));
        const { id } = pending[pick % pending.length];
        const shifted = resequence(pending, { id, sequence });
        const after = pending
          .map(stop => shifted.find(other => other.id === stop.id) ?? stop)
          .toSorted((a, b) => a.sequence - b.sequence);
        const otherIds = stops => stops.map(stop => stop.id).filter(other => other !== id);
        expect(after.map(stop => stop.sequence)).toEqual(pending.map(stop => stop.sequence));
        expect(otherIds(after)).toEqual(otherIds(pending));
        expect(after.find(stop => stop.sequence === sequence)?.id ?? id).toBe(id);
      }),
    );
  });
});

test.each([
  '-22.9194, -42.8186',
  '-22.9194,-42.8186',
  '-22,9194 -42,8186',
  '-22,9194, -42,8186',
  '-22,9194;-42,8186',
  ' (−22.9194°, −42.8186°) ',
])('the coordinates %j are read', typed => {
  expect(readTypedPin(typed)).toEqual({ lat: -22.9194, lng: -42.8186 });
  expect(toTypedPin(readTypedPin(typed))).toBe('-22.9194, -42.8186');
});

test.each(['', '-22.9194', '-22,91', '10,5,20', '91, 0', '0, 181', 'Rua A, 10'])(
  '%j is not a pin',
  typed => expect(readTypedPin(typed)).toBeNull(),
);

test('customers are told apart by tax id, or by name when it is only a filler', () => {
  const identities = (...entries) =>
    new Set(entries.map(([name, taxId]) => customerIdentityOf({ name, taxId }))).size;
  expect(identities(['A', '11.222.333/0001-81'], ['B', '11222333000181'])).toBe(1);
  expect(identities(['A', 'ISENTO'], ['B', 'ISENTO'], ['C', '000'], ['a', ''])).toBe(3);
});
