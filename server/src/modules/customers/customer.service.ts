import type { Edit } from '@haulnote/contract/company/edit.schema';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedCustomer } from '@haulnote/contract/planning/plan.schema';
import { sql } from 'kysely';
import { conflict, notFound, onViolation } from '../../core/http/api-error';
import type { Work } from '../../core/work';
import { audit } from '../../shared/audit.service';
import { changesOf } from '../../shared/company/merge-edit.rule';
import { holdOpenTrips } from '../../shared/company/tell-phones.service';
import { selectCustomers } from './customers.query';

const refuseDuplicateOf = ({ taxId }: PlannedCustomer) =>
  onViolation({
    customers_identity_taken: () =>
      conflict('taken', 'This customer exists already.', { [taxId ? 'taxId' : 'name']: 'taken' }),
  });

export const addCustomer = async (
  work: Work,
  customer: PlannedCustomer,
): Promise<{ id: string }> => {
  const { id } = await work.db
    .insertInto('customers')
    .values({ ...customer, companyId: work.companyId, identity: customerIdentityOf(customer) })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicateOf(customer));
  await audit(work, {
    action: 'customer.created',
    subjectId: id,
    subjectLabel: customer.name,
    after: customer,
  });
  work.announce('customers');
  return { id };
};

export const editCustomer = async (
  work: Work,
  id: string,
  edit: Edit<PlannedCustomer>,
): Promise<void> => {
  const tripIds = await holdOpenTrips(
    work,
    sql`id in (select trip_id from deliveries where customer_id = ${id})`,
  );
  const stored = await selectCustomers(work.db, work.companyId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const changes = changesOf<PlannedCustomer>(stored, edit);
  if (!changes) return;
  const edited = { ...stored, ...changes };
  await work.db
    .updateTable('customers')
    .set({ ...changes, identity: customerIdentityOf(edited) })
    .where('id', '=', id)
    .execute()
    .catch(refuseDuplicateOf(edited));
  await audit(work, {
    action: 'customer.updated',
    subjectId: id,
    subjectLabel: edited.name,
    before: stored,
    after: changes,
  });
  work.announce('customers');
  tripIds.forEach(work.touchTrip);
};
