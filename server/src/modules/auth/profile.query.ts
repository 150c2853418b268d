import type { Driver, Profile, TowerSession } from '@haulnote/contract/auth/auth.schema';
import type { Database } from '../../core/database/database';
import { hasSeveralShippers, loadCompany } from '../company';
import { loadStreets } from '../map';
import { loadVehicle } from '../vehicles';
import type { AccountRef } from './password.service';

export const loadDriver = (db: Database, id: string): Promise<Driver> =>
  db
    .selectFrom('accounts')
    .select(['id', 'companyId', 'name', 'email', 'licenceNumber', 'defaultVehicleId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

export const loadProfile = async (db: Database, driverId: string): Promise<Profile> => {
  const driver = await loadDriver(db, driverId);
  const [company, vehicle, streets, hasSeveral] = await Promise.all([
    loadCompany(db, driver.companyId),
    driver.defaultVehicleId ? loadVehicle(db, driver.companyId, driver.defaultVehicleId) : null,
    loadStreets(db, driver.companyId),
    hasSeveralShippers(db, driver.companyId),
  ]);
  return { driver, vehicle, company, streets, hasSeveralShippers: hasSeveral || undefined };
};

export const loadTowerSession = async (
  db: Database,
  { id, companyId }: AccountRef,
): Promise<TowerSession> => ({
  account: await db
    .selectFrom('accounts')
    .select(['id', 'name', 'email', 'role'])
    .where('id', '=', id)
    .$castTo<TowerSession['account']>()
    .executeTakeFirstOrThrow(),
  company: await loadCompany(db, companyId),
});
