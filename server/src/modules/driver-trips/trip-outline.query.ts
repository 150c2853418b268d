import { digestOf } from '@haulnote/contract/core/digest.util';
import type { StopOutline, TripMarks } from '@haulnote/contract/trips/trip-changes.schema';
import type { TripStatus } from '@haulnote/contract/trips/trip.schema';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/actors';
import { isOfCompany, type Database } from '../../core/database/database';
import { compiledOnce } from '../../core/database/compiled-once';
import { notFound } from '../../core/http/api-error';
import { lastSignedNoteAt, shippersRequiringStubs } from '../stops';
import { AS_OF, changesAmong, eventsSince, isOfferedTo, type TripEvent } from '../trips';

export interface TripOutline {
  status: TripStatus;
  asOf: string;
  /** Names what stops take from outside their trip: the newest of their last receivers, and who requires stubs. */
  stopsMark: string;
  stops: (StopOutline & { hasNewReceiver: boolean })[];
  /** Since the reader's copy. Null when that copy cannot be brought up to date. */
  events: TripEvent[] | null;
}

type StopRow = [id: string, sequence: number, name: string | null, doc: string | null, at: number];

const STOPS = sql<StopRow[]>`to_json(array(
  select json_build_array(deliveries.id, sequence, receiver_name, receiver_doc,
    coalesce(extract(epoch from received_at) * 1e6, 0)::bigint)
  from deliveries left join lateral ${lastSignedNoteAt('deliveries.siteId')} signed on true
  where trip_id = trips.id order by sequence, entry
))`;

interface OutlineRow extends Pick<TripOutline, 'status' | 'asOf' | 'events'> {
  stops: StopRow[];
  stubShipperIds: string[] | null;
}

const selectOutline = compiledOnce<'companyId' | 'driverId' | 'tripId' | 'since', OutlineRow>(
  (db, { companyId, driverId, tripId, since }) =>
    db
      .selectFrom('trips')
      .select([
        'status',
        AS_OF.as('asOf'),
        STOPS.as('stops'),
        shippersRequiringStubs(sql.ref('trips.companyId')).as('stubShipperIds'),
        eventsSince(since).as('events'),
      ])
      .where('id', '=', tripId)
      .where(isOfCompany('trips', companyId))
      .where(isOfferedTo(driverId)),
);

/** Read the trip afterwards, so that nothing in it is older than these marks say. */
export const loadTripOutline = async (
  db: Database,
  driver: Actor,
  tripId: string,
  held: Pick<TripMarks, 'since' | 'stopsMark'> = { stopsMark: '0' },
): Promise<TripOutline> => {
  const [row] = await selectOutline(db, {
    companyId: driver.companyId,
    driverId: driver.id,
    tripId,
    since: held.since ?? '0',
  });
  if (!row) throw notFound();
  const { status, asOf, stops, stubShipperIds, events } = row;

  const [heldReceiversAt, heldStubs] = held.stopsMark.split('.');
  const stubs = digestOf(stubShipperIds?.sort() ?? null);
  return {
    status,
    asOf,
    stopsMark: `${Math.max(0, ...stops.map(([, , , , at]) => at))}.${stubs}`,
    stops: stops.map(([id, sequence, lastReceiverName, lastReceiverDoc, at]) => ({
      id,
      sequence,
      lastReceiverName,
      lastReceiverDoc,
      hasNewReceiver: at > Number(heldReceiversAt),
    })),
    events: stubs === heldStubs ? changesAmong(events) : null,
  };
};
