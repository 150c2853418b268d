import type { Role } from '@haulnote/contract/auth/auth.schema';
import { LRUCache } from 'lru-cache';
import { NOW, type Database } from '../database/database';
import { digest } from './secrets';

/** Who is calling: a signed-in account, or a company key. */
export interface Actor {
  id: string;
  companyId: string;
  role: Role | 'erp';
  name: string;
  sessionId: string;
}

export interface Actors {
  bySessionToken(token: string): Promise<Actor | undefined>;
  /** Makes the next call of every session ask the database again. */
  forgetAll(): void;
}

// Ending a session clears this in every process. The lifetime bounds a missed signal.
const CACHE_MS = 5000;

export const createActors = (db: Database): Actors => {
  const cache = new LRUCache<string, Promise<Actor | undefined>>({ max: 20_000, ttl: CACHE_MS });

  const load = (token: string): Promise<Actor | undefined> => {
    const actor = db
      .selectFrom('sessions')
      .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
      .select(['accounts.id', 'accounts.companyId', 'role', 'name', 'sessions.id as sessionId'])
      .where('tokenHash', '=', digest(token))
      .where('tokenExpiresAt', '>', NOW)
      .where('active', '=', true)
      .executeTakeFirst();
    cache.set(token, actor);
    actor.catch(() => cache.delete(token));
    return actor;
  };

  return {
    bySessionToken: token => cache.get(token) ?? load(token),
    forgetAll: () => cache.clear(),
  };
};
