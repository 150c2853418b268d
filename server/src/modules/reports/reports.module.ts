import {
  exportReport,
  getReport,
  listReportEntries,
} from '@haulnote/contract/reports/report.route';
import { handle, type ServerModule } from '../../core/module';
import { pageEntries } from './entries.query';
import { sendReportExport } from './report-export.task';
import { loadReport } from './report.query';
import { restateJob } from './restate.job';
import { catchUp } from './restate.service';

const PATIENCE_MS = 8000;

export const reportsModule: ServerModule = {
  endpoints: [
    handle(getReport, async ({ actor: { companyId }, query }, { db }) => {
      const isCurrent = await catchUp(db, companyId, PATIENCE_MS);
      return { report: isCurrent ? await loadReport(db, companyId, query) : null };
    }),
    handle(listReportEntries, async ({ actor: { companyId }, query }, { db }) => {
      await catchUp(db, companyId);
      return pageEntries(db, companyId, query);
    }),
    handle(exportReport, sendReportExport),
  ],
  jobs: [restateJob],
};
