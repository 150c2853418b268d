import { pipeline } from 'node:stream/promises';
import { CompiledQuery, sql } from 'kysely';
import type { PoolClient } from 'pg';
import copyStreams from 'pg-copy-streams';
import { eachSlice } from './batches';
import type { Database, SendStatement } from './connection';
import { createCopyWriter } from './copy-format';
import { isPipelined } from './prepared';
import { toSnakeCase } from './snake-case';
import { insertMany, type NewRow } from './insert-many';
import type { Tables } from './tables';

const FROM_CLIENT = ' from stdin (format binary)';

const typesByTable = new Map<string, Map<string, string>>();

const loadColumnTypes = async (db: Database, table: string): Promise<Map<string, string>> => {
  const { rows } = await sql<{ name: string; type: string }>`
    select attname as name, typname as type from pg_attribute join pg_type on pg_type.oid = atttypid
    where attrelid = ${table}::regclass`.execute(db);
  const types = new Map(rows.map(({ name, type }) => [name, type]));
  typesByTable.set(table, types);
  return types;
};

/**
 * Adds rows with `COPY`, which PostgreSQL reads far quicker than `insertMany`'s JSON. It has no
 * `on conflict` or `returning`, and takes any object or array as a JSON column's value. A pipeline
 * cannot carry it, and gets an insert.
 */
export const copyMany = async <Name extends keyof Tables>(
  db: Database,
  table: Name,
  rows: readonly NewRow<Tables[Name]>[],
): Promise<void> => {
  if (!rows[0]) return;
  if (isPipelined(db)) {
    await insertMany(db, table, rows).execute();
    return;
  }
  const name = toSnakeCase(table);
  const types = typesByTable.get(name) ?? (await loadColumnTypes(db, name));
  const columns = Object.keys(rows[0]).map(field => {
    const column = toSnakeCase(field);
    return { field: field as never, column, type: types.get(column) ?? column };
  });
  // Written out beforehand, so that PostgreSQL never waits for a row in the middle of a statement.
  const { add, finish } = createCopyWriter(columns);
  await eachSlice(rows, slice => slice.forEach(add));
  const statement = `copy ${name} (${columns.map(({ column }) => `"${column}"`).join()})${FROM_CLIENT}`;
  await db.executeQuery(CompiledQuery.raw(statement, [finish()]));
};

/** Kysely knows no `COPY`, so its rows travel as the statement's one parameter as far as here. */
export const withCopy =
  (client: PoolClient): SendStatement =>
  async (statement, parameters) => {
    if (!statement.endsWith(FROM_CLIENT)) return client.query(statement, parameters);
    await pipeline(parameters, client.query(copyStreams.from(statement)));
    return { command: 'COPY', rows: [] };
  };
