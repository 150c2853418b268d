import type { Compilable, CompiledQuery } from 'kysely';
import type pg from 'pg';
import { createDatabase, type Database } from './database';

// Each connection keeps every statement that it has prepared, so their number has a limit.
const MOST_STATEMENTS = 300;

/** The database on this pool, with each statement prepared once for a connection. Make one for a pool. */
export const createPreparedDatabase = (pool: pg.Pool): Database => {
  const names = new Map<string, string>();
  return createDatabase(pool, text => {
    if (!names.has(text) && names.size < MOST_STATEMENTS)
      names.set(text, `statement_${names.size}`);
    return names.get(text);
  });
};

/**
 * A query whose SQL is written once, for the few that every phone makes each minute. `build` is
 * given stand-ins for its values, so it may only pass them on as parameters.
 */
export const compiledOnce = <Key extends string, Row>(
  build: (db: Database, values: Record<Key, string>) => Compilable<Row>,
): ((db: Database, values: Record<Key, string>) => Promise<Row[]>) => {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    const standIns = new Map<unknown, string>(
      Object.entries<string>(values).map(([key, value]) => [`:${key}`, value]),
    );
    compiled ??= build(
      db,
      Object.fromEntries(Object.keys(values).map(key => [key, `:${key}`])) as typeof values,
    ).compile();
    const parameters = compiled.parameters.map(given => standIns.get(given) ?? given);
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
};
