import type { CompanyCustomer } from '@haulnote/contract/customers/customer.schema';
import type { SiteFields } from '@haulnote/contract/customers/site.schema';
import { siteKeysOf } from '@haulnote/contract/imports/place.rule';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import { toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { sql, type SqlBool } from 'kysely';
import { isAnyOf } from '../../../core/database/database';
import { selectCustomers, selectSitesWithHours } from '../../customers';
import { toHoursValue } from './reader/hours.rule';
import type { Entry, Known } from './register.interface';
import type { Review } from './review';
import { saidOf } from './said.service';
import { valuesOf } from './values.rule';

export type StoredSite = SiteFields & { id: string; customerId: string };

export interface AddressBook {
  customers: Known<CompanyCustomer>[];
  sites: Known<StoredSite>[];
}

/** The customers that a sheet has listed, or that share a tax id, name or address with an entry, and all their sites. */
export const loadAddressBook = async (
  { db, companyId }: Review,
  entries: readonly Entry[],
): Promise<AddressBook> => {
  const keys = entries.map(({ values: { siteName = '', addressText = '' } }) =>
    siteKeysOf({ name: siteName, addressText }),
  );
  const identities = entries.map(({ values }) => taxIdentityOf(values.taxId ?? ''));
  const names = entries.map(({ values }) => values.customerName ?? values.siteName);
  const customers = await selectCustomers(db, companyId)
    .select(saidOf('customers'))
    .where(
      sql<SqlBool>`id = any(array(
        select subject_id from sheet_entries where company_id = ${companyId}
        union select id from customers where company_id = ${companyId} and identity = any(${identities})
        union select id from customers join unnest(${names}::text[]) wanted on sort_name = left(fold(wanted), 100)
          where company_id = ${companyId}
        union select customer_id from sites where company_id = ${companyId} and (
          address_key = any(${keys.map(({ addressKey }) => addressKey)})
          or name_key = any(${keys.map(({ nameKey }) => nameKey)}))
      ))`,
    )
    .orderBy('id')
    .execute();
  const nameOf = new Map(customers.map(({ id, name }) => [id, name]));
  const sites = await selectSitesWithHours(db, companyId)
    .select(['customerId', saidOf('sites')])
    .where(isAnyOf('customerId', [...nameOf.keys()]))
    .orderBy('id')
    .execute();

  return {
    customers: customers.map(({ said, ...stored }) => {
      const { name, taxId, phone, email } = stored;
      return {
        stored,
        said: said ?? undefined,
        values: valuesOf({ customerName: name, taxId, phone, email }),
      };
    }),
    sites: sites.map(({ said, ...stored }) => {
      const { taxId, addressText, phone, email, instructions } = stored;
      const values = valuesOf({
        customerName: nameOf.get(stored.customerId),
        siteName: stored.name,
        coordinates: toTypedPin(stored.pin),
        receivingHours: toHoursValue(stored.receivingHours),
        taxId,
        addressText,
        phone,
        email,
        instructions,
      });
      return { stored, said: said ?? undefined, values };
    }),
  };
};
