import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { CAMEL_CASE, type Database } from './database';
import type { Tables } from './tables';

// Each connection keeps every statement that it has prepared, so their number has a limit.
const MOST_STATEMENTS = 200;

const names = new Map<string, string>();

const nameOf = (text: string): string | undefined => {
  if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `statement_${names.size}`);
  return names.get(text);
};

const preparingOn = (client: pg.PoolClient): PostgresPoolClient =>
  ({
    query: (text: string, values: unknown[]) => client.query({ name: nameOf(text), text, values }),
    release: () => client.release(),
  }) as unknown as PostgresPoolClient;

/**
 * The same database, with each statement prepared once for a connection. It suits a driver's requests,
 * which repeat a few look-ups by id that take longer to plan than to run.
 */
export const preparingDatabase = (pool: pg.Pool): Database =>
  new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: async () => preparingOn(await pool.connect()), end: () => pool.end() },
    }),
    plugins: [CAMEL_CASE],
  });
