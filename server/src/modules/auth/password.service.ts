import type { Credentials, Role } from '@haulnote/contract/auth/auth.schema';
import type { Actor } from '../../core/access/actors';
import { hashPassword, isRightPassword } from '../../core/access/secrets';
import type { Database } from '../../core/database/database';
import { ApiError, invalid } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { transact } from '../../core/work';
import { endSessions } from '../../shared/sessions.service';

export type AccountRef = Pick<Actor, 'id' | 'companyId'>;

export const checkCredentials = async (
  db: Database,
  { email, password }: Credentials,
  roles: Role[],
): Promise<AccountRef> => {
  const account = await db
    .selectFrom('accounts')
    .select(['id', 'companyId', 'passwordHash'])
    .where('email', '=', email)
    .where('role', 'in', roles)
    .where('active', '=', true)
    .executeTakeFirst();
  const isRight = await isRightPassword(account?.passwordHash, password);
  if (!account || !isRight) throw new ApiError(401, 'invalid_credentials', 'Invalid credentials');
  return { id: account.id, companyId: account.companyId };
};

export const replacePassword = async (
  services: Services,
  actor: Actor,
  change: { currentPassword: string; newPassword: string },
): Promise<void> => {
  const account = await services.db
    .selectFrom('accounts')
    .select('passwordHash')
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
  if (!(await isRightPassword(account.passwordHash, change.currentPassword)))
    throw invalid({ currentPassword: 'wrong_password' });
  const passwordHash = await hashPassword(change.newPassword);
  await transact(services, actor, async work => {
    await work.db
      .updateTable('accounts')
      .set({ passwordHash })
      .where('id', '=', actor.id)
      .execute();
    await endSessions(work, actor.id, actor.sessionId);
  });
};
