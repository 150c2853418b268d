import type { Company, Vehicle } from '@haulnote/contract/auth/auth.schema';
import type { Database } from '../core/database/database';

export const loadCompany = (db: Database, companyId: string): Promise<Company> =>
  db
    .selectFrom('companies')
    .select([
      'id',
      'name',
      'country',
      'currency',
      'timeZone',
      'language',
      'expenseLimit',
      'drivingRules',
    ])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();

export const loadVehicle = (db: Database, companyId: string, vehicleId: string): Promise<Vehicle> =>
  db
    .selectFrom('vehicles')
    .select(['id', 'plate', 'model', 'capacityKg', 'lastOdometer'])
    .where('companyId', '=', companyId)
    .where('id', '=', vehicleId)
    .executeTakeFirstOrThrow();
