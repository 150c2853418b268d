import { isLocated, type Place, type Point } from '@haulnote/contract/core/place.util';
import { addressKeyOf, type CustomerPlace } from '@haulnote/contract/imports/place.rule';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import { sql, type SqlBool } from 'kysely';
import { inBatches } from '../../core/database/batches';
import { insertMany } from '../../core/database/insert-many';
import type { CustomerPinsTable } from '../../core/database/tables';
import type { CompanyTransaction } from '../../core/transaction';

export type KnownPin = Point & { isConfirmed: boolean };

/** The pins on record for these stops' customers, by `placeKeyOf`. */
export const loadKnownPins = async (
  { db, companyId }: Pick<CompanyTransaction, 'db' | 'companyId'>,
  stops: readonly CustomerPlace[],
): Promise<Map<string, KnownPin>> => {
  if (stops.length === 0) return new Map();
  const identities = [...new Set(stops.map(({ customer }) => customerIdentityOf(customer)))];
  const pins = await db
    .selectFrom('customers')
    .innerJoin('customerPins', 'customerId', 'customers.id')
    .select(['identity', 'addressKey', 'lat', 'lng', 'isConfirmed'])
    .where('customers.companyId', '=', companyId)
    .where(sql<SqlBool>`identity = any(${identities})`)
    .execute();
  return new Map(
    pins.map(({ identity, addressKey, ...pin }) => [`${identity}\n${addressKey}`, pin]),
  );
};

/** Only a confirmed pin replaces a confirmed one. */
export const storePins = async (
  { db, companyId }: CompanyTransaction,
  stops: readonly (Place & { customerId: string; addressText: string })[],
  { isConfirmed }: { isConfirmed: boolean },
): Promise<void> => {
  // In one order, so that two plans with the same places cannot deadlock.
  const located = stops
    .filter(isLocated)
    .sort((a, b) => Number(a.customerId > b.customerId) - Number(a.customerId < b.customerId));
  await inBatches(located, async batch => {
    const pins = new Map<string, CustomerPinsTable>();
    for (const { customerId, addressText, lat, lng } of batch) {
      const addressKey = addressKeyOf(addressText);
      pins.set(customerId + addressKey, {
        companyId,
        customerId,
        addressKey,
        lat,
        lng,
        isConfirmed,
      });
    }
    const rows = [...pins.keys()].sort().map(key => pins.get(key) as CustomerPinsTable);
    await insertMany(db, 'customerPins', rows)
      .onConflict(known =>
        known
          .columns(['customerId', 'addressKey'])
          .doUpdateSet({ lat: sql`excluded.lat`, lng: sql`excluded.lng`, isConfirmed })
          .where(sql<SqlBool>`excluded.is_confirmed or not customer_pins.is_confirmed
          and (customer_pins.lat, customer_pins.lng) <> (excluded.lat, excluded.lng)`),
      )
      .execute();
  });
};
