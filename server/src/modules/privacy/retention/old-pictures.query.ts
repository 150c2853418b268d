import { PICTURE_MONTHS } from '@haulnote/contract/privacy/privacy.schema';
import { sql } from 'kysely';
import type { Database } from '../../../core/database/database';

export const countPicturesByAge = async (
  db: Database,
  companyId: string,
): Promise<{ months: number; count: number }[]> => {
  const before = (months: string) => sql`now() - make_interval(months => ${sql.ref(months)})`;
  // Each picture is counted once, between two choices, and the counts are added up from the oldest.
  const { rows } = await sql<{ months: number; count: number }>`
    select months, sum(count) over (order by months desc)::bigint as count
    from (
      select months, lead(months) over (order by months) as next_months
      from unnest(${PICTURE_MONTHS}::integer[]) months
    ) choices, lateral (
      select count(*) from media
      where company_id = ${companyId} and removed_at is null
        and received_at < ${before('months')} and received_at >= coalesce(${before('nextMonths')}, '-infinity')
    ) aged
    order by months`.execute(db);
  return rows;
};
