import { sql, type Expression, type SqlBool } from 'kysely';
import type { CompanyTransaction } from '../../core/transaction';

/** Takes one kind of detail out of these rows of `stop_revisions`. The database allows it only in an erasure. */
export const eraseFromRevisions = async (
  { db }: CompanyTransaction,
  which: Expression<SqlBool>,
  detail: 'contact' | 'site' | 'taxId',
  marker: Expression<string>,
): Promise<void> => {
  const assignments = {
    contact: sql`phone = '', email = null, instructions = case when instructions is not null then ${marker} end`,
    site: sql`phone = '', email = null, instructions = null, name = ${marker}, address_text = ${marker},
      address_parts = null, lat = null, lng = null, invoices = replace_in_json(invoices, '{remark}', '^.+$', ${marker})`,
    taxId: sql`tax_id = ''`,
  };
  await sql`update stop_revisions set ${assignments[detail]} where ${which}`.execute(db);
};
