import type { Role } from '@haulnote/contract/auth/auth.schema';
import { COMPANY_KEY_PREFIX, type KeyRole } from '@haulnote/contract/erp/company-key.route';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { NOW, type Database } from '../database/database';
import { compiledOnce } from '../database/prepared';
import { digest } from './secrets';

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

// Ending a session clears this in every process. The lifetime bounds a missed signal.
const CACHE_MS = 5000;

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

const findSession = compiledOnce((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .select(['accounts.id', 'accounts.companyId', 'role', 'name', 'sessions.id as sessionId'])
    .where('tokenHash', '=', tokenHash)
    .where('tokenExpiresAt', '>', NOW)
    .where('active', '=', true),
);

export const createActors = (db: Database): Actors => {
  const cache = new LRUCache<string, Promise<Actor | undefined>>({ max: 20_000, ttl: CACHE_MS });

  const load = (token: string): Promise<Actor | undefined> => {
    const actor = findSession(db, { tokenHash: digest(token) }).then(([found]) => found);
    cache.set(token, actor);
    actor.catch(() => cache.delete(token));
    return actor;
  };

  return {
    bySessionToken: token =>
      token.startsWith(COMPANY_KEY_PREFIX)
        ? loadCompanyKey(db, token)
        : (cache.get(token) ?? load(token)),
    forgetAll: () => cache.clear(),
  };
};
