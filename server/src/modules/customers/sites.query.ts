import type { Page } from '@haulnote/contract/core/page.schema';
import type { CustomerFilter } from '@haulnote/contract/customers/customer.schema';
import type { CompanySite, SiteSuggestion } from '@haulnote/contract/customers/site.schema';
import { sql } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import { containsText } from '../../core/database/filters';
import { paginate } from '../../core/database/paginate';
import { hasWords } from '../../shared/has-words.query';
import { selectCustomersByText } from '../search';
import { lastReceiverAt } from '../stops';
import { loadCustomer } from './customers.query';

const MOST_SUGGESTIONS = 8;

const selectSites = (db: Database, companyId: string) =>
  db
    .selectFrom('sites')
    .select(['id', 'name', 'phone', 'email', 'addressText', 'addressParts', 'instructions'])
    .select([
      sql<string>`(select tax_id from customers where id = customer_id)`.as('taxId'),
      sql<
        CompanySite['pin']
      >`case when lat is not null then json_build_object('lat', lat, 'lng', lng) end`.as('pin'),
    ])
    .where('companyId', '=', companyId);

export const selectSitesWithHours = (db: Database, companyId: string) =>
  selectSites(db, companyId).select(
    sql<CompanySite['receivingHours']>`coalesce(receiving_hours, '[]')`.as('receivingHours'),
  );

const selectWholeSites = (db: Database, companyId: string) =>
  selectSitesWithHours(db, companyId).select(lastReceiverAt('sites.id').as('lastReceiver'));

export const pageSites = async (
  db: Database,
  companyId: string,
  customerId: string,
  { q = '', after }: CustomerFilter,
): Promise<Page<CompanySite>> => {
  const customer = await loadCustomer(db, companyId, customerId);
  const sites = selectWholeSites(db, companyId)
    .where('customerId', '=', customer.id)
    .where(eb => eb.or([containsText('name', q), containsText('addressText', q)]));
  return paginate(sites, { by: ['nameKey', 'addressKey'], direction: 'asc', after });
};

const NO_PLACE = { addressText: '', addressParts: null, pin: null, instructions: null };

/** Sites with such a name come first, then the other sites of the customers who match. */
export const findSites = async (
  db: Database,
  companyId: string,
  typed: string,
): Promise<SiteSuggestion[]> => {
  if (!/[\p{L}\p{N}]/u.test(typed)) return [];
  const customers = await selectCustomersByText(db, companyId, typed, MOST_SUGGESTIONS)
    .select(['id', 'name', 'taxId', 'phone', 'email'])
    .select(sql<boolean>`exists (select from sites where customer_id = customers.id)`.as('hasSite'))
    .execute();
  const customerIds = customers.map(({ id }) => id);
  const isNamed = hasWords('sites', typed);
  const ids = db.selectFrom('sites').select('id').where('companyId', '=', companyId);
  const sites = await selectSites(db, companyId)
    .where(
      sql<boolean>`id = any(array${ids.where(isNamed).limit(MOST_SUGGESTIONS)} || array${ids.where(isAnyOf('customerId', customerIds))})`,
    )
    .orderBy(sql`has_customers_name or ${isNamed}`, 'desc')
    .orderBy(sql`array_position(${customerIds}::uuid[], customer_id)`)
    .orderBy('nameKey')
    .orderBy('addressKey')
    .limit(MOST_SUGGESTIONS)
    .execute();
  const siteless = customers.flatMap(({ hasSite, ...customer }) =>
    hasSite ? [] : { ...customer, ...NO_PLACE },
  );
  return [...sites, ...siteless];
};
