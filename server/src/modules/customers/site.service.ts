import { isDeepStrictEqual } from 'node:util';
import type { Edit } from '@haulnote/contract/core/edit.rule';
import { NOWHERE, type Point } from '@haulnote/contract/core/place.util';
import type { SiteFields } from '@haulnote/contract/customers/site.schema';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { siteKeysOf } from '@haulnote/contract/imports/place.rule';
import { pinOf } from '@haulnote/contract/planning/stop.rule';
import { toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { sql, type SqlBool } from 'kysely';
import { insertMany } from '../../core/database/insert-many';
import { timeOrderedId } from '../../core/database/time-ordered-id';
import { updateMany } from '../../core/database/update-many';
import type { EventValues } from '../../core/events/new-event';
import { ApiError, onViolation } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { refuseDoubtfulPin } from '../address-book';
import { loadCompany } from '../company';
import { changeStops, loadDeliveries, type StopChange } from '../stops';
import { lockOpenTrips } from '../trips';
import { loadCustomer } from './customers.query';
import { lockSite } from './sites.query';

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

export const editSite = async (
  tx: Transaction,
  id: string,
  edit: Edit<SiteFields>,
): Promise<void> => {
  const { db, companyId } = tx;
  // Stops are indexed by customer.
  const isPendingHere = sql<SqlBool>`customer_id = (select customer_id from sites where id = ${id})
    and site_id = ${id} and status = 'pending'`;
  await lockOpenTrips(tx, sql`id in (select trip_id from deliveries where ${isPendingHere})`);
  const stored = await lockSite(tx, id);
  const changes = changesOf<SiteFields>(stored, edit);
  if (!changes) return;
  if (changes.pin) refuseDoubtfulPin(changes.pin, await loadCompany(db, companyId));

  const edited = { ...stored, ...changes };
  await updateMany(db, 'sites', [
    { id, ...columnsOf(edited), ...('pin' in changes && pinColumnsOf(edited.pin)) },
  ]).catch(refuseDuplicate);
  tx.record({
    type: 'site.updated',
    subjectId: id,
    subjectLabel: edited.name,
    before: readable(stored),
    after: readable(edited),
  });

  const pending = await loadDeliveries(db, companyId, isPendingHere);
  if ('receivingHours' in changes)
    tx.record({
      type: 'stops.hours_changed',
      subjectId: id,
      stopIds: pending.map(stop => stop.id),
    });
  const stopChanges = pending.map(stop => changeFollowing(stop, stored, changes));
  await changeStops(tx, stopChanges, { source: 'operator' });
};
