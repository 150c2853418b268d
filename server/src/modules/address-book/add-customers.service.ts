import { OPEN_STATUSES } from '@haulnote/contract/planning/company-trip.rule';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedCustomer } from '@haulnote/contract/planning/plan.schema';
import { sql, type SqlBool } from 'kysely';
import { inBatches } from '../../core/database/batches';
import { isAnyOf } from '../../core/database/database';
import { insertMany } from '../../core/database/insert-many';
import type { CompanyTransaction } from '../../core/transaction';

interface Customers {
  /** By identity. */
  ids: Map<string, string>;
  /** Gives known customers the details that they lack. It locks them, so a long import calls it last. */
  complete(): Promise<void>;
}

/** Closed trips are left alone, or one file with phone numbers could put years of them in the ERP feed. */
const recordCompletion = async (tx: CompanyTransaction, customerIds: string[]): Promise<void> => {
  const stops = await tx.db
    .selectFrom('deliveries')
    .innerJoin('trips', 'trips.id', 'deliveries.tripId')
    .select('deliveries.id')
    .where('trips.companyId', '=', tx.companyId)
    .where('trips.status', 'in', OPEN_STATUSES)
    .where(isAnyOf('customerId', customerIds))
    .execute();
  tx.record({
    type: 'company.customers_completed',
    subjectId: tx.companyId,
    stopIds: stops.map(({ id }) => id),
    after: { customers: customerIds.length },
  });
};

/** Adds the customers that the company does not know yet. */
export const addCustomers = async (
  tx: CompanyTransaction,
  customers: readonly PlannedCustomer[],
): Promise<Customers> => {
  const byIdentity = new Map(customers.map(customer => [customerIdentityOf(customer), customer]));
  // In one order, so that two plans with the same customers cannot deadlock.
  const identities = [...byIdentity.keys()].sort();
  const { db, companyId } = tx;
  const ids = new Map<string, string>();
  const gains: { id: string; phone: string; email: string | null }[] = [];
  let addedCount = 0;
  await inBatches(identities, async batch => {
    const rows = batch.map(identity => {
      const { name, taxId, phone, email } = byIdentity.get(identity) as PlannedCustomer;
      return { companyId, identity, name, taxId, phone, email };
    });
    // An upsert would lock every known customer, and drivers' notes would wait for a long import.
    const added = await insertMany(db, 'customers', rows)
      .onConflict(known => known.columns(['companyId', 'identity']).doNothing())
      .returning(['id', 'identity'])
      .execute();
    addedCount += added.length;
    added.forEach(({ id, identity }) => ids.set(identity, id));
    const stored = await db
      .selectFrom('customers')
      .select(['id', 'identity', 'phone', 'email'])
      .where('companyId', '=', companyId)
      .where(sql<SqlBool>`identity = any(${batch.filter(identity => !ids.has(identity))})`)
      .execute();
    for (const known of stored) {
      const { phone, email } = byIdentity.get(known.identity) as PlannedCustomer;
      ids.set(known.identity, known.id);
      if ((phone && !known.phone) || (email && !known.email))
        gains.push({ id: known.id, phone, email });
    }
  });
  const complete = async (): Promise<void> => {
    if (gains.length === 0) return;
    await sql`
      update customers
      set phone = coalesce(nullif(customers.phone, ''), gain.phone), email = coalesce(customers.email, gain.email)
      from json_to_recordset(${JSON.stringify(gains)}) gain (id uuid, phone text, email text)
      where customers.id = gain.id`.execute(db);
    await recordCompletion(
      tx,
      gains.map(({ id }) => id),
    );
  };
  if (addedCount > 0)
    tx.record({
      type: 'company.customers_added',
      subjectId: companyId,
      after: { customers: addedCount },
    });
  return { ids, complete };
};
