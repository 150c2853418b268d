import type { Language } from '@haulnote/contract/core/language';
import type { Page } from '@haulnote/contract/core/page.schema';
import type {
  TimesheetFilter,
  TimesheetTotals,
} from '@haulnote/contract/timesheets/timesheet.route';
import { translator } from '@haulnote/presentation/text/translate';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import { defineTask, type TaskLength } from '../../core/tasks/task';
import { defineDownloadTask } from '../../shared/download-task.service';
import { defineExport } from '../exports';
import { loadDriverName } from '../journey';
import { driverDaysOf, timesheetColumns } from './timesheet-columns';
import { openTimesheets } from './timesheets.query';

const lengthFor = ({ driverId }: TimesheetFilter): TaskLength => (driverId ? 'moment' : 'seconds');

export const timesheetTotalsTask = defineTask<TimesheetFilter, Page<TimesheetTotals>>({
  name: 'timesheet_totals',
  file: import.meta.url,
  length: 'moment',
  run: async (filter, { db, companyId }) => {
    const { rows, next } = await (await openTimesheets(db, companyId, filter)).page(filter.after);
    return {
      next,
      rows: rows.map(({ driver, minutes, workedDays, incompleteDays }) => ({
        id: driver.id,
        driverName: driver.name,
        minutes,
        workedDays,
        incompleteDays,
      })),
    };
  },
});

export const timesheetDocumentTask = defineDownloadTask<TimesheetFilter & { language?: Language }>({
  name: 'timesheet_document',
  file: import.meta.url,
  length: lengthFor,
  run: async (query, { db, companyId }) => {
    const driverName = query.driverId && (await loadDriverName(db, companyId, query.driverId));
    const book = await openTimesheets(db, companyId, query);
    const { language = book.company.language } = query;
    const t = translator(timesheetText, language);
    // The PDF library is large, and the request process imports this file too.
    const { printTimesheetBook } = await import('./timesheet.document');
    return {
      name: driverName ? `${t('one')} ${book.month} ${driverName}` : `${t('many')} ${book.month}`,
      ending: 'pdf',
      content: printTimesheetBook(book, { language, withEmpty: Boolean(driverName) }),
    };
  },
});

export const sendTimesheetExport = defineExport(import.meta.url, {
  name: 'timesheets',
  period: ({ month }: TimesheetFilter) => month,
  columns: timesheetColumns,
  page: async (db, company, filter: TimesheetFilter) => {
    const { rows, next } = await (await openTimesheets(db, company.id, filter)).page(filter.after);
    return { next, rows: rows.flatMap(driverDaysOf) };
  },
});
