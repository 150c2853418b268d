import type { OperatorFields } from '@haulnote/contract/accounts/account.schema';
import { STAFF_ROLES } from '@haulnote/contract/auth/auth.schema';
import type { Edit } from '@haulnote/contract/core/edit.rule';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { endSessions } from '../auth';
import { addAccount, recordAccountEvent, lockAccount, storeAccount } from './account.service';

export const addOperator = (
  tx: Transaction,
  { password, ...fields }: OperatorFields & { password: string },
): Promise<{ id: string }> => addAccount(tx, { ...fields, password }, fields);

export const editOperator = async (
  tx: Transaction,
  id: string,
  edit: Edit<OperatorFields>,
): Promise<void> => {
  const stored = await lockAccount(tx, id, STAFF_ROLES);
  const before = { name: stored.name, email: stored.email, role: stored.role } as OperatorFields;
  const changes = changesOf<OperatorFields>(before, edit);
  if (!changes) return;
  await storeAccount(tx, stored, changes);
  if (changes.role) await endSessions(tx, id);
  recordAccountEvent(tx, { ...stored, ...changes }, 'updated', { before, after: changes });
};
