import type { Role } from '@haulnote/contract/auth/auth.schema';
import type { Selectable, Updateable } from 'kysely';
import { hashPassword } from '../../core/access/secrets';
import type { AccountsTable } from '../../core/database/tables';
import { conflict, notFound, onViolation } from '../../core/http/api-error';
import type { Work } from '../../core/work';
import { audit, type AuditEntry, type AuditValues } from '../../shared/audit.service';
import { holdCompany } from '../../shared/company/hold-company.service';
import { endSessions } from '../../shared/sessions.service';

type Account = Selectable<AccountsTable>;

type NewAccount = Pick<Account, 'role' | 'name' | 'email'> & { password: string };

const ANY_ROLE: readonly Role[] = ['driver', 'operator', 'admin'];

const refuseTakenEmail = onViolation({
  accounts_email_taken: () =>
    conflict('taken', 'Another account has this e-mail address.', { email: 'taken' }),
});

export const auditAccount = (
  work: Work,
  { id, role, name }: Pick<Account, 'id' | 'role' | 'name'>,
  verb: 'created' | 'updated' | 'deactivated' | 'reactivated' | 'password_reset',
  values?: Pick<AuditEntry, 'before' | 'after'>,
): Promise<void> => {
  work.announce('accounts');
  const subject = role === 'driver' ? 'driver' : 'operator';
  return audit(work, {
    action: `${subject}.${verb}`,
    subjectId: id,
    subjectLabel: name,
    ...values,
  });
};

export const holdAccount = async (work: Work, id: string, roles = ANY_ROLE): Promise<Account> => {
  await holdCompany(work);
  return work.db
    .selectFrom('accounts')
    .selectAll()
    .where(eb => eb.and({ companyId: work.companyId, id }))
    .where('role', 'in', roles)
    .executeTakeFirstOrThrow(notFound);
};

/** Changes a held account, unless that would leave the company with nobody to manage it. */
export const storeAccount = async (
  { db, companyId }: Work,
  account: Account,
  changes: Updateable<AccountsTable>,
): Promise<void> => {
  await db
    .updateTable('accounts')
    .set(changes)
    .where('id', '=', account.id)
    .execute()
    .catch(refuseTakenEmail);
  if (account.role !== 'admin') return;
  await db
    .selectFrom('accounts')
    .select('id')
    .where(eb => eb.and({ companyId, role: 'admin', active: true }))
    .limit(1)
    .executeTakeFirstOrThrow(() =>
      conflict('last_administrator', 'A company needs at least one active administrator.'),
    );
};

export const addAccount = async (
  work: Work,
  { password, ...account }: NewAccount,
  described: AuditValues,
): Promise<{ id: string }> => {
  const { id } = await work.db
    .insertInto('accounts')
    .values({ ...account, companyId: work.companyId, passwordHash: await hashPassword(password) })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(refuseTakenEmail);
  await auditAccount(work, { ...account, id }, 'created', { after: described });
  return { id };
};

export const assignPassword = async (work: Work, id: string, password: string): Promise<void> => {
  const passwordHash = await hashPassword(password);
  const account = await holdAccount(work, id);
  await storeAccount(work, account, { passwordHash });
  await endSessions(work, id);
  await auditAccount(work, account, 'password_reset');
};

export const switchAccount = async (work: Work, id: string, active: boolean): Promise<void> => {
  const account = await holdAccount(work, id);
  if (account.active === active) return;
  await storeAccount(work, account, { active });
  await endSessions(work, id);
  await auditAccount(work, account, active ? 'reactivated' : 'deactivated');
};
