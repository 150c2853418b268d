import { LANGUAGES } from '@haulnote/contract/core/language';
import { IMPORT_FIELDS } from '@haulnote/contract/imports/import.schema';
import { columnText } from '@haulnote/presentation/imports/column.locales';
import { expect, test } from 'vitest';
import { csvOf, fileOf } from '../../../../../../test/support/import-files';
import { findHeader } from '../sheets/header';
import { SYNONYMS } from '../sheets/synonyms';
import { assignFields, createTitleReader } from '../sheets/titles';
import { read } from './read';

const fieldsIn = async (file, options?) =>
  (await read([file], options)).layouts[0].columns.map(({ field }) => field);

test.each([
  ['Dt. Prev. Entrega', '18/01/2027', 'plannedStart'],
  ['VLTOTAL', '10,50', 'totalValue'],
  ['NUMNOTA', '881', 'invoiceNumber'],
  ['Nº NF-e', '881', 'invoiceNumber'],
  ['Notas', '881', 'invoiceNumber'],
  ['Notas', 'Llamar antes', 'instructions'],
  ['Obs. da entrega', 'Doca 2', 'instructions'],
  ['Tel. del destinatario', '611 222 333', 'phone'],
  ['Contato', '(21) 99876-0011', 'phone'],
  ['Contato', 'Ana Lima', 'customerName'],
  ['shippingPostalCode', '10115', 'postalCode'],
  ['Town / City', 'Leeds', 'city'],
  ['Cidade atendida', 'Maricá', 'city'],
  ['CNPJ Remetente', '11222333000181', 'shipperTaxId'],
  ['Peso Bruto (kg)', '12,5', 'weightKg'],
  ['Qtd. Vol.', '3', 'volumes'],
  ['Lat/Long', '-22.9, -42.8', 'coordinates'],
  ['Horário', '8h às 12h', 'window'],
  ['Horário', '07:30', 'plannedTime'],
  ['Carga', '77', 'tripCode'],
  ['Time', '15', null],
  ['Weight (lbs)', '20', null],
  ['Volume (m³)', '2', null],
  ['Valor do frete', '80,00', null],
  ['Cidade de origem', 'Niterói', null],
  ['Telefone do motorista', '(21) 99876-0011', null],
  ['Cód. Cliente', '000123', null],
  ['Veículo', 'Fiorino branca', null],
  ['Matrícula', '00017', null],
  ['Número de pedidos', '2', null],
  ['Estado', 'Pendiente', null],
])('a column “%s” that holds “%s” is %s', async (title, value, field) => {
  expect(await fieldsIn(csvOf([{ Address: 'Rua A, 1', [title]: value }]))).toEqual([
    'addressText',
    field,
  ]);
});

test('every field is recognised by its own name, and by its label in each language', async () => {
  for (const titleOf of [
    field => field,
    ...LANGUAGES.map(language => field => columnText[language][field]),
  ]) {
    const file = csvOf([
      Object.fromEntries(
        IMPORT_FIELDS.map(field => [
          titleOf(field),
          { addressText: 'Rua A', volumes: 2, reference: 'P-1', vehiclePlate: 'RIO2A18' }[field] ??
            '',
        ]),
      ),
    ]);
    expect(await fieldsIn(file)).toEqual(IMPORT_FIELDS);
  }
});

test.each([
  'Billing address;Billing city;Shipping address;Shipping city',
  'Dirección;Ciudad;Dirección de entrega;Ciudad',
  'Endereço (cobrança);Cidade;End. Entrega;Cidade (entrega)',
  'Pickup address;City;Address;City',
])('the delivery address wins in “%s”, and the other one is named', async titles => {
  const { stops, warnings } = await read([
    fileOf('a.csv', `Name;${titles}\nAna;Rua Longe, 9;Recife;Rua Perto, 1;Olinda`),
  ]);
  expect(stops).toMatchObject([
    { addressText: 'Rua Perto, 1, Olinda', addressParts: { city: 'Olinda' } },
  ]);
  expect(warnings).toMatchObject([
    { problem: 'column_not_imported', value: 'Rua Longe, 9' },
    { problem: 'column_not_imported', value: 'Recife' },
  ]);
});

test('a delivery address never borrows the billing city, or repeats its own', async () => {
  const { stops } = await read([
    fileOf(
      'a.csv',
      'Nome;Endereço;Cidade;Endereço de entrega\nAna;Rua Longe, 9;Recife;Rua Perto, 1',
    ),
    fileOf('b.csv', 'Nome;Endereço;Cidade;UF\nBia;Rua Olinda, 2 - Olinda;Olinda;PE'),
  ]);
  expect(stops.map(({ addressText }) => addressText)).toEqual([
    'Rua Perto, 1',
    'Rua Olinda, 2 - Olinda, PE',
  ]);
});

test('a filled column that is not imported is named, even without a title, and an empty one is not', async () => {
  const rows = `${'Ana;Rua A;;;;\n'.repeat(60)}Bia;Rua B;Rui;;frágil;12`;
  const { warnings, layouts, errors } = await read([
    fileOf('a.csv', `Nome;Endereço;Vendedor;Setor;;Peso\n${rows}`),
  ]);
  expect(errors).toEqual([]);
  expect(warnings.map(({ problem, column, value }) => [problem, column, value])).toEqual([
    ['column_not_imported', 'Vendedor', 'Rui'],
    ['column_not_imported', 'E', 'frágil'],
    ['no_invoice_column', 'Peso', '12'],
  ]);
  expect(layouts[0].columns.filter(({ isLeftOut }) => isLeftOut).map(({ title }) => title)).toEqual(
    ['Vendedor', 'E', 'Peso'],
  );
});

test('of two columns for the customer, the one with names wins over the one with codes', async () => {
  const { stops } = await read([
    fileOf('a.csv', 'Destinatario;Empresa;Dirección\nC-0042;Frutas Sol;Calle Mayor 1'),
  ]);
  expect(stops[0].customer.name).toBe('Frutas Sol');
});

test('a sheet without titles keeps its first row, and its address is found by its values', async () => {
  const { stops, warnings } = await read([
    fileOf('a.csv', 'Ana;Rua das Flores, 10\nBia;Av. Central, 7'),
  ]);
  expect(stops.map(({ addressText }) => addressText)).toEqual([
    'Rua das Flores, 10',
    'Av. Central, 7',
  ]);
  expect(warnings[0]).toMatchObject({ problem: 'column_not_imported', column: 'A', value: 'Ana' });
});

test('another kind of sheet is recognised by its own fields', () => {
  const titles = createTitleReader({
    synonyms: SYNONYMS,
    countInBrackets: [],
    fields: {
      name: { titles: 'driver name, name' },
      licence: { titles: 'licence', qualifiers: 'number' },
    },
  });
  const rows = [['Frota'], ['Nº CNH', 'Nome do motorista'], ['123', 'Davi']].map((cells, row) => ({
    row,
    cells,
  }));
  const { columns } = findHeader({ file: 'a.csv', rows, canShift: true }, titles);
  expect(assignFields(columns, titles.candidatesOf(columns))).toEqual(['licence', 'name']);
});
