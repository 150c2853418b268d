import { groupBy } from '@haulnote/contract/core/group-by.util';
import {
  addressKeyOf,
  placeKeyOf,
  type CustomerPlace,
} from '@haulnote/contract/imports/place.rule';
import { sql, type Selectable } from 'kysely';
import type { SitesTable } from '../../core/database/tables';
import type { CompanyTransaction } from '../../core/transaction';

export type Site = Omit<Selectable<SitesTable>, 'searchText' | 'hasCustomersName'>;

/** The sites at these stops' addresses, by `placeKeyOf`. Those of one place differ in name. */
export const loadSitesByPlace = async (
  { db, companyId }: Pick<CompanyTransaction, 'db' | 'companyId'>,
  stops: readonly CustomerPlace[],
): Promise<Map<string, Site[]>> => {
  const addressKeys = new Set(stops.map(({ addressText }) => addressKeyOf(addressText)));
  // `offset 0` holds the planner to one index probe for each, whatever its statistics say.
  const { rows } = await sql<Site & { taxId: string }>`
    select found.* from unnest(${[...addressKeys]}::text[]) wanted, lateral (
      select id, company_id, customer_id, name, address_text, name_key, address_key, address_parts,
        phone, email, lat, lng, pin_source, instructions, receiving_hours,
        (select tax_id from customers where id = customer_id)
      from sites where company_id = ${companyId} and address_key = wanted
      offset 0
    ) found`.execute(db);
  return groupBy(rows, site => placeKeyOf({ customer: site, addressText: site.addressText }));
};
