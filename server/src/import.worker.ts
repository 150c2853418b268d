import { IMPORT_PROGRESS_EVENT, type ImportReport } from '@haulnote/contract/imports/import.schema';
import { createDatabase, createPool } from './core/database/database';
import type { Live } from './core/live/live';
import { runImport, type ImportRequest } from './modules/imports/import.service';

export interface ImportTask extends ImportRequest {
  databaseUrl: string;
  progressRoom: string;
}

// The server holds the sockets, and passes these on.
const live = { emit: (...message) => process.send?.(message) } as Live;

/** Reads and writes one import in a process of its own, on a connection of its own. */
export default async ({
  databaseUrl,
  progressRoom,
  ...request
}: ImportTask): Promise<ImportReport> => {
  // A lost connection fails the query that needs it.
  const pool = createPool(databaseUrl, 1, () => {});
  return runImport({ db: createDatabase(pool), live }, request, share =>
    live.emit(progressRoom, IMPORT_PROGRESS_EVENT, share),
  ).finally(() => pool.end());
};
