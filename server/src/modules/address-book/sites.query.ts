import { groupBy } from '@haulnote/contract/core/group-by.util';
import { addressKeyIn, placeKeyAt } from '@haulnote/contract/imports/place.rule';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { SitesTable } from '../../core/database/tables';
import type { CompanyTransaction } from '../../core/transaction';
import { createAlikeFinder, doorOf, type DescribedStop } from './alike-sites.rule';

export type Site = Omit<Selectable<SitesTable>, 'searchText' | 'hasCustomersName'>;

export type StoredSite = Site & { taxIdentity: string | null };

export interface SiteIndex {
  /** By `placeKeyOf`. The sites of one place differ in name. */
  byPlace: Map<string, Site[]>;
  alikeTo(stop: DescribedStop, placeKey: string): StoredSite[];
}

/** The sites at these places' streets and numbers. */
export const loadSiteIndex = async (
  { db, companyId }: Pick<CompanyTransaction, 'db' | 'companyId'>,
  placeKeys: readonly string[],
  which: Expression<SqlBool> = sql`true`,
): Promise<SiteIndex> => {
  if (placeKeys.length === 0) return { byPlace: new Map(), alikeTo: () => [] };
  const doors = new Set(placeKeys.map(placeKey => doorOf(addressKeyIn(placeKey))));
  // `offset 0` holds the planner to one index probe for each, whatever its statistics say.
  // "!" sorts right after a space, so the range holds the keys that start with these whole words.
  const { rows } = await sql<StoredSite>`
    select found.* from unnest(${[...doors]}::text[]) door, lateral (
      select id, company_id, customer_id, name, address_text, name_key, address_key, address_parts,
        phone, email, lat, lng, pin_source, instructions, receiving_hours,
        (select identity from customers where id = customer_id) as tax_identity
      from sites where company_id = ${companyId} and address_key >= door and address_key < door || '!' and ${which}
      offset 0
    ) found`.execute(db);
  // A street with no number also finds the sites of its numbers.
  const sites = [...new Map(rows.map(site => [site.id, site])).values()];
  let findAlike: SiteIndex['alikeTo'] | undefined;
  return {
    byPlace: groupBy(sites, ({ name, taxIdentity, addressKey }) =>
      placeKeyAt({ name, taxId: taxIdentity ?? '' }, addressKey),
    ),
    alikeTo: (stop, placeKey) => (findAlike ??= createAlikeFinder(sites))(stop, placeKey),
  };
};
