import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { csvOf, fileOf, rowOf, sheetOf, xlsxOf } from '../../../../../../test/support/import-files';
import { accessKeyOf } from '../../../../../../test/support/records';
import { read } from './read';

const CLEAN = `Trip,Planned start,Customer,Tax id,Address,Latitude,Longitude,Invoice,Total value,Issue date,Item,Quantity
R-1,2027-01-18 07:30,Padaria D’Ávila,01222333000181,"Rua São João, 10 – Centro",-22.9191,-42.8183,1001,1250.50,2027-01-04,Açúcar,1200
R-1,2027-01-18 07:30,Padaria D’Ávila,01222333000181,"Rua São João, 10 – Centro",-22.9191,-42.8183,1001,1250.50,2027-01-04,Queijo,2.5
R-1,2027-01-18 07:30,Padaria D’Ávila,01222333000181,RUA SAO JOAO 10 CENTRO,,,1002,80,2027-01-04,,
`;

const PORTUGUESE = `Romaneio de entregas, Distribuidora Lagoa\r
\r
QTDE;PRODUTO;EMISSÃO;VALOR (R$);Nº DA NF;LONGITUDE;LATITUDE;ENDEREÇO;CNPJ;RAZÃO SOCIAL;DATA DE SAÍDA;ROMANEIO\r
1.200;Açúcar;04/01/27;R$ 1.250,50;1.001;-42,8183;-22,9191;Rua São João, 10 – Centro;1222333000181;Padaria D’Ávila;18/01/2027 7h30;R-1\r
;;;;;;;;;;;\r
2,5;Queijo;;;1.001;;;Rua São João, 10 – Centro ;1222333000181;Padaria D’Ávila;;R-1\r
;;4 de janeiro de 2027;80,00;1002;;;RUA SAO JOAO 10 CENTRO;="01222333000181";Padaria D’Ávila;;R-1\r
1.202,5;;;1.330,50;;;;;;;;Total\r
`;

const withHeader = (header: string) => CLEAN.replace(/.*/, header);

const placesOf = findings => findings.map(({ row, column, problem }) => [row, column, problem]);

test('rows become items, and one customer’s invoices at one address become one stop', async () => {
  expect(await read([fileOf('a.csv', CLEAN)])).toMatchObject({
    errors: [],
    warnings: [],
    trips: [{ code: 'R-1', plannedStart: '2027-01-18T07:30' }],
    stops: [
      {
        customer: { name: 'Padaria D’Ávila', taxId: '01222333000181' },
        addressText: 'Rua São João, 10 – Centro',
        lat: -22.9191,
        lng: -42.8183,
        invoices: [
          {
            number: '1001',
            totalValue: '1250.50',
            issuedAt: '2027-01-04',
            items: [
              { description: 'Açúcar', quantity: '1200' },
              { description: 'Queijo', quantity: '2.5' },
            ],
          },
          { number: '1002', totalValue: '80.00', items: [] },
        ],
      },
    ],
  });
});

test.each(
  Object.entries({
    'a Brazilian report saved on Windows': iconv.encode(PORTUGUESE, 'windows-1252'),
    'Excel’s Unicode text': iconv.encode(PORTUGUESE.replaceAll(';', '\t'), 'utf-16'),
    'UTF-8 with a byte order mark and loose accents': `\ufeff${CLEAN.normalize('NFD')}`,
    'Spanish titles': withHeader(
      'ruta,fecha de salida,cliente,nif,dirección,latitud,longitud,factura,importe,emisión,artículo,cantidad',
    ),
    'the API’s field names': withHeader(
      'code,plannedStart,name,taxId,addressText,lat,lng,number,totalValue,issuedAt,description,quantity',
    ),
    'American dates': CLEAN.replaceAll('2027-01-18 07:30', '1/18/2027 7:30 AM').replaceAll(
      '2027-01-04',
      '1/4/2027',
    ),
    'serial dates': CLEAN.replaceAll('2027-01-18 07:30', '46405.3125').replaceAll(
      '2027-01-04',
      '46391',
    ),
    'a header on every page': CLEAN.replace(/(.*\n)(.*\n)/, '$1$2$1'),
    'a space after each comma': CLEAN.replace(/,(?! )/g, ', '),
  }),
)('%s reads like the clean file', async (_, content) => {
  const { trips } = await read([fileOf('a.csv', CLEAN)]);
  expect(await read([fileOf('b.csv', content)])).toMatchObject({ trips, errors: [], warnings: [] });
});

test('a workbook’s numbers and dates are exact, and its sheet of notes is passed over', async () => {
  const row = rowOf(1, {
    'Planned start': new Date('2027-02-01T07:30Z'),
    Value: 0.1 + 0.2,
    Quantity: 1.125,
    Invoice: 1001,
  });
  const { trips, stops, errors, warnings } = await read([
    await xlsxOf({ Notes: [['Call first']], Stops: sheetOf([row]) }),
  ]);
  expect(errors).toEqual([]);
  expect(warnings).toMatchObject([{ file: 'morning.xlsx/Notes', problem: 'no_rows' }]);
  expect(trips[0].plannedStart).toBe('2027-02-01T07:30');
  expect(stops[0].invoices).toMatchObject([
    { number: '1001', totalValue: '0.30', items: [{ quantity: '1.125' }] },
  ]);
});

