import { sql } from 'kysely';
import { tryShareName } from '../../core/database/lock-name';
import { ApiError } from '../../core/http/api-error';
import type { CompanyTransaction } from '../../core/transaction';

const LOCK_NOT_AVAILABLE = '55P03';

/** A company's imports and ERP requests take turns under this name, from their match to their commit. */
export const intakeLockOf = (companyId: string): string => `intake:${companyId}`;

/**
 * An import takes the address book's rows before its trips' locks, and a person's edit after them. So
 * an edit that needs a running import's row gives up, before it holds up drivers or ends in a deadlock.
 */
export const givingWayToIntake = async <Result>(
  { db, companyId }: CompanyTransaction,
  write: () => Promise<Result>,
): Promise<Result> => {
  if (await tryShareName(db, intakeLockOf(companyId))) return write();
  await sql`set local lock_timeout = '500ms'`.execute(db);
  const result = await write().catch(error => {
    if (error.code !== LOCK_NOT_AVAILABLE) throw error;
    throw new ApiError('changed_meanwhile', {
      message: 'An import is saving the same customer or shipper. Try again in a moment.',
    });
  });
  await sql`set local lock_timeout to default`.execute(db);
  return result;
};
