import type { Page } from '@haulnote/contract/core/page.schema';
import type { CustomerFilter, CustomerRecord } from '@haulnote/contract/customers/customer.schema';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import type { Tables } from '../../core/database/tables';
import { hasWords } from '../../shared/company/has-words.query';

export const selectCustomers = (
  db: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'customers', CustomerRecord> =>
  db
    .selectFrom('customers')
    .select(['id', 'name', 'taxId', 'phone', 'email'])
    .where('companyId', '=', companyId);

export const pageCustomers = (
  db: Database,
  companyId: string,
  { q, after }: CustomerFilter,
): Promise<Page<CustomerRecord>> =>
  paginate(selectCustomers(db, companyId).where(hasWords('customers', q)), {
    by: ['sortName', 'id'],
    direction: 'asc',
    after,
  });
