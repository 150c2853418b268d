import type { Page } from '@haulnote/contract/core/page.schema';
import {
  MOST_TOTALLED_INVOICES,
  NO_SHIPPER,
  type InvoiceFilter,
  type InvoiceMatch,
  type InvoiceOrder,
  type InvoiceSummary,
  type InvoiceTotals,
} from '@haulnote/contract/invoices/invoice.schema';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { withinDays } from '../../core/database/filters';
import { paginate, type Paging } from '../../core/database/paginate';
import type { Tables } from '../../core/database/tables';
import { invoiceKeyOf, selectInvoicesByNumberOrKey } from '../search';
import { loadInvoiceSummaries } from './invoice-summary.query';

interface Company {
  id: string;
  timeZone: string;
}

const ORDERS: Record<InvoiceOrder, Pick<Paging, 'by' | 'direction'>> = {
  newest: { by: ['listedAt', 'id'], direction: 'desc' },
  oldest: { by: ['listedAt', 'id'], direction: 'asc' },
  highest: { by: ['totalValue', 'id'], direction: 'desc' },
  lowest: { by: ['totalValue', 'id'], direction: 'asc' },
};

export const selectMatchingInvoices = (
  db: Database,
  company: Company,
  { invoice, shipperId, state, driverId, from, to, stub }: InvoiceMatch,
): SelectQueryBuilder<Tables, 'invoiceStates', object> => {
  let found = db.selectFrom('invoiceStates').where('companyId', '=', company.id);
  if (invoice)
    found = found.where(
      sql<SqlBool>`id = any(array${selectInvoicesByNumberOrKey(db, company.id, invoice).select('id')})`,
    );
  if (state) found = found.where('state', '=', state);
  // A mistyped number that was corrected is a withdrawn invoice too, and belongs in no total.
  else if (!invoice) found = found.where('state', '<>', 'withdrawn');
  if (shipperId === NO_SHIPPER) found = found.where('shipperId', 'is', null);
  else if (shipperId) found = found.where('shipperId', '=', shipperId);
  if (driverId) found = found.where('driverId', '=', driverId);
  if (stub) found = found.where('lacksStub', '=', true);
  if (from || to)
    found = found
      .where('noteId', 'is not', null)
      .where(withinDays('listedAt', { from, to }, company.timeZone));
  return found;
};

export const pageInvoices = async (
  db: Database,
  company: Company,
  { order = 'newest', after, ...match }: InvoiceFilter,
  size?: number,
): Promise<Page<InvoiceSummary>> => {
  const matching = selectMatchingInvoices(db, company, match).select('id');
  const { rows, next } = await paginate(matching, { ...ORDERS[order], after, size });
  const ids = rows.map(({ id }) => id);
  return { rows: await loadInvoiceSummaries(db, company.id, ids), next };
};

/** Null for more invoices than can be summed each time that a driver records something. */
export const sumInvoices = async (
  db: Database,
  company: Company,
  match: InvoiceMatch,
): Promise<InvoiceTotals | null> => {
  const matching = selectMatchingInvoices(db, company, match)
    .select(['totalValue', 'weightKg', 'volumes'])
    .limit(MOST_TOTALLED_INVOICES + 1);
  // A weight that some invoices lack would be too low.
  const { rows } = await sql<InvoiceTotals>`
    select count(*), coalesce(sum(total_value), 0.00) as total_value,
      case when count(weight_kg) = count(*) then sum(weight_kg) end as weight_kg,
      case when count(volumes) = count(*) then sum(volumes) end as volumes
    from ${matching} matching having count(*) <= ${MOST_TOTALLED_INVOICES}`.execute(db);
  return rows[0] ?? null;
};

/** The invoices that have all of what is given, bare or as printed. */
export const findInvoiceIds = async (
  db: Database,
  companyId: string,
  wanted: { number?: string; accessKey?: string },
): Promise<string[]> => {
  let found = db.selectFrom('invoices').select('id').where('companyId', '=', companyId);
  for (const column of ['number', 'accessKey'] as const) {
    if (wanted[column])
      found = found.where(invoiceKeyOf(column), '=', sql<string>`invoice_key(${wanted[column]})`);
  }
  return (await found.orderBy('issuedAt', 'desc').orderBy('id').execute()).map(({ id }) => id);
};
