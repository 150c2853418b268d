import { correctLogbook, getDriverLogbook } from '@haulnote/contract/journey/logbook.route';
import {
  exportTimesheets,
  listTimesheets,
  printTimesheets,
} from '@haulnote/contract/timesheets/timesheet.route';
import { defineDownload, defineRead, defineWrite } from '../../core/repository';

export const timesheetsRepository = {
  list: defineRead(listTimesheets, ['trips', 'accounts', 'company']),
  logbook: defineRead(getDriverLogbook, ['trips']),
  correct: defineWrite(correctLogbook),
  print: defineDownload(printTimesheets),
  export: defineDownload(exportTimesheets),
};
