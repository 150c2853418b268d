import { LIMITS } from '@haulnote/contract/core/limits';
import { plainWords } from '@haulnote/contract/core/plain-words.util';
import { cleanText } from '@haulnote/contract/core/value.schema';
import { digest } from '../../../../core/access/secrets';
import { isBlank } from './cell.rule';
import type { Cell, HeadedTable, Row, Table } from './table.interface';
import type { KnownTitles } from './titles';

/** How far down the column titles may stand. */
export const HEADER_ROWS = 30;
export const MOST_ROWS = LIMITS.importRows + HEADER_ROWS;
export const MOST_COLUMNS = 300;
const SAMPLES = 40;
const LONGEST_KEY = 100;

/** A title without case, accents, punctuation, small words or a unit in brackets. Layouts store it. */
export const columnKeyOf = (title: string): string =>
  cleanText(
    plainWords(title.slice(0, LONGEST_KEY).replace(/(?<=.)[([].*|R?\$/g, ''))
      .replace(/\b(de|da|do|del|la|of)\b/g, '')
      .replace(/\b(n|no|nr|nro|num|numero)\b/g, 'number')
      .replaceAll(' ', '')
      .slice(0, LONGEST_KEY),
  );

/** Known titles count for most. Without any, the row with the most words is the likeliest header. */
export const headerScoreOf = (cells: readonly Cell[], { isKnown }: KnownTitles): number => {
  const words = cells
    .slice(0, MOST_COLUMNS)
    .map(String)
    .filter(cell => /^[*#]? ?\p{L}/u.test(cell));
  // "Driver:" labels the cell beside it, above the table.
  const labels = words.filter(word => word.endsWith(':')).length;
  const known = words.filter(
    word => (labels === words.length || !word.endsWith(':')) && isKnown(word),
  ).length;
  return (known > 1 ? known * MOST_COLUMNS : known / 2) + words.length;
};

/** A column as a spreadsheet letters it. */
export const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

const samplesOf = (rows: readonly Row[], index: number, title: string): string[] => {
  const samples: string[] = [];
  for (const { cells, isHeading } of rows) {
    const text = String(cells[index] ?? '');
    if (isHeading || isBlank(text) || text === title) continue;
    if (samples.push(text.slice(0, LIMITS.shortText)) === SAMPLES) break;
  }
  return samples;
};

/** Titles hold no amounts, dates or house numbers. */
const holdsValues = ({ cells }: Row, { isKnown }: KnownTitles): boolean => {
  const texts = cells.slice(0, MOST_COLUMNS).map(String);
  return texts.filter(isKnown).length < 2 && texts.some(text => /^-?\d|, ?\d/.test(text));
};

/** Splits a table at its column titles. A table without any keeps all its rows. */
export const findHeader = (table: Table, known: KnownTitles): HeadedTable => {
  const scores = table.rows.slice(0, HEADER_ROWS).map(({ cells }) => headerScoreOf(cells, known));
  const at = scores.indexOf(Math.max(...scores));
  const likeliest = table.rows[at] ?? { row: 1, cells: [] };
  const hasTitles = !holdsValues(likeliest, known);
  const header = hasTitles ? likeliest : { row: 1, cells: likeliest.cells.map(() => '') };
  const rows = hasTitles ? table.rows.slice(at + 1) : table.rows;

  const widthOf = ({ cells }: Row): number =>
    Math.min(MOST_COLUMNS, cells.findLastIndex(cell => cell !== '') + 1);
  const widest = rows.reduce((most, row) => Math.max(most, widthOf(row)), widthOf(header));
  const length = table.canShift ? Math.min(widest, header.cells.length) : widest;
  const titles = Array.from({ length }, (_, index) => String(header.cells[index] ?? ''));
  const keys = titles
    .map(columnKeyOf)
    .map((key, index, all) => (key && all.indexOf(key) === index ? key : `${key}#${index}`));
  return {
    ...table,
    rows,
    header,
    columns: titles.map((title, index) => ({
      key: keys[index] as string,
      title,
      samples: samplesOf(rows, index, title),
    })),
    layoutId: digest(
      keys
        .slice(0, hasTitles ? widthOf(header) : length)
        .sort()
        .join(),
    ),
  };
};
