import type { Edit } from '@haulnote/contract/core/edit.rule';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedCustomer } from '@haulnote/contract/planning/plan.schema';
import { sql } from 'kysely';
import { ApiError, notFound, onViolation } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { republishCustomerStops } from '../stops';
import { lockOpenTrips } from '../trips';
import { selectCustomers } from './customers.query';

const refuseDuplicateOf = ({ taxId }: PlannedCustomer) =>
  onViolation({
    customers_identity_taken: () =>
      new ApiError('taken', {
        message: 'This customer exists already.',
        fields: { [taxId ? 'taxId' : 'name']: 'taken' },
      }),
  });

export const addCustomer = async (
  tx: Transaction,
  customer: PlannedCustomer,
): Promise<{ id: string }> => {
  const { id } = await tx.db
    .insertInto('customers')
    .values({ ...customer, companyId: tx.companyId, identity: customerIdentityOf(customer) })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicateOf(customer));
  tx.record({
    type: 'customer.created',
    subjectId: id,
    subjectLabel: customer.name,
    after: customer,
  });
  return { id };
};

export const editCustomer = async (
  tx: Transaction,
  id: string,
  edit: Edit<PlannedCustomer>,
): Promise<void> => {
  const tripIds = await lockOpenTrips(
    tx,
    sql`id in (select trip_id from deliveries where customer_id = ${id})`,
  );
  const stored = await selectCustomers(tx.db, tx.companyId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const changes = changesOf<PlannedCustomer>(stored, edit);
  if (!changes) return;
  const edited = { ...stored, ...changes };
  await tx.db
    .updateTable('customers')
    .set({ ...changes, identity: customerIdentityOf(edited) })
    .where('id', '=', id)
    .execute()
    .catch(refuseDuplicateOf(edited));
  const stops = await tx.db
    .selectFrom('deliveries')
    .select('id')
    .where('customerId', '=', id)
    .execute();
  tx.record({
    type: 'customer.updated',
    subjectId: id,
    subjectLabel: edited.name,
    stopIds: stops.map(stop => stop.id),
    before: stored,
    after: changes,
  });
  await republishCustomerStops(tx, id, tripIds);
};
