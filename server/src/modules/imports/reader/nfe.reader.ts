import { Quantity } from '@haulnote/contract/core/value.schema';
import { bareAccessKey, problemOfModel } from '@haulnote/contract/deliveries/access-key.rule';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import Big from 'big.js';
import * as v from 'valibot';
import { wholeFile, type Findings, type Origin, type Source } from '../../intake';
import type { MappedTable } from './reader.interface';
import { cleanCell } from './sheets/cell.rule';
import { childrenOf, elementAt, findAll, MalformedXml, parseXml, type XmlElement } from './xml';

export interface XmlInvoice {
  accessKey: string;
  number: string;
  origin: Origin;
  /** The warning that names its kind, when that kind usually has nothing to deliver. */
  unusualKind: string | undefined;
  /** One row for each item, so that it is read like any other table. */
  table: MappedTable;
}

export interface XmlReading {
  invoices: XmlInvoice[];
  /** Access keys, each with why it may not be delivered. The invoice may be in another file. */
  refusals: [accessKey: string, problem: string][];
}

/** An element's path, and its text. */
type Found = [path: string, text: string];

const AUTHORISED = ['100', '150', ''];
const CANCELLED = ['101', '151', '155'];
const CANCELLING_EVENTS = ['110111', '110112'];
const REGISTERED_EVENTS = ['135', '136', '155', ''];
const INBOUND = '0';
const UNUSUAL_PURPOSES = new Map([
  ['2', 'complement_invoice'],
  ['3', 'adjustment_invoice'],
  ['5', 'credit_or_debit_invoice'],
  ['6', 'credit_or_debit_invoice'],
]);

// Most of an invoice's bytes, and nothing that a delivery needs.
const TAXES_AND_SIGNATURES = /<(imposto|Signature)[ >].*?(?:<\/\1>|$)/gs;

const ITEM_PATHS = { description: 'prod/xProd', quantity: 'prod/qCom', unit: 'prod/uCom' };

/** The elements of this name, however the file wraps them. An invoice's inside is not searched. */
const findAround = (document: XmlElement, name: string): XmlElement[] =>
  findAll(document, name, 'infNFe');

const textAt = (element: XmlElement, path: string): string =>
  cleanCell(elementAt(element, path)?.text ?? '');

const sumOfVolumes = (invoice: XmlElement, name: string): Found => {
  const amounts = childrenOf(elementAt(invoice, 'transp'), 'vol').map(volume =>
    textAt(volume, name),
  );
  const sum = amounts
    .filter(amount => v.is(Quantity, amount))
    .reduce((total, amount) => total.plus(amount), Big(0));
  // Issuers write zero for what they did not weigh or count.
  return [`transp/vol/${name}`, sum.gt(0) ? sum.toFixed() : ''];
};

/** Where another company receives for the buyer, the driver needs both names. */
const receiverOf = (invoice: XmlElement): Found => {
  const [buyer, receiver] = [textAt(invoice, 'dest/xNome'), textAt(invoice, 'entrega/xNome')];
  if (!receiver || receiver.toLowerCase() === buyer.toLowerCase()) return ['dest/xNome', buyer];
  return ['entrega/xNome', buyer ? `${receiver} (${buyer})` : receiver];
};

const fieldsOf = (invoice: XmlElement): Partial<Record<ImportField, Found>> => {
  const at = (path: string, ...otherwise: string[]): Found => {
    const text = textAt(invoice, path);
    const other = text ? undefined : otherwise.find(next => textAt(invoice, next));
    return other ? at(other) : [path, text];
  };
  const place = textAt(invoice, 'entrega/xLgr') ? 'entrega' : 'dest/enderDest';
  const totalWithTaxes = at('total/vNFTot');
  return {
    vehiclePlate: at('transp/veicTransp/placa'),
    customerName: receiverOf(invoice),
    taxId: at('dest/CNPJ', 'dest/CPF', 'dest/idEstrangeiro'),
    phone: at('entrega/fone', 'dest/enderDest/fone'),
    email: at('dest/email', 'entrega/email'),
    addressText: at(`${place}/xLgr`),
    houseNumber: at(`${place}/nro`),
    addressExtra: at(`${place}/xCpl`),
    district: at(`${place}/xBairro`),
    city: at(`${place}/xMun`),
    state: at(`${place}/UF`),
    postalCode: at(`${place}/CEP`),
    municipalityCode: at(`${place}/cMun`),
    reference: at('compra/xPed', 'det/prod/xPed'),
    invoiceNumber: at('ide/nNF'),
    series: at('ide/serie'),
    accessKey: ['@Id', cleanCell(invoice.attributes.Id ?? '')],
    shipperName: at('emit/xNome'),
    shipperTaxId: at('emit/CNPJ', 'emit/CPF'),
    totalValue: Number(totalWithTaxes[1]) > 0 ? totalWithTaxes : at('total/ICMSTot/vNF'),
    issuedAt: at('ide/dhEmi', 'ide/dEmi'),
    weightKg: sumOfVolumes(invoice, 'pesoB'),
    volumes: sumOfVolumes(invoice, 'qVol'),
    remark: at('infAdic/infCpl'),
  };
};

