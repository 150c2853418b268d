import { extended } from '@haulnote/contract/core/extended.util';
import type { LateFlag } from '@haulnote/contract/trips/record.schema';
import { sql, type Selectable, type SqlBool } from 'kysely';
import { isOfCompany } from '../../core/database/database';
import type { TripsTable } from '../../core/database/tables';
import { ApiError, notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { isOfferedTo, wasOfferedTo } from '../trips';

export interface LockedDriverTrip extends Selectable<TripsTable> {
  /** Set when the driver's records can no longer take effect on this trip. */
  lateFlag: LateFlag | null;
}

/**
 * Locks a trip that is, or once was, the driver's. Every change to a trip or its stops takes this
 * row's lock first, so they never interleave.
 */
export const lockDriverTrip = async (
  { db, actor }: Transaction,
  tripId: string,
): Promise<LockedDriverTrip> => {
  const row = db
    .selectFrom('trips')
    .where('id', '=', tripId)
    .where(isOfCompany('trips', actor.companyId));
  const { isOffered, ...trip } = await row
    .selectAll()
    .select(sql<SqlBool>`${isOfferedTo(actor.id)}`.as('isOffered'))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  // A separate statement sees a claim that committed while this one waited for the lock.
  if (!isOffered)
    await row.select('id').where(wasOfferedTo(actor.id)).executeTakeFirstOrThrow(notFound);
  if (trip.status === 'cancelled')
    return extended(trip, { lateFlag: 'after_cancellation' as const });
  return extended(trip, { lateFlag: isOffered ? null : ('after_reassignment' as const) });
};

const isStartPostponed = async ({ db, actor }: Transaction, tripId: string): Promise<boolean> => {
  const deviation = await db
    .selectFrom('deviations')
    .select('id')
    .where(eb => eb.and({ tripId, driverId: actor.id, kind: 'start_postponed' }))
    .executeTakeFirst();
  return deviation !== undefined;
};

/** A trip whose start waits for another trip's end takes its driver's records all the same. */
export const lockStartedTrip = async (
  tx: Transaction,
  tripId: string,
): Promise<LockedDriverTrip> => {
  const trip = await lockDriverTrip(tx, tripId);
  if (!trip.lateFlag && trip.status === 'available' && !(await isStartPostponed(tx, tripId)))
    throw new ApiError('trip_not_started');
  return trip;
};
