import type { ReportFilter } from '@haulnote/contract/reports/report.schema';
import { defineExport } from '../exports';
import { reportColumns, type ExportedRow } from './report-export.columns';
import { loadReport } from './report.query';
import { catchUp } from './restate.service';

export const sendReportExport = defineExport<ExportedRow, ReportFilter>(import.meta.url, {
  name: 'report',
  period: ({ by, from, to }) => from && to && `${by}-${from}-${to}`,
  columns: reportColumns,
  // One page holds it all, since each further page would sum the whole period again.
  page: async (db, company, filter) => {
    await catchUp(db, company.id);
    const { rows, total, period } = await loadReport(db, company.id, filter, null);
    const scope = { by: filter.by, period };
    return { rows: [...rows, total].map(row => ({ ...row, ...scope })), next: null };
  },
});
