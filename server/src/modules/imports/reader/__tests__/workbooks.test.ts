import { expect, test } from 'vitest';
import { fileOf, zipOf } from '../../../../../../test/support/import-files';
import { read } from './read';

const cellOf = (value, reference) => {
  if (value === '') return `<c r="${reference}" s="0"/>`;
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  if (typeof value === 'object') return `<c r="${reference}" ${value.xml}</c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
};

const sheetOf = (rows, { hidden = [], merged = [], tail = '' } = {}) => {
  const data = rows.map(
    (cells, index) =>
      `<row r="${index + 1}" hidden="${Number(hidden.includes(index + 1))}">${cells.map((value, at) => cellOf(value, 'ABCDEFG'[at] + (index + 1))).join('')}</row>`,
  );
  const merges = merged.map(range => `<mergeCell ref="${range}"/>`);
  return `<worksheet><sheetData>${data.join('')}${tail}</sheetData><mergeCells>${merges.join('')}</mergeCells></worksheet>`;
};

const workbookOf = (sheets, { hidden = [], properties = '' } = {}) => {
  const names = Object.keys(sheets);
  const listed = names.map(
    name =>
      `<sheet name="${name}" r:id="${name}" state="${hidden.includes(name) ? 'veryHidden' : 'visible'}"/>`,
  );
  const related = names.map(
    name => `<Relationship Id="${name}" Target="/xl/worksheets/${name}.xml"/>`,
  );
  return zipOf(
    [
      fileOf(
        'xl/workbook.xml',
        `<workbook><workbookPr ${properties}/><sheets>${listed.join('')}</sheets></workbook>`,
      ),
      fileOf(
        'xl/_rels/workbook.xml.rels',
        `<Relationships>${related.join('')}<Relationship Type="a/styles" Target="styles.xml"/></Relationships>`,
      ),
      fileOf(
        'xl/styles.xml',
        '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="[Red]0.0 &quot;dm&quot;"/></numFmts><cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="20"/><xf numFmtId="164"/></cellXfs></styleSheet>',
      ),
      ...names.map(name => fileOf(`xl/worksheets/${name}.xml`, sheets[name])),
    ],
    'day.xlsx',
  );
};

const TITLES = ['Customer', 'Address'];

test('a merged cell holds for all its rows, a merged amount counts once, and a merged heading is no stop', async () => {
  const rows = [
    ['Address', 'Customer', 'Trip', 'Invoice', 'Weight'],
    ['North side'],
    ['Rua A', 'Ana', 'N-1', 1, 30],
    ['', '', '', 2],
    ['Rua B', 'Bia', '', 3, 5],
  ];
  const merged = ['A2:E2', 'A3:A4', 'B3:B4', 'C3:C5', 'E3:E4'];
  expect(await read([workbookOf({ Day: sheetOf(rows, { merged }) })])).toMatchObject({
    errors: [],
    warnings: [{ problem: 'not_a_stop', row: 2 }],
    trips: [
      {
        code: 'N-1',
        deliveries: [
          { invoices: [{ weightKg: '30' }, { weightKg: null }] },
          { addressText: 'Rua B' },
        ],
      },
    ],
  });
});

test('hidden sheets and rows are passed over, and named', async () => {
  const Day = sheetOf([TITLES, ['Ana', 'Rua A'], ['Bia', 'Rua B']], { hidden: [2] });
  expect(
    await read([
      workbookOf({ All: sheetOf([TITLES, ['Caio', 'Rua C']]), Day }, { hidden: ['All'] }),
    ]),
  ).toMatchObject({
    stops: [{ addressText: 'Rua B' }],
    warnings: [
      { problem: 'hidden_sheet', file: 'day.xlsx/All' },
      { problem: 'hidden_rows:1', file: 'day.xlsx/Day', row: 2 },
    ],
  });
});

test('cells read as they show: dates from 1904, times, formulas, errors and rich text', async () => {
  const cells = [
    't="inlineStr"><is><r><t>Ana </t></r><r><t>&amp; Bia_x000D_</t></r><rPh><t>x</t></rPh></is>',
    't="str"><f>A1&amp;B1</f><v>Rua A</v>',
    's="1"><v>44943</v>',
    's="2"><v>0.375</v>',
    't="e"><v>#N/A</v>',
    '><v>7</v>',
    's="3"><v>2.5</v>',
  ].map(xml => ({ xml }));
  const Day = sheetOf([[...TITLES, 'Date', 'Window start', 'Phone', 'Invoice', 'Weight'], cells]);
  expect(await read([workbookOf({ Day }, { properties: 'date1904="1"' })])).toMatchObject({
    warnings: [{ problem: 'sheet_error_as_empty', column: 'Phone' }],
    stops: [
      {
        customer: { name: 'Ana & Bia', phone: '' },
        addressText: 'Rua A',
        window: { from: '2027-01-18T09:00' },
        invoices: [{ weightKg: '2.5' }],
      },
    ],
  });
});

test('a sheet formatted down to its last row gives its one stop', async () => {
  const tail = Array.from(
    { length: 2 ** 20 - 2 },
    (_, index) => `<row r="${index + 3}" spans="1:2"><c r="A${index + 3}" s="1"/></row>`,
  ).join('');
  expect(
    await read([workbookOf({ Day: sheetOf([TITLES, ['Ana', 'Rua A']], { tail }) })]),
  ).toMatchObject({ errors: [], stops: [{ addressText: 'Rua A' }] });
});
