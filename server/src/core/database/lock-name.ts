import { sql } from 'kysely';
import type { Database } from './database';

/** Waits until no other transaction, in any process, holds this name, and holds it until the commit. */
export const lockName = async (transaction: Database, name: string): Promise<void> => {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
};

/** As `lockName`, but gives false at once if another transaction holds the name. */
export const tryLockName = async (transaction: Database, name: string): Promise<boolean> => {
  const { rows } = await sql<{ isLocked: boolean }>`
    select pg_try_advisory_xact_lock(hashtextextended(${name}, 0)) as is_locked`.execute(
    transaction,
  );
  return rows[0]?.isLocked === true;
};
