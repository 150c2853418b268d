import type { Page } from '@haulnote/contract/core/page.schema';
import type { CompanyShipper, ShipperFilter } from '@haulnote/contract/shippers/shipper.schema';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import type { Tables } from '../../core/database/tables';
import { shipperContains } from '../search';

export const selectShippers = (
  db: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'shippers', CompanyShipper> =>
  db
    .selectFrom('shippers')
    .select(['id', 'name', 'taxId', 'requiresStubs'])
    .where('companyId', '=', companyId);

export const pageShippers = (
  db: Database,
  companyId: string,
  { q = '', after }: ShipperFilter,
): Promise<Page<CompanyShipper>> =>
  paginate(selectShippers(db, companyId).where(shipperContains(q)), {
    by: ['name', 'id'],
    direction: 'asc',
    after,
  });
