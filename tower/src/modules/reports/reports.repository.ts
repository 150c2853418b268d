import type { Topic } from '@haulnote/contract/core/live';
import {
  exportReport,
  getReport,
  listReportEntries,
} from '@haulnote/contract/reports/report.route';
import { defineDownload, defineRead } from '../../core/repository';

const TOPICS: Topic[] = ['trips', 'expenses', 'shippers', 'company'];

/** The least pause between reloads, since each one sums a whole period. */
export const REST_MS = 10_000;

export const reportsRepository = {
  report: defineRead(getReport, TOPICS),
  entries: defineRead(listReportEntries, TOPICS),
  export: defineDownload(exportReport),
};
