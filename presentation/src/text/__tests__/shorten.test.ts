import { expect, test } from 'vitest';
import { shorten } from '../shorten.util';

test.each([
  ['Padaria Sol', 'Padaria Sol'],
  ['Padaria do Porto', 'Padaria do…'],
  ['Supermercados', 'Supermerca…'],
])('%s in 11 characters is %s', (text, shortened) => {
  expect(shorten(text, 11)).toBe(shortened);
});
