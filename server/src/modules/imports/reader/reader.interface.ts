import type { Convention, ImportField, Layout } from '@haulnote/contract/imports/import.schema';
import type { Source } from '../../intake';

export interface InputFile {
  name: string;
  bytes: Buffer;
}

/** Clean text, or a number that a workbook stored as one. */
export type Cell = string | number;

export interface Row {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: Cell[];
}

/** The rows of a CSV file or a sheet that hold anything. */
export interface Table {
  file: string;
  rows: Row[];
  /** In CSV an unquoted separator pushes the rest of its row into the wrong columns. */
  canShift: boolean;
}

/** Data rows, with the meaning of their columns. */
export interface MappedTable {
  source: Source;
  indexes: Partial<Record<ImportField, number>>;
  rows: Row[];
  /** The reader adds to `questions` what the rows leave open. */
  layout: Pick<Layout, Convention> & { questions: Convention[] };
}
