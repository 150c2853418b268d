import { HORIZON_HOURS } from '@haulnote/contract/arrivals/expected-times.rule';
import type { TripSituation } from '@haulnote/contract/arrivals/situation.schema';
import {
  LONG_WAIT_MINUTES,
  startTroubles,
  troublesOf,
  type TimingTrouble,
} from '@haulnote/contract/arrivals/timing.rule';
import { groupBy } from '@haulnote/contract/core/group-by.util';
import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import { TIMING_KINDS, type TimingKind } from '@haulnote/contract/deviations/deviation.schema';
import { sql } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import { ROOMS } from '../../core/live/rooms';
import type { Services } from '../../core/module';
import { transact, type CompanyTransaction } from '../../core/transaction';
import { shownColumn } from '../stops';
import { loadSituationsWhere } from './situations.query';

// Small enough that a batch holds up no driver's request for long.
const TRIPS_AT_A_TIME = 25;

interface WatchedTrip {
  id: string;
  companyId: string;
  driverId: string | null;
  /** Null once it has started, or if it was planned for a day with no hour. */
  startDueAt: string | null;
  wasInTrouble: boolean;
}

type TripTrouble = TimingTrouble & { tripId: string; driverId: string | null };

interface Change {
  id: string;
  tripId: string;
  kind: TimingKind;
  /** Null for one whose minutes have merely changed. */
  type: 'deviation.raised' | 'deviation.revised' | null;
}

// Worded as the partial index is, so that the planner can use it.
const IS_RUNNING = sql`kind in (${sql.join(TIMING_KINDS.map(sql.lit))}) and deviations.context ->> 'endedAt' is null`;

/** The trips that could be in trouble, or were. One that is over a day late to start was not meant to. */
const findWatchedTrips = async (db: Database, at: string): Promise<WatchedTrip[]> => {
  const now = sql`${at}::timestamptz`;
  const longAgo = sql`${now} - make_interval(mins => ${LONG_WAIT_MINUTES})`;
  const { rows } = await sql<WatchedTrip>`
    select trips.id, company_id,
      coalesce(driver_id, (
        select id from accounts where company_id = trips.company_id and default_vehicle_id = vehicle_id
        order by active desc, id limit 1)) as driver_id,
      case when status = 'available' and (planned_start at time zone time_zone)::time <> '00:00'
        then planned_start end as start_due_at,
      trips.id in (select trip_id from deviations where ${IS_RUNNING}) as was_in_trouble
    from (
      select trip_id as id from deviations where ${IS_RUNNING}
      union
      select due.id from companies, lateral (
        select id from trips
        where company_id = companies.id and status = 'available'
          and planned_start between ${now} - interval '1 day' and ${now}
        union all
        select id from trips
        where company_id = companies.id and status = 'in_progress' and (
          (select min(at) from stop_taps where trip_id = trips.id) < ${longAgo}
          or (select coalesce(max(least(created_at, received_at)), least(started_at, start_received_at))
            from delivery_notes where trip_id = trips.id) < ${longAgo}
          or (select true from deliveries
            where trip_id = trips.id and status = 'pending' and coalesce(
              ${shownColumn('windowTo')} < ${now} + make_interval(hours => ${HORIZON_HOURS}),
              (select receiving_hours is not null from sites where id = site_id))
            limit 1))
      ) due
    ) watched
    join trips using (id) join companies on companies.id = company_id`.execute(db);
  return rows;
};

const troublesOnTrip = (
  { id, driverId, startDueAt }: WatchedTrip,
  situation: TripSituation | undefined,
  now: number,
): TripTrouble[] =>
  [
    ...(situation ? troublesOf(situation, now) : []),
    ...(startDueAt && !situation ? startTroubles(startDueAt, now) : []),
  ].map(trouble => ({ ...trouble, tripId: id, driverId }));

/** Makes these trips' running deviations those that were found. A doubt about another deadline keeps none open. */
const storeTroubles = async (
  tx: CompanyTransaction,
  tripIds: readonly string[],
  troubles: readonly TripTrouble[],
  at: string,
): Promise<void> => {
  const isSame = sql`trip_id = "tripId" and kind = found_kind and delivery_id is not distinct from "deliveryId"`;
  const { rows: changes } = await sql<Change>`
    with found (found_kind, facts) as (
      select * from jsonb_to_recordset(${JSON.stringify(troubles)}) as (
        kind text, context jsonb, "tripId" uuid, "driverId" uuid, "deliveryId" uuid, minutes integer, "occurredAt" timestamptz)
    ), ended as (
      update deviations
      set context = context || jsonb_build_object('endedAt', ${at}::text), closed_at = coalesce(closed_at, ${at})
      where ${isAnyOf('trip_id', tripIds)} and ${IS_RUNNING}
        and not exists (select from found where ${isSame} and (minutes is not null or context @> facts))
      returning id, trip_id, kind, 'deviation.revised' as type
    ), measured as (
      update deviations set figure = minutes, context = context || facts from found
      where ${isSame} and ${IS_RUNNING} and figure <> minutes
      returning id, trip_id, kind, null as type
    ), raised as (
      insert into deviations (company_id, trip_id, driver_id, delivery_id, kind, subject, subject_id, occurred_at, figure, context)
      select ${tx.companyId}, "tripId", "driverId", "deliveryId", found_kind,
        case when "deliveryId" is null then 'start' else 'stop' end, gen_random_uuid(), "occurredAt", minutes,
        facts || '{"endedAt": null}'
      from found where minutes is not null and "driverId" is not null
      on conflict do nothing
      returning id, trip_id, kind, 'deviation.raised' as type
    )
    table ended union all table measured union all table raised`.execute(tx.db);

  for (const { id, tripId, kind, type } of changes)
    if (type) tx.record({ type, subjectId: id, tripId, after: { kind } });
  if (changes.length > 0 && changes.every(({ type }) => !type))
    tx.afterCommit(live =>
      live.emit(ROOMS.tower(tx.companyId), LIVE_EVENTS.changed, ['deviations'] satisfies Topic[]),
    );
};

/** Raises the deviations of timing, keeps their minutes right, and closes those that have ceased to be true. */
export const watchTiming = async (
  services: Pick<Services, 'db' | 'live'>,
  now = Date.now(),
): Promise<void> => {
  const at = new Date(now).toISOString();
  const watched = await findWatchedTrips(services.db, at);

  for (const [companyId, all] of groupBy(watched, trip => trip.companyId))
    for (let start = 0; start < all.length; start += TRIPS_AT_A_TIME) {
      const trips = all.slice(start, start + TRIPS_AT_A_TIME);
      const ids = trips.map(({ id }) => id);
      const situations = await loadSituationsWhere(services.db, isAnyOf('trips.id', ids), now);
      const troubles = trips.flatMap(trip => troublesOnTrip(trip, situations.get(trip.id), now));
      if (troubles.length > 0 || trips.some(trip => trip.wasInTrouble))
        await transact(services, { companyId }, tx => storeTroubles(tx, ids, troubles, at));
    }
};
