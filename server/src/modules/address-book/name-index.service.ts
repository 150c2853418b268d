import { sql } from 'kysely';
import type { Database } from '../../core/database/database';

/**
 * New names wait in a list, until the statement that fills it sorts them all into the search index.
 * Any connection can do that, committed or not, so a long import leaves it to a spare one.
 */
export const sortNewNames = async (db: Database): Promise<void> => {
  await sql`select gin_clean_pending_list('customers_by_words')`.execute(db);
};
