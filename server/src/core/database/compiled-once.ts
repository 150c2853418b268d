import type { Compilable, CompiledQuery, RawBuilder } from 'kysely';
import type { Database } from './connection';

type Query<Row> = Compilable<Row> | RawBuilder<Row>;

type Values<Key extends string> = Record<Key, string>;

/**
 * A query whose SQL is written once, for those that every phone causes all day. `build` is
 * given stand-ins for its values, so it may only pass them on as parameters.
 */
export const compiledOnce = <Key extends string, Row>(
  build: (db: Database, values: Values<Key>) => Query<Row>,
): ((db: Database, values: Values<Key>) => Promise<Row[]>) => {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    const standIns = new Map<unknown, string>(
      Object.entries<string>(values).map(([key, value]) => [`:${key}`, value]),
    );
    compiled ??= build(
      db,
      Object.fromEntries(Object.keys(values).map(key => [key, `:${key}`])) as typeof values,
    ).compile(db);
    const parameters = compiled.parameters.map(given => standIns.get(given) ?? given);
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
};

/** A query about any number of ids, which is `compiledOnce` for the usual single one. */
export const compiledForOneId = <Row, Key extends string = never>(
  build: (db: Database, ids: readonly string[], values: Values<Key>) => Query<Row>,
): ((db: Database, ids: readonly string[], values?: Values<Key>) => Promise<Row[]>) => {
  const loadOne = compiledOnce<Key | 'id', Row>((db, values) => build(db, [values.id], values));
  return async (db, ids, values = {} as Values<Key>) =>
    ids.length === 1
      ? loadOne(db, { ...values, id: ids[0] as string })
      : (await db.executeQuery(build(db, ids, values).compile(db))).rows;
};
