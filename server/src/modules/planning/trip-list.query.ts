import type { Page } from '@haulnote/contract/core/page.schema';
import { OPEN_STATUSES } from '@haulnote/contract/planning/company-trip.rule';
import type { TripFilter } from '@haulnote/contract/planning/planning.route';
import type { TripRow } from '@haulnote/contract/planning/company-trip.schema';
import { sql } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import { withinDays } from '../../core/database/filters';
import { paginate } from '../../core/database/paginate';
import { loadCompany } from '../company';
import { codeContains, selectVehiclesByPlate } from '../search';
import { selectTripSummaries } from '../trips';
import { hasStatus } from './trip-status.query';

const OVERLOAD_KG = sql<number>`case when trips.status = any(${OPEN_STATUSES}) then (
  select greatest(0, sum(weight_kg) - vehicles.capacity_kg::numeric)::float8
  from deliveries join stop_invoices on delivery_id = deliveries.id and is_shown
  where deliveries.trip_id = trips.id and deliveries.status = 'pending') else 0 end`;

export const pageTrips = async (
  db: Database,
  companyId: string,
  { status, q, driverId, vehicleId, from, to, after, size }: TripFilter & { size?: number },
): Promise<Page<TripRow>> => {
  let trips = selectTripSummaries(db, companyId).select(OVERLOAD_KG.as('overloadKg'));
  if (status) trips = trips.where(hasStatus(companyId, status));
  if (driverId) trips = trips.where('driverId', '=', driverId);
  if (vehicleId) trips = trips.where('vehicleId', '=', vehicleId);
  if (q) {
    // Found first, so that the planner knows how many trips the plates stand for.
    const vehicles = await selectVehiclesByPlate(db, companyId, q).select('id').execute();
    const vehicleIds = vehicles.map(({ id }) => id);
    trips = trips.where(eb => eb.or([codeContains(q), isAnyOf('vehicleId', vehicleIds)]));
  }
  if (from || to) {
    const { timeZone } = await loadCompany(db, companyId);
    trips = trips.where(withinDays('plannedStart', { from, to }, timeZone));
  }
  return paginate(trips, {
    by: ['trips.plannedStart', 'trips.id'],
    direction: 'desc',
    after,
    size,
  });
};
