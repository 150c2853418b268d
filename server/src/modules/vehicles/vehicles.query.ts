import type { Vehicle } from '@haulnote/contract/auth/auth.schema';
import type { Page } from '@haulnote/contract/core/page.schema';
import type { VehicleFilter, CompanyVehicle } from '@haulnote/contract/vehicles/vehicle.schema';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import type { Tables } from '../../core/database/tables';
import { hasWords } from '../../shared/has-words.query';

export const selectVehicles = (
  db: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'vehicles', CompanyVehicle> =>
  db
    .selectFrom('vehicles')
    .select(['id', 'plate', 'model', 'capacityKg', 'lastOdometer', 'trackerId', 'active'])
    .where('companyId', '=', companyId);

export const pageVehicles = (
  db: Database,
  companyId: string,
  { q, status, after }: VehicleFilter,
): Promise<Page<CompanyVehicle>> => {
  const vehicles = selectVehicles(db, companyId).where(hasWords('vehicles', q));
  return paginate(status ? vehicles.where('active', '=', status === 'active') : vehicles, {
    by: ['plate'],
    direction: 'asc',
    after,
  });
};

export const loadVehicle = (db: Database, companyId: string, vehicleId: string): Promise<Vehicle> =>
  db
    .selectFrom('vehicles')
    .select(['id', 'plate', 'model', 'capacityKg', 'lastOdometer'])
    .where('companyId', '=', companyId)
    .where('id', '=', vehicleId)
    .executeTakeFirstOrThrow();
