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

/** A few customers by name or tax id. Names that start with the text come first. */
export const selectCustomersByText = (
  db: Database,
  companyId: string,
  typed: string,
  most: number,
): SelectQueryBuilder<Tables, 'customers', object> => {
  const startsAlike = sql<SqlBool>`starts_with(sort_name, fold(${typed}))`;
  // Two walks of an index that stop early cost far less than ranking every match.
  const matching = db
    .selectFrom('customers')
    .select('id')
    .where('companyId', '=', companyId)
    .where(/[\p{L}\p{N}]/u.test(typed) ? hasWords('customers', typed) : sql.lit(false))
    .orderBy(sql`sort_name`)
    .limit(most);
  return db
    .selectFrom('customers')
    .where(sql<SqlBool>`id = any(array${matching.where(startsAlike)} || array${matching})`)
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
