import { LIMITS } from '@haulnote/contract/core/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  cancellationOf,
  csvOf,
  fileOf,
  nfeOf,
  rowOf,
  sheetOf,
  xlsxOf,
  xmlOf,
  zipOf,
} from '../../../../../../test/support/import-files';
import { accessKeyOf } from '../../../../../../test/support/records';
import { read } from './read';

const problemsIn = async files => (await read(files)).errors.map(({ problem }) => problem);

test('a zip of invoices gives one stop for each customer and address', async () => {
  const entrega = { xLgr: 'Estrada do Porto', nro: 'km 4', xMun: 'Itaboraí', UF: 'RJ' };
  const zip = zipOf([
    xmlOf(1),
    fileOf(
      'batch.xml',
      `<enviNFe>${nfeOf(2, { to: 1 })}${nfeOf(3, { to: 1, more: { entrega } })}</enviNFe>`,
    ),
    fileOf('copies/1001.xml', nfeOf(1)),
    fileOf('1001.pdf', '%PDF-1.7'),
    fileOf('__MACOSX/._1001.xml', '\0\x05'),
  ]);
  expect(await read([zip])).toMatchObject({
    errors: [],
    warnings: [
      { file: 'invoices.zip/1001.pdf', problem: 'unknown_format' },
      { file: 'invoices.zip/copies/1001.xml', problem: 'repeated_invoice:invoices.zip/1001.xml' },
    ],
    stops: [
      {
        customer: { name: 'Customer 1 & Filhos', taxId: '00000001000100' },
        addressText: 'Rua São João, 1, Centro, Maricá, RJ, 24900000',
        lat: null,
        invoices: [
          {
            number: '1001',
            accessKey: accessKeyOf(1001),
            totalValue: '1250.50',
            issuedAt: '2027-01-15',
            items: [
              { description: 'Pão 1', quantity: '1.5', unit: 'UN' },
              { description: 'Pão 2' },
            ],
          },
          { number: '1002' },
        ],
      },
      { addressText: 'Estrada do Porto, km 4, Itaboraí, RJ', invoices: [{ number: '1003' }] },
    ],
  });
});

test('a spreadsheet places an invoice whose XML gives the items', async () => {
  const { trips } = await read([
    xmlOf(1),
    csvOf([rowOf(1, { Item: '', Quantity: '', 'Access key': '' })]),
  ]);
  expect(trips).toMatchObject([
    {
      code: 'R-1',
      deliveries: [{ lat: -22.913, invoices: [{ accessKey: accessKeyOf(1001), items: [{}, {}] }] }],
    },
  ]);
});

test.each([
  ['cancelled_invoice', xmlOf(1, { status: '101' }).bytes],
  ['cancelled_invoice', `<nfeProc>${nfeOf(1)}${cancellationOf(1)}</nfeProc>`],
  ['unauthorised_invoice:302', xmlOf(1, { status: '302' }).bytes],
  ['cancellation_event', cancellationOf(1)],
  ['other_document:NFC-e', nfeOf(1, { model: '65' })],
  [
    'other_document:CT-e',
    '<cteProc><CTe><infCte><ide><mod>57</mod></ide><infDoc><infNFe><chave>1</chave></infNFe></infDoc></infCte></CTe></cteProc>',
  ],
  ['other_document:html', '<html><body>Sign in</body></html>'],
  ['summary_document', '<resNFe><vNF>1.00</vNF></resNFe>'],
  ['damaged_file', nfeOf(1).slice(0, 900)],
])('a document that cannot be delivered is refused as %s', async (problem, content) => {
  expect(await read([fileOf('a.xml', content)])).toMatchObject({
    trips: [],
    errors: [{ file: 'a.xml', problem }],
  });
});

test('a cancellation holds even when its file is left out, unless the tax authority rejected it', async () => {
  const beside = status =>
    read([xmlOf(1), fileOf('event.xml', cancellationOf(1, status))], { leftOut: ['event.xml'] });
  expect((await beside('135')).errors).toEqual([
    { problem: 'cancelled_invoice', file: '1001.xml', row: 2, column: 'ide/nNF', value: '1001' },
  ]);
  expect(await beside('501')).toMatchObject({ errors: [], stops: [{}] });
});

test('input past a limit is refused by the limit’s name', async () => {
  const rows = `Customer,Address\n${'a,b\n'.repeat(LIMITS.importRows / 2 + 1)}`;
  const workbook = zipOf([fileOf('xl/workbook.xml', 'x')], 'a.xlsx');
  workbook.bytes.writeUInt32LE(LIMITS.importBytes + 1, workbook.bytes.indexOf('PK\x01\x02') + 24);
  expect(await problemsIn([workbook])).toEqual(['too_many_bytes']);
  expect(await problemsIn([zipOf([workbook])])).toEqual(['too_many_bytes']);
  expect(await problemsIn([fileOf('a.csv', rows), fileOf('b.csv', rows)])).toEqual([
    'too_many_rows',
  ]);
  const batch = `<enviNFe>${'<NFe><infNFe><ide/></infNFe></NFe>'.repeat(LIMITS.importInvoices + 1)}</enviNFe>`;
  expect(await problemsIn([fileOf('a.xml', batch)])).toEqual(['too_many_invoices']);
});

test('a zip that understates its size is refused as damaged', async () => {
  const zip = zipOf([csvOf([rowOf(1)])]);
  zip.bytes.writeUInt32LE(200, zip.bytes.indexOf('PK\x01\x02') + 24);
  expect(await problemsIn([zip])).toEqual(['damaged_file']);
});

test('a file that is cut short or corrupted gives stops or an error, never a crash', async () => {
  const files = [
    csvOf([rowOf(1), rowOf(2)]),
    xmlOf(1),
    zipOf([xmlOf(1)]),
    await xlsxOf({ Stops: sheetOf([rowOf(1)]) }),
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      fc.nat(),
      fc.nat(255),
      fc.boolean(),
      async ({ name, bytes }, at, byte, isCut) => {
        const damaged = Buffer.from(bytes).fill(byte, at % bytes.length, (at % bytes.length) + 1);
        const { stops, errors } = await read([
          fileOf(name, isCut ? bytes.subarray(0, at % bytes.length) : damaged),
        ]);
        expect(stops.length + errors.length).toBeGreaterThan(0);
      },
    ),
  );
});
