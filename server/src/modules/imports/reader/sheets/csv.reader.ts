import Papa from 'papaparse';
import { wholeFile, type Findings } from '../../../intake';
import { LimitPassed } from '../allowance';
import { cleanCell } from './cell.rule';
import { HEADER_ROWS, headerScoreOf, MOST_ROWS } from './header';
import type { Row, Table } from './table.interface';
import type { KnownTitles } from './titles';

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_LENGTH = 65_536;
const LONGEST_COPIED_TEXT = 12;
// A spreadsheet may save every one of its rows, filled or not.
const SHEET_ROWS = 2 ** 20 + 1;

// Papa's own guess is misled by a title above the header, and by decimal commas.
const separatorOf = (text: string, titles: KnownTitles): string => {
  const scores = SEPARATORS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text.slice(0, HEAD_LENGTH), {
      delimiter,
      preview: HEADER_ROWS,
    });
    return Math.max(0, ...data.map(cells => headerScoreOf(cells.map(cleanCell), titles)));
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] as string;
};

// V8 keeps a longer cell as a view of the file's text, which then could never be freed.
const detached = (cell: string): string =>
  cell.length > LONGEST_COPIED_TEXT ? Buffer.from(cell).toString() : cell;

export const readCsv = (
  file: string,
  saved: string,
  titles: KnownTitles,
  findings: Findings,
): Table => {
  const text = saved.replace(/\r\n?/g, '\n');
  const delimiter = separatorOf(text, titles);
  const rows: Row[] = [];
  let row = 0;
  let above = { data: [] as string[], cells: [] as string[] };
  Papa.parse<string[]>(text.replace(new RegExp(`([${delimiter}]) +"(?!")`, 'g'), '$1"'), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data, errors }) => {
      row++;
      // Many a cell repeats the one above, and then the two are one string.
      const cells = data.map(
        (raw, at) => (raw === above.data[at] && above.cells[at]) || detached(cleanCell(raw)),
      );
      above = { data, cells };
      if (errors.length > 0)
        findings.error('broken_quotes', wholeFile(file, row), undefined, cells.at(-1));
      else if (cells.some(Boolean)) rows.push({ row, cells });
      if (row > SHEET_ROWS || rows.length > MOST_ROWS) throw new LimitPassed('rows', file);
    },
  });
  return { file, rows, canShift: true };
};
