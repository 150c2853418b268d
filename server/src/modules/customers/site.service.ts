import { isDeepStrictEqual } from 'node:util';
import type { Edit } from '@haulnote/contract/core/edit.rule';
import { groupBy } from '@haulnote/contract/core/group-by.util';
import { NOWHERE, type Point } from '@haulnote/contract/core/place.util';
import type { SiteFields } from '@haulnote/contract/customers/site.schema';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { siteKeysOf } from '@haulnote/contract/imports/place.rule';
import { pinOf } from '@haulnote/contract/planning/stop.rule';
import { toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { sql, type SqlBool } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import { insertMany } from '../../core/database/insert-many';
import { timeOrderedId } from '../../core/database/time-ordered-id';
import { updateMany } from '../../core/database/update-many';
import type { EventValues } from '../../core/events/new-event';
import { ApiError, onViolation } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { refuseDoubtfulPin } from '../address-book';
import { loadCompany } from '../company';
import { changeStops, loadDeliveries, type StopChange } from '../stops';
import { lockOpenTrips } from '../trips';
import { loadCustomer } from './customers.query';
import { changesToRows } from './locked-changes.rule';
import { selectSitesWithHours } from './sites.query';

const refuseDuplicate = onViolation({
  sites_place_taken: () =>
    new ApiError('taken', {
      message: 'This customer has a site with this name and address already.',
      fields: { addressText: 'taken' },
    }),
});

const columnsOf = ({
  name,
  phone,
  email,
  addressText,
  addressParts,
  instructions,
  receivingHours,
}: SiteFields) => ({
  name,
  phone,
  email,
  addressText,
  ...siteKeysOf({ name, addressText }),
  addressParts,
  instructions: instructions || null,
  receivingHours,
});

const pinColumnsOf = (pin: Point | null) => ({
  ...(pin ?? NOWHERE),
  pinSource: pin && ('operator' as const),
});

const readable = ({ name, phone, email, instructions, ...site }: SiteFields): EventValues => ({
  name,
  phone,
  email,
  instructions,
  address: site.addressText,
  pin: toTypedPin(site.pin) || null,
  receivingHours: site.receivingHours.length > 0 ? JSON.stringify(site.receivingHours) : null,
});

/** Adds sites that a person has entered, at least one, and gives their ids. Their pins are checked already. */
export const enterSites = async (
  tx: Transaction,
  sites: readonly { customer: { id: string; name: string }; site: SiteFields }[],
): Promise<string[]> => {
  const { db, companyId } = tx;
  const rows = sites.map(({ customer, site }) => {
    const id = timeOrderedId();
    const after = { customer: customer.name, ...readable(site) };
    tx.record({ type: 'site.created', subjectId: id, subjectLabel: site.name, after });
    return {
      ...columnsOf(site),
      ...pinColumnsOf(site.pin),
      id,
      companyId,
      customerId: customer.id,
    };
  });
  await insertMany(db, 'sites', rows).execute().catch(refuseDuplicate);
  return rows.map(({ id }) => id);
};

export const addSite = async (
  tx: Transaction,
  customerId: string,
  site: SiteFields,
): Promise<{ id: string }> => {
  const { db, companyId } = tx;
  const customer = await loadCustomer(db, companyId, customerId);
  if (site.pin) refuseDoubtfulPin(site.pin, await loadCompany(db, companyId));
  const [id = ''] = await enterSites(tx, [{ customer, site }]);
  return { id };
};

/** A stop takes its site's new name and address. It keeps a contact, pin or instructions of its own. */
const changeFollowing = (
  stop: Delivery,
  before: SiteFields,
  changes: Partial<SiteFields>,
): StopChange => {
  const followed = <Field extends keyof SiteFields>(
    field: Field,
    own: SiteFields[Field],
  ): SiteFields[Field] =>
    field in changes && (!own || isDeepStrictEqual(own, before[field]))
      ? (changes[field] as SiteFields[Field])
      : own;
  const { name, taxId, phone, email } = stop.customer;
  const hasMoved = 'addressText' in changes && 'pin' in changes;
  const pin = hasMoved ? changes.pin : followed('pin', pinOf(stop));
  return {
    id: stop.id,
    seenTripId: stop.tripId,
    fields: {
      customer: {
        name: changes.name ?? name,
        taxId,
        phone: followed('phone', phone),
        email: followed('email', email),
      },
      addressText: changes.addressText,
      addressParts: changes.addressParts,
      instructions: followed('instructions', stop.instructions ?? null),
      ...(!isDeepStrictEqual(pin, pinOf(stop)) && (pin ?? NOWHERE)),
    },
  };
};

/** The edits are by their sites' ids. */
export const editSites = async (
  tx: Transaction,
  edits: ReadonlyMap<string, Edit<SiteFields>>,
): Promise<void> => {
  const { db, companyId } = tx;
  const ids = [...edits.keys()];
  // Stops are indexed by customer.
  const isPendingHere = sql<SqlBool>`customer_id = any(array(select customer_id from sites where ${isAnyOf('id', ids)}))
    and ${isAnyOf('siteId', ids)} and status = 'pending'`;
  await lockOpenTrips(tx, sql`id in (select trip_id from deliveries where ${isPendingHere})`);
  const locked = await selectSitesWithHours(db, companyId)
    .where(isAnyOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const changed = changesToRows(locked, edits);
  const pins = [...changed.values()].flatMap(({ changes }) => changes.pin ?? []);
  if (pins.length > 0) {
    const company = await loadCompany(db, companyId);
    pins.forEach(pin => refuseDoubtfulPin(pin, company));
  }
  const rows = [...changed].map(([id, { after, changes }]) => ({
    id,
    ...columnsOf(after),
    ...('pin' in changes && pinColumnsOf(after.pin)),
  }));
  await updateMany(db, 'sites', rows).catch(refuseDuplicate);

  const pendingAt = groupBy(
    await loadDeliveries(db, companyId, isPendingHere),
    ({ siteId }) => siteId,
  );
  const stopChanges = [...changed].flatMap(([subjectId, { before, after, changes }]) => {
    const pending = pendingAt.get(subjectId) ?? [];
    tx.record({
      type: 'site.updated',
      subjectId,
      subjectLabel: after.name,
      before: readable(before),
      after: readable(after),
    });
    if ('receivingHours' in changes && pending.length > 0)
      tx.record({ type: 'stops.hours_changed', subjectId, stopIds: pending.map(({ id }) => id) });
    return pending.map(stop => changeFollowing(stop, before, changes));
  });
  await changeStops(tx, stopChanges, { source: 'operator' });
};

export const editSite = (tx: Transaction, id: string, edit: Edit<SiteFields>): Promise<void> =>
  editSites(tx, new Map([[id, edit]]));
