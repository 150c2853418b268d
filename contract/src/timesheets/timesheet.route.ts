import * as v from 'valibot';
import { documentEntries, exportEntries } from '../core/export.schema';
import { pageEntries, pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Id } from '../core/value.schema';
import { Month } from './month.rule';
import { FIGURES } from './timesheet.rule';

/** Left out, they mean the present month and every driver. */
const filterEntries = { month: v.optional(Month), driverId: v.optional(Id) };

export const TimesheetFilter = v.object({ ...filterEntries, ...pageEntries });
export type TimesheetFilter = v.InferOutput<typeof TimesheetFilter>;

export const TimesheetTotals = v.object({
  /** The driver's. */
  id: v.string(),
  driverName: v.string(),
  minutes: v.object(v.entriesFromList(FIGURES, v.number())),
  workedDays: v.number(),
  incompleteDays: v.number(),
});
export type TimesheetTotals = v.InferOutput<typeof TimesheetTotals>;

export const listTimesheets = defineRoute({
  method: 'GET',
  path: '/tower/api/timesheets',
  summary: 'Each driver’s hours in a month',
  access: 'operator',
  query: TimesheetFilter,
  reply: pageOf(TimesheetTotals),
});

export const printTimesheets = defineRoute({
  method: 'GET',
  path: '/tower/api/timesheets/document',
  summary: 'A month’s timesheets to sign, as a PDF',
  access: 'operator',
  query: v.object({ ...filterEntries, ...documentEntries }),
});

export const exportTimesheets = defineRoute({
  method: 'GET',
  path: '/tower/api/timesheets/export',
  summary: 'A month’s hours by driver and day, as CSV or XLSX',
  access: 'operator',
  query: v.object({ ...filterEntries, ...exportEntries }),
});
