import { sql } from 'kysely';
import { lockName } from '../../core/database/lock-name';
import { ApiError } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';

// Nothing is counted by address, so a depot behind one router is never locked out together.
export const HOURLY_LIMITS = { note: 5, phone: 20, driver: 120 };

/** Refuses a message past an hourly limit. The phone keeps the request and tries it again later. */
export const checkMessageLimits = async (
  { db, actor, companyId }: Transaction,
  noteId: string,
  phone: string,
): Promise<void> => {
  // Held to the commit, so that racing requests on any process count each other.
  for (const key of [actor.id, phone]) await lockName(db, `acceptance:${key}`);
  const recent = await db
    .selectFrom('acceptanceRequests')
    .select(['noteId', 'phone', 'driverId'])
    .where('companyId', '=', companyId)
    .where(eb => eb.or({ driverId: actor.id, phone }))
    .where('requestedAt', '>', sql<string>`now() - interval '1 hour'`)
    .execute();
  if (
    recent.filter(other => other.noteId === noteId).length >= HOURLY_LIMITS.note ||
    recent.filter(other => other.phone === phone).length >= HOURLY_LIMITS.phone ||
    recent.filter(other => other.driverId === actor.id).length >= HOURLY_LIMITS.driver
  ) {
    throw new ApiError('rate_limited', {
      message: `An hour allows ${HOURLY_LIMITS.note} links for a note, ${HOURLY_LIMITS.phone} to a number and ${HOURLY_LIMITS.driver} from a driver.`,
    });
  }
};
