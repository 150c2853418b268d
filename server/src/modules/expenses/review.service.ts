import { checkExpense } from '@haulnote/contract/expenses/expense.rule';
import { ExpenseFacts } from '@haulnote/contract/expenses/expense.schema';
import type {
  CompanyExpense,
  ExpenseCorrection,
  ExpenseReview,
} from '@haulnote/contract/expenses/review.route';
import type { Updateable } from 'kysely';
import * as v from 'valibot';
import { NOW } from '../../core/database/database';
import type { ExpensesTable } from '../../core/database/tables';
import { ApiError, refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { audit, type AuditValues } from '../audit';
import { lockTrip } from '../trips';
import { loadExpense } from './expense-list.query';

const factsOf = (expense: CompanyExpense): ExpenseFacts => v.parse(ExpenseFacts, expense);

const auditValuesOf = (expense: CompanyExpense): AuditValues => ({
  ...factsOf(expense),
  reviewStatus: expense.reviewStatus,
  comment: expense.reviewComment,
});

const amend = async (
  tx: Transaction,
  { id, version }: { id: string; version: number },
  verb: 'approved' | 'rejected' | 'corrected',
  changesTo: (before: CompanyExpense) => Updateable<ExpensesTable>,
): Promise<void> => {
  const { db, companyId } = tx;
  await lockTrip(tx, (await loadExpense(db, companyId, id)).tripId);
  // Read again, since another operator may have held the lock.
  const before = await loadExpense(db, companyId, id);
  if (before.version !== version) throw new ApiError('expense_changed');

  await db
    .updateTable('expenses')
    .set({ ...changesTo(before), version: version + 1, reviewedBy: tx.actor.id, reviewedAt: NOW })
    .where('id', '=', id)
    .execute();
  await audit(tx, {
    action: `expense.${verb}`,
    subjectId: id,
    subjectLabel: before.tripCode,
    before: auditValuesOf(before),
    after: auditValuesOf(await loadExpense(db, companyId, id)),
  });
  tx.announce('expenses');
  tx.touchTrip(before.tripId);
};

export const review = (
  tx: Transaction,
  id: string,
  { version, status, comment }: ExpenseReview,
): Promise<void> =>
  amend(tx, { id, version }, status, () => ({
    reviewStatus: status,
    reviewComment: comment || null,
  }));

export const correct = (
  tx: Transaction,
  id: string,
  { version, comment, ...facts }: ExpenseCorrection,
): Promise<void> => {
  refuseProblems(checkExpense(facts));
  return amend(tx, { id, version }, 'corrected', before => {
    const original = before.original ?? factsOf(before);
    return {
      ...facts,
      original: JSON.stringify(original),
      originalAmount: original.amount,
      reviewStatus: 'approved',
      reviewComment: comment,
    };
  });
};
