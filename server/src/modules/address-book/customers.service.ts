import { groupBy } from '@haulnote/contract/core/group-by.util';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedCustomer } from '@haulnote/contract/planning/plan.schema';
import { sql } from 'kysely';
import { copyMany } from '../../core/database/copy-many';
import { insertMany, type NewRow } from '../../core/database/insert-many';
import type { CustomersTable } from '../../core/database/tables';
import { timeOrderedId } from '../../core/database/time-ordered-id';
import { ApiError, onViolation } from '../../core/http/api-error';
import type { CompanyTransaction } from '../../core/transaction';

type NewCustomer = NewRow<CustomersTable> & { id: string };

// More than a trip's stops, so only an import or an ERP brings more at once.
const MOST_INSERTED = 500;

class RivalCustomerError extends ApiError {
  constructor() {
    super('changed_meanwhile', {
      message: 'One of these customers was added meanwhile. Try again.',
    });
  }
}

const refuseRivalCustomer = onViolation({
  customers_identity_taken: () => new RivalCustomerError(),
});

/** Runs a transaction that may add many customers, and once more if a person entered one of them meanwhile. */
export const outlastingRivalCustomer = <Result>(run: () => Promise<Result>): Promise<Result> =>
  run().catch(error => (error instanceof RivalCustomerError ? run() : Promise.reject(error)));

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

/** The ids of the customers that have these rows' tax ids, by identity. */
const loadKnownIds = async (
  { db, companyId }: CompanyTransaction,
  customers: readonly NewCustomer[],
): Promise<Map<string | null | undefined, string>> => {
  const identities = customers.flatMap(({ identity }) => identity ?? []);
  if (identities.length === 0) return new Map();
  const { rows } = await sql<{ id: string; identity: string }>`
    select found.* from unnest(${identities}::text[]) wanted, lateral (
      select id, identity from customers where company_id = ${companyId} and identity = wanted offset 0
    ) found`.execute(db);
  return new Map(rows.map(({ id, identity }) => [identity, id]));
};

/** As `loadKnownIds`, having stored the others. An upsert would lock every known customer until the commit. */
const insertUnknown: typeof loadKnownIds = async (tx, customers) => {
  const { numInsertedOrUpdatedRows: addedCount } = await insertMany(tx.db, 'customers', customers)
    .onConflict(known => known.constraint('customers_identity_taken').doNothing())
    .executeTakeFirstOrThrow();
  return Number(addedCount) === customers.length ? new Map() : loadKnownIds(tx, customers);
};

/** Twice as quick, but it fails if a person enters one of these tax ids in the same moment. */
const copyUnknown: typeof loadKnownIds = async (tx, customers) => {
  const ids = await loadKnownIds(tx, customers);
  const unknown = customers.filter(({ id, identity }) => {
    if (identity && !ids.has(identity)) ids.set(identity, id);
    return !identity || ids.get(identity) === id;
  });
  await copyMany(tx.db, 'customers', unknown).catch(refuseRivalCustomer);
  return ids;
};

/**
 * Gives the customer of each new site. Without a real tax id that is a new customer, unless one
 * of that name is still waiting for its first site.
 */
export const addCustomers = async (
  tx: CompanyTransaction,
  customers: readonly PlannedCustomer[],
): Promise<{ id: string; isNew: boolean }[]> => {
  const { companyId } = tx;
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
  const store = newRows.length > MOST_INSERTED ? copyUnknown : insertUnknown;
  const storedIds = newRows.length > 0 ? await store(tx, newRows) : undefined;
  return rows.map(row => {
    const id = storedIds?.get(row.identity) ?? row.id;
    return { id, isNew: id === row.id && !sitelessIds.has(id) };
  });
};
