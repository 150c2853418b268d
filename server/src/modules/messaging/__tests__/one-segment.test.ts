import { expect, test } from 'vitest';
import { inOneSegment } from '../one-segment.rule';

test.each([
  ['São João', 20, 'Sao Joao: '],
  ['Peña – D’Ávila 🚚 [José]'.normalize('NFD'), 20, "Peña - D'Avila José: "],
  ['Transportes São João de Meriti', 132, 'Transportes Sao Joao: '],
  ['Transportadora', 150, 'Transpor: '],
  ['Перевозчик', 20, ''],
  ['São João', 159, ''],
])('%s before %i characters is written as “%s”', (carrier, length, start) => {
  const message = 'x'.repeat(length);
  expect(inOneSegment(carrier, message)).toBe(start + message);
});
