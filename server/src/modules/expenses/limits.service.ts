import { fieldsOf, type Edit } from '@haulnote/contract/core/edit.rule';
import { limitFieldsOf, limitOf } from '@haulnote/contract/expenses/expense.rule';
import type { LimitFields } from '@haulnote/contract/expenses/expense.schema';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { loadCompany, lockCompany, refreshProfiles } from '../company';

export const editLimits = async (tx: Transaction, edit: Edit<LimitFields>): Promise<void> => {
  const { db, companyId } = tx;
  await lockCompany(tx);
  const before = await loadCompany(db, companyId);
  const changes = changesOf(limitFieldsOf(before), edit);
  if (!changes) return;

  const limits = Object.entries({ ...before.categoryLimits, ...changes });
  const categoryLimits = JSON.stringify(Object.fromEntries(limits.filter(([, limit]) => limit)));
  await db.updateTable('companies').set({ categoryLimits }).where('id', '=', companyId).execute();
  const after = await loadCompany(db, companyId);
  for (const category of fieldsOf(changes))
    tx.record({
      type: 'company.updated',
      subjectId: companyId,
      subjectLabel: before.name,
      before: { expenseLimit: limitOf(before, category) },
      after: { category, expenseLimit: limitOf(after, category) },
    });
  refreshProfiles(tx);
};
