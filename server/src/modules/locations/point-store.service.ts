import type { NewPoint, TripPosition } from '@haulnote/contract/locations/location.schema';
import { sql } from 'kysely';
import type { Services } from '../../core/module';
import { isOfferedTo, wasOfferedTo } from '../trips';
import { groupCalls } from '../../core/database/group-calls';
import type { PositionFeed } from './position-feed.service';

export interface PointReport {
  tripId: string;
  driverId: string;
  points: NewPoint[];
  /** How far the phone's clock is ahead of the server's. */
  skewSeconds: number;
}

/** Resolves after the commit: false if the trip never was this driver's, and nothing was stored. */
export type StorePoints = (report: PointReport) => Promise<boolean>;

type Admitted = { index: number } & (({ companyId: string } & TripPosition) | { companyId: null });

// A connection that hangs would otherwise hold up every later group.
const DEADLINE_MS = 15_000;

const SENDER = sql.ref<string>('report.driver_id');

// Rows are written in key order, so that two processes cannot deadlock. The limit keeps the planner
// from scanning all trips for a handful of reports.
const STORE_POINTS = sql`
  with admitted as (
    select report.*, trip.*
    from rows from (
      jsonb_to_recordset($1) as ("tripId" uuid, "driverId" uuid, points jsonb, "skewSeconds" float8)
    ) with ordinality as report (trip_id, driver_id, points, skew_seconds, number),
    lateral (
      select company_id, ${isOfferedTo(SENDER)} as is_current from trips
      where trips.id = report.trip_id and (${isOfferedTo(SENDER)} or ${wasOfferedTo(SENDER)})
      limit 1
    ) trip
  ), stored as (
    insert into location_points (trip_id, driver_id, company_id, phone_at, at, lat, lng, before_navigation)
    select trip_id, driver_id, company_id, at,
      least(at - make_interval(secs => skew_seconds), now()), lat, lng, "beforeNavigation" is true
    from admitted,
      jsonb_to_recordset(points) as (at timestamptz, lat float8, lng float8, "beforeNavigation" boolean)
    order by trip_id, at, driver_id
    on conflict do nothing
    returning *
  ), moved as (
    insert into trip_positions as known (trip_id, company_id, at, lat, lng, before_navigation)
    select distinct on (trip_id) trip_id, company_id, at, lat, lng, before_navigation
    from stored
    where (trip_id, driver_id) not in (select trip_id, driver_id from admitted where is_current is not true)
    order by trip_id, at desc, phone_at desc
    on conflict (trip_id) do update
    set at = excluded.at, lat = excluded.lat, lng = excluded.lng, before_navigation = excluded.before_navigation
    where excluded.at > known.at
    returning *
  )
  select number - 1 as index, moved.company_id as "companyId", trip_id as "tripId", at, lat, lng
  from admitted left join moved using (trip_id)`;

/** Access is decided report by report inside the statement, so a refusal fails nobody else. */
export const createPointStore = (
  { db, preparedPool }: Services,
  feed: PositionFeed,
): StorePoints => {
  const statement = {
    name: 'store_points',
    text: STORE_POINTS.compile(db).sql,
    query_timeout: DEADLINE_MS,
  };

  return groupCalls(async reports => {
    const { rows } = await preparedPool.query<Admitted>({
      ...statement,
      values: [JSON.stringify(reports)],
    });
    const isAdmitted = reports.map(() => false);
    for (const row of rows) {
      isAdmitted[row.index] = true;
      if (row.companyId !== null)
        feed.publish(row.companyId, { tripId: row.tripId, at: row.at, lat: row.lat, lng: row.lng });
    }
    return isAdmitted;
  });
};
