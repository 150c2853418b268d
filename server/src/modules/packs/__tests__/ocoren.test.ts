import { expect, test } from 'vitest';
import { accessKeyOf } from '../../../../../test/support/records';
import { writeOccurrence, writeOcoren } from '../ocoren.writer';

const carrier = { name: 'Transportes Serra Mar', taxId: '58.716.523/0001-19' };
const shipper = { name: 'Laticínios São João', taxId: '11222333000181' };
const invoice = { number: '000.048.213', series: '2', accessKey: '', shipperTaxId: shipper.taxId };
const refusal = { code: '03', at: '2027-01-07T14:05', remark: '01', text: 'Não há\npedido – nº 7' };

const write = (changes = {}) =>
  writeOccurrence(
    changes.carrierTaxId ?? carrier.taxId,
    { ...invoice, ...changes },
    { ...refusal, ...changes },
  );

const file = (changes = {}) =>
  writeOcoren({
    carrier,
    shipper,
    madeAt: '2027-02-01T09:30',
    sequence: 13,
    lines: [write().line],
    ...changes,
  });

/** Cuts a line at the published columns, which count from 1. */
const fieldsOf = (line, starts) =>
  starts.map((start, index) => line.slice(start - 1, (starts[index + 1] ?? 121) - 1).trimEnd());

test('every field stands at its published column, in lines of 120 characters', () => {
  const lines = file().text.split('\r\n');
  expect(lines.map(line => line.length)).toEqual([120, 120, 120, 120, 0]);
  expect(fieldsOf(lines[0], [1, 4, 39, 74, 80, 84, 96]).join('|')).toBe(
    '000|TRANSPORTES SERRA MAR|LATICINIOS SAO JOAO|010227|0930|OCO010209303|',
  );
  expect(fieldsOf(lines[1], [1, 4, 18]).join('|')).toBe('340|OCORR010209303|');
  expect(fieldsOf(lines[2], [1, 4, 18, 58]).join('|')).toBe(
    '341|58716523000119|TRANSPORTES SERRA MAR|',
  );
  expect(fieldsOf(lines[3], [1, 4, 18, 21, 29, 31, 39, 43, 45, 115]).join('|')).toBe(
    '342|11222333000181|002|00048213|03|07012027|1405|01|NAO HA PEDIDO NO 7|',
  );
});

test('the access key gives the issuer and the series', () => {
  const { line } = write({ accessKey: accessKeyOf(48213), series: null, shipperTaxId: '' });
  expect(line.slice(0, 28)).toBe('3421122233300018100100048213');
});

test.each([
  ['number', { number: '123456789' }],
  ['number', { number: 'A-17' }],
  ['series', { series: 'U' }],
  ['series', { series: '1001' }],
  ['code', { code: '3' }],
  ['code', { code: '103' }],
  ['code', { code: 'AV' }],
  ['shipper_tax_id', { shipperTaxId: '12ABC34501DE35' }],
  ['shipper_tax_id', { shipperTaxId: '123.456.789-09' }],
  ['carrier_tax_id', { carrierTaxId: '12ABC34501DE35' }],
])('a %s that does not fit is named and never cut: %o', (cause, changes) => {
  expect(write(changes)).toEqual({ line: null, misfits: [cause] });
});

test('a line goes without a text that does not fit, and a tax id stands in for a long name', () => {
  for (const text of ['x'.repeat(71), '王芳'])
    expect(write({ text })).toEqual({ line: write().line.slice(0, 44), misfits: ['text'] });
  const name = 'Cooperativa Agroindustrial do Vale do Paraíba';
  const { text, misfitNames } = file({ shipper: { ...shipper, name } });
  expect(text.slice(38, 73).trimEnd()).toBe(shipper.taxId);
  expect(misfitNames).toEqual([name]);
});

test('a new document starts after 5,000 occurrences', () => {
  const { text } = file({ lines: Array(5001).fill(write().line) });
  expect(text.match(/^\d{3}/gm).join(' ')).toBe(`000 340 341 ${'342 '.repeat(5000)}340 341 342`);
});
