import type { TimedPoint } from '@haulnote/contract/arrivals/arrival.rule';
import type { RunningTrip } from '@haulnote/contract/arrivals/situation.rule';
import type { TapHistory } from '@haulnote/contract/arrivals/tap.rule';
import type { Place } from '@haulnote/contract/core/place.util';
import type { ReceivingPeriod } from '@haulnote/contract/customers/site.schema';
import type { DeliveryWindow } from '@haulnote/contract/deliveries/revision.schema';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { asInstant, IS_LATE_NOTE, IS_SHOWN_REVISION } from '../stops';
import { TAP_HISTORY } from '../trips';

export interface PendingStop extends Place {
  id: string;
  name: string;
  window: DeliveryWindow | null;
  hours: ReceivingPeriod[] | null;
  sequence: number;
  /** The last visit on this trip that could not deliver. */
  attemptedAt: string | null;
}

export interface RunningTripRow extends Pick<
  RunningTrip,
  'lastPlace' | 'logged' | 'isHeldUp' | 'pace'
> {
  id: string;
  timeZone: string;
  startedAt: string;
  startLat: number | null;
  startLng: number | null;
  /** The trip's last note, or else its start. */
  setOutAt: string;
  /** The last position was taken as the driver opened a navigation app, and so was leaving. */
  isNavigating: boolean;
  stops: PendingStop[];
  history: TapHistory | null;
}

// In `inWorkingOrder`, without the stops that `needsVisit` leaves out.
const PENDING_STOPS = sql`to_json(array(
  select json_build_object('id', deliveries.id, 'name', name, 'lat', lat, 'lng', lng,
    'sequence', sequence, 'attemptedAt', ${asInstant('attempted_at')},
    'window', case when window_to is not null then
      json_build_object('from', ${asInstant('window_from')}, 'to', ${asInstant('window_to')}) end,
    'hours', (select receiving_hours from sites where id = deliveries.site_id))
  from deliveries join stop_revisions on ${IS_SHOWN_REVISION}, lateral (
    select bool_or(${IS_LATE_NOTE}) as has_late_note,
      max(created_at) filter (where outcome = 'attempted' and trip_id = trips.id) as attempted_at
    from delivery_notes where delivery_id = deliveries.id
  ) notes
  where trip_id = trips.id and status = 'pending' and has_late_note is not true
  order by attempted_at nulls first, sequence, entry
))`;

// A note without a location was made at its stop.
const LAST_PLACE = sql`(
  select json_build_object('at', ${asInstant('at')}, 'lat', lat, 'lng', lng) from (
    values (position.at, position.lat, position.lng), (note.at, note.lat, note.lng), (started, start_lat, start_lng)
  ) places (at, lat, lng)
  where lat is not null order by at desc limit 1
)`;

const LAST_NOTE = sql`
  select at, coalesce(last.lat, pin.lat) as lat, coalesce(last.lng, pin.lng) as lng from (
    select least(created_at, received_at) as at, lat, lng, delivery_id, revision_number as number
    from delivery_notes where trip_id = trips.id and flag is distinct from 'after_reassignment'
    order by 1 desc limit 1
  ) last join stop_revisions pin using (delivery_id, number)`;

const LOGGED = sql`(
  select json_build_object('type', type, 'at', ${asInstant('logged')})
  from journey_events, least(at, received_at) logged
  where trip_id = trips.id and driver_id = trips.driver_id and stands and logged >= set_out_at
  order by at desc, received_at desc limit 1
)`;

const IS_HELD_UP = sql`false in (
  select distinct on (type) is_over from problem_reports
  where trip_id = trips.id and driver_id = trips.driver_id and least(at, received_at) >= set_out_at
  order by type, received_at desc
)`;

export const loadRunningTrips = async (
  db: Database,
  which: Expression<SqlBool>,
): Promise<RunningTripRow[]> => {
  const { rows } = await sql<RunningTripRow>`
    select trips.id, time_zone, pace, started as started_at, start_lat, start_lng, set_out_at,
      position.before_navigation is true as is_navigating, ${PENDING_STOPS} as stops,
      ${LAST_PLACE} as last_place, ${LOGGED} as logged, ${IS_HELD_UP} as is_held_up, ${TAP_HISTORY} as history
    from trips
    join companies on companies.id = trips.company_id
    left join company_paces on company_paces.company_id = trips.company_id
    left join trip_positions position on position.trip_id = trips.id
    left join lateral (${LAST_NOTE}) note on true,
    least(started_at, start_received_at) started, coalesce(note.at, started) set_out_at
    where trips.status = 'in_progress' and ${which}`.execute(db);
  return rows;
};

/** Each trip's points since it last set out, in time order. */
export const loadRecentPoints = async (
  db: Database,
  trips: readonly RunningTripRow[],
): Promise<Map<string, TimedPoint[]>> => {
  if (trips.length === 0) return new Map();
  const { rows } = await sql<{ id: string; points: TimedPoint[] }>`
    select id, to_json(array(
      select json_build_object('at', ${asInstant('at')}, 'lat', lat, 'lng', lng) from location_points
      where trip_id = given.id and driver_id = trip.driver_id and at > set_out_at order by at
    )) as points
    from unnest(${trips.map(({ id }) => id)}::uuid[], ${trips.map(({ setOutAt }) => setOutAt)}::timestamptz[])
      given (id, set_out_at),
      lateral (select driver_id from trips where id = given.id offset 0) trip`.execute(db);
  return new Map(rows.map(({ id, points }) => [id, points]));
};
