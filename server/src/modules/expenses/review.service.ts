import { fieldsOf, type Edit } from '@haulnote/contract/core/edit.rule';
import { checkExpense } from '@haulnote/contract/expenses/expense.rule';
import { ExpenseFacts } from '@haulnote/contract/expenses/expense.schema';
import {
  ReviewedFields,
  type Approvals,
  type CompanyExpense,
  type ExpenseCorrection,
  type ExpenseReview,
} from '@haulnote/contract/expenses/review.route';
import * as v from 'valibot';
import { isAnyOf, NOW } from '../../core/database/database';
import type { EventValues } from '../../core/events/new-event';
import { refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { lockTrip } from '../trips';
import { loadExpense } from './expense-list.query';

const factsOf = (expense: CompanyExpense): ExpenseFacts => v.parse(ExpenseFacts, expense);

const eventValuesOf = (expense: CompanyExpense): EventValues => ({
  ...factsOf(expense),
  reviewStatus: expense.reviewStatus,
  comment: expense.reviewComment,
});

/** Only the first correction sets aside what the driver entered. */
const originalColumnsOf = (
  expense: CompanyExpense,
): { original: string; originalAmount: string } => {
  const original = expense.original ?? factsOf(expense);
  return { original: JSON.stringify(original), originalAmount: original.amount };
};

const amend = async (
  tx: Transaction,
  id: string,
  verb: 'approved' | 'rejected' | 'corrected',
  edit: Edit<ReviewedFields>,
): Promise<void> => {
  const { db, companyId } = tx;
  await lockTrip(tx, (await loadExpense(db, companyId, id)).tripId);
  // Read again, since another operator may have held the lock.
  const before = await loadExpense(db, companyId, id);
  const stored = v.parse(ReviewedFields, before);
  const changes = changesOf(stored, edit, fieldsOf<ReviewedFields>(stored));
  if (!changes) return;

  await db
    .updateTable('expenses')
    .set({
      ...changes,
      ...(verb === 'corrected' && originalColumnsOf(before)),
      reviewedBy: tx.actor.id,
      reviewedAt: NOW,
    })
    .where('id', '=', id)
    .execute();
  tx.record({
    type: `expense.${verb}`,
    subjectId: id,
    subjectLabel: before.tripCode,
    tripId: before.tripId,
    before: eventValuesOf(before),
    after: eventValuesOf(await loadExpense(db, companyId, id)),
  });
};

export const review = (tx: Transaction, id: string, { from, to }: ExpenseReview): Promise<void> =>
  amend(tx, id, to.reviewStatus, { from, to: { ...to, reviewComment: to.reviewComment || null } });

export const correct = (
  tx: Transaction,
  id: string,
  { from, to }: ExpenseCorrection,
): Promise<void> => {
  refuseProblems(checkExpense(to));
  return amend(tx, id, 'corrected', { from, to: { ...to, reviewStatus: 'approved' } });
};

export const approveAll = async (tx: Transaction, { expenses }: Approvals): Promise<void> => {
  const trips = await tx.db
    .selectFrom('expenses')
    .select('tripId')
    .distinct()
    .where('companyId', '=', tx.companyId)
    .where(
      isAnyOf(
        'id',
        expenses.map(({ id }) => id),
      ),
    )
    .orderBy('tripId')
    .execute();
  // In one order, so that two operators with overlapping choices cannot deadlock.
  for (const { tripId } of trips) await lockTrip(tx, tripId);
  for (const { id, from } of expenses)
    await review(tx, id, { from, to: { reviewStatus: 'approved', reviewComment: '' } });
};
