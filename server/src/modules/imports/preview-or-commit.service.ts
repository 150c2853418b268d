import { randomUUID } from 'node:crypto';
import type { CommonReport } from '@haulnote/contract/imports/import.schema';
import type { Database } from '../../core/database/database';
import { lockName } from '../../core/database/lock-name';
import type { EventValues } from '../../core/events/new-event';
import { ApiError } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { transact, type Transaction } from '../../core/transaction';
import { intakeLockOf } from '../address-book';
import { loadCompany } from '../company';
import { loadLayouts, rememberLayouts } from './layouts.service';
import type { CommonReading, InputFile, ReadOptions } from './reader/reader.interface';
import { labelOf, loadFiles, type ImportRequest } from './upload.service';

type Company = Awaited<ReturnType<typeof loadCompany>>;

export interface PreparedImport<Report> {
  report: Report;
  /** Gives the counts that the audit trail shows. */
  write(tx: Transaction): Promise<EventValues>;
}

/** A commit reads the files afresh, so nothing is kept between it and its preview. */
export const previewOrCommit = async <Reading extends CommonReading, Report extends CommonReport>(
  services: Pick<Services, 'db' | 'live'>,
  request: ImportRequest,
  read: (files: InputFile[], options: ReadOptions) => Promise<Reading>,
  prepare: (db: Database, company: Company, reading: Reading) => Promise<PreparedImport<Report>>,
): Promise<Report> => {
  const { db } = services;
  const { actor, choices } = request;
  const company = await loadCompany(db, actor.companyId);
  const layouts = await loadLayouts(db, company.id, choices.layouts);
  // In a function of its own, so that the files' bytes are freed before the writing.
  const reading = await loadFiles(request).then(files =>
    read(files, {
      country: company.country,
      leftOut: choices.leftOut,
      layoutOf: id => layouts[id] ?? {},
    }),
  );
  if (request.step === 'preview') return (await prepare(db, company, reading)).report;

  return transact(services, actor, async tx => {
    await lockName(tx.db, intakeLockOf(company.id));
    const { report, write } = await prepare(tx.db, company, reading);
    const { isReady, fingerprint, added, changeCount, declinedCount } = report;
    if (!isReady || fingerprint !== (choices.previewed ?? fingerprint))
      throw new ApiError('import_not_ready');
    await rememberLayouts(tx, reading, layouts);
    const counts = await write(tx);
    if (added > 0 || changeCount > declinedCount)
      tx.record({
        type: 'import.created',
        subjectId: randomUUID(),
        subjectLabel: labelOf(request),
        after: counts,
      });
    return report;
  });
};
