import { defineRoute } from '../core/route';
import { Receipt } from '../trips/record.schema';
import { NewProblemReport } from './problem-report.schema';

export const createProblemReport = defineRoute({
  method: 'POST',
  path: '/problem-reports',
  summary: 'Report a problem on a trip, started or not, or that it is over',
  access: 'driver',
  body: NewProblemReport,
  reply: Receipt,
});
