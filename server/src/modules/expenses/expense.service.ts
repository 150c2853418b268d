import { checkExpense, isOverLimit, limitOf } from '@haulnote/contract/expenses/expense.rule';
import type { NewExpense } from '@haulnote/contract/expenses/expense.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { sideBySide } from '../../core/database/batches';
import { refuseProblems } from '../../core/http/api-error';
import type { Answer } from '../../shared/write-once.service';
import { loadCompany } from '../company';
import {
  acknowledgeRecord,
  flagRecord,
  lockStartedTrip,
  type DriverRecord,
  type DriverTransaction,
} from '../driver-records';
import { checkOwnMedia } from '../media';

export const recordExpense = async (
  tx: DriverTransaction,
  expense: NewExpense,
): Promise<Answer<Receipt>> => {
  const [trip, company] = await sideBySide(
    lockStartedTrip(tx, expense.tripId),
    loadCompany(tx.db, tx.companyId),
  );
  refuseProblems(checkExpense(expense));
  await checkOwnMedia(tx, { receiptKey: expense.receiptKey });

  const { id, amount, currency = company.currency, createdAt = new Date().toISOString() } = expense;
  const flag = trip.lateFlag;
  await tx.db
    .insertInto('expenses')
    .values({
      ...expense,
      currency,
      createdAt,
      companyId: tx.companyId,
      driverId: tx.actor.id,
      flag,
    })
    .execute();

  const limit = limitOf(company, expense.category);
  const record: DriverRecord = {
    id,
    subject: 'expense',
    trip,
    at: createdAt,
    flag,
    context: { limit, currency },
  };
  if (isOverLimit(amount, limit)) await flagRecord(tx, record, 'expense_over_limit', amount);
  return acknowledgeRecord(tx, record);
};
