import type { Trip, TripSummary } from '@haulnote/contract/trips/trip.schema';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../core/access/actors';
import type { Database } from '../../core/database/database';
import { prepared } from '../../core/database/prepared';
import { isOfferedTo, loadTrip, selectTripSummaries } from '../trips';
import { driverViewOfTrip } from './driver-view.rule';
import { loadNotices } from './notices.query';

const IS_OPEN_OR_RECENT = sql<SqlBool>`(closed_at is null or closed_at > now() - interval '14 days')`;

export const listDriverTrips = prepared<'id' | 'companyId', TripSummary>(
  'list_driver_trips',
  (db, driver) =>
    selectTripSummaries(db, driver.companyId)
      .where(isOfferedTo(driver.id))
      .where(IS_OPEN_OR_RECENT)
      .orderBy('plannedStart')
      .orderBy('code'),
);

export const loadDriverTrip = async (
  db: Database,
  driver: Actor,
  tripId: string,
): Promise<Trip> => {
  const trip = await loadTrip(db, driver.companyId, tripId, { onlyIf: isOfferedTo(driver.id) });
  return driverViewOfTrip({ ...trip, notices: await loadNotices(db, tripId) }, driver.id);
};
