import { sql, type Expression, type SqlBool } from 'kysely';

/** Whatever the case and accents. A trigram index on `fold(column)` serves it. */
export const containsText = (column: string, typed: string): Expression<SqlBool> =>
  sql<SqlBool>`fold(${sql.ref(column)}) like fold(${`%${typed.replace(/[\\%_]/g, '\\$&')}%`})`;

/** A time within these days, both included, as the company's clocks show them. Either end may be open. */
export const withinDays = (
  column: string,
  { from, to }: { from?: string; to?: string },
  timeZone: string,
): Expression<SqlBool> =>
  sql<SqlBool>`(${sql.ref(column)} >= ${from ?? '-infinity'}::date::timestamp at time zone ${timeZone}
    and ${sql.ref(column)} < (${to ?? 'infinity'}::date + 1)::timestamp at time zone ${timeZone})`;
