import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { Month } from '../timesheets/month.rule';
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
