import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { Month } from '../timesheets/month.rule';
import { LogbookChanges, LogbookMarks } from './logbook-changes.rule';
import { Logbook } from './logbook.schema';

export const MonthFilter = v.object({ month: v.optional(Month) });

export const getOwnLogbook = defineRoute({
  method: 'GET',
  path: '/logbook',
  summary: 'The driver’s logbook for a month, or for the last two days',
  access: 'driver',
  query: MonthFilter,
  reply: Logbook,
});

export const getOwnLogbookChanges = defineRoute({
  method: 'GET',
  path: '/logbook/changes',
  summary: 'How the last two days’ logbook differs from the copy that the driver holds',
  access: 'driver',
  query: LogbookMarks,
  reply: v.object({ changes: LogbookChanges }),
});
