import { groupBy } from '@haulnote/contract/core/group-by.util';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedCustomer } from '@haulnote/contract/planning/plan.schema';
import { sql, type SqlBool } from 'kysely';
import { insertMany } from '../../core/database/insert-many';
import { timeOrderedId } from '../../core/database/time-ordered-id';
import type { CompanyTransaction } from '../../core/transaction';

/** Finds the customers that were entered with no tax id and have no site yet, each only once. */
const openSitelessCustomers = async (
  { db, companyId }: CompanyTransaction,
  customers: readonly PlannedCustomer[],
): Promise<(customer: PlannedCustomer) => string | undefined> => {
  const names = customers.filter(({ taxId }) => !taxIdentityOf(taxId)).map(({ name }) => name);
  if (names.length === 0) return () => undefined;
  // `offset 0` holds the planner to one index probe for each, whatever its statistics say.
  const { rows } = await sql<{ id: string; name: string; phone: string }>`
    select found.* from unnest(${[...new Set(names)]}::text[]) wanted, lateral (
      select id, name, phone from customers
      where company_id = ${companyId} and sort_name = left(fold(wanted), 100) and name = wanted and identity is null
        and not exists (select from sites where customer_id = customers.id)
      offset 0
    ) found`.execute(db);
  const byName = groupBy(rows, ({ name }) => name);
  return ({ name, phone }) => {
    const namesakes = byName.get(name) ?? [];
    const found =
      namesakes.find(each => each.phone === phone) ?? namesakes.find(each => !each.phone || !phone);
    byName.set(
      name,
      namesakes.filter(each => each !== found),
    );
    return found?.id;
  };
};

/**
 * Gives the customer of each new site. Without a real tax id that is a new customer, unless one
 * of that name is still waiting for its first site.
 */
export const addCustomers = async (
  tx: CompanyTransaction,
  customers: readonly PlannedCustomer[],
): Promise<{ id: string; isNew: boolean }[]> => {
  const { db, companyId } = tx;
  const takeSiteless = await openSitelessCustomers(tx, customers);
  const sitelessIds = new Set<string>();
  const rows = customers.map(customer => {
    const { name, taxId, phone, email } = customer;
    const identity = taxIdentityOf(taxId);
    const sitelessId = identity ? undefined : takeSiteless(customer);
    if (sitelessId) sitelessIds.add(sitelessId);
    return { id: sitelessId ?? timeOrderedId(), companyId, identity, name, taxId, phone, email };
  });
  const newRows = rows.filter(({ id }) => !sitelessIds.has(id));
  const planned = rows.map(({ id }) => ({ id, isNew: !sitelessIds.has(id) }));
  if (newRows.length === 0) return planned;

  // An upsert would lock every known customer until a long import ends.
  const { numInsertedOrUpdatedRows: addedCount } = await insertMany(db, 'customers', newRows)
    .onConflict(known => known.constraint('customers_identity_taken').doNothing())
    .executeTakeFirstOrThrow();
  if (Number(addedCount) === newRows.length) return planned;

  const stored = await db
    .selectFrom('customers')
    .select(['id', 'identity'])
    .where('companyId', '=', companyId)
    .where(sql<SqlBool>`identity = any(${rows.map(({ identity }) => identity)})`)
    .execute();
  const idOf = new Map(stored.map(({ id, identity }) => [identity, id]));
  return rows.map(row => {
    const id = idOf.get(row.identity) ?? row.id;
    return { id, isNew: id === row.id && !sitelessIds.has(id) };
  });
};
