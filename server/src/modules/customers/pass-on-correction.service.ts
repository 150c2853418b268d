import type { CompanyCustomer } from '@haulnote/contract/customers/customer.schema';
import { siteKeysOf } from '@haulnote/contract/imports/place.rule';
import { sql } from 'kysely';
import { updateMany } from '../../core/database/update-many';
import type { Transaction } from '../../core/transaction';
import { changeStops, loadDeliveries } from '../stops';

type Contact = Pick<CompanyCustomer, 'name' | 'phone' | 'email'>;

/** A customer's sites and pending stops follow a correction, unless they have a value of their own. */
export const passOnCorrection = async (
  tx: Transaction,
  before: CompanyCustomer,
  after: CompanyCustomer,
): Promise<void> => {
  const { db, companyId } = tx;
  const corrected = ({ name, phone, email }: Contact): Contact => ({
    name: name === before.name ? after.name : name,
    phone: phone === before.phone ? after.phone : phone,
    email: email === before.email ? after.email : email,
  });

  const sites = await db
    .selectFrom('sites')
    .selectAll()
    .where('customerId', '=', after.id)
    .execute();
  const correctedSites = sites
    .map(site => {
      const contact = corrected(site);
      return { id: site.id, ...contact, ...siteKeysOf({ ...site, ...contact }) };
    })
    // A site that has the corrected name already takes over its twin's pending stops.
    .filter(
      ({ id, nameKey, addressKey }) =>
        !sites.some(
          twin => twin.id !== id && twin.nameKey === nameKey && twin.addressKey === addressKey,
        ),
    );
  await updateMany(db, 'sites', correctedSites);

  const pending = await loadDeliveries(
    db,
    companyId,
    sql`customer_id = ${after.id} and status = 'pending'`,
  );
  const changes = pending.map(({ id, tripId, customer }) => ({
    id,
    seenTripId: tripId,
    fields: {
      customer: {
        ...corrected(customer),
        taxId: after.taxId === before.taxId ? customer.taxId : after.taxId,
      },
    },
  }));
  await changeStops(tx, changes, { source: 'operator' });
};
