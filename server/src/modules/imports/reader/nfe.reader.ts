import { bareAccessKey, problemOfModel } from '@haulnote/contract/deliveries/access-key.rule';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { wholeFile, type Findings, type Origin } from '../../intake';
import { cleanCell } from './cell.rule';
import type { MappedTable } from './reader.interface';

export interface XmlInvoice {
  accessKey: string;
  number: string;
  origin: Origin;
  /** One row for each item, so that it is read like any other table. */
  table: MappedTable;
}

export interface XmlReading {
  invoices: XmlInvoice[];
  /** Access keys, each with why it may not be delivered. The invoice may be in another file. */
  refusals: [accessKey: string, problem: string][];
}

const AUTHORISED = ['100', '150', ''];
const CANCELLED = ['101', '151', '155'];
const CANCELLING_EVENTS = ['110111', '110112'];
const REGISTERED_EVENTS = ['135', '136', '155', ''];

// Most of an invoice's bytes, and nothing that a delivery needs.
const TAXES_AND_SIGNATURES = /<(imposto|Signature)[ >].*?(?:<\/\1>|$)/gs;

const parser = new XMLParser({
  // As numbers, keys and tax ids would lose digits.
  parseTagValue: false,
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  htmlEntities: true,
  ignoreAttributes: name => name !== 'Id',
  attributeNamePrefix: '@',
});

const isElement = (node: unknown): node is Record<string, unknown> =>
  typeof node === 'object' && node !== null;

/** The elements of this name, however the file wraps them. An invoice's inside is not searched. */
const findAll = (node: unknown, name: string): unknown[] =>
  Object.entries(isElement(node) ? node : {}).flatMap(([key, child]) => {
    if (key === name) return child;
    return key === 'infNFe' ? [] : findAll(child, name);
  });

const textAt = (node: unknown, path: string): string => {
  const found = path
    .split('/')
    .reduce((parent, name) => (isElement(parent) ? parent[name] : ''), node);
  return typeof found === 'string' ? cleanCell(found) : '';
};

const ITEM_PATHS = { description: 'prod/xProd', quantity: 'prod/qCom', unit: 'prod/uCom' };

const pathsOf = (invoice: unknown): Partial<Record<ImportField, string>> => {
  const firstGiven = (...paths: [string, ...string[]]): string =>
    paths.find(path => textAt(invoice, path)) ?? paths[0];
  const place = textAt(invoice, 'entrega/xLgr') ? 'entrega' : 'dest/enderDest';
  return {
    vehiclePlate: 'transp/veicTransp/placa',
    customerName: 'dest/xNome',
    taxId: firstGiven('dest/CNPJ', 'dest/CPF', 'dest/idEstrangeiro'),
    phone: firstGiven('entrega/fone', 'dest/enderDest/fone'),
    email: firstGiven('dest/email', 'entrega/email'),
    addressText: `${place}/xLgr`,
    houseNumber: `${place}/nro`,
    addressExtra: `${place}/xCpl`,
    district: `${place}/xBairro`,
    city: `${place}/xMun`,
    state: `${place}/UF`,
    postalCode: `${place}/CEP`,
    invoiceNumber: 'ide/nNF',
    accessKey: '@Id',
    totalValue: 'total/ICMSTot/vNF',
    issuedAt: firstGiven('ide/dhEmi', 'ide/dEmi'),
  };
};

const toInvoice = (invoice: unknown, file: string, row: number): XmlInvoice => {
  const paths = pathsOf(invoice);
  const source = { file, columns: { ...paths, ...ITEM_PATHS } };
  const shared = Object.values(paths).map(path => textAt(invoice, path));
  const items = [isElement(invoice) && invoice.det].flat();
  return {
    accessKey: bareAccessKey(textAt(invoice, '@Id')),
    number: textAt(invoice, 'ide/nNF'),
    origin: { source, row },
    table: {
      source,
      indexes: Object.fromEntries(
        Object.keys(source.columns).map((field, index) => [field, index]),
      ),
      layout: { decimalMark: 'point', questions: [] },
      rows: items.map(item => ({
        row,
        cells: [...shared, ...Object.values(ITEM_PATHS).map(path => textAt(item, path))],
      })),
    },
  };
};

const refusalsIn = (document: unknown): XmlReading['refusals'] => {
  const refusals: XmlReading['refusals'] = [];
  for (const protocol of ['infProt', 'infCanc'].flatMap(name => findAll(document, name))) {
    const status = textAt(protocol, 'cStat');
    const problem = CANCELLED.includes(status)
      ? 'cancelled_invoice'
      : `unauthorised_invoice:${status}`;
    if (!AUTHORISED.includes(status)) refusals.push([textAt(protocol, 'chNFe'), problem]);
  }
  // A request to cancel stands beside the tax authority's answer, which may be no.
  const events = findAll(document, 'infEvento').filter(event =>
    CANCELLING_EVENTS.includes(textAt(event, 'tpEvento')),
  );
  const answers = events.filter(event => textAt(event, 'cStat'));
  for (const event of answers.length > 0 ? answers : events) {
    if (REGISTERED_EVENTS.includes(textAt(event, 'cStat')))
      refusals.push([textAt(event, 'chNFe'), 'cancelled_invoice']);
  }
  return refusals;
};

const nameOtherDocument = (document: object, { refusals }: XmlReading): string => {
  const [root = 'XML'] = Object.keys(document);
  if (refusals.some(([, problem]) => problem === 'cancelled_invoice')) return 'cancellation_event';
  if (root === 'resNFe') return 'summary_document';
  return (
    problemOfModel(String(findAll(document, 'mod')[0])) ??
    `other_document:${/nfse/i.test(root) ? 'NFS-e' : root}`
  );
};

/** The line on which each invoice starts. */
const invoiceLinesOf = (text: string): number[] => {
  let line = 1;
  return text
    .split(/<(?:\w+:)?infNFe\b/)
    .slice(0, -1)
    .map(before => (line += before.split(/\r\n?|\n/).length - 1));
};

const parse = (text: string): object | null => {
  try {
    const lean = text.replace(TAXES_AND_SIGNATURES, '').trim();
    return XMLValidator.validate(lean) === true ? parser.parse(lean) : null;
  } catch {
    return null;
  }
};

export const readXml = (file: string, text: string, findings: Findings): XmlReading => {
  const document = parse(text);
  if (!document) {
    const validity = XMLValidator.validate(text);
    findings.error('damaged_file', wholeFile(file, validity === true ? null : validity.err.line));
    return { invoices: [], refusals: [] };
  }
  const reading: XmlReading = { invoices: [], refusals: refusalsIn(document) };
  // A CT-e lists the invoices that it carries under the same name.
  const elements = findAll(document, 'infNFe').filter(node => isElement(node) && 'ide' in node);
  if (elements.length === 0) findings.error(nameOtherDocument(document, reading), wholeFile(file));

  const lines = invoiceLinesOf(text);
  elements.forEach((element, index) => {
    const invoice = toInvoice(element, file, lines[index] ?? 1);
    const problem = problemOfModel(textAt(element, 'ide/mod'));
    if (problem) findings.error(problem, invoice.origin, 'invoiceNumber', invoice.number);
    else reading.invoices.push(invoice);
  });
  return reading;
};
