import { groupBy } from '@haulnote/contract/core/group-by.util';
import { dayPlanOf } from '@haulnote/contract/planner/day-plan.rule';
import { dayAt } from '@haulnote/contract/planner/day.rule';
import type { DayPlan, DayPlanParts } from '@haulnote/contract/planner/planner.schema';
import { OPEN_STATUSES } from '@haulnote/contract/planning/company-trip.rule';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { withinDays } from '../../core/database/filters';
import { withJsonMember, type JsonText } from '../../core/http/json-text';
import { loadCompany } from '../company';
import { loadWorkingDay } from './settings.service';

const valuesOf = (column: string) => sql`coalesce(json_agg(${sql.ref(column)}), '[]')`;

const loadFleet = async (
  db: Database,
  companyId: string,
): Promise<JsonText<DayPlanParts['fleet']>> => {
  const rows = db
    .selectFrom('vehicles')
    .leftJoin('accounts as driver', join =>
      join
        .onRef('driver.defaultVehicleId', '=', 'vehicles.id')
        .on('driver.companyId', '=', companyId)
        .on('driver.active', '=', true),
    )
    .select(['vehicles.id', 'plate', 'model', 'capacityKg', 'driver.id as driverId', 'driver.name'])
    .where('vehicles.companyId', '=', companyId)
    .where('vehicles.active', '=', true)
    .orderBy('plate');
  const { fleet } = await db
    .selectFrom(rows.as('rows'))
    .select(
      sql<string>`json_build_object(
        'ids', ${valuesOf('id')}, 'plates', ${valuesOf('plate')},
        'models', ${valuesOf('model')}, 'capacitiesKg', ${valuesOf('capacityKg')},
        'driverIds', ${valuesOf('driverId')}, 'driverNames', ${valuesOf('name')})::text`.as(
        'fleet',
      ),
    )
    .executeTakeFirstOrThrow();
  return fleet;
};

const loadDrafts = (db: Database, companyId: string, day: string) =>
  db
    .selectFrom('draftTrips')
    .leftJoin('accounts as driver', join =>
      join.onRef('driver.id', '=', 'driverId').on('driver.active', '=', true),
    )
    .select(['vehicleId', 'startTime', 'isLocked'])
    .select(['driver.id as driverId', 'driver.name as driverName'])
    .where('draftTrips.companyId', '=', companyId)
    .where('day', '=', day)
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

export const loadDayPlanParts = async (
  db: Database,
  companyId: string,
  askedDay?: string,
): Promise<JsonText<DayPlanParts>> => {
  const workingDay = await loadWorkingDay(db, await loadCompany(db, companyId), askedDay);
  const [fleet, drafts, drafted, trips] = await Promise.all([
    loadFleet(db, companyId),
    loadDrafts(db, companyId, workingDay.day),
    loadDraftedStops(db, companyId),
    loadOpenTrips(db, companyId, workingDay),
  ]);
  const byDay = groupBy(drafted, stop => stop.day);
  const stopsOf = groupBy(byDay.get(workingDay.day) ?? [], stop => stop.vehicleId);
  byDay.delete(workingDay.day);

  const parts = {
    ...workingDay,
    drafts: drafts.map(({ vehicleId, driverName, driverId, startTime, isLocked }) => ({
      vehicleId,
      driverName,
      draft: {
        driverId,
        startTime,
        isLocked: isLocked && stopsOf.has(vehicleId),
        stops: (stopsOf.get(vehicleId) ?? []).map(stop => ({
          id: stop.id,
          isLocked: stop.isLocked,
        })),
      },
    })),
    trips,
    editedStopIds: drafted.filter(stop => stop.isEdited).map(({ id }) => id),
    otherDays: [...byDay].map(([day, stops]) => ({ day, stopIds: stops.map(({ id }) => id) })),
  };
  return withJsonMember(parts, 'fleet', fleet);
};

export const loadDayPlan = async (db: Database, companyId: string, day: string): Promise<DayPlan> =>
  dayPlanOf(JSON.parse(await loadDayPlanParts(db, companyId, day)));
