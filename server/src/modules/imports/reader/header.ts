import type { Layout, LayoutReport } from '@haulnote/contract/imports/import.schema';
import { digest } from '../../../core/access/secrets';
import type { Findings, Source } from '../../intake';
import { assignFields, columnKeyOf, isKnownTitle } from './column-names';
import type { Cell, MappedTable, Row, Table } from './reader.interface';

/** How far down the column titles may stand. */
export const HEADER_ROWS = 30;
const MOST_COLUMNS = 300;
const SAMPLE_LENGTH = 80;
const TOTALS = /^((sub|grand )?tota(l|ls|is|les)|sum|soma|suma)( geral| general)?:?$/i;

export interface HeadedTable extends Table {
  header: Row;
  keys: string[];
  /** The same for the same titles in any order. */
  layoutId: string;
}

const isFilled = (cell: Cell): boolean => cell !== '';

/** Known titles count for most. Without any, the row with the most words is the likeliest header. */
export const headerScoreOf = (cells: readonly Cell[]): number => {
  const words = cells
    .slice(0, MOST_COLUMNS)
    .map(String)
    .filter(cell => /^\p{L}/u.test(cell));
  const known = words.filter(isKnownTitle).length;
  return (known > 1 ? known * MOST_COLUMNS : 0) + words.length;
};

/** A column as a spreadsheet letters it. */
const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** Splits a table at its column titles. */
export const findHeader = (table: Table): HeadedTable => {
  const scores = table.rows.slice(0, HEADER_ROWS).map(({ cells }) => headerScoreOf(cells));
  const at = scores.indexOf(Math.max(...scores));
  const header = table.rows[at] ?? { row: 1, cells: [] };
  const width = Math.min(MOST_COLUMNS, header.cells.findLastIndex(isFilled) + 1);
  const keys = header.cells
    .slice(0, width)
    .map(title => columnKeyOf(String(title)))
    .map((key, index, all) => (key && all.indexOf(key) === index ? key : `${key}#${index}`));
  return {
    ...table,
    rows: table.rows.slice(at + 1),
    header,
    keys,
    layoutId: digest(keys.toSorted().join()),
  };
};

export const describeLayout = (
  { layoutId, file, header, keys, rows }: HeadedTable,
  { columns, dateOrder, decimalMark }: Layout,
): LayoutReport => ({
  id: layoutId,
  file,
  dateOrder,
  decimalMark,
  questions: [],
  columns: assignFields(keys, columns).map((field, index) => ({
    field,
    key: keys[index] as string,
    title: String(header.cells[index]).slice(0, SAMPLE_LENGTH) || letterOf(index),
    sample: String(
      rows.slice(0, HEADER_ROWS).find(({ cells }) => cells[index])?.cells[index] ?? '',
    ).slice(0, SAMPLE_LENGTH),
  })),
});

/** A table's data rows by their fields. Null when a column that every row needs is missing. */
export const mapTable = (
  table: HeadedTable,
  layout: LayoutReport,
  findings: Findings,
): MappedTable | null => {
  const { file, header, keys, canShift } = table;
  const source: Source = { file, columns: {} };
  const indexes: MappedTable['indexes'] = {};
  for (const { key, field, title } of layout.columns) {
    if (field) [indexes[field], source.columns[field]] = [keys.indexOf(key), title];
  }

  const { columns } = source;
  const atHeader = { source, row: header.row };
  if (!columns.addressText) {
    findings.error('no_address_column', atHeader);
    return null;
  }
  if (!columns.description !== !columns.quantity) {
    findings.warn('half_an_item', atHeader, columns.quantity ? 'quantity' : 'description');
    indexes.description = indexes.quantity = undefined;
  }
  const orphan = (['description', 'totalValue'] as const).find(
    field => indexes[field] !== undefined,
  );
  if (orphan && !columns.invoiceNumber && !columns.accessKey) {
    findings.error('no_invoice_column', atHeader, orphan);
    return null;
  }
  if (!columns.customerName) findings.warn('no_customer_column', atHeader);

  const naming = [
    indexes.addressText,
    indexes.customerName,
    indexes.invoiceNumber,
    indexes.accessKey,
  ];
  const isStop = ({ row, cells }: Row): boolean => {
    const [address, ...names] = naming.map(index => cells[index ?? -1]);
    if (address === header.cells[indexes.addressText ?? -1]) return false;
    if (!address && cells.some(cell => TOTALS.test(String(cell)))) return false;
    if (!address && !names.some(Boolean) && cells.findLastIndex(isFilled) === 0) {
      findings.warn('not_a_stop', { source, row }, undefined, String(cells[0]));
      return false;
    }
    const overflow = canShift ? cells.slice(header.cells.length).filter(isFilled) : [];
    if (overflow.length > 0)
      findings.error('extra_cells', { source, row }, undefined, overflow.join());
    return overflow.length === 0;
  };
  return { source, indexes, layout, rows: table.rows.filter(isStop) };
};
