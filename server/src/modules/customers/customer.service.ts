import type { Edit } from '@haulnote/contract/core/edit.rule';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedCustomer } from '@haulnote/contract/planning/plan.schema';
import { sql } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import { insertMany } from '../../core/database/insert-many';
import { timeOrderedId } from '../../core/database/time-ordered-id';
import { updateMany } from '../../core/database/update-many';
import { ApiError, onViolation } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { lockOpenTrips } from '../trips';
import { selectCustomers } from './customers.query';
import { changesToRows } from './locked-changes.rule';
import { passOnCorrections } from './pass-on-correction.service';

const refuseDuplicate = onViolation({
  customers_identity_taken: () =>
    new ApiError('taken', { message: 'This customer exists already.', fields: { taxId: 'taken' } }),
});

/** Adds customers that a person has entered, at least one, and gives their ids. */
export const enterCustomers = async (
  tx: Transaction,
  customers: readonly PlannedCustomer[],
): Promise<string[]> => {
  const rows = customers.map(customer => {
    const id = timeOrderedId();
    tx.record({
      type: 'customer.created',
      subjectId: id,
      subjectLabel: customer.name,
      after: customer,
    });
    return { ...customer, id, companyId: tx.companyId, identity: taxIdentityOf(customer.taxId) };
  });
  await insertMany(tx.db, 'customers', rows).execute().catch(refuseDuplicate);
  return rows.map(({ id }) => id);
};

export const addCustomer = async (
  tx: Transaction,
  customer: PlannedCustomer,
): Promise<{ id: string }> => {
  const [id = ''] = await enterCustomers(tx, [customer]);
  return { id };
};

/** The edits are by their customers' ids. */
export const editCustomers = async (
  tx: Transaction,
  edits: ReadonlyMap<string, Edit<PlannedCustomer>>,
): Promise<void> => {
  const ids = [...edits.keys()];
  await lockOpenTrips(
    tx,
    sql`id in (select trip_id from deliveries where ${isAnyOf('customerId', ids)})`,
  );
  const locked = await selectCustomers(tx.db, tx.companyId)
    .where(isAnyOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const changed = changesToRows(locked, edits);
  const rows = [...changed].map(([id, { before, after, changes }]) => {
    tx.record({
      type: 'customer.updated',
      subjectId: id,
      subjectLabel: after.name,
      before,
      after: changes,
    });
    return { ...changes, id, identity: taxIdentityOf(after.taxId) };
  });
  await updateMany(tx.db, 'customers', rows).catch(refuseDuplicate);
  await passOnCorrections(tx, changed);
};

export const editCustomer = (
  tx: Transaction,
  id: string,
  edit: Edit<PlannedCustomer>,
): Promise<void> => editCustomers(tx, new Map([[id, edit]]));
