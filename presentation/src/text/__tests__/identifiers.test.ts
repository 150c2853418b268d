import { expect, test } from 'vitest';
import { formatPhone } from '../phone-format';
import { formatAddress, formatPostalCode, formatTaxId } from '../identifiers';

test.each([
  ['11222333000181', '11.222.333/0001-81', formatTaxId],
  ['12abc34501de35', '12.ABC.345/01DE-35', formatTaxId],
  ['123456789-09', '123.456.789-09', formatTaxId],
  ['Isento', 'Isento', formatTaxId],
  ['24900000', '24900-000', formatPostalCode],
  ['Rua Sete, 10, Maricá, 24900000', 'Rua Sete, 10, Maricá, 24900-000', formatAddress],
  ['Rodovia RJ-106, 1234567', 'Rodovia RJ-106, 1234567', formatAddress],
  ['+5521998760002', '(21) 99876-0002', formatPhone],
  ['2126370001 ramal 204', '(21) 2637-0001 ramal 204', formatPhone],
  ['2126370001 / 998760002', '(21) 2637-0001 / (21) 99876-0002', formatPhone],
  ['99876-0002', '99876-0002', formatPhone],
  ['+351912345678', '+351 912 345 678', formatPhone],
  ['não tem', 'não tem', formatPhone],
])('in Brazil, %s is shown as %s', (stored, shown, format) =>
  expect(format(stored, 'BR')).toBe(shown),
);

test('another country’s tax id is not dressed as a Brazilian one', () => {
  expect(formatTaxId('20123456786', 'AR')).toBe('20-12345678-6');
  expect(formatTaxId('20123456786', 'PE')).toBe('20123456786');
});
