import { expect, test } from 'vitest';
import { defineText, pickLanguage, translator } from '../translate';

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
