import type { Compilable } from 'kysely';
import type pg from 'pg';
import { CAMEL_CASE, type Database } from './database';

export interface Connections {
  db: Database;
  pool: pg.Pool;
}

/**
 * A query that is built once and planned once a connection, for the few that every phone makes each
 * minute. `build` is given stand-ins for its values, so it may only pass them on as parameters.
 */
export const prepared = <Key extends string, Row>(
  name: string,
  build: (db: Database, values: Record<Key, string>) => Compilable<Row>,
): ((connections: Connections, values: Record<Key, string>) => Promise<Row[]>) => {
  let compiled: ReturnType<Compilable<Row>['compile']> | undefined;
  return async ({ db, pool }, values) => {
    const standIns = new Map<unknown, string>(
      Object.entries<string>(values).map(([key, value]) => [`:${key}`, value]),
    );
    compiled ??= build(
      db,
      Object.fromEntries(Object.keys(values).map(key => [key, `:${key}`])) as typeof values,
    ).compile();
    const { sql: text, parameters, queryId } = compiled;
    const { rows } = await pool.query({
      name,
      text,
      values: parameters.map(given => standIns.get(given) ?? given),
    });
    return (await CAMEL_CASE.transformResult({ queryId, result: { rows } })).rows as Row[];
  };
};
