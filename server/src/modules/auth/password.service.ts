import type { Credentials, Role } from '@haulnote/contract/auth/auth.schema';
import type { Actor } from '../../core/access/actors';
import { hashPassword, isRightPassword } from '../../core/access/secrets';
import type { Database } from '../../core/database/database';
import { ApiError, invalid } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { transact } from '../../core/transaction';
import type { Caller } from './caller.rule';
import { endSessions } from './end-sessions.service';
import { limitSignIn, limitTries } from './password-tries.service';
import { voidInvitation } from './void-invitation.service';

export type AccountRef = Pick<Actor, 'id' | 'companyId'>;

const invalidCredentials = (): ApiError => new ApiError('invalid_credentials');

const wrongPassword = (): ApiError => invalid({ currentPassword: 'wrong_password' });

export const signIn = async <Session>(
  { db, pool }: Services,
  {
    email,
    password,
    deviceKey,
    caller,
    roles,
  }: Credentials & { caller: Caller; roles: readonly Role[] },
  openSession: (db: Database, account: AccountRef) => Promise<Session>,
): Promise<{ account: AccountRef; session: Session }> => {
  const selectAccount = (from: Database) =>
    from
      .selectFrom('accounts')
      .select(['id', 'companyId', 'passwordHash'])
      .where(eb => eb.and({ email, active: true }))
      .where('role', 'in', roles);

  const found = await selectAccount(db).executeTakeFirst();
  const passwordHash = found?.passwordHash ?? undefined;
  const isRight = await limitSignIn(
    pool,
    { caller, deviceKey, accountId: found?.id, login: `${roles} ${email}`, passwordHash },
    () => isRightPassword(passwordHash, password),
  );
  if (!passwordHash || !isRight) throw invalidCredentials();

  return db.transaction().execute(async transaction => {
    // A reset that lands while the password is being checked must not leave this session behind.
    const account = await selectAccount(transaction)
      .where('passwordHash', '=', passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(invalidCredentials);
    return { account, session: await openSession(transaction, account) };
  });
};

export const replacePassword = async (
  services: Services,
  actor: Actor,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> => {
  const current = await services.db
    .selectFrom('accounts')
    .select(['id', 'passwordHash'])
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
  const isRight = await limitTries(services.pool, actor.sessionId, () =>
    isRightPassword(current.passwordHash, currentPassword),
  );
  if (!isRight) throw wrongPassword();
  const passwordHash = await hashPassword(newPassword);
  await transact(services, actor, async tx => {
    await tx.db
      .updateTable('accounts')
      .set({ passwordHash })
      .where(eb => eb.and(current))
      .returning('id')
      .executeTakeFirstOrThrow(wrongPassword);
    await endSessions(tx, actor.id, actor.sessionId);
    await voidInvitation(tx, actor.id);
  });
};
