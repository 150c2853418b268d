import { inOrderOf } from '@haulnote/contract/core/in-order.util';
import type { SearchHits } from '@haulnote/contract/search/search.route';
import { sql, type SqlBool } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import { selectTripSummaries } from '../trips';
import { codeContains, selectVehiclesByPlate } from './matching.query';

const MOST_TRIPS = 4;
const MOST_VEHICLES = 2;

export const searchTrips = async (
  db: Database,
  companyId: string,
  typed: string,
): Promise<Pick<SearchHits, 'trips' | 'vehicles'>> => {
  const ours = db.selectFrom('trips').select('id').where('companyId', '=', companyId);
  const latest = ours.orderBy('plannedStart', 'desc').limit(MOST_TRIPS);
  const [exact, coded, vehicles] = await Promise.all([
    ours.where(sql<SqlBool>`code_key = code_key(${typed})`).execute(),
    latest.where(codeContains(typed)).execute(),
    selectVehiclesByPlate(db, companyId, typed)
      .select(['id', 'plate', 'model'])
      .orderBy('plate')
      .limit(MOST_VEHICLES)
      .execute(),
  ]);
  const driven = await Promise.all(
    vehicles.map(({ id }) => latest.where('vehicleId', '=', id).execute()),
  );
  const ids = [...exact, ...coded, ...driven.flat()].map(({ id }) => id);
  const trips = await selectTripSummaries(db, companyId).where(isAnyOf('trips.id', ids)).execute();
  return { trips: inOrderOf(ids, trips).slice(0, MOST_TRIPS), vehicles };
};
