import { Readable } from 'node:stream';
import { toWallTime } from '@haulnote/contract/core/company-time.util';
import type { ExportOptions } from '@haulnote/contract/core/export.schema';
import { LIMITS } from '@haulnote/contract/core/limits';
import type { FastifyReply } from 'fastify';
import type { Actor } from '../../core/access/actors';
import type { Database } from '../../core/database/database';
import { ApiError } from '../../core/http/api-error';
import { createWorkerPool } from '../../core/worker-pool';
import { asDownload } from '../../shared/download.util';
import { loadCompany } from '../company';
import { writeCsv } from './csv.writer';
import type { ExportColumn, ExportSource, Sheet } from './export.interface';
import type { writeXlsx } from './xlsx.writer';

// Small enough that drivers' requests get their turn between pages.
const PAGE_SIZE = 500;

async function* readBatches<Row>(
  { page }: ExportSource<Row>,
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
    const { rows, next } = await page({ after, size: PAGE_SIZE });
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

/** A workbook is written in one go, so a large one is left to another process. */
const buildXlsx = async (
  sheet: Parameters<typeof writeXlsx>[0],
  { log }: FastifyReply,
): Promise<Buffer> => {
  if (sheet.rows.length <= PAGE_SIZE) return (await import('./xlsx.writer')).writeXlsx(sheet);
  const worker = createWorkerPool<typeof sheet, string>('xlsx', err =>
    log.warn({ err }, 'export worker ended'),
  );
  return Buffer.from(await worker.run(sheet).finally(worker.stop), 'base64');
};

/** Answers an export route with every row of a list. CSV streams, and has no limit. */
export const sendExport = async <Row>(
  { actor, query, reply }: { actor: Actor; query: ExportOptions; reply: FastifyReply },
  db: Database,
  source: ExportSource<Row>,
): Promise<FastifyReply> => {
  const company = await loadCompany(db, actor.companyId);
  const { format, language = company.language } = query;
  const sourceColumns = source.columns(language);
  const columns = sourceColumns.map(({ title, kind = 'text' }) => ({ title, kind }));
  const batches = readBatches(source, sourceColumns, company.timeZone);
  const file =
    format === 'csv'
      ? Readable.from(writeCsv({ language, columns, batches }))
      : await buildXlsx({ columns, rows: await collect(batches) }, reply);
  return asDownload(
    reply,
    `${source.name}-${toWallTime(Date.now(), company.timeZone).slice(0, 10)}`,
    format,
  ).send(file);
};
