import { toWallTime } from '@haulnote/contract/core/company-time.util';
import type { ExportOptions } from '@haulnote/contract/core/export.schema';
import { LIMITS } from '@haulnote/contract/core/limits';
import type { Page } from '@haulnote/contract/core/page.schema';
import { ApiError } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import type { TaskCaller } from '../../core/tasks/for-caller';
import type { TaskContext, TaskLength } from '../../core/tasks/task';
import {
  defineDownloadTask,
  sendDownload,
  type Download,
} from '../../shared/download-task.service';
import { loadCompany } from '../company';
import { writeCsv } from './csv.writer';
import type { ExportColumn, ExportSource, Sheet } from './export.interface';

const PAGE_SIZE = 500;

async function* readBatches<Row>(
  pageAfter: (after: string | undefined) => Promise<Page<Row>>,
  columns: ExportColumn<Row>[],
  timeZone: string,
): Sheet['batches'] {
  // Swedish writes dates as ISO 8601 does.
  const clock = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const cellOf = (row: Row, column: ExportColumn<Row>): string => {
    const value = column.value(row) ?? '';
    return column.kind === 'time' && value ? clock.format(new Date(value)) : String(value);
  };
  let after: string | undefined;
  do {
    const { rows, next } = await pageAfter(after);
    yield rows.map(row => columns.map(column => cellOf(row, column)));
    after = next ?? undefined;
  } while (after);
}

const collect = async (batches: Sheet['batches']): Promise<string[][]> => {
  const rows: string[][] = [];
  for await (const batch of batches) {
    if (rows.push(...batch) > LIMITS.xlsxExportRows) {
      throw new ApiError('too_many_rows');
    }
  }
  return rows;
};

const buildXlsx = async ({ columns, batches }: Omit<Sheet, 'language'>): Promise<Buffer> =>
  (await import('./xlsx.writer')).writeXlsx({ columns, rows: await collect(batches) });

const headingsOf = <Row>(columns: ExportColumn<Row>[]): Sheet['columns'] =>
  columns.map(({ title, kind = 'text' }) => ({ title, kind }));

/** An XLSX file of rows that a task has at hand. */
export const writeWorkbook = <Row>(
  columns: ExportColumn<Row>[],
  rows: Row[],
  timeZone: string,
): Promise<Buffer> =>
  buildXlsx({
    columns: headingsOf(columns),
    batches: readBatches(async () => ({ rows, next: null }), columns, timeZone),
  });

type ExportHandler<Filter> = (
  call: TaskCaller & { query: Filter & ExportOptions },
  services: Services,
) => Promise<void>;

/**
 * Declares the task that writes every row of a list, and gives its route's handler.
 * `file` is `import.meta.url` of a `.task.ts` file. CSV is written as it is read, and has no limit.
 */
export const defineExport = <Row, Filter extends { after?: string }>(
  file: string,
  source: ExportSource<Row, Filter>,
  length: TaskLength = 'seconds',
): ExportHandler<Filter> => {
  const run = async (
    query: Filter & ExportOptions,
    { db, companyId }: TaskContext,
  ): Promise<Download> => {
    const company = await loadCompany(db, companyId);
    const { format, language = company.language } = query;
    const columns = source.columns(language, company);
    const sheet: Sheet = {
      language,
      columns: headingsOf(columns),
      batches: readBatches(
        after => source.page(db, company, { ...query, after }, PAGE_SIZE),
        columns,
        company.timeZone,
      ),
    };
    return {
      name: `${source.name}-${source.period?.(query) ?? toWallTime(Date.now(), company.timeZone).slice(0, 10)}`,
      ending: format,
      content: format === 'csv' ? writeCsv(sheet) : await buildXlsx(sheet),
    };
  };
  const task = defineDownloadTask({ name: `export-${source.name}`, file, length, run });
  return (call, services) => sendDownload(call, services, task, call.query);
};
