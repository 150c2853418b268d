import { groupBy } from '@haulnote/contract/core/group-by.util';
import { addressKeyIn, placeKeyAt } from '@haulnote/contract/imports/place.rule';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { SitesTable } from '../../core/database/tables';
import type { CompanyTransaction } from '../../core/transaction';

export type Site = Omit<Selectable<SitesTable>, 'searchText' | 'hasCustomersName'>;

/** The sites at these places' addresses, by `placeKeyOf`. Those of one place differ in name. */
export const loadSitesByPlace = async (
  { db, companyId }: Pick<CompanyTransaction, 'db' | 'companyId'>,
  placeKeys: readonly string[],
  which: Expression<SqlBool> = sql`true`,
): Promise<Map<string, Site[]>> => {
  if (placeKeys.length === 0) return new Map();
  const addressKeys = new Set(placeKeys.map(addressKeyIn));
  // `offset 0` holds the planner to one index probe for each, whatever its statistics say.
  const { rows } = await sql<Site & { taxId: string }>`
    select found.* from unnest(${[...addressKeys]}::text[]) wanted, lateral (
      select id, company_id, customer_id, name, address_text, name_key, address_key, address_parts,
        phone, email, lat, lng, pin_source, instructions, receiving_hours,
        (select tax_id from customers where id = customer_id)
      from sites where company_id = ${companyId} and address_key = wanted and ${which}
      offset 0
    ) found`.execute(db);
  return groupBy(rows, site => placeKeyAt(site, site.addressKey));
};
