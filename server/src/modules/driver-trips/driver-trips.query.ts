import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip, TripSummary } from '@haulnote/contract/trips/trip.schema';
import type { Actor } from '../../core/access/actors';
import type { Database } from '../../core/database/database';
import { prepared } from '../../core/database/prepared';
import { loadKeysReceivedInFull, loadUndelivered } from '../closing';
import { IS_OPEN_OR_RECENT, isOfferedTo, loadTrip, selectTripSummaries } from '../trips';
import { driverViewOfTrip } from './driver-view.rule';
import { loadNotices } from './notices.query';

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
  const [notices, undelivered, checkedIn] = await Promise.all([
    loadNotices(db, tripId),
    trip.startedAt ? loadUndelivered(db, tripId) : [],
    isOpen(trip) ? [] : loadKeysReceivedInFull(db, tripId),
  ]);
  return driverViewOfTrip({ ...trip, notices, undelivered, checkedIn }, driver.id);
};
