import { createHmac } from 'node:crypto';
import type { Tokens } from '@haulnote/contract/auth/auth.schema';
import { sql, type Expression, type SqlBool } from 'kysely';
import { digest, newToken } from '../../core/access/secrets';
import { NOW, type Database } from '../../core/database/database';
import { ApiError } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import type { AccountRef } from './password.service';

const TOKEN_HOURS = 1;
const REFRESH_HOURS = 30 * 24;
export const STAFF_SESSION_HOURS = 16;

const inHours = (hours: number): Expression<string> =>
  sql<string>`now() + make_interval(hours => ${hours})`;

const holdsRefreshToken = (refreshToken: string): Expression<SqlBool> =>
  sql<SqlBool>`${digest(refreshToken)} in (refresh_hash, previous_refresh_hash)`;

const columnsOf = ({ token, refreshToken }: Tokens) => ({
  tokenHash: digest(token),
  tokenExpiresAt: inHours(TOKEN_HOURS),
  refreshHash: digest(refreshToken),
  expiresAt: inHours(REFRESH_HOURS),
});

const sessionExpired = (): ApiError => new ApiError('session_expired');

export const openDriverSession = async (
  db: Database,
  { id, companyId }: AccountRef,
): Promise<Tokens> => {
  const tokens = { token: newToken(), refreshToken: newToken() };
  await db
    .insertInto('sessions')
    .values({ accountId: id, companyId, salt: newToken(), ...columnsOf(tokens) })
    .execute();
  return tokens;
};

export const openStaffSession = async (
  db: Database,
  { id, companyId }: AccountRef,
): Promise<string> => {
  const token = newToken();
  const expiresAt = inHours(STAFF_SESSION_HOURS);
  await db
    .insertInto('sessions')
    .values({
      accountId: id,
      companyId,
      salt: newToken(),
      tokenHash: digest(token),
      tokenExpiresAt: expiresAt,
      expiresAt,
    })
    .execute();
  return token;
};

/**
 * A refresh token works until its successor is first used. Successors are derived from it, so a
 * repeat after a lost reply gets the same pair, in whatever order the two requests arrive.
 */
export const refreshSession = async (db: Database, refreshToken: string): Promise<Tokens> => {
  const { salt } = await db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .select('salt')
    .where(holdsRefreshToken(refreshToken))
    .where('expiresAt', '>', NOW)
    .where('active', '=', true)
    .executeTakeFirstOrThrow(sessionExpired);
  const derive = (purpose: string): string =>
    createHmac('sha256', salt).update(`${purpose}:${refreshToken}`).digest('base64url');
  const tokens = { token: derive('session'), refreshToken: derive('refresh') };
  await db
    .updateTable('sessions')
    .set({ ...columnsOf(tokens), previousRefreshHash: digest(refreshToken) })
    .where(holdsRefreshToken(refreshToken))
    .returning('id')
    .executeTakeFirstOrThrow(sessionExpired);
  return tokens;
};

const endSession = async ({ db, live }: Services, which: Expression<SqlBool>): Promise<void> => {
  const ended = await db.deleteFrom('sessions').where(which).returning('id').execute();
  live.dropSessions(ended.map(({ id }) => id));
};

export const endSessionByRefreshToken = (services: Services, refreshToken: string): Promise<void> =>
  endSession(services, holdsRefreshToken(refreshToken));

export const endSessionById = (services: Services, id: string): Promise<void> =>
  endSession(services, sql<SqlBool>`id = ${id}`);

export const sweepSessions = async (db: Database): Promise<void> => {
  await db.deleteFrom('sessions').where('expiresAt', '<', NOW).execute();
  await db.deleteFrom('sessionChanges').where('at', '<', inHours(-1)).execute();
};
