import { randomUUID } from 'node:crypto';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedCustomer } from '@haulnote/contract/planning/plan.schema';
import { sql, type SqlBool } from 'kysely';
import { insertMany } from '../../core/database/insert-many';
import type { CompanyTransaction } from '../../core/transaction';

/** Gives each entry's customer id. One without a real tax id is always a new customer. */
export const addCustomers = async (
  { db, companyId }: CompanyTransaction,
  customers: readonly PlannedCustomer[],
): Promise<string[]> => {
  const rows = customers.map(({ name, taxId, phone, email }) => {
    const id: string = randomUUID();
    return { id, companyId, identity: taxIdentityOf(taxId), name, taxId, phone, email };
  });
  // An upsert would lock every known customer until a long import ends.
  const { numInsertedOrUpdatedRows: addedCount } = await insertMany(db, 'customers', rows)
    .onConflict(known => known.columns(['companyId', 'identity']).doNothing())
    .executeTakeFirstOrThrow();
  if (Number(addedCount) === rows.length) return rows.map(({ id }) => id);

  const stored = await db
    .selectFrom('customers')
    .select(['id', 'identity'])
    .where('companyId', '=', companyId)
    .where(sql<SqlBool>`identity = any(${rows.map(({ identity }) => identity)})`)
    .execute();
  const idOf = new Map(stored.map(({ id, identity }) => [identity, id]));
  return rows.map(({ id, identity }) => idOf.get(identity) ?? id);
};
