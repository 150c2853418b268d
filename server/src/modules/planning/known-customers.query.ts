import type { KnownCustomer } from '@haulnote/contract/planning/stop.schema';
import type { Database } from '../../core/database/database';
import { selectCustomersByText } from '../search';
import { shownColumn } from '../stops';

const MOST_SUGGESTIONS = 8;

export const findKnownCustomers = (
  db: Database,
  companyId: string,
  { q = '', id }: { q?: string; id?: string },
): Promise<KnownCustomer[]> => {
  const customers = id
    ? db.selectFrom('customers').where(eb => eb.and({ companyId, id }))
    : selectCustomersByText(db, companyId, q, MOST_SUGGESTIONS);
  return db
    .selectFrom(customers.select(['id', 'name', 'taxId', 'phone', 'email']).as('known'))
    .leftJoinLateral(
      eb =>
        eb
          .selectFrom('deliveries')
          .select([
            shownColumn('addressText').as('addressText'),
            shownColumn('lat').as('lat'),
            shownColumn('lng').as('lng'),
          ])
          .whereRef('customerId', '=', 'known.id')
          .orderBy('plannedAt', 'desc')
          .orderBy('entry', 'desc')
          .limit(1)
          .as('latest'),
      join => join.onTrue(),
    )
    .selectAll()
    .execute();
};
