import fc from 'fast-check';
import { expect, test } from 'vitest';
import { defineText, LANGUAGES, pickLanguage, translator } from '../translate';
import { readTypedNumber, toTypedNumber } from '../typed-number.rule';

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
  ['-5', 'en', { problem: 'not_a_number' }],
  [' ', 'en', { problem: 'required' }],
])('the amount “%s” in %s gives %o', (typed, spoken, reading) => {
  expect(readTypedNumber(typed, spoken, 2)).toEqual(reading);
});

test('the first language that Haulnote speaks is picked, or else English', () => {
  expect([['fr-FR', 'pt_BR'], ['es-419'], ['de']].map(pickLanguage)).toEqual(['pt', 'es', 'en']);
});

test('zero is plural in Portuguese, and a user’s words are never read as markup for the translator', () => {
  const words = {
    stops_one: '{{count}} parada',
    stops_other: '{{count}} paradas',
    by: 'por {{name}}',
  };
  const t = translator(defineText('sample', { en: words, pt: words, es: words }), 'pt');
  expect([0, 1, 2].map(count => t('stops', { count }))).toEqual([
    '0 paradas',
    '1 parada',
    '2 paradas',
  ]);
  expect(t('by', { name: '$t(stops_one) {{count}} $& <b>' })).toBe(
    'por $t(stops_one) {{count}} $& <b>',
  );
});
