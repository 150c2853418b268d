import type { Convention, ImportField, Layout } from '@haulnote/contract/imports/import.schema';
import type { Source } from '../../intake';
import type { Row } from './sheets/table.interface';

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
