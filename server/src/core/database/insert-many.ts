import {
  sql,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type Selectable,
} from 'kysely';
import type { Database } from './connection';
import { toSnakeCase } from './snake-case';
import type { Tables } from './tables';

/** A row as it is read, so a JSON column takes its value and not a string. */
export type NewRow<Table> = {
  [Column in keyof Insertable<Table>]: Selectable<Table>[Column & keyof Selectable<Table>];
};

/** An insert of any number of rows, sent as one parameter. There must be at least one. */
export const insertMany = <Name extends keyof Tables>(
  db: Database,
  table: Name,
  rows: readonly NewRow<Tables[Name]>[],
): InsertQueryBuilder<Tables, Name, InsertResult> => {
  const fields = Object.keys(rows[0] ?? {});
  const columns = fields.map(toSnakeCase);
  const json = JSON.stringify(
    rows.map(row => {
      const named: Record<string, unknown> = {};
      columns.forEach((column, index) => {
        const value = row[fields[index] as keyof typeof row];
        // A column that is left out reads as null, and is that much less to write and parse.
        if (value !== null && value !== undefined) named[column] = value;
      });
      return named;
    }),
  );
  return db
    .insertInto(table)
    .columns(fields as never[])
    .expression(
      sql`select ${sql.join(columns.map(sql.ref))} from json_populate_recordset(null::${sql.table(table)}, ${json})`,
    );
};
