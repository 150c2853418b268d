import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/database';
import { EVENT_TYPES, type EventType } from '../../core/events/event-types';
import { notFound } from '../../core/http/api-error';
import { isOrWasOn } from './trip.query';

// After a backup is restored, a trip reaches the same revisions again, but at other times.
const reachedAt = (revision: RawBuilder<unknown>): RawBuilder<string> => sql`coalesce((
  select to_hex((extract(epoch from at) * 1e6)::bigint % 1099511627776)
  from events where trip_id = trips.id and trip_revision = ${revision} limit 1
), '0')`;

const IS_UNNUMBERED = sql`trip_id = trips.id and trip_revision is null and original_id is not null`;
const UNNUMBERED_COUNT = sql`(select count(*) from events where ${IS_UNNUMBERED})`;

/** For a row of `trips`: its revision, when it reached that, and how many of its events got no revision. */
export const AS_OF = sql<string>`concat_ws('.', trips.revision, ${reachedAt(sql`trips.revision`)}, ${UNNUMBERED_COUNT})`;

export interface TripEvent {
  type: EventType;
  stopIds: string[];
  /** It changed nothing of its stops but their numbers. */
  isRenumbering: boolean;
}

/** For a row of `trips`, its events since an earlier `AS_OF`. Null if the trip never stood so. */
export const eventsSince = (asOf = '0'): RawBuilder<TripEvent[] | null> => {
  // With the values out of its sight, PostgreSQL keeps one plan.
  const revision = sql`(select split_part(${asOf}, '.', 1)::bigint)`;
  const reached = sql`split_part(${asOf}, '.', 2)`;
  const unnumbered = sql`(select nullif(split_part(${asOf}, '.', 3), '')::bigint)`;
  const event = sql`json_build_object('type', type, 'stopIds', stop_ids, 'isRenumbering',
    type = 'stops.renumbered' or changes -> 'sequence' is not null and changes - 'sequence' - 'reason' = '{}')`;
  return sql`case when ${reachedAt(revision)} = ${reached}
    and ${revision} <= trips.revision and ${unnumbered} <= ${UNNUMBERED_COUNT}
  then to_json(array(
    select ${event} from events where trip_id = trips.id and trip_revision > ${revision}
    union all
    select ${event} from events where ${IS_UNNUMBERED} and ${unnumbered} < ${UNNUMBERED_COUNT}
  )) end`;
};

// The first cannot tell which stops changed. After the second, no trace of the old copy may stay on a phone.
const VOIDING_TYPES = ['trip.carried_over', 'person.erased'];

/** Those that changed the trip. Null when it must be read whole. */
export const changesAmong = (events: TripEvent[] | null): TripEvent[] | null =>
  events?.every(({ type }) => !VOIDING_TYPES.includes(type))
    ? events.filter(({ type }) => EVENT_TYPES[type].changesTrips)
    : null;

export const stopsNamedBy = (events: readonly TripEvent[]): Set<string> =>
  new Set(events.flatMap(({ stopIds }) => stopIds));

interface ChangedStops {
  asOf: string;
  /** Every stop that the trip shows, in sequence. */
  stopIds: string[];
  changedIds: string[];
}

/**
 * The stops that may have changed since an earlier reading of their trip, or all of them without one.
 * Read the stops afterwards, so that none is older than `asOf` says.
 */
export const findChangedStops = async (
  db: Database,
  companyId: string,
  tripId: string,
  since?: string,
): Promise<ChangedStops> => {
  const { asOf, stopIds, events } = await db
    .selectFrom('trips')
    .select([
      AS_OF.as('asOf'),
      sql<
        string[]
      >`array(select id from deliveries where ${isOrWasOn(tripId)} order by sequence, entry)`.as(
        'stopIds',
      ),
      eventsSince(since).as('events'),
    ])
    .where(eb => eb.and({ companyId, id: tripId }))
    .executeTakeFirstOrThrow(notFound);

  const changes = changesAmong(events);
  const named = changes && stopsNamedBy(changes);
  return { asOf, stopIds, changedIds: stopIds.filter(id => named?.has(id) ?? true) };
};
