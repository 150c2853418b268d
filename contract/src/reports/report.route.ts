import * as v from 'valibot';
import { exportEntries } from '../core/export.schema';
import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { EntryFilter, Report, ReportEntry, ReportFilter } from './report.schema';

export const getReport = defineRoute({
  method: 'GET',
  path: '/tower/api/reports',
  summary: 'A period’s sums by driver, vehicle, customer or shipper, beside the period before',
  access: 'operator',
  query: ReportFilter,
  /** There is no report while a long history is being added up, as after an upgrade. */
  reply: v.object({ report: v.nullable(Report) }),
});

export const listReportEntries = defineRoute({
  method: 'GET',
  path: '/tower/api/reports/entries',
  summary: 'The visits or trips that a figure counts or leaves out, latest first',
  access: 'operator',
  query: EntryFilter,
  reply: pageOf(ReportEntry),
});

export const exportReport = defineRoute({
  method: 'GET',
  path: '/tower/api/reports/export',
  summary: 'A report’s table, as CSV or XLSX',
  access: 'operator',
  query: v.object({ ...ReportFilter.entries, ...exportEntries }),
});
