import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { NOW, type Database } from '../database/database';
import { compiledOnce } from '../database/compiled-once';
import type { Actor } from './actors';
import { digest } from './secrets';

export interface SessionCache {
  find(token: string): Promise<Actor | undefined>;
  clear(): void;
}

interface Entry {
  actor: Promise<Actor | undefined>;
  /** Missing while it loads. */
  accountId?: string;
  /** How many checks there had been when it was asked for. */
  checkCount: number;
}

// Ending a session clears the cache in every process. This bounds a missed signal, and any other change.
const RECHECK_MS = 5000;

// Shorter than `session_changes` keeps its rows.
const LONGEST_MS = 30 * 60_000;

const MOST_SESSIONS = 50_000;

const findSession = compiledOnce((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .select(['accounts.id', 'accounts.companyId', 'role', 'name', 'sessions.id as sessionId'])
    .select(sql<number>`ceil(date_part('epoch', token_expires_at - now()) * 1000)`.as('msLeft'))
    .where('tokenHash', '=', tokenHash)
    .where('tokenExpiresAt', '>', NOW)
    .where('active', '=', true),
);

/** A snapshot names the transactions that had committed, where a time or a number would skip a slow one. */
const loadChanges = async (
  db: Database,
  since: string | null,
): Promise<{ snapshot: string; accountIds: string[] }> =>
  db
    .selectNoFrom([
      sql<string>`pg_current_snapshot()::text`.as('snapshot'),
      sql<string[]>`array(
        select account_id from session_changes where transaction_id >= pg_snapshot_xmin(${since})
          and not pg_visible_in_snapshot(transaction_id, ${since}))`.as('accountIds'),
    ])
    .executeTakeFirstOrThrow();

/** One question every few seconds vouches for all sessions, so that a request need not ask about its own. */
export const createSessionCache = (db: Database, recheckMs = RECHECK_MS): SessionCache => {
  const cache = new LRUCache<string, Entry>({ max: MOST_SESSIONS, ttl: LONGEST_MS });
  let checked: { at: number; snapshot: string | null } = { at: -Infinity, snapshot: null };
  let checking: Promise<void> | undefined;
  let checkCount = 0;
  // By account, the last check that found it changed. Going through all entries would stall a large fleet.
  const changedInCheck = new Map<string, number>();

  const isOutdated = (entry: Entry): boolean =>
    entry.checkCount < (entry.accountId ? (changedInCheck.get(entry.accountId) ?? 0) : checkCount);

  const checkForChanges = async (): Promise<void> => {
    const at = performance.now();
    const { snapshot, accountIds } = await loadChanges(db, checked.snapshot);
    checkCount++;
    for (const accountId of accountIds) changedInCheck.set(accountId, checkCount);
    checked = { at, snapshot };
  };

  const load = (token: string): Entry => {
    const entry: Entry = {
      checkCount,
      actor: findSession(db, { tokenHash: digest(token) }).then(([found]) => {
        if (!found) {
          // Or a flood of made-up tokens would push out real sessions.
          cache.delete(token);
          return undefined;
        }
        const { msLeft, ...actor } = found;
        if (cache.peek(token) === entry)
          cache.set(
            token,
            { ...entry, accountId: actor.id },
            { ttl: Math.min(msLeft, LONGEST_MS) },
          );
        return actor;
      }),
    };
    cache.set(token, entry);
    entry.actor.catch(() => cache.delete(token));
    return entry;
  };

  return {
    find: async token => {
      if (performance.now() - checked.at >= recheckMs)
        await (checking ??= checkForChanges().finally(() => (checking = undefined)));
      const known = cache.get(token);
      return (known && !isOutdated(known) ? known : load(token)).actor;
    },
    clear: () => cache.clear(),
  };
};
