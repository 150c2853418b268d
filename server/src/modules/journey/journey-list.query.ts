import type { Page } from '@haulnote/contract/core/page.schema';
import type { CompanyJourneyEvent, JourneyFilter } from '@haulnote/contract/journey/journey.route';
import { isPause, pauseMinutes } from '@haulnote/contract/journey/journey.rule';
import { isAnyOf, type Database } from '../../core/database/database';
import { withinDays } from '../../core/database/filters';
import { paginate } from '../../core/database/paginate';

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
    .select(['type', 'at', 'lat', 'lng', 'note'])
    .select(['code as tripCode', 'plate as vehiclePlate', 'name as driverName'])
    .where(eb => eb.and({ 'events.companyId': company.id, 'events.driverId': driverId, type }))
    .where(withinDays('at', days, company.timeZone));
  const { rows, next } = await paginate(events, {
    by: ['at', 'events.id'],
    direction: 'desc',
    after,
    size,
  });

  // A pause's driving start may lie on another page, or outside the filters.
  const pausedTripIds = new Set(rows.filter(row => isPause(row.type)).map(row => row.tripId));
  const minutes = pauseMinutes(
    await db
      .selectFrom('journeyEvents')
      .select(['id', 'tripId', 'driverId', 'type', 'at'])
      .where(isAnyOf('tripId', [...pausedTripIds]))
      .orderBy('at')
      .orderBy('receivedAt')
      .execute(),
  );
  return { next, rows: rows.map(row => ({ ...row, minutes: minutes.get(row.id) ?? null })) };
};
