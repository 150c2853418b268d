import type { Page } from '@haulnote/contract/core/page.schema';
import type { CustomerFilter, CompanyCustomer } from '@haulnote/contract/customers/customer.schema';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import type { Tables } from '../../core/database/tables';
import { hasWords } from '../../shared/has-words.query';

const COLUMNS = ['id', 'name', 'taxId', 'phone', 'email'] as const;

export const selectCustomers = (
  db: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'customers', CompanyCustomer> =>
  db.selectFrom('customers').select(COLUMNS).where('companyId', '=', companyId);

// Matches bunch together in name order, so walking that index could pass most of the table first.
// The offset makes PostgreSQL find them before it sorts.
const selectMatches = (db: Database, companyId: string, typed: string) => {
  const found = selectCustomers(db, companyId)
    .select(sql`sort_name`.as('sortName'))
    .where(hasWords('customers', typed))
    .offset(0);
  const sorted = db.selectFrom(found.as('found')).selectAll().orderBy('sortName').orderBy('id');
  return db.selectFrom(sorted.as('sorted')).select(COLUMNS);
};

export const pageCustomers = (
  db: Database,
  companyId: string,
  { q, after }: CustomerFilter,
): Promise<Page<CompanyCustomer>> => {
  const paging = { by: ['sortName', 'id'], direction: 'asc', after } as const;
  return q
    ? paginate(selectMatches(db, companyId, q), paging)
    : paginate(selectCustomers(db, companyId), paging);
};
