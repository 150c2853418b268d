import { cleanText } from '@haulnote/contract/core/value.schema';
import type { ImportField, Layout, LayoutReport } from '@haulnote/contract/imports/import.schema';
import type { Findings, Source } from '../../intake';
import type { MappedTable } from './reader.interface';
import { isBlank } from './sheets/cell.rule';
import { letterOf } from './sheets/header';
import type { HeadedTable, Row } from './sheets/table.interface';
import { assignStopFields, variesByItem } from './stop-columns';
import { STOP_TITLES } from './stop-titles';

type Fields = (ImportField | null)[];

const SAMPLE_LENGTH = 80;
const TOTAL = '((sub|grand)[ -]?)?tota(l|ls|is|les)|sum|soma|suma';
const ONLY_TOTAL = new RegExp(`^(${TOTAL})( geral| general| (d[aeo]l?|of|for) .*)?:?$`, 'i');
const WITH_TOTAL = new RegExp(`^(${TOTAL})\\b|\\b(${TOTAL}):?$`, 'i');

const NUMBERING: ImportField[] = ['invoiceNumber', 'accessKey', 'reference'];
const OF_ITEM: ImportField[] = ['description', 'quantity', 'unit'];
const OF_INVOICE: ImportField[] = [
  ...OF_ITEM,
  'totalValue',
  'itemValue',
  'issuedAt',
  'series',
  'shipperName',
  'shipperTaxId',
  'weightKg',
  'volumes',
  'remark',
];
/** A row with one of these was meant as a stop, even without an address. */
const SIGNS_OF_STOP: ImportField[] = [
  ...NUMBERING,
  'customerName',
  'description',
  'phone',
  'postalCode',
  'lat',
];

const shorten = (text = ''): string => cleanText(text.slice(0, SAMPLE_LENGTH));

export const describeLayout = (
  table: HeadedTable,
  { columns, dateOrder, decimalMark }: Layout,
): LayoutReport => {
  const fields = assignStopFields(table, columns);
  return {
    id: table.layoutId,
    file: table.file,
    dateOrder,
    decimalMark,
    questions: [],
    columns: table.columns.map(({ key, title, samples }, index) => ({
      key,
      field: fields[index] ?? null,
      title: shorten(title) || letterOf(index),
      sample: shorten(samples[0]),
      isLeftOut: false,
    })),
  };
};

/** Why a recognised column cannot be used beside the others. */
const obstacleTo = (field: ImportField, fields: Fields): string | undefined => {
  if (OF_INVOICE.includes(field) && !NUMBERING.some(name => fields.includes(name)))
    return 'no_invoice_column';
  if (field === 'plannedTime' && !fields.includes('plannedStart')) return 'no_date_column';
  if (field === 'itemValue' && fields.includes('totalValue')) return 'invoice_total_wins';
  const hasItems = fields.includes('description') && fields.includes('quantity');
  return OF_ITEM.includes(field) && !hasItems ? 'half_an_item' : undefined;
};

/** The field that each column is read as. A filled column without one is named, and marked in the layout. */
const takeColumns = (table: HeadedTable, layout: LayoutReport, findings: Findings): Fields => {
  const reports = table.columns.map(({ key }) => layout.columns.find(column => column.key === key));
  const fields = reports.map(report => report?.field ?? null);
  return table.columns.map(({ samples }, index) => {
    const [report, field] = [reports[index], fields[index]];
    const problem = field ? obstacleTo(field, fields) : 'column_not_imported';
    if (!problem) return field ?? null;
    if (samples.length === 0) return null;
    if (report) report.isLeftOut = true;
    const column = report?.title ?? letterOf(index);
    findings.warnings.push({
      problem,
      file: table.file,
      row: table.header.row,
      column,
      value: shorten(samples[0]),
    });
    return null;
  });
};

const amountsByItem = (table: HeadedTable, fields: Fields): Source['amountsByItem'] => {
  const measures = (['weightKg', 'volumes'] as const).filter(
    field =>
      STOP_TITLES.wordsOf(table.columns[fields.indexOf(field)]?.title ?? '').includes('item') ||
      variesByItem(table, fields, field),
  );
  return fields.includes('itemValue') && !fields.includes('totalValue')
    ? [...measures, 'totalValue']
    : measures;
};

/** Tells stops from repeated titles, totals, headings and what formulas leave below the last stop. */
const createStopFilter = (
  { header, canShift }: HeadedTable,
  fields: Fields,
  source: Source,
  findings: Findings,
): ((row: Row) => boolean) => {
  const addressColumn = fields.indexOf('addressText');
  const signColumns = SIGNS_OF_STOP.map(field => fields.indexOf(field)).filter(
    column => column >= 0,
  );

  const isMeantAsStop = ({ row, cells, isHeading }: Row): boolean => {
    const texts = cells.map(String);
    if (texts.some(text => ONLY_TOTAL.test(text))) return false;
    const signs = signColumns.map(column => texts[column] ?? '');
    if (!isHeading && signs.some(text => !isBlank(text) && text !== '0' && !WITH_TOTAL.test(text)))
      return true;
    findings.warn('not_a_stop', { source, row }, undefined, texts.find(Boolean));
    return false;
  };

  return line => {
    const { row, cells, isHeading } = line;
    const address = String(cells[addressColumn] ?? '');
    if (address && address === header.cells[addressColumn]) return false;
    const hasAddress =
      !isHeading && !isBlank(address) && address !== '0' && !ONLY_TOTAL.test(address);
    if (!hasAddress && !isMeantAsStop(line)) return false;
    const overflow = canShift ? cells.slice(header.cells.length).filter(Boolean) : [];
    if (overflow.length > 0)
      findings.error('extra_cells', { source, row }, undefined, overflow.join());
    return overflow.length === 0;
  };
};

/** A table's stops by their fields. Null when no column holds the address. */
export const mapTable = (
  table: HeadedTable,
  layout: LayoutReport,
  findings: Findings,
): MappedTable | null => {
  const source: Source = { file: table.file, columns: {} };
  const atHeader = { source, row: table.header.row };
  if (!layout.columns.some(({ field }) => field === 'addressText')) {
    findings.error('no_address_column', atHeader);
    return null;
  }
  const fields = takeColumns(table, layout, findings);
  const indexes: MappedTable['indexes'] = new Map();
  fields.forEach((field, index) => {
    if (!field) return;
    indexes.set(field, index);
    source.columns[field] = shorten(table.columns[index]?.title) || letterOf(index);
  });
  source.amountsByItem = amountsByItem(table, fields);
  if (!indexes.has('customerName')) findings.warn('no_customer_column', atHeader);
  return {
    source,
    indexes,
    layout,
    rows: table.rows.filter(createStopFilter(table, fields, source, findings)),
  };
};
