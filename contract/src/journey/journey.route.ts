import * as v from 'valibot';
import { exportEntries } from '../core/export.schema';
import { pageEntries, pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Day, Id, NullableNumber } from '../core/value.schema';
import { Correction, JOURNEY_TYPES, JourneyEvent } from './journey.schema';

export const CompanyJourneyEvent = v.object({
  ...JourneyEvent.entries,
  tripCode: v.string(),
  vehiclePlate: v.string(),
  driverName: v.string(),
  /** Up to the next entry; for a rest or meal break, up to the next driving start. */
  minutes: NullableNumber,
  /** How much of a rest or meal break was rest, where other work took some of it. */
  restMinutes: NullableNumber,
  struckBy: v.nullable(Correction),
});
export type CompanyJourneyEvent = v.InferOutput<typeof CompanyJourneyEvent>;

const filterEntries = {
  type: v.optional(v.picklist(JOURNEY_TYPES)),
  driverId: v.optional(Id),
  from: v.optional(Day),
  to: v.optional(Day),
};

export const JourneyFilter = v.object({ ...filterEntries, ...pageEntries });
export type JourneyFilter = v.InferOutput<typeof JourneyFilter>;

export const listJourneyEvents = defineRoute({
  method: 'GET',
  path: '/tower/api/journey-events',
  summary: 'The company’s journey events, latest first',
  access: 'operator',
  query: JourneyFilter,
  reply: pageOf(CompanyJourneyEvent),
});

export const exportJourneyEvents = defineRoute({
  method: 'GET',
  path: '/tower/api/journey-events/export',
  summary: 'The journey events that match the filters, as CSV or XLSX',
  access: 'operator',
  query: v.object({ ...filterEntries, ...exportEntries }),
});
