import type {
  Convention,
  Finding,
  ImportField,
  Layout,
  LayoutReport,
} from '@haulnote/contract/imports/import.schema';
import type { Source } from '../../intake';
import type { HeadedTable, Row } from './sheets/table.interface';
import type { KnownTitles } from './sheets/titles';

export interface InputFile {
  name: string;
  bytes: Buffer;
}

/** Data rows, with the meaning of their columns. */
export interface MappedTable {
  source: Source;
  indexes: Map<ImportField, number>;
  rows: Row[];
  /** The rows after the first only add items to its invoice. */
  isOneInvoice?: boolean;
  /** The reader adds to `questions` what the rows leave open. */
  layout: Pick<Layout, Convention> & { questions: Convention[] };
}

export interface ReadOptions {
  /** Where the carrier works, which tells what looks wrong in coordinates and tax ids. */
  country: string;
  layoutOf?(layoutId: string): Layout;
  leftOut?: readonly string[];
}

export interface CommonReading {
  layouts: LayoutReport[];
  errors: Finding[];
  warnings: Finding[];
}

/** The field of each column. */
export type Fields = (ImportField | null)[];

/** What is particular to the tables of stops, or of one register. */
export interface SheetKind {
  titles: KnownTitles;
  fields: readonly ImportField[];
  /** Keeps its remembered layouts apart from another kind's with the same titles. */
  layoutPrefix: string;
  /** A table needs a column for one of these. A row with a value for the first that it has is data. */
  mainFields: readonly ImportField[];
  /** A row with one of these was meant as data, even without that value. */
  signsOfData: readonly ImportField[];
  problems: { noRows: string; noMainColumn: string };
  assignFields(table: HeadedTable, chosen: Layout['columns']): Fields;
  /** Why a recognised column cannot be used beside the others. */
  obstacleTo?(field: ImportField, fields: Fields): string | undefined;
  /** The warning about a column that the table does without. */
  lackIn?(fields: Fields): string | undefined;
  amountsByItem?(table: HeadedTable, fields: Fields): Source['amountsByItem'];
}
