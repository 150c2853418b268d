import type { OperatorFields } from '@haulnote/contract/accounts/account.schema';
import { STAFF_ROLES } from '@haulnote/contract/auth/auth.schema';
import type { Edit } from '@haulnote/contract/company/edit.schema';
import type { Work } from '../../core/work';
import { changesOf } from '../../shared/company/merge-edit.rule';
import { endSessions } from '../../shared/sessions.service';
import { addAccount, auditAccount, holdAccount, storeAccount } from './account.service';

export const addOperator = (
  work: Work,
  { password, ...fields }: OperatorFields & { password: string },
): Promise<{ id: string }> => addAccount(work, { ...fields, password }, fields);

export const editOperator = async (
  work: Work,
  id: string,
  edit: Edit<OperatorFields>,
): Promise<void> => {
  const stored = await holdAccount(work, id, STAFF_ROLES);
  const before = { name: stored.name, email: stored.email, role: stored.role } as OperatorFields;
  const changes = changesOf<OperatorFields>(before, edit);
  if (!changes) return;
  await storeAccount(work, stored, changes);
  if (changes.role) await endSessions(work, id);
  await auditAccount(work, { ...stored, ...changes }, 'updated', { before, after: changes });
};
