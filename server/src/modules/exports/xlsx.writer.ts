import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { CellKind, Sheet } from './export.interface';

// A spreadsheet's times have no zone, so the company's wall time goes in as if it were UTC.
const CELLS: Record<CellKind, (value: string) => Cell> = {
  text: value => ({ type: String, value, format: '@' }),
  number: value => ({ type: Number, value: Number(value) }),
  money: value => ({ type: Number, value: Number(value), format: '#,##0.00' }),
  time: value => ({
    type: Date,
    value: new Date(`${value.replace(' ', 'T')}Z`),
    format: 'yyyy-mm-dd hh:mm',
  }),
  day: value => ({ type: Date, value: new Date(value), format: 'yyyy-mm-dd' }),
};

const WIDEST_COLUMN = 48;
const ROWS_MEASURED = 100;

export const writeXlsx = ({
  columns,
  rows,
}: Pick<Sheet, 'columns'> & { rows: string[][] }): Promise<Buffer> => {
  const header = columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' }));
  const body = rows.map(row =>
    columns.map(({ kind }, index) => (row[index] ? CELLS[kind](row[index]) : null)),
  );
  const widths = columns.map(({ title }, index) => ({
    width: Math.min(
      WIDEST_COLUMN,
      2 +
        Math.max(title.length, ...rows.slice(0, ROWS_MEASURED).map(row => row[index]?.length ?? 0)),
    ),
  }));
  return writeExcelFile([header, ...body], { columns: widths, stickyRowsCount: 1 }).toBuffer();
};
