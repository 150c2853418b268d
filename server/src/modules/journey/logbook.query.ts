import type { LoggedTrip } from '@haulnote/contract/journey/logbook.rule';
import { sql } from 'kysely';
import type { CompanyTransaction } from '../../core/transaction';

/** A change to a driver's record, which can affect nothing before `since`. */
export interface LogbookChange {
  driverId: string;
  tripId: string;
  since: string;
}

// Nothing happened later than it was received, which keeps a fast phone clock from inventing hours.
const EVENT_TIME = sql`to_char(least(at, received_at) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
const END_TIME = sql`case when ended_at is not null then least(ended_at, closed_at) end`;

/** The trips that the driver logged on in the two days before a change, or after it. */
export const loadLogbook = (
  { db, companyId }: CompanyTransaction,
  { driverId, tripId, since }: LogbookChange,
): Promise<LoggedTrip[]> =>
  db
    .selectFrom('trips')
    .select([
      'id',
      sql<boolean>`status = 'in_progress' and driver_id = ${driverId}`.as('isRunning'),
      sql<string | null>`case when driver_id = ${driverId} then ${END_TIME} end`.as('endedAt'),
      sql<LoggedTrip['journeyEvents']>`(
        select json_agg(json_build_object('type', type, 'at', ${EVENT_TIME}) order by at, received_at)
        from journey_events where trip_id = trips.id and journey_events.driver_id = ${driverId}
      )`.as('journeyEvents'),
    ])
    .where('companyId', '=', companyId)
    .where(
      sql<boolean>`id = any(${tripId}::uuid || array(
        select distinct trip_id from journey_events
        where journey_events.driver_id = ${driverId} and at > ${since}::timestamptz - interval '48 hours'))`,
    )
    .execute();
