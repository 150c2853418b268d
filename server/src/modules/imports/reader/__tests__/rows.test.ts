import { expect, test } from 'vitest';
import { csvOf, fileOf, nfeOf, rowOf, xmlOf } from '../../../../../../test/support/import-files';
import { read } from './read';

const readText = (text, options?) => read([fileOf('a.csv', text)], options);

test('a row gives its stop and invoice every detail', async () => {
  const { stops, warnings } = await readText(
    `Data;Cliente;Rua;Nº;Bairro;Município;UF;CEP;Pedido;Janela;Observações;Embarcador;CNPJ Embarcador;NF;Série;Peso;Volumes
18/01/2027;Ana;Rua A;7;Sé;São Paulo;SP;1001000;P-1;8h às 11h30;Doca 2;Moinho;1222333000181;5;2;1.200,5 kg;3
18/01/2027;Ana;Rua A;7;Sé;São Paulo;SP;1001000;P-2;;Ligar antes;Granja;;5;2;;`,
  );
  expect(warnings).toEqual([]);
  expect(stops).toMatchObject([
    {
      addressText: 'Rua A, 7, Sé, São Paulo, SP, 01001000',
      addressParts: { district: 'Sé', city: 'São Paulo', state: 'SP', postalCode: '01001000' },
      reference: 'P-1, P-2',
      instructions: 'Doca 2\nLigar antes',
      window: { from: '2027-01-18T08:00', to: '2027-01-18T11:30' },
      invoices: [
        {
          number: '5',
          series: '2',
          shipper: { name: 'Moinho', taxId: '01222333000181' },
          weightKg: '1200.5',
          volumes: 3,
        },
        {
          number: '5',
          shipper: { name: 'Granja' },
          weightKg: null,
          volumes: null,
          isValueMissing: true,
        },
      ],
    },
  ]);
});

test.each([
  ['08:00 - 12:00', '18T08:00', '18T12:00'],
  ['de 9 a 14 hrs', '18T09:00', '18T14:00'],
  ['9am to 1:30pm', '18T09:00', '18T13:30'],
  ['1-5 pm', '18T13:00', '18T17:00'],
  ['até as 11h', '18T00:00', '18T11:00'],
  ['após 14h', '18T14:00', '18T23:59'],
  ['22:00-02:00', '18T22:00', '19T02:00'],
])('the window “%s” is read', async (Window, from, to) => {
  const { stops } = await read([csvOf([rowOf(1, { Window })])]);
  expect(stops[0].window).toEqual({ from: `2027-01-${from}`, to: `2027-01-${to}` });
});

test('a trip that leaves at night has its morning windows the next day', async () => {
  const { stops } = await read([
    csvOf([rowOf(1, { 'Planned start': '2027-01-31 22:00', Window: '6h-9h' })]),
  ]);
  expect(stops[0].window).toEqual({ from: '2027-02-01T06:00', to: '2027-02-01T09:00' });
});

test('a window may have a column for each end, and one in words becomes an instruction', async () => {
  const { stops, trips } = await readText(
    'Date,Name,Address,Start time,End time,Window\n2027-01-18,Ana,Rua A,9:00,10:00,\n2027-01-18,Bia,Rua B,,,Mornings',
  );
  expect(trips[0].plannedStart).toBe('2027-01-18T00:00');
  expect(stops).toMatchObject([
    { window: { from: '2027-01-18T09:00', to: '2027-01-18T10:00' } },
    { window: null, instructions: 'Window: Mornings' },
  ]);
});

test.each(['-', 'N/A', 'não informado', '#N/D', '#REF!', '#¡VALOR!'])(
  '“%s” in any optional cell is a warning, and reads as an empty cell',
  async filler => {
    const extras = {
      Sequence: 1,
      City: 'Maricá',
      Weight: 2,
      Volumes: 1,
      Window: '8-12',
      Series: 1,
      'Start time': '07:30',
    };
    for (const column of Object.keys(rowOf(1, extras)).filter(title => title !== 'Address')) {
      const withCell = value =>
        read([csvOf([rowOf(1, extras), rowOf(2, { ...extras, [column]: value })])]);
      const { trips, errors, warnings } = await withCell(filler);
      expect(errors).toEqual([]);
      expect(warnings).toContainEqual(expect.objectContaining({ row: 3, column, value: filler }));
      expect(trips).toEqual((await withCell('')).trips);
    }
  },
);

