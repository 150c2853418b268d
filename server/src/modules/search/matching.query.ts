import { normalPlate } from '@haulnote/contract/vehicles/vehicle.schema';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import type { Tables } from '../../core/database/tables';
import { hasWords } from '../../shared/has-words.query';

/** Whether a trip's code holds the typed text. A key has no wildcard left to escape. */
export const codeContains = (typed: string): RawBuilder<SqlBool> =>
  sql<SqlBool>`trips.code_key like '%' || code_key(${typed}) || '%'`;

/** A column of `invoices` as its index holds it. */
export const invoiceKeyOf = (column: 'number' | 'accessKey'): RawBuilder<string> =>
  sql<string>`invoice_key(${sql.ref(`invoices.${column}`)}) collate "C"`;

export const selectInvoicesByNumberOrKey = (
  db: Database,
  companyId: string,
  typed: string,
): SelectQueryBuilder<Tables, 'invoices', object> =>
  db
    .selectFrom('invoices')
    .where('invoices.companyId', '=', companyId)
    .where(
      sql<SqlBool>`invoice_key(${typed}) in (${invoiceKeyOf('number')}, ${invoiceKeyOf('accessKey')})`,
    );

/** Whether a row of `deliveries` shows one of these invoices, or has a note about one. */
export const carriesAnyOf = (invoiceIds: readonly string[]): RawBuilder<SqlBool> =>
  sql<SqlBool>`deliveries.id = any(array(select delivery_id from stop_invoices where ${isAnyOf('invoiceId', invoiceIds)}))`;

/** The stops that carry an invoice with exactly this number or access key. */
export const selectStopIdsByInvoice = (
  db: Database,
  companyId: string,
  typed: string,
): SelectQueryBuilder<Tables, 'invoices' | 'stopInvoices', { deliveryId: string }> =>
  selectInvoicesByNumberOrKey(db, companyId, typed)
    .innerJoin('stopInvoices', 'invoiceId', 'invoices.id')
    .select('deliveryId');

/** Whether a shipper's name or tax id holds the text. */
export const shipperContains = (typed: string): RawBuilder<SqlBool> =>
  sql<SqlBool>`strpos(search_key(name || ' ' || tax_id), search_key(${typed})) > 0`;

// A common text fills its few places among this many of the first names.
const FIRST_CUSTOMERS = 2000;

/** A few customers by name or tax id. Names that start with the text come first. */
export const selectCustomersByText = (
  db: Database,
  companyId: string,
  typed: string,
  most: number,
): SelectQueryBuilder<Tables, 'customers', object> => {
  const startsAlike = sql<SqlBool>`starts_with(sort_name, fold(${typed}))`;
  const matches = /[\p{L}\p{N}]/u.test(typed) ? hasWords('customers', typed) : sql.lit(false);
  const ours = sql`select id, sort_name, search_text from customers where company_id = ${companyId}`;
  const firstAmong = (customers: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`(select id from (${customers}) customers where ${matches} order by sort_name limit ${most})`;
  const ifEnough = (found: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`(select array_agg(id) from ${found} found having count(*) = ${most})`;

  const starting = firstAmong(sql`${ours} and ${startsAlike}`);
  const early = firstAmong(sql`${ours} order by sort_name limit ${FIRST_CUSTOMERS}`);
  // The offset makes PostgreSQL find the matches before it sorts, not walk every name in order.
  const anywhere = firstAmong(sql`${ours} and ${matches} offset 0`);
  return db
    .selectFrom('customers')
    .where(
      sql<SqlBool>`id = any(coalesce(
        ${ifEnough(starting)}, array${starting} || coalesce(${ifEnough(early)}, array${anywhere})))`,
    )
    .orderBy(startsAlike, 'desc')
    .orderBy(sql`sort_name`)
    .limit(most);
};

/** A few sites whose own name holds the text, as a chain's branches have. */
export const selectSitesByName = (
  db: Database,
  companyId: string,
  typed: string,
  most: number,
): SelectQueryBuilder<Tables, 'sites', object> =>
  db
    .selectFrom('sites')
    .where('companyId', '=', companyId)
    // The index needs three characters in a row.
    .where(/[\p{L}\p{N}]{3}/u.test(typed) ? hasWords('sites', typed) : sql.lit(false))
    .limit(most);

export const selectVehiclesByPlate = (
  db: Database,
  companyId: string,
  typed: string,
): SelectQueryBuilder<Tables, 'vehicles', object> =>
  db
    .selectFrom('vehicles')
    .where('companyId', '=', companyId)
    .where(sql<SqlBool>`strpos(plate, nullif(${normalPlate(typed)}, '')) > 0`);
