import { LIMITS } from '@haulnote/contract/core/limits';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';
import { wholeFile, type Findings } from '../../intake';
import { LimitPassed } from './allowance';
import { cleanCell, fromSheetTime } from './cell.rule';
import { HEADER_ROWS, headerScoreOf } from './header';
import type { Cell, Row, Table } from './reader.interface';

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_LENGTH = 65_536;
// A spreadsheet may save every one of its rows, filled or not.
const SHEET_ROWS = 2 ** 20 + 1;

// Papa's own guess is misled by a title above the header, and by decimal commas.
const separatorOf = (text: string): string => {
  const scores = SEPARATORS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text.slice(0, HEAD_LENGTH), {
      delimiter,
      preview: HEADER_ROWS,
    });
    return Math.max(0, ...data.map(cells => headerScoreOf(cells.map(cleanCell))));
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] as string;
};

const holdsAnything = ({ cells }: Row): boolean => cells.some(cell => cell !== '');

export const readCsv = (file: string, saved: string, findings: Findings): Table[] => {
  const text = saved.replace(/\r\n?/g, '\n');
  const delimiter = separatorOf(text);
  const rows: Row[] = [];
  let row = 0;
  Papa.parse<string[]>(text.replace(new RegExp(`([${delimiter}]) +"(?!")`, 'g'), '$1"'), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data, errors }) => {
      const parsed = { row: ++row, cells: data.map(cleanCell) };
      if (errors.length > 0)
        findings.error('broken_quotes', wholeFile(file, row), undefined, parsed.cells.at(-1));
      else if (holdsAnything(parsed)) rows.push(parsed);
      if (row > SHEET_ROWS || rows.length > LIMITS.importRows + HEADER_ROWS)
        throw new LimitPassed('rows', file);
    },
  });
  return [{ file, rows, canShift: true }];
};

const toCell = (value: unknown): Cell => {
  if (typeof value === 'number') return value;
  return value instanceof Date ? fromSheetTime(value.getTime()) : cleanCell(String(value ?? ''));
};

/** Every sheet that holds anything. */
export const readXlsx = async (
  file: string,
  bytes: Buffer,
  findings: Findings,
): Promise<Table[]> => {
  const sheets = await readExcelFile(bytes).catch(() => null);
  if (!sheets) {
    findings.error('damaged_file', wholeFile(file));
    return [];
  }
  const filled = sheets.filter(({ data }) => data.length > 0);
  if (filled.length === 0) return [{ file, rows: [], canShift: false }];
  return filled.map(({ sheet, data }) => ({
    file: filled.length > 1 ? `${file}/${sheet}` : file,
    rows: data
      .map((cells, index) => ({ row: index + 1, cells: cells.map(toCell) }))
      .filter(holdsAnything),
    canShift: false,
  }));
};