test('subtotals and what formulas leave below are no stops, but a customer without an address is an error', async () => {
  const sheet =
    'Ruta;Cliente;Dirección;Factura;Importe\nA;Total Gas;Calle 1;7;5,50\nSubtotal ruta A;;;;5,50\nA Total;;;;5,50\n;;Total;;5,50\n;;;;5,50\n;#N/A;#N/A;;0\n';
  expect(await readText(sheet)).toMatchObject({
    errors: [],
    stops: [{ customer: { name: 'Total Gas' } }],
  });
  expect((await readText(`${sheet}A;Total Gas;;8;1,00`)).errors).toMatchObject([
    { row: 8, problem: 'required' },
  ]);
});

test.each([
  ['Unit price,Total', '4,8', '4,8', '16.00'],
  ['Weight,Total', '1,8', '1,3', '11.00'],
  ['Weight,Total', '1,8', '1,8', '8.00'],
  ['Unit price,Invoice total', '4,16', '4,16', '16.00'],
])(
  'under “%s”, the rows %s and %s make an invoice of %s',
  async (titles, first, second, totalValue) => {
    const { stops, errors } = await readText(
      `Name,Address,Invoice,Item,Qty,${titles}\nAna,Rua A,1,Rice,2,${first}\nAna,Rua A,1,Salt,2,${second}`,
    );
    expect(errors).toEqual([]);
    expect(stops[0].invoices).toMatchObject([{ totalValue }]);
  },
);

test('weights that differ between an invoice’s rows add up, and repeated volumes count once', async () => {
  const { stops } = await readText(
    'Name,Address,Invoice,Item,Qty,Weight,Volumes\nAna,Rua A,1,Rice,2,0.1,4\nAna,Rua A,1,Salt,2,0.2,4',
  );
  expect(stops[0].invoices).toMatchObject([{ weightKg: '0.3', volumes: 4 }]);
});

test('one route code on two days is two trips', async () => {
  const { trips, errors } = await readText(
    'Route,Date,Name,Address\nN,2027-01-18,Ana,Rua A\nN,2027-01-19,Ana,Rua A\nN,,Bia,Rua B',
  );
  expect(errors).toEqual([]);
  expect(trips).toMatchObject([
    { code: 'N', plannedStart: '2027-01-18T00:00', deliveries: [{}] },
    { code: 'N', plannedStart: '2027-01-19T00:00', deliveries: [{}, {}] },
  ]);
});

test('an NF-e gives its shipper, volumes, remark, receiver and total with taxes', async () => {
  const more = {
    entrega: { xNome: 'Depósito Sul', xLgr: 'Rua do Cais', xMun: 'Niterói', cMun: '3303302' },
    total: { ICMSTot: { vNF: '100.00' }, vNFTot: '108.90' },
    transp: { vol: [{ qVol: 2, pesoB: '10.100' }, { qVol: 1, pesoB: '0.200' }, { esp: 'CX' }] },
    infAdic: { infCpl: 'Doca 3 &amp; senha 12' },
    compra: { xPed: 'PO-9' },
  };
  expect(await read([xmlOf(1, { more })])).toMatchObject({
    warnings: [],
    stops: [
      {
        customer: { name: 'Depósito Sul (Customer 1 & Filhos)' },
        addressParts: { city: 'Niterói', municipalityCode: '3303302', district: null },
        reference: 'PO-9',
        invoices: [
          {
            shipper: { name: 'Distribuidora Lagoa', taxId: '11222333000181' },
            series: '1',
            totalValue: '108.90',
            weightKg: '10.3',
            volumes: 3,
            remark: 'Doca 3 & senha 12',
          },
        ],
      },
    ],
  });
});

test.each([
  ['<tpNF>0</tpNF>', 'inbound_invoice'],
  ['<finNFe>2</finNFe>', 'complement_invoice'],
  ['<finNFe>3</finNFe>', 'adjustment_invoice'],
])('an NF-e with %s is named as %s', async (element, problem) => {
  const file = fileOf('a.xml', nfeOf(1).replace('</ide>', `${element}</ide>`));
  expect(await read([file])).toMatchObject({
    errors: [],
    warnings: [{ problem, value: '1001' }],
    stops: [{}],
  });
});

test('a value of zero is a free invoice, and a blank one is not', async () => {
  const { stops } = await read([
    csvOf(['0', '', '12.50'].map((value, n) => rowOf(n + 1, { Value: value }))),
  ]);
  expect(stops.map(({ invoices }) => invoices[0].isFree)).toEqual([true, false, false]);
});
