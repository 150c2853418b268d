import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { ImportChoices, ImportReport } from '@haulnote/contract/imports/import.schema';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/actors';
import type { Database } from '../../core/database/database';
import { insertMany } from '../../core/database/insert-many';
import { ApiError } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { transact, type Transaction } from '../../core/transaction';
import { loadCompany } from '../company';
import { matchAndLock, matchTrips, writeMatch } from '../intake';
import { readImport, type Reading } from './reader/import.reader';
import type { InputFile } from './reader/reader.interface';
import { reportImport } from './report';
import type { Upload } from './upload.service';

export interface ImportRequest extends Upload {
  actor: Actor;
  step: 'preview' | 'commit';
}

type Layouts = ImportChoices['layouts'];

const NAMES_IN_AUDIT = 3;
const STOPS_THAT_OUTDATE_STATISTICS = 2000;

/** The company's remembered layouts, with the operator's present choices laid over them. */
const loadLayouts = async (db: Database, companyId: string, chosen: Layouts): Promise<Layouts> => {
  const remembered = await db
    .selectFrom('importLayouts')
    .selectAll()
    .where('companyId', '=', companyId)
    .execute();
  const layouts = { ...chosen };
  for (const { layoutId, layout } of remembered) {
    const now = chosen[layoutId];
    layouts[layoutId] = { ...layout, ...now, columns: { ...layout.columns, ...now?.columns } };
  }
  return layouts;
};

const rememberLayouts = async (
  { db, companyId }: Transaction,
  reading: Reading,
  layouts: Layouts,
): Promise<void> => {
  const rows = reading.layouts.flatMap(({ id }) =>
    layouts[id] ? { companyId, layoutId: id, layout: layouts[id] } : [],
  );
  if (rows.length === 0) return;
  await insertMany(db, 'importLayouts', rows)
    .onConflict(known =>
      known.columns(['companyId', 'layoutId']).doUpdateSet({ layout: sql`excluded.layout` }),
    )
    .execute();
};

const loadFiles = async ({ path, files }: Upload): Promise<InputFile[]> => {
  const bytes = await readFile(path);
  return files.map(({ name, start, end }) => ({ name, bytes: bytes.subarray(start, end) }));
};

const labelOf = ({ files }: Upload): string => {
  const names = files
    .slice(0, NAMES_IN_AUDIT)
    .map(({ name }) => name)
    .join(', ');
  return files.length > NAMES_IN_AUDIT ? `${names} +${files.length - NAMES_IN_AUDIT}` : names;
};

/** A commit reads the files afresh, so nothing is kept between it and its preview. */
export const runImport = async (
  services: Pick<Services, 'db' | 'live'>,
  request: ImportRequest,
  onProgress: (share: number) => void,
): Promise<ImportReport> => {
  const { db } = services;
  const { actor, choices } = request;
  const company = await loadCompany(db, actor.companyId);
  const layouts = await loadLayouts(db, company.id, choices.layouts);
  const reading = await readImport(await loadFiles(request), {
    country: company.country,
    leftOut: choices.leftOut,
    layoutOf: id => layouts[id] ?? {},
  });
  const intake = { company, trips: reading.trips, choices };
  if (request.step === 'preview') return reportImport(reading, await matchTrips(db, intake));

  return transact(services, actor, async tx => {
    const match = await matchAndLock(tx, intake);
    const report = reportImport(reading, match);
    if (!report.isReady) throw new ApiError('import_not_ready');
    const tripIds = await writeMatch(tx, match, onProgress);
    await rememberLayouts(tx, reading, layouts);
    if (tripIds.length > 0) {
      tx.record({
        type: 'import.created',
        subjectId: randomUUID(),
        subjectLabel: labelOf(request),
        after: { trips: tripIds.length, stops: report.added + report.updated },
      });
    }
    // By the old statistics, PostgreSQL could read every stop for each trip that a driver lists.
    if (report.added > STOPS_THAT_OUTDATE_STATISTICS)
      await sql`analyze (skip_locked) deliveries (trip_id)`.execute(tx.db);
    return report;
  });
};
