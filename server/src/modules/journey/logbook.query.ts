import type { TapHistory } from '@haulnote/contract/arrivals/tap.rule';
import { mergeLogbooks, openVisitsOf } from '@haulnote/contract/journey/logbook-parts.rule';
import { LOGBOOK_MARGIN_MS, type Logbook } from '@haulnote/contract/journey/logbook.schema';
import { sql, type RawBuilder } from 'kysely';
import { compiledForOneId } from '../../core/database/compiled-once';
import { isAnyOf, type Database } from '../../core/database/database';
import { IS_ENDED_BY_OFFICE, isOfferedTo, TAP_HISTORY } from '../trips';

/** Gives an empty logbook for a driver who has none. */
export type LogbookOf = (driverId: string) => Logbook;

interface Times {
  from: number;
  /** Open when left out. */
  to?: number;
}

const iso = (time: string | RawBuilder<unknown>): RawBuilder<string> =>
  sql`to_char((${typeof time === 'string' ? sql.raw(time) : time}) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const IS_OF_PART = sql`trip_id = part.trip_id and driver_id = part.driver_id`;

// `is true` keeps PostgreSQL from also reading the index of the driver's whole history, for each trip.
const IS_EVENT_OF_PART = sql`trip_id = part.trip_id and (driver_id = part.driver_id) is true`;

// Nothing happened later than it was received, which keeps a fast phone clock from inventing hours.
const EVENTS = sql`
  select json_agg(json_build_object(
    'id', id, 'tripId', trip_id, 'type', type, 'at', ${iso('least(at, received_at)')},
    'note', note, 'correction', correction
  ) order by at, received_at)
  from journey_events where ${IS_EVENT_OF_PART}`;

// A fast clock moves a visit back whole.
const ARRIVED_AT = "arrived_at - greatest(created_at - received_at, '0')";

// The office's note says when goods were delivered, and nothing of what the driver did next.
const OWN_NOTES = sql`delivery_notes where ${IS_OF_PART} and entered_by_office is null`;

const VISITS = sql`
  select json_agg(json_build_object(
    'id', id, 'tripId', trip_id, 'arrivedAt', ${iso(ARRIVED_AT)},
    'savedAt', ${iso('least(created_at, received_at)')}
  ) order by created_at)
  from ${OWN_NOTES}`;

const IS_STILL_THEIRS = sql`coalesce(
  ${isOfferedTo(sql.ref('part.driver_id'))} and (status in ('available', 'in_progress') or ended_at is not null),
  false)`;

// A loss with no date of its own, as when the driver changed vehicles, falls on their last record.
const LOSSES = sql`
  select json_agg(json_build_object('at', ${iso('at')}, 'regainedAt', ${iso('regained_at')}))
  from (
    select at, regained_at from trip_losses where ${IS_OF_PART} and regained_at is not null
    union all
    select coalesce(min(at), trips.created_at), null from trip_losses
    where ${IS_OF_PART} and regained_at is null
    having not ${IS_STILL_THEIRS}
  ) losses`;

// The office ends a trip whose phone is silent. If that phone comes back, it knows better.
const END_AFTER_OFFICE = sql`coalesce(
  (select min(least(at, received_at)) from trip_corrections
    where trip_id = trips.id and step = 'end' and kind = 'kept'),
  (select greatest(max(least(created_at, received_at)), trips.ended_at) from ${OWN_NOTES}))`;

const OWN_END = sql`case when trips.driver_id is distinct from part.driver_id or ended_at is null then null
  when ${IS_ENDED_BY_OFFICE} then ${END_AFTER_OFFICE} else least(ended_at, closed_at) end`;

const START = sql`coalesce(
  (select min(least(at, received_at)) from trip_corrections
    where trip_id = trips.id and step = 'start' and kind = 'kept' and at < trips.started_at),
  least(started_at, start_received_at))`;

type Part = Logbook & { driverId: string; tripId: string; history: TapHistory | null };

const withOpenVisit = ({ history, ...part }: Part): Logbook =>
  history ? { ...part, visits: [...part.visits, ...openVisitsOf(part.tripId, history)] } : part;

/** `parts` selects each `driver_id` and `trip_id` once. A driver's part in a trip is always read whole. */
const selectParts = (parts: RawBuilder<unknown>): RawBuilder<Part> => sql`
    select part.*, coalesce((${EVENTS}), '[]') as events, coalesce((${VISITS}), '[]') as visits,
      json_build_array(json_build_object(
        'id', id, 'code', code, 'startedAt', ${iso(START)},
        'endedAt', ${iso(OWN_END)}, 'losses', coalesce((${LOSSES}), '[]')
      )) as trips,
      case when status = 'in_progress' and trips.driver_id = part.driver_id then ${TAP_HISTORY} end as history
    from (${parts}) part join trips on trips.id = part.trip_id
    order by started_at, id`;

const logbooksOf =
  (parts: readonly Part[]): LogbookOf =>
  driverId =>
    mergeLogbooks(parts.filter(part => part.driverId === driverId).map(withOpenVisit));

const loadPartsBetween = compiledForOneId<Part, 'since' | 'until'>(
  (_, driverIds, { since, until }) => {
    const isTheirs = isAnyOf('driverId', driverIds);
    return selectParts(
      sql`
      select driver_id, trip_id from journey_events where ${isTheirs} and at between ${since} and ${until}
      union
      select driver_id, id from trips
      where ${isTheirs} and started_at <= ${until} and (status = 'in_progress' or closed_at >= ${since})
      union
      select driver_id, trip_id from trip_losses
      where ${isTheirs} and at >= ${since} and (select started_at from trips where id = trip_id) <= ${until}`,
    );
  },
);

/** These drivers' logbooks, with every trip that bears on these times. */
export const loadLogbooks = async (
  db: Database,
  driverIds: readonly string[],
  { from, to }: Times,
): Promise<LogbookOf> => {
  const since = new Date(from - LOGBOOK_MARGIN_MS).toISOString();
  const until = to === undefined ? 'infinity' : new Date(to + LOGBOOK_MARGIN_MS).toISOString();
  return logbooksOf(await loadPartsBetween(db, driverIds, { since, until }));
};

export const loadLogbook = async (db: Database, driverId: string, times: Times): Promise<Logbook> =>
  (await loadLogbooks(db, [driverId], times))(driverId);

/** The logbooks of just the trips that these events were logged on. */
export const loadLogbooksAround = (
  db: Database,
  events: readonly { driverId: string; tripId: string }[],
): Promise<LogbookOf> =>
  selectParts(
    sql`select distinct * from unnest(
      ${events.map(({ driverId }) => driverId)}::uuid[], ${events.map(({ tripId }) => tripId)}::uuid[]
    ) given (driver_id, trip_id)`,
  )
    .execute(db)
    .then(({ rows }) => logbooksOf(rows));
