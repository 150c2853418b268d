import { checkExpense, isOverLimit } from '@haulnote/contract/expenses/expense.rule';
import type { NewExpense } from '@haulnote/contract/expenses/expense.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { refuseProblems } from '../../core/http/api-error';
import { loadCompany } from '../../shared/company.query';
import { checkOwnMedia } from '../../shared/media/media.query';
import {
  flagArrival,
  settleArrival,
  type Arrival,
  type DriverWork,
} from '../../shared/records/arrival.service';
import { holdStartedTrip } from '../../shared/records/held-trip.service';
import type { Answer } from '../../shared/records/write-once.service';

export const recordExpense = async (
  work: DriverWork,
  expense: NewExpense,
): Promise<Answer<Receipt>> => {
  const trip = await holdStartedTrip(work, expense.tripId);
  refuseProblems(checkExpense(expense));
  await checkOwnMedia(work, { receiptKey: expense.receiptKey });

  const company = await loadCompany(work.db, work.companyId);
  const { id, amount, currency = company.currency, createdAt = new Date().toISOString() } = expense;
  const flag = trip.lateFlag;
  await work.db
    .insertInto('expenses')
    .values({
      ...expense,
      currency,
      createdAt,
      companyId: work.companyId,
      driverId: work.actor.id,
      flag,
    })
    .execute();
  work.announce('expenses');

  const arrival: Arrival = {
    id,
    subject: 'expense',
    trip,
    at: createdAt,
    flag,
    context: { limit: company.expenseLimit, currency },
  };
  if (isOverLimit(amount, company.expenseLimit))
    await flagArrival(work, arrival, 'expense_over_limit', amount);
  return settleArrival(work, arrival);
};
