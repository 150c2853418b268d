import { inOrderOf } from '@haulnote/contract/core/in-order.util';
import type { SearchHits } from '@haulnote/contract/search/search.route';
import { sql } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import { codeHolds, selectVehiclesByPlate } from '../../shared/search/matching.query';
import { selectTripSummaries } from '../../shared/trips/trip.query';

const MOST_TRIPS = 4;
const MOST_VEHICLES = 2;

export const searchTrips = async (
  db: Database,
  companyId: string,
  typed: string,
): Promise<Pick<SearchHits, 'trips' | 'vehicles'>> => {
  const few = db.selectFrom('trips').select('id').limit(MOST_TRIPS);
  const [coded, vehicles] = await Promise.all([
    few
      .where('companyId', '=', companyId)
      .where(codeHolds(typed))
      .orderBy(sql`code_key <> code_key(${typed})`)
      .orderBy('plannedStart', 'desc')
      .execute(),
    selectVehiclesByPlate(db, companyId, typed)
      .select(['id', 'plate', 'model'])
      .orderBy('plate')
      .limit(MOST_VEHICLES)
      .execute(),
  ]);
  const driven = await Promise.all(
    vehicles.map(({ id }) =>
      few.where('vehicleId', '=', id).orderBy('plannedStart', 'desc').execute(),
    ),
  );
  const ids = [...coded, ...driven.flat()].map(({ id }) => id);
  const trips = await selectTripSummaries(db, companyId).where(isAnyOf('trips.id', ids)).execute();
  return { trips: inOrderOf(ids, trips).slice(0, MOST_TRIPS), vehicles };
};
