import { PICTURE_MONTHS } from '@haulnote/contract/privacy/privacy.schema';
import { sql } from 'kysely';
import type { Database } from '../../../core/database/database';

export const countPicturesByAge = async (
  db: Database,
  companyId: string,
): Promise<{ months: number; count: number }[]> => {
  const counts = PICTURE_MONTHS.map(
    months =>
      sql`count(*) filter (where received_at < (select now() - make_interval(months => ${months})))`,
  );
  const { rows } = await sql<{ months: number; count: number }>`
    select months, count from unnest(${PICTURE_MONTHS}::integer[], (
      select array[${sql.join(counts)}] from media where company_id = ${companyId} and removed_at is null
    )) aged (months, count)`.execute(db);
  return rows;
};
