import type { SearchHits } from '@haulnote/contract/search/search.route';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { loadStopSummaries } from '../stops';
import {
  invoiceKeyOf,
  selectCustomersByText,
  selectSitesByName,
  selectStopIdsByInvoice,
} from './matching.query';

const MOST_STOPS = 5;
const MOST_CUSTOMERS = 3;

export const searchStops = async (
  db: Database,
  companyId: string,
  typed: string,
): Promise<Pick<SearchHits, 'stops' | 'hasMoreStops' | 'customers'>> => {
  const latest = db
    .selectFrom('deliveries')
    .select('id')
    .orderBy('plannedAt', 'desc')
    .orderBy('entry', 'desc')
    .limit(MOST_STOPS + 1);
  const [exact, begun, customers, sites] = await Promise.all([
    latest.where('id', 'in', selectStopIdsByInvoice(db, companyId, typed)).execute(),
    db
      .selectFrom('invoices')
      .innerJoin('stopInvoices', 'invoiceId', 'invoices.id')
      .select('deliveryId as id')
      .where('invoices.companyId', '=', companyId)
      .where(sql<SqlBool>`${invoiceKeyOf('number')} like invoice_key(${typed}) || '%'`)
      .orderBy(invoiceKeyOf('number'))
      .limit(MOST_STOPS)
      .execute(),
    selectCustomersByText(db, companyId, typed, MOST_CUSTOMERS)
      .select(['id', 'name', 'taxId'])
      .execute(),
    selectSitesByName(db, companyId, typed, MOST_CUSTOMERS)
      .select(['id as siteId', 'customerId'])
      .execute(),
  ]);
  const branches = sites.filter(({ customerId }) => customers.every(({ id }) => id !== customerId));
  const visits = await Promise.all([
    ...customers.map(({ id }) => latest.where('customerId', '=', id).execute()),
    ...branches.map(site => latest.where(eb => eb.and(site)).execute()),
  ]);
  // Numbers that only begin alike help while typing, and would be noise beside the invoice itself.
  const found = [...(exact.length > 0 ? exact : begun), ...visits.flat()];
  const ids = [...new Set(found.map(({ id }) => id))].slice(0, MOST_STOPS);
  return {
    stops: await loadStopSummaries(db, companyId, ids),
    hasMoreStops: exact.length > MOST_STOPS,
    customers,
  };
};
