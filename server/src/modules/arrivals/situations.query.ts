import { isAt } from '@haulnote/contract/arrivals/arrival.rule';
import { situationOf, withSituation } from '@haulnote/contract/arrivals/situation.rule';
import type { TripSituation } from '@haulnote/contract/arrivals/situation.schema';
import { tappedArrivalOf } from '@haulnote/contract/arrivals/tap.rule';
import { createSiteCalendar, type SiteCalendar } from '@haulnote/contract/arrivals/window.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';
import { loadRecentPoints, loadRunningTrips, type RunningTripRow } from './running-trips.query';
import { withWindows } from './stop-windows.rule';

const isSeenAtStop = ({ lastPlace, isNavigating, stops }: RunningTripRow): boolean =>
  lastPlace !== null && !isNavigating && stops.some(stop => isAt(lastPlace, stop));

const hasTappedArrival = ({ history }: RunningTripRow): boolean =>
  history !== null && tappedArrivalOf(history) !== undefined;

/** For the running trips among the rows of `trips` that match, by trip id. */
export const loadSituationsWhere = async (
  db: Database,
  which: Expression<SqlBool>,
  now: number,
): Promise<Map<string, TripSituation>> => {
  const trips = await loadRunningTrips(db, which);
  const atStops = trips.filter(trip => hasTappedArrival(trip) || isSeenAtStop(trip));
  const pointsByTrip = await loadRecentPoints(db, atStops);
  const calendars: Record<string, SiteCalendar> = {};

  return new Map(
    trips.map(trip => {
      const calendar = (calendars[trip.timeZone] ??= createSiteCalendar(now, trip.timeZone));
      const stops = withWindows(trip, calendar);
      const history = trip.history ?? { taps: [], notes: [] };
      const points = pointsByTrip.get(trip.id) ?? [];
      return [trip.id, situationOf({ ...trip, stops, history, points }, now)];
    }),
  );
};

/** By trip id, for those that are running. It is worked out afresh, so ask for a page of trips, not a fleet. */
export const loadSituations = (
  db: Database,
  companyId: string,
  tripIds: readonly string[],
): Promise<Map<string, TripSituation>> =>
  loadSituationsWhere(
    db,
    sql`trips.company_id = ${companyId} and ${isAnyOf('trips.id', tripIds)}`,
    Date.now(),
  );

export const loadSituation = async (
  db: Database,
  companyId: string,
  id: string,
): Promise<TripSituation | null> => {
  await db
    .selectFrom('trips')
    .select('id')
    .where(eb => eb.and({ companyId, id }))
    .executeTakeFirstOrThrow(notFound);
  return (await loadSituations(db, companyId, [id])).get(id) ?? null;
};

export const withExpectedTimes = async (
  db: Database,
  companyId: string,
  { id, status, deliveries }: { id: string; status: string; deliveries: Delivery[] },
): Promise<Delivery[]> => {
  const situation = status === 'in_progress' && (await loadSituations(db, companyId, [id])).get(id);
  return situation ? withSituation(deliveries, situation) : deliveries;
};
