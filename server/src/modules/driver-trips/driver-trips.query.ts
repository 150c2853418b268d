import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip, TripSummary } from '@haulnote/contract/trips/trip.schema';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../core/access/actors';
import { isOfCompany, type Database } from '../../core/database/database';
import { compiledOnce } from '../../core/database/prepared';
import { loadKeysReceivedInFull, loadUndelivered } from '../closing';
import { AS_OF, IS_OPEN_OR_RECENT, isOfferedTo, loadTrip, selectTripSummaries } from '../trips';
import { driverViewOfTrip } from './driver-view.rule';
import { loadNotices } from './notices.query';
import { loadTripOutline } from './trip-outline.query';

// It is not cancelled, so that a later file can fill it again.
const IS_EMPTIED_IMPORT = sql<SqlBool>`(trips.status = 'available'
  and (select id from deliveries where trip_id = trips.id limit 1) is null
  and (select trip_id from trip_sources where trip_id = trips.id) is not null)`;

export const listDriverTrips = compiledOnce<'id' | 'companyId', TripSummary>((db, driver) =>
  selectTripSummaries(db, driver.companyId)
    .clearWhere()
    .where(isOfCompany('trips', driver.companyId))
    .select(AS_OF.as('asOf'))
    // With the id out of its sight, PostgreSQL keeps one plan and stops making one for each call.
    .where(isOfferedTo(sql`(select ${driver.id}::uuid)`))
    .where(IS_OPEN_OR_RECENT)
    .where(eb => eb.not(IS_EMPTIED_IMPORT))
    .orderBy('plannedStart')
    .orderBy('code'),
);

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
