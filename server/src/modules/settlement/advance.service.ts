import { checkAmount } from '@haulnote/contract/expenses/expense.rule';
import type { NewAdvance } from '@haulnote/contract/settlement/settlement.route';
import { ApiError, notFound, refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { lockTrip } from '../trips';

const loadAdvance = (
  { db, companyId }: Transaction,
  id: string,
): Promise<{ tripId: string; driver: string; amount: string; note: string | null }> =>
  db
    .selectFrom('advances')
    .innerJoin('accounts', 'accounts.id', 'advances.driverId')
    .select(['tripId', 'name as driver', 'amount', 'note'])
    .where('advances.id', '=', id)
    .where('advances.companyId', '=', companyId)
    .executeTakeFirstOrThrow(notFound);

export const recordAdvance = async (
  tx: Transaction,
  tripId: string,
  advance: NewAdvance,
): Promise<void> => {
  const { db, companyId, actor } = tx;
  const trip = await lockTrip(tx, tripId);
  refuseProblems(checkAmount(advance.amount));
  if (trip.driverId !== advance.driverId) throw new ApiError('driver_changed');

  const currency = db.selectFrom('companies').select('currency').where('id', '=', companyId);
  await db
    .insertInto('advances')
    .values({ ...advance, companyId, tripId, currency, createdBy: actor.id })
    .execute();
  const { tripId: _, ...after } = await loadAdvance(tx, advance.id);
  tx.record({
    type: 'advance.created',
    subjectId: advance.id,
    subjectLabel: trip.code,
    tripId,
    after,
  });
};

export const eraseAdvance = async (tx: Transaction, id: string): Promise<void> => {
  const { tripId, ...before } = await loadAdvance(tx, id);
  const trip = await lockTrip(tx, tripId);
  await tx.db
    .deleteFrom('advances')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  tx.record({
    type: 'advance.removed',
    subjectId: id,
    subjectLabel: trip.code,
    tripId,
    before,
    after: { driver: null, amount: null, note: null },
  });
};
