import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../language';
import { readTypedNumber, retypeNumber, toTypedNumber } from '../typed-number.rule';

const language = fc.constantFrom(...LANGUAGES);

test('an amount with cents reads exactly, in either spelling and any language', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 9_999_999_999 }),
      fc.constantFrom('en-US', 'pt-BR', 'fr'),
      fc.boolean(),
      language,
      (cents, spelling, useGrouping, spoken) => {
        const typed = (cents / 100).toLocaleString(spelling, {
          minimumFractionDigits: 2,
          useGrouping,
        });
        expect(readTypedNumber(typed, spoken, 2).value).toBe((cents / 100).toFixed(2));
      },
    ),
  );
});

test('a stored number that a form shows reads back unchanged', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(0|[1-9]\d{0,8})(\.\d{1,4})?$/), language, (stored, spoken) => {
      expect(readTypedNumber(toTypedNumber(stored, spoken), spoken, 4).value).toBe(stored);
    }),
  );
});

test.each([
  ['2.000', 'pt', { value: '2000' }],
  ['2,000', 'en', { value: '2000' }],
  ['2.000', 'en', { problem: 'too_many_decimals:2' }],
  ['250,5', 'en', { value: '250.5' }],
  ['1.2.3', 'pt', { problem: 'not_a_number' }],
  ['-5', 'en', { problem: 'negative' }],
  ['−1', 'pt', { problem: 'negative' }],
  ['-', 'pt', { problem: 'not_a_number' }],
  [' ', 'en', { problem: 'required' }],
])('the amount “%s” in %s gives %o', (typed, spoken, reading) => {
  expect(readTypedNumber(typed, spoken, 2)).toEqual(reading);
});

test('a number keeps its value when the phone’s way of writing numbers changes under a draft', () => {
  expect(retypeNumber('40,125', 'es', '.')).toBe('40.125');
  expect(retypeNumber('1.125', 'es', '.')).toBe('1125');
  expect(retypeNumber('ten', 'es', '.')).toBe('ten');
  fc.assert(
    fc.property(fc.stringMatching(/^[\d.,]{0,8}$/), language, language, (typed, from, to) => {
      expect(readTypedNumber(retypeNumber(typed, from, to), to, 4)).toEqual(
        readTypedNumber(typed, from, 4),
      );
    }),
  );
});
