import { pipeline } from 'node:stream/promises';
import { CompiledQuery } from 'kysely';
import type { PoolClient } from 'pg';
import copyStreams from 'pg-copy-streams';
import { eachSlice } from './batches';
import type { Database, SendStatement } from './connection';
import { isPipelined } from './prepared';
import { toSnakeCase } from './snake-case';
import { insertMany, type NewRow } from './insert-many';
import type { Tables } from './tables';

const FROM_CLIENT = ' from stdin';

const SPECIAL = /[\\\t\n\r]/;

const escape = (text: string): string =>
  SPECIAL.test(text)
    ? text.replace(new RegExp(SPECIAL, 'g'), special => JSON.stringify(special).slice(1, -1))
    : text;

const cellOf = (value: unknown): string => {
  if (value === null || value === undefined) return '\\N';
  // JSON holds no raw tab or line break.
  if (typeof value === 'object') return JSON.stringify(value).replaceAll('\\', '\\\\');
  return typeof value === 'string' ? escape(value) : String(value);
};

/** Written out beforehand, so that PostgreSQL never waits for a row in the middle of a statement. */
const bytesOf = async <Row>(rows: readonly Row[], fields: readonly string[]): Promise<Buffer> => {
  // Many a column repeats the row above, and is then not written out again.
  const above: unknown[] = fields.map(() => null);
  const cells = above.map(cellOf);
  const lineOf = (row: Row): string => {
    for (let column = 0; column < fields.length; column++) {
      const value = row[fields[column] as keyof Row];
      if (value !== above[column]) cells[column] = cellOf(value);
      above[column] = value;
    }
    return cells.join('\t');
  };
  return Buffer.concat(
    await eachSlice(rows, slice => Buffer.from(`${slice.map(lineOf).join('\n')}\n`)),
  );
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
  const fields = Object.keys(rows[0]);
  const columns = fields.map(field => `"${toSnakeCase(field)}"`).join();
  const statement = `copy ${toSnakeCase(table)} (${columns})${FROM_CLIENT}`;
  await db.executeQuery(CompiledQuery.raw(statement, [await bytesOf(rows, fields)]));
};

/** Kysely knows no `COPY`, so its rows travel as the statement's one parameter as far as here. */
export const withCopy =
  (client: PoolClient): SendStatement =>
  async (statement, parameters) => {
    if (!statement.endsWith(FROM_CLIENT)) return client.query(statement, parameters);
    await pipeline(parameters, client.query(copyStreams.from(statement)));
    return { command: 'COPY', rows: [] };
  };
