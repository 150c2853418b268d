import type { Database } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';

/** Refuses an id that is not one of this company's drivers. */
export const loadDriverName = async (
  db: Database,
  companyId: string,
  id: string,
): Promise<string> => {
  const { name } = await db
    .selectFrom('accounts')
    .select('name')
    .where(eb => eb.and({ id, companyId, role: 'driver' }))
    .executeTakeFirstOrThrow(notFound);
  return name;
};
