import { PICTURE_MONTHS } from '@haulnote/contract/privacy/privacy.schema';
import { sql } from 'kysely';
import type { Database } from '../../../core/database/database';

export const countPicturesByAge = async (
  db: Database,
  companyId: string,
): Promise<{ months: number; count: number }[]> => {
  const before = (months: number) => sql`now() - make_interval(months => ${months})`;
  // Each picture is counted once, between two choices. As branches of a union, the counts can run in parallel.
  const spans = PICTURE_MONTHS.map((months, place) => {
    const nextMonths = PICTURE_MONTHS[place + 1];
    return sql`
      select ${months}::integer as months, count(*) from media
      where company_id = ${companyId} and removed_at is null and received_at < ${before(months)}
        and received_at >= ${nextMonths ? before(nextMonths) : '-infinity'}`;
  });
  const { rows } = await sql<{ months: number; count: number }>`
    select months, sum(count) over (order by months desc)::bigint as count
    from (${sql.join(spans, sql` union all `)}) spans order by months`.execute(db);
  return rows;
};
