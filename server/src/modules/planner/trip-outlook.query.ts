import { clockOf, DAY_SECONDS, dayAt } from '@haulnote/contract/planner/day.rule';
import {
  drivingBreakOf,
  estimateTrip,
  gramsOf,
  pinnedAt,
} from '@haulnote/contract/planner/estimate.rule';
import type { PlanPlace, TripOutlook } from '@haulnote/contract/planner/planner.schema';
import { sql, type NotNull, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';
import { loadCompany } from '../company';
import { loadPlanSettings } from './settings.service';
import { loadStopsToPlan, type PlaceServices } from './stops-to-plan.query';

const LONGEST_HAUL_SECONDS = 14 * DAY_SECONDS;

const findLastVisit = async (db: Database, tripId: string): Promise<PlanPlace | null> => {
  const note = await db
    .selectFrom('deliveryNotes')
    .select(['lat', 'lng'])
    .where('tripId', '=', tripId)
    .where('lat', 'is not', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .executeTakeFirst();
  return pinnedAt(note ?? null);
};

/** A trip on the road goes on from its last note, now. Any other leaves the depot when planned, or now if that has passed. */
export const loadTripOutlook = async (
  services: PlaceServices,
  companyId: string,
  id: string,
): Promise<TripOutlook> => {
  const { db } = services;
  const trip = await db
    .selectFrom('trips')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .select(['status', 'plannedStart', 'capacityKg'])
    .where('trips.companyId', '=', companyId)
    .where('trips.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const [company, settings, lastVisit] = await Promise.all([
    loadCompany(db, companyId),
    loadPlanSettings(db, companyId),
    findLastVisit(db, id),
  ]);

  const now = new Date().toISOString();
  const start = trip.status === 'available' && trip.plannedStart > now ? trip.plannedStart : now;
  const clock = clockOf({ day: dayAt(start, company.timeZone), timeZone: company.timeZone });
  const startAt = clock.secondsAt(start);
  const depot = pinnedAt(settings.depot);
  const terms = {
    origin: lastVisit ?? depot,
    destination: depot,
    stopSeconds: settings.stopMinutes * 60,
    limits: {
      capacity: gramsOf(trip.capacityKg),
      startAt,
      drivingBreak: drivingBreakOf(company.drivingRules),
    },
  };
  const loadPending = (until: number): Promise<TripOutlook['stops']> =>
    loadStopsToPlan(services, company, {
      where: sql<SqlBool>`deliveries.trip_id = ${id} and deliveries.status = 'pending'`,
      orderBy: sql`sequence, deliveries.entry`,
      clock,
      until: Math.min(until, LONGEST_HAUL_SECONDS),
    });

  const workEndsAt = startAt + settings.workMinutes * 60;
  const stops = await loadPending(workEndsAt);
  const lastArrival = estimateTrip(terms, stops).visits.at(-1)?.arriveAt ?? startAt;
  // A long haul arrives on a later day, and may wait there for a site to open.
  const isLongHaul = lastArrival > Math.max(DAY_SECONDS, workEndsAt);
  return { terms, stops: isLongHaul ? await loadPending(lastArrival + DAY_SECONDS) : stops };
};
