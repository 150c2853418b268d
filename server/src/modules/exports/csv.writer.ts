import { decimalMarkOf, toTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import Papa from 'papaparse';
import type { CellKind, Sheet } from './export.interface';

// Without it Excel reads the file in the Windows code page.
const BYTE_ORDER_MARK = '\ufeff';

const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;

/** CSV as a spreadsheet in that language opens it: semicolons where the comma is the decimal mark. */
export async function* writeCsv({ language, columns, batches }: Sheet): AsyncGenerator<string> {
  const delimiter = decimalMarkOf(language) === ',' ? ';' : ',';
  const lines = (rows: string[][]): string =>
    `${Papa.unparse(rows, { delimiter, quotes: value => /[,;\t]/.test(value) })}\r\n`;
  // Papa's own escaping would also catch a negative number.
  const cell = (value: string, kind?: CellKind): string => {
    if (kind !== 'text') return toTypedNumber(value, language);
    return FORMULA_START.test(value) ? `'${value}` : value;
  };

  yield BYTE_ORDER_MARK + lines([columns.map(({ title }) => title)]);
  for await (const rows of batches) {
    if (rows.length > 0)
      yield lines(rows.map(row => row.map((value, index) => cell(value, columns[index]?.kind))));
  }
}
