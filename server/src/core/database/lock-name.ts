import { sql } from 'kysely';
import type { Database } from './database';

/** Waits until no other transaction, in any process, holds this name, and holds it until the commit. */
export const lockName = async (transaction: Database, name: string): Promise<void> => {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
};
