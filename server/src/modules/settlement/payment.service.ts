import type { NewPayment } from '@haulnote/contract/settlement/settlement.route';
import { settle } from '@haulnote/contract/settlement/settlement.rule';
import Big from 'big.js';
import type { EventValues } from '../../core/events/new-event';
import { ApiError, notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { loadTripMoney, lockTrip } from '../trips';

const loadPayment = async (
  { db, companyId }: Transaction,
  id: string,
): Promise<{ tripId: string; values: EventValues }> => {
  const { tripId, driver, amount } = await db
    .selectFrom('payments')
    .innerJoin('accounts', 'accounts.id', 'payments.driverId')
    .select(['tripId', 'name as driver', 'amount'])
    .where('payments.id', '=', id)
    .where('payments.companyId', '=', companyId)
    .executeTakeFirstOrThrow(notFound);
  const direction = Big(amount).gt(0) ? 'handedIn' : 'paidOut';
  return { tripId, values: { driver, [direction]: Big(amount).abs().toFixed(2) } };
};

/** Settles exactly what is owed, so that an operator never settles a figure which they have not seen. */
export const recordPayment = async (
  tx: Transaction,
  tripId: string,
  payment: NewPayment,
): Promise<void> => {
  const { db, companyId, actor } = tx;
  const { id, driverId, amount, currency } = payment;
  const trip = await lockTrip(tx, tripId);
  const { accounts } = settle(
    { ...trip, ...(await loadTripMoney(db, tripId)) },
    driverId,
    currency,
  );
  const owed = Big(accounts.find(account => account.currency === currency)?.balance ?? 0);
  if (owed.eq(0) || !owed.eq(amount)) throw new ApiError('balance_changed');

  await db
    .insertInto('payments')
    .values({ ...payment, companyId, tripId, createdBy: actor.id })
    .execute();
  tx.record({
    type: 'payment.created',
    subjectId: id,
    subjectLabel: trip.code,
    tripId,
    after: (await loadPayment(tx, id)).values,
  });
};

export const erasePayment = async (tx: Transaction, id: string): Promise<void> => {
  const { tripId, values } = await loadPayment(tx, id);
  const trip = await lockTrip(tx, tripId);
  await tx.db
    .deleteFrom('payments')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  tx.record({
    type: 'payment.removed',
    subjectId: id,
    subjectLabel: trip.code,
    tripId,
    before: values,
    after: { driver: null, handedIn: null, paidOut: null },
  });
};
