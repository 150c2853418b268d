import type { Notice } from '@haulnote/contract/trips/notice.schema';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { loadRevisions, revisionOfRow, shownColumn } from '../stops';
import {
  noticesOf,
  reasonOfUnseenEdits,
  type SignedBeforeEdits,
  type StopEvent,
} from './notice.rule';

// The stops that a trip was made with are no news. One transaction's rows share one `now()`.
const loadStopEvents = async (db: Database, tripId: string): Promise<StopEvent[]> => {
  const { rows } = await sql<StopEvent>`
    with trip as (
      select min(trip_revision) as first_revision, greatest(
        max(at) filter (where type = 'trip.reassigned'),
        (select coalesce(start_received_at, 'infinity') from trips where id = ${tripId})
      ) as running_since
      from events where trip_id = ${tripId}
    )
    select event.id::text, event.type, event.at, event.at::text as change_key,
      details.changes #>> '{reason,to}' as reason,
      details.changes #>> '{returnReason,to}' as return_reason,
      event.at < running_since as is_planning,
      event.original_id is null as is_own,
      stop.*
    from trip, events event,
      lateral (
        select coalesce((select changes from events where id = event.original_id), event.changes) as changes
        offset 0
      ) details,
      lateral (
        select deliveries.id as delivery_id, ${shownColumn('name')} as customer_name,
          trip_id is not distinct from ${tripId} as is_on_trip,
          status = 'pending' as is_pending,
          event.at is not distinct from (
            select left_at from former_stops where delivery_id = deliveries.id and trip_id = ${tripId}
          ) as is_departure,
          ${tripId} = any(array(select trip_id from delivery_notes where delivery_id = deliveries.id)) as has_note_on_trip
        from deliveries where deliveries.id = any(event.stop_ids)
        offset 0
      ) stop
    where event.trip_id = ${tripId} and (event.type, event.trip_revision) <> ('stops.added', first_revision)
      and starts_with(event.type, 'stop') and event.type <> 'stops.renumbered'
    order by event.id, delivery_id`.execute(db);
  return rows;
};

interface Rest extends SignedBeforeEdits, Pick<Notice, 'id' | 'customerName' | 'at'> {
  /** It waits in the Tower, because the trip was full or was not running. */
  isReturned: boolean;
}

/** The rests of the trip's signed stops. */
const loadRests = async (db: Database, tripId: string): Promise<Rest[]> => {
  const { rows } = await sql<Rest>`
    select rest.id, deliveries.id as delivery_id, ${shownColumn('name')} as customer_name, note.received_at as at,
      (rest.return_reason = 'unseen') is true as is_returned,
      (select max(number) from stop_revisions where delivery_id = deliveries.id) - note.revision_number as unseen_edits
    from deliveries
      join delivery_notes note on note.delivery_id = deliveries.id and note.flag is null
      cross join lateral (
        select id, entry, return_reason from deliveries where rest_of_note_id = note.id offset 0
      ) rest
    where deliveries.trip_id = ${tripId}
    order by rest.entry`.execute(db);
  return rows;
};

/** With `stopIds`, only those stops' notices have the revision that an edit replaced. */
export const loadNotices = async (
  db: Database,
  tripId: string,
  stopIds?: readonly string[],
): Promise<Notice[]> => {
  const events = await loadStopEvents(db, tripId);
  const rests = await loadRests(db, tripId);
  const restReasons = new Map(rests.map(rest => [rest.id, reasonOfUnseenEdits(events, rest)]));
  const notices = noticesOf(events);
  const edits = notices.filter(
    ({ kind, deliveryId }) => kind === 'edited' && (stopIds?.includes(deliveryId) ?? true),
  );
  const revisionsOf = await loadRevisions(
    db,
    edits.map(({ deliveryId }) => deliveryId),
  );
  const ofEvents = notices.map(({ editsSince, ...notice }) => {
    if (notice.kind === 'rest')
      return { ...notice, reason: restReasons.get(notice.deliveryId) ?? null };
    const replaced = notice.kind === 'edited' && revisionsOf(notice.deliveryId)?.[editsSince];
    return replaced ? { ...notice, before: revisionOfRow(replaced) } : notice;
  });
  const ofReturnedRests = rests
    .filter(({ isReturned }) => isReturned)
    .map(({ id, deliveryId, customerName, at }): Notice => ({
      id,
      kind: 'rest_returned',
      deliveryId,
      customerName,
      at,
      reason: restReasons.get(id) ?? null,
      isPlanning: false,
    }));
  return [...ofEvents, ...ofReturnedRests];
};
