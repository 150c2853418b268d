import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';

/** Waits until no other transaction, in any process, holds this name, and holds it until the commit. */
export const lockName = async (transaction: Database, name: string): Promise<void> => {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
};

/** For the `from` of a statement that must wait for `lockName`, but not for others like itself. */
export const shareName = (name: string): RawBuilder<unknown> =>
  sql`pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`;

const tryingWith =
  (lockFunction: string) =>
  async (transaction: Database, name: string): Promise<boolean> => {
    const { rows } = await sql<{ isLocked: boolean }>`
      select ${sql.id(lockFunction)}(hashtextextended(${name}, 0)) as is_locked`.execute(
      transaction,
    );
    return rows[0]?.isLocked === true;
  };

/** As `lockName`, but gives false at once if another transaction holds the name. */
export const tryLockName = tryingWith('pg_try_advisory_xact_lock');

/** As `tryLockName`, but any number of transactions may share the name. */
export const tryShareName = tryingWith('pg_try_advisory_xact_lock_shared');
