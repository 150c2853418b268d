import type { CompanyCustomer } from '@haulnote/contract/customers/customer.schema';
import { nameKeyOf, siteKeysOf } from '@haulnote/contract/imports/place.rule';
import { sql } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import { updateMany } from '../../core/database/update-many';
import type { Transaction } from '../../core/transaction';
import { changeStops, loadDeliveries } from '../stops';

type Contact = Pick<CompanyCustomer, 'name' | 'phone' | 'email'>;

type Correction = Record<'before' | 'after', CompanyCustomer>;

/** A file may have written the former name in capitals, or without its accents. */
const isFormerName = (name: string, { before, after }: Correction): boolean =>
  after.name !== before.name && nameKeyOf(name) === nameKeyOf(before.name);

const corrected = ({ name, phone, email }: Contact, { before, after }: Correction): Contact => ({
  name: isFormerName(name, { before, after }) ? after.name : name,
  phone: phone === before.phone ? after.phone : phone,
  email: email === before.email ? after.email : email,
});

const placeOf = (site: Record<'customerId' | 'nameKey' | 'addressKey', string>): string =>
  `${site.customerId}\n${site.nameKey}\n${site.addressKey}`;

/** A customer's sites and pending stops follow a correction, unless they have a value of their own. */
export const passOnCorrections = async (
  tx: Transaction,
  corrections: ReadonlyMap<string, Correction>,
): Promise<void> => {
  const { db, companyId } = tx;
  const isTheirs = isAnyOf('customerId', [...corrections.keys()]);
  const sites = await db.selectFrom('sites').selectAll().where(isTheirs).execute();
  const pending = await loadDeliveries(db, companyId, sql`${isTheirs} and status = 'pending'`);
  const correctionOf = (customerId: string): Correction =>
    corrections.get(customerId) as Correction;

  const siteAt = new Map(sites.map(site => [placeOf(site), site.id]));
  const correctedSites = sites.flatMap(site => {
    const { id, customerId } = site;
    const contact = corrected(site, correctionOf(customerId));
    const keys = siteKeysOf({ ...site, ...contact });
    // A site that has the corrected name already takes over its twin's pending stops.
    const hasTwin = (siteAt.get(placeOf({ customerId, ...keys })) ?? id) !== id;
    return hasTwin ? [] : { id, ...contact, ...keys };
  });
  await updateMany(db, 'sites', correctedSites);

  const changes = pending.map(({ id, tripId, customerId, customer }) => {
    const { before, after } = correctionOf(customerId);
    const taxId = after.taxId === before.taxId ? customer.taxId : after.taxId;
    return {
      id,
      seenTripId: tripId,
      fields: { customer: { ...corrected(customer, { before, after }), taxId } },
    };
  });
  await changeStops(tx, changes, { source: 'operator' });
};
