import type { ImportReport } from '@haulnote/contract/imports/import.schema';
import type { Services } from '../../core/module';
import { outlastingRivalCustomer, sortNewNames } from '../address-book';
import { matchTrips, writeMatch } from '../intake';
import { previewOrCommit } from './preview-or-commit.service';
import { readImport } from './reader/import.reader';
import { reportImport } from './report';
import type { ImportRequest } from './upload.service';

const tryImport = (
  services: Pick<Services, 'db' | 'live'>,
  request: ImportRequest,
  onProgress: (share: number) => void,
): Promise<ImportReport> =>
  previewOrCommit(services, request, readImport, async (db, company, reading) => {
    const match = await matchTrips(db, { company, trips: reading.trips, choices: request.choices });
    const report = reportImport(reading, match);
    return {
      report,
      write: async tx => {
        await writeMatch(tx, match, share => {
          onProgress(share);
          // Should it fail, the import's own statements sort them.
          if (share < 1) sortNewNames(services.db).catch(() => {});
        });
        const written = match.trips.filter(
          ({ id, stops }) => id && stops.some(({ action }) => action !== 'kept'),
        );
        return {
          trips: new Set(written.map(({ id }) => id)).size,
          stops: report.added + report.updated,
        };
      },
    };
  });

export const runImport: typeof tryImport = (...order) =>
  outlastingRivalCustomer(() => tryImport(...order));
