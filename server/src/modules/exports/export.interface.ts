import type { Company } from '@haulnote/contract/auth/auth.schema';
import type { Page } from '@haulnote/contract/core/page.schema';
import type { Language } from '@haulnote/contract/core/language';
import type { Database } from '../../core/database/database';

/** `number` and `money` take decimal strings or numbers, `time` an instant, `day` a `YYYY-MM-DD`. */
export type CellKind = 'text' | 'number' | 'money' | 'time' | 'day';

export interface ExportColumn<Row> {
  title: string;
  /** Text when left out. Text never becomes a formula or a number. */
  kind?: CellKind;
  value(row: Row): string | number | null | undefined;
}

export interface ExportSource<Row, Filter = { after?: string }> {
  /** The start of the file's name. */
  name: string;
  /** The end of the file's name, in place of today's date. */
  period?(filter: Filter): string | undefined;
  columns(language: Language, company: Company): ExportColumn<Row>[];
  /** The list's own query, for the page after `filter.after`. */
  page(
    db: Database,
    company: { id: string; timeZone: string },
    filter: Filter,
    size: number,
  ): Promise<Page<Row>>;
}

/** A table whose times are already `YYYY-MM-DD HH:mm:ss` on the company's clocks. An empty cell is ''. */
export interface Sheet {
  language: Language;
  columns: { title: string; kind: CellKind }[];
  batches: AsyncIterable<string[][]>;
}
