import { sql, type Selectable } from 'kysely';
import type { Database } from './database';
import { toSnakeCase } from './snake-case';
import type { Tables } from './tables';

/**
 * Updates any number of rows in one statement, and gives them as they then stand. A column that is
 * undefined in a row keeps its value there. A JSON column takes its value, not a string.
 */
export const updateMany = async <
  Name extends keyof Tables,
  Column extends keyof Selectable<Tables[Name]> & string = never,
>(
  db: Database,
  table: Name,
  changes: readonly (Partial<Selectable<Tables[Name]>> & { id: string })[],
  returning: readonly Column[] = [],
): Promise<(Pick<Selectable<Tables[Name]>, Column> & { id: string })[]> => {
  const columnNames = new Map<string, string>();
  const given = changes.map(({ id, ...fields }) => {
    const change: Record<string, unknown> = {};
    for (const [field, value] of Object.entries(fields)) {
      if (value === undefined) continue;
      const column = columnNames.get(field) ?? toSnakeCase(field);
      columnNames.set(field, column);
      change[column] = value;
    }
    return { id, change };
  });
  if (columnNames.size === 0) return [];

  const target = sql.table(table);
  const columns = sql.join([...columnNames.values()].map(sql.ref));
  const { rows } = await sql<Pick<Selectable<Tables[Name]>, Column> & { id: string }>`
    update ${target} set (${columns}) = (select ${columns} from jsonb_populate_record(${target}, given.change))
    from json_to_recordset(${JSON.stringify(given)}) given (id uuid, change jsonb)
    where ${target}.id = given.id
    returning ${sql.join(['id', ...returning].map(column => sql.ref(`${table}.${column}`)))}`.execute(
    db,
  );
  return rows;
};
