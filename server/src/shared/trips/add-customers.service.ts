import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedCustomer } from '@haulnote/contract/planning/plan.schema';
import { sql, type SqlBool } from 'kysely';
import { batchesOf } from '../../core/database/batches';
import { insertMany } from '../../core/database/insert-many';
import type { CompanyWork } from '../../core/work';

interface Customers {
  /** By identity. */
  ids: Map<string, string>;
  /** Gives known customers the details that they lack. It locks them, so long work calls it last. */
  complete(): Promise<void>;
}

/** Adds the customers that the company does not know yet. */
export const addCustomers = async (
  work: CompanyWork,
  customers: readonly PlannedCustomer[],
): Promise<Customers> => {
  const byIdentity = new Map(customers.map(customer => [customerIdentityOf(customer), customer]));
  // In one order, so that two plans with the same customers cannot deadlock.
  const rows = [...byIdentity]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([identity, { name, taxId, phone, email }]) => ({
      companyId: work.companyId,
      identity,
      name,
      taxId,
      phone,
      email,
    }));
  // An upsert would lock every known customer, and drivers' notes would wait for a long import.
  for (const batch of batchesOf(rows)) {
    await insertMany(work.db, 'customers', batch)
      .onConflict(known => known.columns(['companyId', 'identity']).doNothing())
      .execute();
  }
  const stored = await work.db
    .selectFrom('customers')
    .select(['id', 'identity', 'phone', 'email'])
    .where('companyId', '=', work.companyId)
    .where(sql<SqlBool>`identity = any(${[...byIdentity.keys()]})`)
    .execute();
  const gains = stored.flatMap(known => {
    const { phone, email } = byIdentity.get(known.identity) as PlannedCustomer;
    return (phone && !known.phone) || (email && !known.email) ? { id: known.id, phone, email } : [];
  });
  const complete = async (): Promise<void> => {
    if (gains.length === 0) return;
    await sql`
      update customers
      set phone = coalesce(nullif(customers.phone, ''), gain.phone), email = coalesce(customers.email, gain.email)
      from json_to_recordset(${JSON.stringify(gains)}) gain (id uuid, phone text, email text)
      where customers.id = gain.id`.execute(work.db);
  };
  work.announce('customers');
  return { ids: new Map(stored.map(({ id, identity }) => [identity, id])), complete };
};
