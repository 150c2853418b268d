import { sql } from 'kysely';
import type { Database } from '../../core/database/database';

// A page that was left open over a weekend still finds its result.
const DAYS_KEPT = 4;

/** What lasts of a task was stored by its `keep`. */
export const pruneEndedTasks = async (db: Database): Promise<void> => {
  await db
    .deleteFrom('backgroundTasks')
    .where('endedAt', '<', sql<string>`now() - make_interval(days => ${DAYS_KEPT})`)
    .execute();
};
