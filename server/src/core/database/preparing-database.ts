import type pg from 'pg';
import { createDatabase, type Database } from './database';

// Each connection keeps every statement that it has prepared, so their number has a limit.
const MOST_STATEMENTS = 200;

const names = new Map<string, string>();

const nameOf = (text: string): string | undefined => {
  if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `statement_${names.size}`);
  return names.get(text);
};

/**
 * The same database, with each statement prepared once for a connection. It suits a driver's requests,
 * which repeat a few look-ups by id that take longer to plan than to run.
 */
export const preparingDatabase = (pool: pg.Pool): Database => createDatabase(pool, nameOf);
