import { groupBy } from '@haulnote/contract/core/group-by.util';
import { dayAt } from '@haulnote/contract/planner/day.rule';
import type { DayPlan } from '@haulnote/contract/planner/planner.schema';
import { OPEN_STATUSES } from '@haulnote/contract/planning/company-trip.rule';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { withinDays } from '../../core/database/filters';
import { loadCompany } from '../company';
import { loadWorkingDay } from './settings.service';

const OF_USUAL_DRIVERS = sql`from accounts usual
  where usual.company_id = vehicles.company_id and usual.default_vehicle_id = vehicles.id and usual.active`;

/** Until its draft says otherwise, a vehicle goes with its usual driver, if it has just one. */
const DRIVER_ID = sql`case when draft.vehicle_id is not null then draft.driver_id
  else (select (array_agg(usual.id))[1] ${OF_USUAL_DRIVERS} having count(*) = 1) end`;

const loadVehicles = (db: Database, companyId: string, day: string) =>
  db
    .selectFrom('vehicles')
    .leftJoin('draftTrips as draft', join =>
      join
        .onRef('draft.companyId', '=', 'vehicles.companyId')
        .onRef('draft.vehicleId', '=', 'vehicles.id')
        .on('draft.day', '=', day),
    )
    .leftJoin('accounts as driver', join =>
      join.on('driver.id', '=', DRIVER_ID.$castTo<string>()).on('driver.active', '=', true),
    )
    .select(['vehicles.id', 'plate', 'model', 'capacityKg', 'startTime', 'isLocked'])
    .select(['driver.id as driverId', 'driver.name as driverName'])
    .select(sql<boolean>`exists (select ${OF_USUAL_DRIVERS})`.as('hasDrivers'))
    .where('vehicles.companyId', '=', companyId)
    .where('vehicles.active', '=', true)
    .orderBy('plate')
    .execute();

const loadDraftedStops = (db: Database, companyId: string) =>
  db
    .selectFrom('draftStops')
    .innerJoin('deliveries', 'deliveries.id', 'deliveryId')
    .select(['id', 'day', 'vehicleId', 'isLocked'])
    .select(sql<boolean>`drafted_revision <> shown_revision`.as('isEdited'))
    .where('draftStops.companyId', '=', companyId)
    .orderBy('day')
    .orderBy('position')
    .execute();

const loadOpenTrips = (
  db: Database,
  companyId: string,
  { day, timeZone }: Pick<DayPlan, 'day' | 'timeZone'>,
) =>
  db
    .selectFrom('trips')
    .select(['id', 'code', 'vehicleId'])
    .where('companyId', '=', companyId)
    .where('status', 'in', OPEN_STATUSES)
    .where(eb =>
      eb.or([
        withinDays('plannedStart', { from: day, to: day }, timeZone),
        eb.and([eb('status', '=', 'in_progress'), eb.lit(day === dayAt(Date.now(), timeZone))]),
      ]),
    )
    .orderBy('plannedStart')
    .execute();

export const loadDayPlan = async (
  db: Database,
  companyId: string,
  askedDay?: string,
): Promise<DayPlan> => {
  const workingDay = await loadWorkingDay(db, await loadCompany(db, companyId), askedDay);
  const vehicles = await loadVehicles(db, companyId, workingDay.day);
  const drafted = await loadDraftedStops(db, companyId);
  const tripsOf = groupBy(await loadOpenTrips(db, companyId, workingDay), trip => trip.vehicleId);
  const byDay = groupBy(drafted, stop => stop.day);
  const stopsOf = groupBy(byDay.get(workingDay.day) ?? [], stop => stop.vehicleId);
  byDay.delete(workingDay.day);

  return {
    ...workingDay,
    vehicles: vehicles.map(({ driverId, startTime, isLocked, ...vehicle }) => ({
      ...vehicle,
      draft: {
        driverId,
        startTime,
        isLocked: Boolean(isLocked) && stopsOf.has(vehicle.id),
        stops: (stopsOf.get(vehicle.id) ?? []).map(stop => ({
          id: stop.id,
          isLocked: stop.isLocked,
        })),
      },
      trips: (tripsOf.get(vehicle.id) ?? []).map(({ id, code }) => ({ id, code })),
    })),
    editedStopIds: drafted.filter(stop => stop.isEdited).map(({ id }) => id),
    otherDays: [...byDay].map(([day, stops]) => ({ day, stopIds: stops.map(({ id }) => id) })),
  };
};