const toInvoice = (invoice: XmlElement, file: string, row: number): XmlInvoice => {
  const source: Source = { file, columns: { ...ITEM_PATHS } };
  const itemPaths = Object.values(ITEM_PATHS);
  const [first = itemPaths.map(() => ''), ...others] = childrenOf(invoice, 'det').map(item =>
    itemPaths.map(path => textAt(item, path)),
  );
  for (const [field, [path, text]] of Object.entries(fieldsOf(invoice))) {
    source.columns[field as ImportField] = path;
    first.push(text);
  }
  return {
    accessKey: bareAccessKey(invoice.attributes.Id ?? ''),
    number: textAt(invoice, 'ide/nNF'),
    origin: { source, row },
    unusualKind:
      textAt(invoice, 'ide/tpNF') === INBOUND
        ? 'inbound_invoice'
        : UNUSUAL_PURPOSES.get(textAt(invoice, 'ide/finNFe')),
    table: {
      source,
      indexes: new Map(
        Object.keys(source.columns).map((field, index) => [field as ImportField, index]),
      ),
      layout: { decimalMark: 'point', questions: [] },
      isOneInvoice: true,
      rows: [first, ...others].map(cells => ({ row, cells })),
    },
  };
};

const refusalsIn = (document: XmlElement): XmlReading['refusals'] => {
  const refusals: XmlReading['refusals'] = [];
  for (const protocol of ['infProt', 'infCanc'].flatMap(name => findAround(document, name))) {
    const status = textAt(protocol, 'cStat');
    const problem = CANCELLED.includes(status)
      ? 'cancelled_invoice'
      : `unauthorised_invoice:${status}`;
    if (!AUTHORISED.includes(status)) refusals.push([textAt(protocol, 'chNFe'), problem]);
  }
  // A request to cancel stands beside the tax authority's answer, which may be no.
  const events = findAround(document, 'infEvento').filter(event =>
    CANCELLING_EVENTS.includes(textAt(event, 'tpEvento')),
  );
  const answers = events.filter(event => textAt(event, 'cStat'));
  for (const event of answers.length > 0 ? answers : events) {
    if (REGISTERED_EVENTS.includes(textAt(event, 'cStat')))
      refusals.push([textAt(event, 'chNFe'), 'cancelled_invoice']);
  }
  return refusals;
};

const nameOtherDocument = (document: XmlElement, { refusals }: XmlReading): string => {
  const root = document.children[0]?.name ?? 'XML';
  if (refusals.some(([, problem]) => problem === 'cancelled_invoice')) return 'cancellation_event';
  if (root === 'resNFe') return 'summary_document';
  return (
    problemOfModel(findAround(document, 'mod')[0]?.text.trim() ?? '') ??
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

const parseInvoices = (text: string): XmlElement => {
  try {
    return parseXml(text.replace(TAXES_AND_SIGNATURES, ''), ['infNFe']);
  } catch {
    // Only the whole text tells on which line it breaks.
    return parseXml(text, ['infNFe']);
  }
};

export const readXml = (file: string, text: string, findings: Findings): XmlReading => {
  let document: XmlElement;
  try {
    document = parseInvoices(text);
  } catch (error) {
    findings.error(
      'damaged_file',
      wholeFile(file, error instanceof MalformedXml ? error.line : null),
    );
    return { invoices: [], refusals: [] };
  }
  const reading: XmlReading = { invoices: [], refusals: refusalsIn(document) };
  // A CT-e lists the invoices that it carries under the same name.
  const elements = findAll(document, 'infNFe').filter(element => elementAt(element, 'ide'));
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
