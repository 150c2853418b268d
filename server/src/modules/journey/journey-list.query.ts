import type { Page } from '@haulnote/contract/core/page.schema';
import type { CompanyJourneyEvent, JourneyFilter } from '@haulnote/contract/journey/journey.route';
import { linesOf } from '@haulnote/contract/journey/logbook-lines.rule';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { withinDays } from '../../core/database/filters';
import { paginate } from '../../core/database/paginate';
import { loadLogbooksAround } from './logbook.query';

// A removal shows on the event that it struck out.
const IS_NO_REMOVAL = sql<SqlBool>`correction -> 'isRemoval' is distinct from 'true'`;

export const pageJourneyEvents = async (
  db: Database,
  company: { id: string; timeZone: string },
  { type, driverId, after, ...days }: JourneyFilter,
  size?: number,
): Promise<Page<CompanyJourneyEvent>> => {
  const events = db
    .selectFrom('journeyEvents as events')
    .innerJoin('trips', 'trips.id', 'events.tripId')
    .innerJoin('vehicles', 'vehicles.id', 'trips.vehicleId')
    .innerJoin('accounts', 'accounts.id', 'events.driverId')
    .select(['events.id', 'tripId', 'events.driverId', 'flag', 'receivedAt'])
    .select(['type', 'at', 'lat', 'lng', 'note', 'correction'])
    .where(IS_NO_REMOVAL)
    .select(['code as tripCode', 'plate as vehiclePlate', 'name as driverName'])
    .where(eb => eb.and({ 'events.companyId': company.id, 'events.driverId': driverId, type }))
    .where(withinDays('at', days, company.timeZone));
  const { rows, next } = await paginate(events, {
    by: ['at', 'events.id'],
    direction: 'desc',
    after,
    size,
  });

  // What ends an event may lie on another page, or outside the filters.
  const logbookOf = await loadLogbooksAround(db, rows);
  const lines = new Map(
    [...new Set(rows.map(row => row.driverId))]
      .flatMap(id => linesOf(logbookOf(id)))
      .map(line => [line.id, line]),
  );
  return {
    next,
    rows: rows.map(row => {
      const { minutes = null, restMinutes = null, struckBy = null } = lines.get(row.id) ?? {};
      return { ...row, minutes, restMinutes, struckBy };
    }),
  };
};