test('amounts and days read back exactly in each language’s own spelling', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('en-US', 'pt-BR', 'es'),
      fc.constantFrom('numeric', 'short', 'long'),
      fc.integer({ min: 1, max: 2e9 }),
      fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
      async (locale, month, cents, date) => {
        const day = at =>
          at.toLocaleDateString(locale, {
            year: 'numeric',
            month,
            day: 'numeric',
            timeZone: 'UTC',
          });
        const Value = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'BRL' });
        const { stops } = await read([
          csvOf([
            rowOf(1, { Value, Issued: day(date), 'Planned start': day(new Date('2027-01-18')) }),
          ]),
        ]);
        expect(stops[0].invoices).toMatchObject([
          { totalValue: (cents / 100).toFixed(2), issuedAt: date.toISOString().slice(0, 10) },
        ]);
      },
    ),
  ));

describe('a value that reads two ways', () => {
  const open = fileOf(
    'a.csv',
    'Customer,Address,Invoice,Issued,Item,Quantity\nAna,Rua A,1,01/02/2027,Rice,1.250\n',
  );
  const answers = { layoutOf: () => ({ dateOrder: 'day-first', decimalMark: 'comma' }) };

  test('is named, and follows the operator’s answer', async () => {
    const asked = await read([open]);
    expect(placesOf(asked.errors)).toEqual([
      [2, 'Issued', 'ambiguous_date'],
      [2, 'Quantity', 'ambiguous_number'],
    ]);
    expect(asked.layouts[0].questions).toEqual(['dateOrder', 'decimalMark']);
    expect((await read([open], answers)).stops[0].invoices).toMatchObject([
      { issuedAt: '2027-02-01', items: [{ quantity: '1250' }] },
    ]);
  });

  test('follows the file’s other values before any answer', async () => {
    const { stops } = await read(
      [fileOf('a.csv', `${open.bytes}Bia,Rua B,2,01/13/2027,Salt,0.5`)],
      answers,
    );
    expect(stops[0].invoices).toMatchObject([
      { issuedAt: '2027-01-02', items: [{ quantity: '1.25' }] },
    ]);
  });
});

test.each([
  ['Access key', '3.52E+43', 'rounded_by_sheet'],
  ['Access key', `352001595943150${'0'.repeat(29)}`, 'rounded_by_sheet'],
  ['Access key', accessKeyOf(7).replace(/^(.{20})55/, '$157'), 'other_document:CT-e'],
  ['Access key', accessKeyOf(1001), 'key_reused:2'],
  ['Tax id', '1,12223E+13', 'rounded_by_sheet'],
  ['Address', '', 'required'],
  ['Address', '#N/A', 'sheet_error'],
  ['Customer', 'x'.repeat(201), 'too_long:200'],
  ['Value', '-5', 'not_a_number'],
  ['Value', '12.3456', 'not_an_amount'],
  ['Quantity', 'ten', 'not_a_number'],
  ['Issued', '30/02/2027', 'not_a_date'],
  ['Plate', 'XYZ9876', 'trip_conflict:2'],
])('%s “%s” is an error that names its row and column', async (column, value, problem) => {
  const { errors } = await read([csvOf([rowOf(1), rowOf(2, { [column]: value })])]);
  expect(errors).toMatchObject([{ file: 'morning.csv', row: 3, column, problem }]);
});

test('a wrong check digit is only a warning', async () => {
  const key = '35170358716523000119550010000000301000000306';
  expect(await read([csvOf([rowOf(1, { 'Access key': key })])])).toMatchObject({
    errors: [],
    warnings: [{ row: 2, column: 'Access key', problem: 'wrong_check_digit' }],
    stops: [{ invoices: [{ accessKey: key }] }],
  });
});

test('an unquoted comma or an open quote never shifts values silently', async () => {
  const { errors } = await read([
    fileOf('a.csv', 'Customer,Address,Invoice\nAna,Rua A, 10,1001\nBia,"Rua B,1002\n'),
  ]);
  expect(placesOf(errors).sort()).toEqual([
    [2, null, 'extra_cells'],
    [3, null, 'broken_quotes'],
  ]);
});

test.each([
  [-42.81, -22.91, 'pin_swapped'],
  [22.91, 42.81, 'pin_sign'],
  [0, 0, 'pin_unusable'],
  [-22.91, '', 'pin_unusable'],
  [-229191, -428183, 'pin_unusable'],
  ['near the bridge', -42.81, 'pin_unusable'],
  [-22.91, -4.281, 'pin_at_sea'],
  [-12.91, -42.81, 'pin_far:1114'],
])(
  'coordinates %s, %s are pointed out, and the stop is kept without a pin',
  async (Latitude, Longitude, problem) => {
    const { stops, warnings } = await read([
      csvOf([rowOf(1), rowOf(2), rowOf(3, { Latitude, Longitude })]),
    ]);
    expect(placesOf(warnings)).toEqual([[4, 'Latitude', problem]]);
    expect(stops.map(({ lat }) => lat)).toEqual([-22.913, -22.914, null]);
  },
);

test('a stop over the border keeps its pin', async () => {
  const { stops } = await read([csvOf([rowOf(1, { Latitude: 43.26, Longitude: -2.93 })])], {
    country: 'FR',
  });
  expect(stops).toMatchObject([{ lat: 43.26, lng: -2.93 }]);
});
