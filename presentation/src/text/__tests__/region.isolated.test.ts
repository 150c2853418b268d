import { readTypedNumber, toTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import { afterEach, expect, test } from 'vitest';
import { createFormat, followRegionOf } from '../format';
import { describeProblem } from '../problem.locales';

afterEach(() => followRegionOf());

test.each([
  ['es-MX', 'es', '12,500.125', '12.125', '8 ene 2027'],
  ['es_ES', 'es', '12.500,125', '12,125', '8 ene 2027'],
  ['es-419-u-nu-latn', 'es', '12,500.125', '12.125', '8 ene 2027'],
  ['pt', 'pt', '12.500,125', '12,125', '08/01/2027'],
  ['zh-Hans-GB', 'en', '12,500.125', '12.125', '8 Jan 2027'],
  ['en-US', 'en', '12,500.125', '12.125', 'Jan 8, 2027'],
] as const)(
  'on a phone set to %s, the app in %s writes and reads %s',
  (tag, language, large, small, day) => {
    followRegionOf(tag);
    const format = createFormat({ language, currency: 'MXN' });
    const read = (typed: string) => readTypedNumber(typed, format.decimalMark(), 4).value;

    expect([format.number('12500.125'), format.day('2027-01-08')]).toEqual([large, day]);
    expect(describeProblem('too_large:12.125', undefined, language)).toContain(small);
    expect(toTypedNumber('12.125', format.decimalMark())).toBe(small);
    expect([large, small, format.number(12125)].map(read)).toEqual([
      '12500.125',
      '12.125',
      '12125',
    ]);
  },
);
