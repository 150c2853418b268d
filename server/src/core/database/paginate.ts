import { LIMITS } from '@haulnote/contract/core/limits';
import type { Page } from '@haulnote/contract/core/page.schema';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import * as v from 'valibot';
import { invalid } from '../http/api-error';

export interface Paging {
  /** Non-null columns that together are unique, in the order of an index. */
  by: readonly string[];
  direction: 'asc' | 'desc';
  after: string | undefined;
  size?: number;
}

const Cursor = v.pipe(v.string(), v.parseJson(), v.array(v.union([v.string(), v.number()])));

const DATA_EXCEPTION = /^22/;

/** One page by keyset, so that the last page costs no more than the first. */
export const paginate = async <DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { by, direction, after, size = LIMITS.pageSize }: Paging,
): Promise<Page<Row>> => {
  const columns = sql.join(by.map(sql.ref));
  let page = by
    .reduce((ordered, column) => ordered.orderBy(sql.ref(column), direction), query)
    .limit(size + 1);
  if (after) {
    const cursor = v.safeParse(Cursor, Buffer.from(after, 'base64url').toString());
    if (!cursor.success || cursor.output.length !== by.length) throw invalid({ after: 'invalid' });
    page = page.where(
      sql<SqlBool>`(${columns}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(cursor.output)})`,
    );
  }
  const found = (await page
    .select(sql`json_build_array(${columns})::text`.as('cursor'))
    .execute()
    .catch(error => {
      throw after && DATA_EXCEPTION.test(error.code) ? invalid({ after: 'invalid' }) : error;
    })) as (Row & { cursor: string })[];
  const last = found.length > size ? found[size - 1] : undefined;
  return {
    rows: found.slice(0, size).map(({ cursor: _, ...row }) => row as Row),
    next: last ? Buffer.from(last.cursor).toString('base64url') : null,
  };
};
