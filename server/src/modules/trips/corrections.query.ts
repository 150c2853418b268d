import type { TripCorrection } from '@haulnote/contract/corrections/correction.schema';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';

export const IS_ENDED_BY_OFFICE = sql<boolean>`(
  select count(*) > 0 from trip_corrections where trip_id = trips.id and kind = 'entered'
)`;

/** Stops that are moved before a trip sets out are only planning. Without a start, its first note tells when it did. */
export const DEPARTED_COUNT = sql<number>`(
  select count(*) from former_stops former
  where former.trip_id = trips.id
    and (select trip_id from deliveries where id = former.delivery_id) is distinct from trips.id
    and left_at >= coalesce(least(trips.started_at, trips.start_received_at), (
      select min(note.created_at) from deliveries stop
      join delivery_notes note on note.delivery_id = stop.id and note.trip_id = stop.trip_id
      where stop.trip_id = trips.id
    ))
)`;

export const loadCorrections = (db: Database, tripId: string): Promise<TripCorrection[]> =>
  db
    .selectFrom('tripCorrections')
    .select(['id', 'step', 'kind', 'odometer', 'formerOdometer'])
    .select(['authorId', 'authorName', 'reason', 'at'])
    .where('tripId', '=', tripId)
    .orderBy('receivedAt')
    .execute();
