import { zipSync } from 'fflate';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { accessKeyOf, plannedStop } from './records';

export const fileOf = (name: string, content: string | Uint8Array) => ({
  name,
  bytes: Buffer.from(content),
});

/** Stop n of `plannedStop` as a spreadsheet's row, with one item. */
export const rowOf = (n: number, changes = {}) => {
  const { customer, addressText, lat, lng, invoices } = plannedStop(n);
  return {
    Trip: 'R-1',
    Plate: 'RIO-2A18',
    Driver: '',
    'Planned start': '2027-01-18 07:30',
    Customer: customer.name,
    'Tax id': customer.taxId,
    Phone: customer.phone,
    Address: addressText,
    Latitude: Number(lat.toFixed(4)),
    Longitude: Number(lng.toFixed(4)),
    Invoice: invoices[0].number,
    'Access key': invoices[0].accessKey,
    Value: 1250.5,
    Issued: '2027-01-15',
    Item: 'Açúcar 5 kg',
    Quantity: 10,
    Unit: 'CX',
    ...changes,
  };
};

export const csvOf = (rows: object[], name = 'morning.csv') => fileOf(name, Papa.unparse(rows));

export const sheetOf = (rows: object[]) =>
  [Object.keys(rows[0]), ...rows.map(Object.values)].map(cells =>
    cells.map(value => (value instanceof Date ? { value, format: 'dd/mm/yyyy hh:mm' } : value)),
  );

export const xlsxOf = async (sheets: Record<string, unknown[][]>, name = 'morning.xlsx') =>
  fileOf(
    name,
    await writeExcelFile(
      Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
    ).toBuffer(),
  );

export const zipOf = (files, name = 'invoices.zip') =>
  fileOf(
    name,
    zipSync(Object.fromEntries(files.map(file => [file.name, file.bytes])), { level: 1 }),
  );

const elements = (fields: object): string =>
  Object.entries(fields)
    .flatMap(([name, values]) =>
      [values]
        .flat()
        .map(value => `<${name}>${typeof value === 'object' ? elements(value) : value}</${name}>`),
    )
    .join('');

const TAXES = Object.fromEntries(
  ['ICMS', 'IPI', 'PIS', 'COFINS'].map(tax => [
    tax,
    { [`${tax}Aliq`]: { CST: '01', vBC: '100.00', [`p${tax}`]: '7.6000', [`v${tax}`]: '7.60' } },
  ]),
);

/** The `NFe` element of invoice 1000 + n, for customer `to`. */
export const nfeOf = (n: number, { to = n, model = '55', items = 2, more = {} } = {}) => {
  const { customer } = plannedStop(to);
  const body = elements({
    ide: { mod: model, serie: 1, nNF: 1000 + n, dhEmi: '2027-01-15T23:10:00-03:00' },
    emit: { CNPJ: '11222333000181', xNome: 'Distribuidora Lagoa' },
    dest: {
      CNPJ: customer.taxId,
      xNome: `${customer.name} &amp; Filhos`,
      enderDest: {
        xLgr: 'Rua São João',
        nro: to,
        xBairro: 'Centro',
        xMun: 'Maricá',
        UF: 'RJ',
        CEP: '24900000',
      },
    },
    det: Array.from({ length: items }, (_, index) => ({
      prod: { cProd: index, xProd: `Pão ${index + 1}`, uCom: 'UN', qCom: '1.500', vUnCom: '9.90' },
      imposto: TAXES,
    })),
    total: { ICMSTot: { vNF: '1250.50' } },
    ...more,
  });
  return `<NFe xmlns="http://www.portalfiscal.inf.br/nfe">\n<infNFe versao="4.00" Id="NFe${accessKeyOf(1000 + n)}">${body}</infNFe></NFe>`;
};

/** An invoice with the tax authority's answer. */
export const xmlOf = (n: number, { status = '100', ...options } = {}) => {
  const protocol = elements({
    protNFe: { infProt: { chNFe: accessKeyOf(1000 + n), cStat: status } },
  });
  return fileOf(
    `${1000 + n}.xml`,
    `<?xml version="1.0"?><nfeProc>${nfeOf(n, options)}${protocol}</nfeProc>`,
  );
};

export const cancellationOf = (n: number, status = '135') => {
  const event = { chNFe: accessKeyOf(1000 + n), tpEvento: '110111' };
  return elements({
    procEventoNFe: {
      evento: { infEvento: event },
      retEvento: { infEvento: { ...event, cStat: status } },
    },
  });
};

export const importForm = (files, choices = {}) => {
  const form = new FormData();
  form.set('choices', JSON.stringify(choices));
  for (const { name, bytes } of files) form.append('file', new Blob([bytes]), name);
  return { form };
};
