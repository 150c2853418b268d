import type { Role } from '@haulnote/contract/auth/auth.schema';
import type { Selectable, Updateable } from 'kysely';
import { hashPassword } from '../../core/access/secrets';
import type { AccountsTable } from '../../core/database/tables';
import type { EventDetails, EventValues } from '../../core/events/new-event';
import { ApiError, notFound, onViolation } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { endSessions, voidInvitation } from '../auth';
import { lockCompany } from '../company';

type Account = Selectable<AccountsTable>;

type NewAccount = Pick<Account, 'role' | 'name' | 'email'> & { password?: string };

const ANY_ROLE: readonly Role[] = ['driver', 'operator', 'admin'];

const emailTaken = (): ApiError =>
  new ApiError('taken', {
    message: 'Another account has this e-mail address.',
    fields: { email: 'taken' },
  });

const refuseTakenEmail = onViolation({
  accounts_email_taken: emailTaken,
  accounts_email_in_company: emailTaken,
});

export const recordAccountEvent = (
  tx: Transaction,
  { id, role, name }: Pick<Account, 'id' | 'role' | 'name'>,
  verb: 'created' | 'updated' | 'deactivated' | 'reactivated' | 'password_reset',
  values?: Pick<EventDetails, 'before' | 'after'>,
): void => {
  const subject = role === 'driver' ? 'driver' : 'operator';
  tx.record({
    type: `${subject}.${verb}`,
    subjectId: id,
    subjectLabel: name,
    ...values,
  });
};

export const lockAccount = async (
  tx: Transaction,
  id: string,
  roles = ANY_ROLE,
): Promise<Account> => {
  await lockCompany(tx);
  return tx.db
    .selectFrom('accounts')
    .selectAll()
    .where(eb => eb.and({ companyId: tx.companyId, id }))
    .where('role', 'in', roles)
    .where('erasedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
};

/** Changes a locked account, unless that would leave the company with nobody to manage it. */
export const storeAccount = async (
  { db, companyId }: Transaction,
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
    .executeTakeFirstOrThrow(() => new ApiError('last_administrator'));
};

export const addAccount = async (
  tx: Transaction,
  { password, ...account }: NewAccount,
  described: EventValues,
): Promise<{ id: string }> => {
  const passwordHash = password === undefined ? null : await hashPassword(password);
  const { id } = await tx.db
    .insertInto('accounts')
    .values({ ...account, companyId: tx.companyId, passwordHash })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(refuseTakenEmail);
  recordAccountEvent(tx, { ...account, id }, 'created', { after: described });
  return { id };
};

export const assignPassword = async (
  tx: Transaction,
  id: string,
  password: string,
): Promise<void> => {
  const passwordHash = await hashPassword(password);
  const account = await lockAccount(tx, id);
  await storeAccount(tx, account, { passwordHash });
  await endSessions(tx, id);
  await voidInvitation(tx, id);
  recordAccountEvent(tx, account, 'password_reset');
};

export const switchAccount = async (
  tx: Transaction,
  id: string,
  active: boolean,
): Promise<void> => {
  const account = await lockAccount(tx, id);
  if (account.active === active) return;
  await storeAccount(tx, account, { active });
  await endSessions(tx, id);
  await voidInvitation(tx, id);
  recordAccountEvent(tx, account, active ? 'reactivated' : 'deactivated');
};
