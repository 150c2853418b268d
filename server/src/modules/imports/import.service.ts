import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { ImportChoices, ImportReport } from '@haulnote/contract/imports/import.schema';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/actors';
import type { Database } from '../../core/database/database';
import { insertMany } from '../../core/database/insert-many';
import { lockName } from '../../core/database/lock-name';
import { ApiError } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { transact, type Transaction } from '../../core/transaction';
import { intakeLockOf } from '../address-book';
import { loadCompany } from '../company';
import { matchTrips, writeMatch } from '../intake';
import { readImport, type Reading, type ReadOptions } from './reader/import.reader';
import { reportImport } from './report';
import type { Upload } from './upload.service';

export interface ImportRequest extends Upload {
  actor: Actor;
  step: 'preview' | 'commit';
}

type Layouts = ImportChoices['layouts'];

const NAMES_IN_AUDIT = 3;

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

// In a function of its own, so that the files' bytes are freed before the writing.
const readUpload = async ({ path, files }: Upload, options: ReadOptions): Promise<Reading> => {
  const bytes = await readFile(path);
  return readImport(
    files.map(({ name, start, end }) => ({ name, bytes: bytes.subarray(start, end) })),
    options,
  );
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
  const reading = await readUpload(request, {
    country: company.country,
    leftOut: choices.leftOut,
    layoutOf: id => layouts[id] ?? {},
  });
  const intake = { company, trips: reading.trips, choices };
  if (request.step === 'preview') return reportImport(reading, await matchTrips(db, intake));

  return transact(services, actor, async tx => {
    await lockName(tx.db, intakeLockOf(company.id));
    const match = await matchTrips(tx.db, intake);
    const report = reportImport(reading, match);
    const { isReady, fingerprint, added, updated, changeCount, declinedCount } = report;
    if (!isReady || fingerprint !== (choices.previewed ?? fingerprint))
      throw new ApiError('import_not_ready');
    await rememberLayouts(tx, reading, layouts);
    await writeMatch(tx, match, onProgress);
    if (added > 0 || changeCount > declinedCount) {
      const written = match.trips.filter(
        ({ id, stops }) => id && stops.some(({ action }) => action !== 'kept'),
      );
      tx.record({
        type: 'import.created',
        subjectId: randomUUID(),
        subjectLabel: labelOf(request),
        after: { trips: new Set(written.map(({ id }) => id)).size, stops: added + updated },
      });
    }
    return report;
  });
};
