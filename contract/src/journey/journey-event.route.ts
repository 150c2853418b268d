import { defineRoute } from '../core/route';
import { Receipt } from '../trips/record.schema';
import { NewJourneyEvent } from './journey.schema';

export const createJourneyEvent = defineRoute({
  method: 'POST',
  path: '/journey-events',
  summary: 'Record a journey event',
  access: 'driver',
  body: NewJourneyEvent,
  reply: Receipt,
});
