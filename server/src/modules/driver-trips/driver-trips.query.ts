import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import type { Actor } from '../../core/access/actors';
import type { Database } from '../../core/database/database';
import { loadKeysReceivedInFull, loadUndelivered } from '../closing';
import { isOfferedTo, loadTrip } from '../trips';
import { driverViewOfTrip } from './driver-view.rule';
import { loadNotices } from './notices.query';
import { loadTripOutline } from './trip-outline.query';

/** The trip as its driver may see it, with only these stops if any are named. */
export const loadDriverView = async (
  db: Database,
  driver: Actor,
  tripId: string,
  stopIds?: readonly string[],
): Promise<Trip> => {
  const onlyIf = isOfferedTo(driver.id);
  const trip = await loadTrip(db, driver.companyId, tripId, { onlyIf, stopIds });
  const [notices, undelivered, checkedIn] = await Promise.all([
    loadNotices(db, tripId, stopIds),
    trip.startedAt ? loadUndelivered(db, tripId) : [],
    isOpen(trip) ? [] : loadKeysReceivedInFull(db, tripId),
  ]);
  return driverViewOfTrip({ ...trip, notices, undelivered, checkedIn }, driver.id);
};

export const loadDriverTrip = async (
  db: Database,
  driver: Actor,
  tripId: string,
): Promise<Trip> => {
  const { asOf, stopsMark } = await loadTripOutline(db, driver, tripId);
  return { ...(await loadDriverView(db, driver, tripId)), asOf, stopsMark };
};
