import { sql } from 'kysely';
import type { Actor } from '../access/actors';
import type { Database } from '../database/database';
import { EVENT_TYPES, isAudited } from './event-types';
import { changesIn, type NewEvent } from './new-event';

/** A job or a receiver acts for a company with no account. */
export type Author = Actor | Pick<Actor, 'companyId'>;

export interface ChangedTrip {
  id: string;
  /** Everyone whose phone may hold it. */
  driverIds: string[];
}

const toRow = (event: NewEvent): object => ({
  type: event.type,
  subject_id: event.subjectId,
  subject_label: event.subjectLabel ?? '',
  changes: changesIn(event),
  trip_id: event.tripId,
  stop_ids: event.stopIds ?? [],
  other_trip_ids: event.otherTripIds,
  is_audited: isAudited(event.type),
  changes_trips: EVENT_TYPES[event.type].changesTrips ?? false,
  has_new_stops: EVENT_TYPES[event.type].hasNewStops ?? false,
});

/** Stores a transaction's events and raises their trips' revisions, as its last statement. */
export const appendEvents = async (
  db: Database,
  author: Author,
  events: readonly NewEvent[],
): Promise<ChangedTrip[]> => {
  if (events.length === 0) return [];
  const actor = 'sessionId' in author ? author : { id: null, name: '' };
  const { rows } = await sql<ChangedTrip>`
    select * from append_events(${author.companyId}, ${actor.id}, ${actor.name}, ${JSON.stringify(events.map(toRow))})
  `.execute(db);
  return rows;
};
