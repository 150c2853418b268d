import { sql, type Expression, type SqlBool } from 'kysely';

const MOST_WORDS = 10;

/** Rows that hold every typed word, in any order, whatever the case, accents and punctuation. */
export const hasWords = (
  table: 'accounts' | 'vehicles' | 'customers' | 'sites' | 'events',
  typed: string | undefined,
): Expression<SqlBool> => {
  if (!typed) return sql.lit(true);
  const column = sql.ref(`${table}.searchText`);
  const matches = typed
    .split(/\s+/, MOST_WORDS)
    .map(word => sql`${column} like '%' || search_key(${word}) || '%'`);
  return sql<SqlBool>`(${sql.join(matches, sql` and `)})`;
};
