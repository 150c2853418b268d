import { LIVE_EVENTS } from '@haulnote/contract/core/live';
import { OPEN_STATUSES } from '@haulnote/contract/planning/company-trip.rule';
import type { Expression, SqlBool } from 'kysely';
import { ROOMS } from '../../core/live/rooms';
import type { CompanyWork } from '../../core/work';

/** Has these drivers' phones, or all of the company's, fetch their profile and catalogue again. */
export const refreshProfiles = (work: CompanyWork, driverIds?: readonly string[]): void =>
  work.afterCommit(live =>
    live.emit(
      driverIds?.map(ROOMS.account) ?? ROOMS.drivers(work.companyId),
      LIVE_EVENTS.profileChanged,
    ),
  );

/**
 * Locks the open trips that show a record, and gives their ids. Call it before locking the record:
 * a driver's write takes the trip first, and then its vehicle or customer.
 */
export const holdOpenTrips = async (
  { db, companyId }: CompanyWork,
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
