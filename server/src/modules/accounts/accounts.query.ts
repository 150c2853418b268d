import type {
  DriverFilter,
  CompanyDriver,
  OperatorFilter,
  CompanyOperator,
} from '@haulnote/contract/accounts/account.schema';
import type { Page } from '@haulnote/contract/core/page.schema';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import { notFound } from '../../core/http/api-error';
import { hasWords } from '../../shared/has-words.query';
import { DRIVER_ACCESS, syncReportOf } from '../auth';

const BY_NAME = { by: ['accounts.sortName', 'accounts.id'], direction: 'asc' } as const;

const selectDrivers = (db: Database, companyId: string) =>
  db
    .selectFrom('accounts')
    .select([
      'id',
      'name',
      'email',
      'active',
      'licenceNumber',
      'mobile',
      'defaultVehicleId',
      sql<string | null>`(select plate from vehicles where id = default_vehicle_id)`.as(
        'vehiclePlate',
      ),
      sql<number>`(select count(*) from trips where driver_id = accounts.id and closed_at is null)`.as(
        'openTripCount',
      ),
      syncReportOf('accounts.id').as('report'),
      DRIVER_ACCESS.as('access'),
    ])
    .where(eb => eb.and({ companyId, role: 'driver' }));

export const findDriver = (db: Database, companyId: string, id: string): Promise<CompanyDriver> =>
  selectDrivers(db, companyId).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const pageDrivers = (
  db: Database,
  companyId: string,
  { q, status, after }: DriverFilter,
): Promise<Page<CompanyDriver>> => {
  let drivers = selectDrivers(db, companyId)
    .where('erasedAt', 'is', null)
    .where(hasWords('accounts', q));
  if (status === 'unsent') {
    const holding = db.selectFrom('syncReports').select('driverId').where('pendingCount', '>', 0);
    drivers = drivers.where('id', 'in', holding);
  } else if (status) drivers = drivers.where('active', '=', status === 'active');
  return paginate(drivers, { ...BY_NAME, after });
};

export const pageOperators = (
  db: Database,
  companyId: string,
  { q, after }: OperatorFilter,
): Promise<Page<CompanyOperator>> =>
  paginate(
    db
      .selectFrom('accounts')
      .select(['id', 'name', 'email', 'active', 'role'])
      .where('companyId', '=', companyId)
      .where('role', '!=', 'driver')
      .where('erasedAt', 'is', null)
      .where(hasWords('accounts', q))
      .$castTo<CompanyOperator>(),
    { ...BY_NAME, after },
  );
