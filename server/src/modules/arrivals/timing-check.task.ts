import type { TripSituation } from '@haulnote/contract/arrivals/situation.schema';
import {
  startTroubles,
  troublesOf,
  type TimingTrouble,
} from '@haulnote/contract/arrivals/timing.rule';
import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import { TIMING_KINDS, type TimingKind } from '@haulnote/contract/deviations/deviation.schema';
import { sql } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import { ROOMS } from '../../core/live/rooms';
import type { Services } from '../../core/module';
import { defineTask } from '../../core/tasks/task';
import { transact, type CompanyTransaction } from '../../core/transaction';
import { loadSituationsWhere } from './situations.query';

export interface WatchedTrip {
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
export const IS_RUNNING = sql`kind in (${sql.join(TIMING_KINDS.map(sql.lit))}) and deviations.context ->> 'endedAt' is null`;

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
  const isSame = sql`trip_id = "tripId" and kind = found_kind
    and coalesce(delivery_id, trip_id) = coalesce("deliveryId", "tripId")`;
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
      where ${isAnyOf('trip_id', tripIds)} and ${isSame} and ${IS_RUNNING} and figure <> minutes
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

interface TimingCheck {
  trips: WatchedTrip[];
  now: number;
}

export const checkTiming = async (
  { trips, now }: TimingCheck,
  context: Pick<Services, 'db' | 'live'> & { companyId: string },
): Promise<void> => {
  const { db, companyId } = context;
  const ids = trips.map(({ id }) => id);
  const situations = await loadSituationsWhere(db, isAnyOf('trips.id', ids), now);
  const troubles = trips.flatMap(trip => troublesOnTrip(trip, situations.get(trip.id), now));
  if (troubles.length > 0 || trips.some(trip => trip.wasInTrouble))
    await transact(context, { companyId }, tx =>
      storeTroubles(tx, ids, troubles, new Date(now).toISOString()),
    );
};

export const timingCheckTask = defineTask({
  name: 'timing-check',
  file: import.meta.url,
  length: 'moment',
  run: checkTiming,
});
