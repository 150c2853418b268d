import { finished } from 'node:stream/promises';
import { CompiledQuery, type PostgresPoolClient } from 'kysely';
import type { PoolClient } from 'pg';
import copyStreams from 'pg-copy-streams';
import type { Database } from './database';
import { toSnakeCase, type NewRow } from './insert-many';
import type { Tables } from './tables';

const FROM_CLIENT = ' from stdin';

const cellOf = (value: unknown): string => {
  if (value === null || value === undefined) return '\\N';
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return text.replace(/[\\\t\n\r]/g, special => JSON.stringify(special).slice(1, -1));
};

/**
 * Adds rows with `COPY`, which PostgreSQL reads far quicker than `insertMany`'s JSON. It has no
 * `on conflict` or `returning`, and takes any object or array as a JSON column's value.
 */
export const copyMany = async <Name extends keyof Tables>(
  db: Database,
  table: Name,
  rows: readonly NewRow<Tables[Name]>[],
): Promise<void> => {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  const lines = rows.map(row =>
    fields.map(field => cellOf(row[field as keyof typeof row])).join('\t'),
  );
  const columns = fields.map(field => `"${toSnakeCase(field)}"`).join();
  const statement = `copy ${toSnakeCase(table)} (${columns})${FROM_CLIENT}`;
  await db.executeQuery(CompiledQuery.raw(statement, [Buffer.from(`${lines.join('\n')}\n`)]));
};

/** Kysely knows no `COPY`, so its rows travel as the statement's one parameter as far as here. */
export const withCopy = (client: PoolClient): PostgresPoolClient => {
  const query = async (statement: string, parameters: unknown[]) => {
    if (!statement.endsWith(FROM_CLIENT)) return client.query(statement, parameters);
    await finished(client.query(copyStreams.from(statement)).end(parameters[0]));
    return { command: 'COPY', rows: [] };
  };
  // Kysely's other form of `query` takes a cursor, and no cursor is set up.
  return { query, release: () => client.release() } as unknown as PostgresPoolClient;
};
