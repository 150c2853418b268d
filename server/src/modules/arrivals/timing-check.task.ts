import type { TripSituation } from '@haulnote/contract/arrivals/situation.schema';
import { startTroubles, troublesOf } from '@haulnote/contract/arrivals/timing.rule';
import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import { TIMING_KINDS, type TimingKind } from '@haulnote/contract/deviations/deviation.schema';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import { ROOMS } from '../../core/live/rooms';
import type { Services } from '../../core/module';
import { defineTask } from '../../core/tasks/task';
import { transact, type CompanyTransaction } from '../../core/transaction';
import { loadSituationsWhere } from './situations.query';
import {
  changesOfTroubles,
  type RunningTrouble,
  type TripTrouble,
  type TroubleChanges,
} from './trouble-changes.rule';

interface CheckedTrip {
  id: string;
  driverId: string | null;
  /** Null once it has started, or if it was planned for a day with no hour. */
  startDueAt: string | null;
  running: RunningTrouble[];
}

interface Change {
  id: string;
  tripId: string;
  kind: TimingKind;
  /** Null for one whose minutes have merely changed. */
  type: 'deviation.raised' | 'deviation.revised' | null;
}

const IS_UNENDED = sql`deviations.context ->> 'endedAt' is null`;

// Worded as the partial index is, so that the planner can use it.
export const IS_RUNNING = sql`kind in (${sql.join(TIMING_KINDS.map(sql.lit))}) and ${IS_UNENDED}`;

const loadCheckedTrips = async (db: Database, ids: readonly string[]): Promise<CheckedTrip[]> => {
  const { rows } = await sql<CheckedTrip>`
    select trips.id,
      coalesce(driver_id, (
        select id from accounts where company_id = trips.company_id and default_vehicle_id = vehicle_id
        order by active desc, id limit 1)) as driver_id,
      case when status = 'available' and (planned_start at time zone time_zone)::time <> '00:00'
        then planned_start end as start_due_at,
      to_json(array(
        select json_build_object('id', id, 'tripId', trip_id, 'kind', kind, 'deliveryId', delivery_id,
          'minutes', figure, 'context', context)
        from deviations where trip_id = trips.id and ${IS_RUNNING})) as running
    from trips join companies on companies.id = company_id where ${isAnyOf('trips.id', ids)}`.execute(
    db,
  );
  return rows;
};

const troublesOnTrip = (
  { id, driverId, startDueAt }: CheckedTrip,
  situation: TripSituation | undefined,
  now: number,
): TripTrouble[] =>
  [
    ...(situation ? troublesOf(situation, now) : []),
    ...(startDueAt && !situation ? startTroubles(startDueAt, now) : []),
  ].map(trouble => ({ ...trouble, tripId: id, driverId }));

const asRows = (troubles: readonly TripTrouble[]): RawBuilder<unknown> => sql`
  jsonb_to_recordset(${JSON.stringify(troubles)}) as found (id uuid, kind text, context jsonb,
    "tripId" uuid, "driverId" uuid, "deliveryId" uuid, minutes integer, "occurredAt" timestamptz)`;

const storeChanges = async (
  tx: CompanyTransaction,
  { endedIds, measured, raised }: TroubleChanges,
  at: string,
): Promise<void> => {
  const { rows: changes } = await sql<Change>`
    with ended as (
      update deviations
      set context = context || jsonb_build_object('endedAt', ${at}::text), closed_at = coalesce(closed_at, ${at})
      where ${isAnyOf('id', endedIds)} and ${IS_UNENDED}
      returning id, trip_id, kind, 'deviation.revised' as type
    ), measured as (
      update deviations set figure = minutes, context = deviations.context || found.context from ${asRows(measured)}
      where ${isAnyOf(
        'deviations.id',
        measured.map(({ id }) => id),
      )} and deviations.id = found.id and ${IS_UNENDED}
      returning deviations.id, trip_id, deviations.kind, null as type
    ), raised as (
      insert into deviations (company_id, trip_id, driver_id, delivery_id, kind, subject, subject_id, occurred_at, figure, context)
      select ${tx.companyId}, "tripId", "driverId", "deliveryId", kind,
        case when "deliveryId" is null then 'start' else 'stop' end, gen_random_uuid(), "occurredAt", minutes,
        context || '{"endedAt": null}'
      from ${asRows(raised)}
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

interface TimingCheck {
  tripIds: string[];
  now: number;
}

export const checkTiming = async (
  { tripIds: ids, now }: TimingCheck,
  context: Pick<Services, 'db' | 'live'> & { companyId: string },
): Promise<void> => {
  const { db, companyId } = context;
  const trips = await loadCheckedTrips(db, ids);
  const situations = await loadSituationsWhere(db, isAnyOf('trips.id', ids), now);
  const troubles = trips.flatMap(trip => troublesOnTrip(trip, situations.get(trip.id), now));
  const changes = changesOfTroubles(
    trips.flatMap(({ running }) => running),
    troubles,
  );
  if (Object.values(changes).some(list => list.length > 0))
    await transact(context, { companyId }, tx =>
      storeChanges(tx, changes, new Date(now).toISOString()),
    );
};

export const timingCheckTask = defineTask({
  name: 'timing-check',
  file: import.meta.url,
  length: 'moment',
  run: checkTiming,
});
