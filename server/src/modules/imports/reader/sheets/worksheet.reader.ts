import { decode, Parser } from 'saxen';
import { LimitPassed, type Spend } from '../allowance';
import { localNameOf } from '../xml';
import { cleanCell, fromSheetDays } from './cell.rule';
import { MOST_COLUMNS, MOST_ROWS } from './header';
import type { Cell, Row } from './table.interface';

/** What a workbook's sheets share. */
export interface WorkbookContext {
  file: string;
  spend: Spend;
  strings: string[];
  /** By the number of a style, whether it shows a number as a date or a time. */
  dateStyles: boolean[];
  /** Workbooks from old Macs count their days from 1904. */
  dayOffset: number;
}

interface Worksheet {
  rows: Row[];
  /** Filled, but hidden by hand or by a filter. */
  hiddenRows: Row[];
}

// A sheet formatted to its last row holds a million of these, and they say nothing.
const EMPTY_CELLS = /<c r="[^<>]*\/>/g;
const EMPTY_ROWS = /<row r="[^<>]*(?:\/>|><\/row>)/g;

export const isOn = (attribute: string | undefined): boolean =>
  attribute === '1' || attribute === 'true';

const cleanString = (text: string): string =>
  cleanCell(text.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16))));

/** The index of the column in a reference such as `AB12`. */
const columnOf = (reference: string): number => {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++)
    column = column * 26 + reference.charCodeAt(at) - 64;
  return column - 1;
};

const rowOf = (reference: string): number => Number(reference.replace(/\D/g, ''));

interface Listeners {
  onOpen?(name: string, attributesOf: () => Record<string, string | undefined>): void;
  /** At the end of each `holder` element, with the text of the values inside it. */
  onValue(text: string): void;
}

const createValueParser = (holder: 'c' | 'si', { onOpen, onValue }: Listeners): Parser => {
  let text = '';
  let isInValue = false;
  let isInPhonetics = false;
  return new Parser()
    .on('openTag', (written, attributesOf) => {
      const name = localNameOf(written);
      isInPhonetics ||= name === 'rPh';
      isInValue = !isInPhonetics && (name === 'v' || name === 't');
      onOpen?.(name, attributesOf);
    })
    .on('text', escaped => (text += isInValue ? decode(escaped) : ''))
    .on('cdata', plain => (text += isInValue ? plain : ''))
    .on('closeTag', written => {
      const name = localNameOf(written);
      isInValue = false;
      isInPhonetics &&= name !== 'rPh';
      if (name !== holder) return;
      onValue(text);
      text = '';
    });
};

export const readSharedStrings = async (chunks: AsyncIterable<string>): Promise<string[]> => {
  const strings: string[] = [];
  const parser = createValueParser('si', { onValue: text => strings.push(cleanString(text)) });
  for await (const chunk of chunks) parser.write(chunk);
  parser.end();
  return strings;
};

const toCell = (text: string, type: string, style: number, workbook: WorkbookContext): Cell => {
  if (type === 's') return workbook.strings[Number(text)] ?? '';
  if (type === 'b') return text === '1' ? 'TRUE' : 'FALSE';
  if (type === 'd') return text.slice(0, 16);
  const number = type === 'n' ? Number(text) : NaN;
  if (Number.isNaN(number)) return cleanString(text);
  return workbook.dateStyles[style]
    ? fromSheetDays(number + (number < 1 ? 0 : workbook.dayOffset))
    : number;
};

const setCell = ({ cells }: Row, column: number, cell: Cell): void => {
  while (cells.length < column) cells.push('');
  cells[column] = cell;
};

/** A merged cell stores its value once, and shows it on every row that it spans. */
const spreadMergedCells = (rows: readonly Row[], ranges: readonly string[]): void => {
  const indexes = new Map(ranges.length > 0 ? rows.map(({ row }, index) => [row, index]) : []);
  for (const range of new Set(ranges)) {
    const [from = '', to = from] = range.split(':');
    const [column, lastRow] = [columnOf(from), rowOf(to)];
    let index = indexes.get(rowOf(from)) ?? -1;
    const first = rows[index];
    const cell = first?.cells[column] ?? '';
    if (!first || cell === '') continue;
    if (columnOf(to) > column && first.cells.every((other, at) => at === column || other === ''))
      first.isHeading = true;
    for (let below = rows[++index]; below && below.row <= lastRow; below = rows[++index]) {
      if (below.mergedDown?.includes(column)) break;
      setCell(below, column, cell);
      (below.mergedDown ??= []).push(column);
    }
  }
};

export const readWorksheet = async (
  chunks: AsyncIterable<string>,
  workbook: WorkbookContext,
): Promise<Worksheet> => {
  const rows: Row[] = [];
  const hidden = new Set<Row>();
  const mergedRanges: string[] = [];
  let row: Row = { row: 0, cells: [] };
  let isHidden = false;
  let [column, type, style] = [-1, 'n', 0];

  const parser = createValueParser('c', {
    onOpen: (name, attributesOf) => {
      if (name === 'c') {
        const { r, t = 'n', s = 0 } = attributesOf();
        column = r ? columnOf(r) : column + 1;
        type = t;
        style = Number(s);
      } else if (name === 'row') {
        const attributes = attributesOf();
        row = { row: Number(attributes.r) || row.row + 1, cells: [] };
        column = -1;
        // Rows folded under their subtotal still count.
        isHidden = isOn(attributes.hidden) && !Number(attributes.outlineLevel);
      } else if (name === 'mergeCell') mergedRanges.push(attributesOf().ref ?? '');
    },
    onValue: text => {
      const cell = text && toCell(text, type, style, workbook);
      if (cell === '' || column >= MOST_COLUMNS) return;
      if (row.cells.length === 0 && rows.push(row) > MOST_ROWS)
        throw new LimitPassed('rows', workbook.file);
      if (isHidden) hidden.add(row);
      setCell(row, column, cell);
    },
  });
  for await (const chunk of chunks) {
    const filled = chunk.replace(EMPTY_CELLS, '').replace(EMPTY_ROWS, '');
    workbook.spend('bytes', filled.length, workbook.file);
    parser.write(filled);
  }
  parser.end();
  spreadMergedCells(rows, mergedRanges);
  return { rows: rows.filter(shown => !hidden.has(shown)), hiddenRows: [...hidden] };
};
