import type { Doubts } from '@haulnote/contract/journey/breach.rule';
import { sql } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import { IS_ENDED_BY_OFFICE } from '../trips';

// Unlocking a phone gives a position too, so the first one at a stop counts only if another came just before.
const IS_TIMED = sql`(arrival_source = 'tap' or arrival_source = 'positions' and exists (
  select from location_points point
  where point.trip_id = note.trip_id and point.driver_id = note.driver_id
    and phone_at >= arrived_at - interval '5 minutes' and phone_at < arrived_at))`;

export const loadDoubts = async (
  db: Database,
  driverId: string,
  tripIds: readonly string[],
): Promise<Doubts> => {
  const { rows } = await sql<Doubts>`
    select
      to_json(array(
        select id from delivery_notes note
        where ${isAnyOf('trip_id', tripIds)} and driver_id = ${driverId} and ${IS_TIMED} is not true
      )) as untimed_visit_ids,
      to_json(array(
        select id from trips where ${isAnyOf('id', tripIds)} and ${IS_ENDED_BY_OFFICE} and not exists (
          select from trip_corrections where trip_id = trips.id and step = 'end' and kind = 'kept')
      )) as unended_trip_ids`.execute(db);
  return rows[0] as Doubts;
};
