import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../core/database/database';

// By place only: PostgreSQL reads names such as EST or GMT+3 differently from everyone else.
const PLACE = '^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)/|^UTC$';

// PostgreSQL opens a file for each zone, and they change only when it is updated.
const knownZones = new LRUCache<string, string[], Database>({
  max: 1,
  ttl: 3_600_000,
  fetchMethod: async (pattern, _stale, { context: db }) => {
    const { rows } = await sql<{ name: string }>`
      select name from pg_timezone_names where name ~ ${pattern} order by name`.execute(db);
    return rows.map(({ name }) => name);
  },
});

export const loadTimeZones = (db: Database): Promise<string[]> =>
  knownZones.forceFetch(PLACE, { context: db });

/** Both must know it: the database cuts days by it, and Node prints times in it. */
export const isTimeZone = async (db: Database, timeZone: string): Promise<boolean> => {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  return (await loadTimeZones(db)).includes(timeZone);
};
