import { randomUUID } from 'node:crypto';
import type { ImportReport } from '@haulnote/contract/imports/import.schema';
import { lockName } from '../../core/database/lock-name';
import { ApiError } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { transact, type Transaction } from '../../core/transaction';
import { intakeLockOf } from '../address-book';
import { loadCompany } from '../company';
import { matchTrips, writeMatch } from '../intake';
import { loadLayouts, rememberLayouts } from './layouts.service';
import { readImport, type Reading } from './reader/import.reader';
import type { ReadOptions } from './reader/reader.interface';
import { reportImport } from './report';
import { labelOf, loadFiles, type ImportRequest, type Upload } from './upload.service';

// In a function of its own, so that the files' bytes are freed before the writing.
const readUpload = async (upload: Upload, options: ReadOptions): Promise<Reading> =>
  readImport(await loadFiles(upload), options);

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
