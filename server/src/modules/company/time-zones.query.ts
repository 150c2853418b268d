import { sql } from 'kysely';
import type { Database } from '../../core/database/database';

// By place only: PostgreSQL reads names such as EST or GMT+3 differently from everyone else.
const PLACE = '^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)/|^UTC$';

export const loadTimeZones = async (db: Database): Promise<string[]> => {
  const { rows } = await sql<{ name: string }>`
    select name from pg_timezone_names where name ~ ${PLACE} order by name`.execute(db);
  return rows.map(({ name }) => name);
};

/** Both must know it: the database cuts days by it, and Node prints times in it. */
export const isTimeZone = async (db: Database, timeZone: string): Promise<boolean> => {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  return (await loadTimeZones(db)).includes(timeZone);
};
