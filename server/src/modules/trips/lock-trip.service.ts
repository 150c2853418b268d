import { OPEN_STATUSES } from '@haulnote/contract/planning/company-trip.rule';
import type { Expression, Selectable, SqlBool } from 'kysely';
import type { TripsTable } from '../../core/database/tables';
import { notFound } from '../../core/http/api-error';
import type { CompanyTransaction } from '../../core/transaction';

export type LockedTrip = Selectable<TripsTable>;

/** Takes the lock that comes before any change to a trip or its stops. */
export const lockTrip = ({ db, companyId }: CompanyTransaction, id: string): Promise<LockedTrip> =>
  db
    .selectFrom('trips')
    .selectAll()
    .where(eb => eb.and({ companyId, id }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

/**
 * Locks the open trips that show a record, and gives their ids. Call it before locking the record:
 * a driver's write takes the trip first, and then its vehicle or customer.
 */
export const lockOpenTrips = async (
  { db, companyId }: CompanyTransaction,
  showingRecord: Expression<SqlBool>,
): Promise<string[]> => {
  const trips = await db
    .selectFrom('trips')
    .select('id')
    .where('companyId', '=', companyId)
    .where('status', 'in', OPEN_STATUSES)
    .where(showingRecord)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return trips.map(({ id }) => id);
};
