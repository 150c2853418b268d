import {
  exportTimesheets,
  listTimesheets,
  printTimesheets,
} from '@haulnote/contract/timesheets/timesheet.route';
import { handle, type ServerModule } from '../../core/module';
import { forCaller } from '../../core/tasks/for-caller';
import { sendDownload } from '../../shared/download-task.service';
import { sendTimesheetExport, timesheetDocumentTask, timesheetTotalsTask } from './timesheets.task';

export const timesheetsModule: ServerModule = {
  endpoints: [
    handle(listTimesheets, (call, { tasks }) =>
      tasks.run(timesheetTotalsTask, call.query, forCaller(call)),
    ),
    handle(printTimesheets, (call, services) =>
      sendDownload(call, services, timesheetDocumentTask, call.query),
    ),
    handle(exportTimesheets, sendTimesheetExport),
  ],
};
