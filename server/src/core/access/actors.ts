import type { Role } from '@haulnote/contract/auth/auth.schema';
import { COMPANY_KEY_PREFIX, type KeyRole } from '@haulnote/contract/erp/company-key.route';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { digest } from './secrets';
import { createSessionCache } from './session-cache';

/** Who is calling: a signed-in account, or a company key. */
export interface Actor {
  id: string;
  companyId: string;
  role: Role | KeyRole;
  name: string;
  sessionId: string;
}

export interface Actors {
  /** Takes a company key too. */
  bySessionToken(token: string): Promise<Actor | undefined>;
  /** Makes the next call of every session ask the database again. */
  forgetAll(): void;
}

// Never cached, so that a revoked key stops at once in every process.
const loadCompanyKey = async (db: Database, secret: string): Promise<Actor | undefined> => {
  const { rows } = await sql<Actor>`
    with found as (
      select * from company_keys where secret_hash = ${digest(secret)} and revoked_at is null
    ), used as (
      update company_keys set last_used_at = now() from found
      where company_keys.id = found.id and coalesce(found.last_used_at < now() - interval '1 minute', true)
    )
    select id, company_id, role, name, id as session_id from found`.execute(db);
  return rows[0];
};

export const createActors = (db: Database): Actors => {
  const sessions = createSessionCache(db);
  return {
    bySessionToken: token =>
      token.startsWith(COMPANY_KEY_PREFIX) ? loadCompanyKey(db, token) : sessions.find(token),
    forgetAll: sessions.clear,
  };
};
