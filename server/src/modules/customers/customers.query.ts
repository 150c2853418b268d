import type { Page } from '@haulnote/contract/core/page.schema';
import type {
  CustomerFilter,
  CompanyCustomer,
  CustomerSummary,
} from '@haulnote/contract/customers/customer.schema';
import { sql, type SelectQueryBuilder } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import type { Tables } from '../../core/database/tables';
import { notFound } from '../../core/http/api-error';
import { hasWords } from '../../shared/has-words.query';

const COLUMNS = ['id', 'name', 'taxId', 'phone', 'email'] as const;

export const selectCustomers = (
  db: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'customers', CompanyCustomer> =>
  db.selectFrom('customers').select(COLUMNS).where('companyId', '=', companyId);

export const loadCustomer = (
  db: Database,
  companyId: string,
  id: string,
): Promise<CompanyCustomer> =>
  selectCustomers(db, companyId).where('id', '=', id).executeTakeFirstOrThrow(notFound);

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

const withSites = async (
  db: Database,
  customers: CompanyCustomer[],
): Promise<CustomerSummary[]> => {
  const ids = customers.map(({ id }) => id);
  const counts = await db
    .selectFrom('sites')
    .select(({ fn }) => [
      'customerId',
      fn.countAll<number>().as('siteCount'),
      fn.min('addressText').as('addressText'),
    ])
    .where(isAnyOf('customerId', ids))
    .groupBy('customerId')
    .execute();
  return customers.map(customer => {
    const { siteCount = 0, addressText = null } =
      counts.find(({ customerId }) => customerId === customer.id) ?? {};
    return { ...customer, siteCount, addressText };
  });
};

export const pageCustomers = async (
  db: Database,
  companyId: string,
  { q, after }: CustomerFilter,
): Promise<Page<CustomerSummary>> => {
  const paging = { by: ['sortName', 'id'], direction: 'asc', after } as const;
  const page = q
    ? await paginate(selectMatches(db, companyId, q), paging)
    : await paginate(selectCustomers(db, companyId), paging);
  return { ...page, rows: await withSites(db, page.rows) };
};
