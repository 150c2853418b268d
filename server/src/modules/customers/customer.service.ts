import type { Edit } from '@haulnote/contract/core/edit.rule';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedCustomer } from '@haulnote/contract/planning/plan.schema';
import { sql } from 'kysely';
import { insertMany } from '../../core/database/insert-many';
import { timeOrderedId } from '../../core/database/time-ordered-id';
import { ApiError, notFound, onViolation } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { lockOpenTrips } from '../trips';
import { selectCustomers } from './customers.query';
import { passOnCorrection } from './pass-on-correction.service';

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

export const editCustomer = async (
  tx: Transaction,
  id: string,
  edit: Edit<PlannedCustomer>,
): Promise<void> => {
  await lockOpenTrips(tx, sql`id in (select trip_id from deliveries where customer_id = ${id})`);
  const stored = await selectCustomers(tx.db, tx.companyId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const changes = changesOf<PlannedCustomer>(stored, edit);
  if (!changes) return;
  const edited = { ...stored, ...changes };
  await tx.db
    .updateTable('customers')
    .set({ ...changes, identity: taxIdentityOf(edited.taxId) })
    .where('id', '=', id)
    .execute()
    .catch(refuseDuplicate);
  tx.record({
    type: 'customer.updated',
    subjectId: id,
    subjectLabel: edited.name,
    before: stored,
    after: changes,
  });
  await passOnCorrection(tx, stored, edited);
};
