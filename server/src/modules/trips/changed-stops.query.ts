import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';
import { isOrWasOn } from './trip.query';

interface ChangedStops {
  revision: number;
  /** Every stop that the trip shows, in sequence. */
  stopIds: string[];
  changedIds: string[];
}

/**
 * The stops that may have changed since a revision of their trip, or all of them since 0. Read the
 * stops afterwards, so that none is older than `revision` says.
 */
export const findChangedStops = async (
  db: Database,
  companyId: string,
  tripId: string,
  since: number,
): Promise<ChangedStops> => {
  const isNewer = sql`trip_id = ${tripId} and (trip_revision > ${since}::bigint or trip_revision is null)`;
  const { revision, stopIds, namedIds, predatesEvents } = await db
    .selectFrom('trips')
    .select([
      'revision',
      sql<
        string[]
      >`array(select id from deliveries where ${isOrWasOn(tripId)} order by sequence, entry)`.as(
        'stopIds',
      ),
      sql<string[]>`array(select distinct unnest(stop_ids) from events where ${isNewer})`.as(
        'namedIds',
      ),
      sql<boolean>`exists (select from events where ${isNewer} and type = 'trip.carried_over')`.as(
        'predatesEvents',
      ),
    ])
    .where(eb => eb.and({ companyId, id: tripId }))
    .executeTakeFirstOrThrow(notFound);

  // A revision from the future was read before a backup was restored.
  const isUnknown = since === 0 || since > revision || predatesEvents;
  const named = new Set(namedIds);
  return { revision, stopIds, changedIds: stopIds.filter(id => isUnknown || named.has(id)) };
};
