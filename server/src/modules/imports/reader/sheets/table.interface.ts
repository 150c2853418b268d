/** Clean text, or a number that a workbook stored as one. */
export type Cell = string | number;

export interface Row {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: Cell[];
  /** The columns that show a cell merged down from an earlier row. */
  mergedDown?: number[];
  /** Its only text is merged across columns, as a heading is. */
  isHeading?: boolean;
}

/** The rows of a CSV file or a sheet that hold anything. */
export interface Table {
  file: string;
  rows: Row[];
  /** In CSV an unquoted separator pushes the rest of its row into the wrong columns. */
  canShift: boolean;
}

/** A table split at its column titles. `rows` are the ones below them. */
export interface HeadedTable extends Table {
  header: Row;
  columns: TableColumn[];
  /** The same for the same titles in any order. */
  layoutId: string;
}

export interface TableColumn {
  /** Names the column in a remembered layout. */
  key: string;
  /** Empty when it has none. */
  title: string;
  /** Its first values, without blanks and fillers. */
  samples: string[];
}

/** The files inside a workbook, by path. */
export type WorkbookParts = Map<string, { size: number; open(): Promise<AsyncIterable<string>> }>;
