import { groupBy } from '@haulnote/contract/core/group-by.util';
import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import { SILENCE_MINUTES } from '@haulnote/contract/locations/location.rule';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { NOW } from '../../core/database/database';
import { announceEvents } from '../../core/events/announce-events';
import { appendEvents } from '../../core/events/append-events';
import type { NewEvent } from '../../core/events/new-event';
import { ROOMS } from '../../core/live/rooms';
import type { Services } from '../../core/module';

interface Gap {
  id: string;
  companyId: string;
  tripId: string;
  /** Null for a gap that has merely grown. */
  eventType: 'deviation.raised' | 'deviation.revised' | null;
}

const LONGEST_QUIET = sql`make_interval(mins => ${sql.lit(SILENCE_MINUTES)})`;

// Rounded up, so that a gap just past the threshold does not read as the threshold itself.
const minutesOf = (interval: Expression<unknown>): Expression<number> =>
  sql`ceil(extract(epoch from ${interval}) / 60)`;

// Past these, a phone that is still silent may have died, or its driver be in trouble.
const LONGEST_NAVIGATION = sql`interval '3 hours'`;
const LONGEST_BREAK = sql`case when type = 'meal_break' then interval '3 hours'
  when type in ('rest', 'driving_end') then interval '14 hours' end`;

/** Whether navigation, or a break that was logged last, accounts for a silence on the row of `trips`. */
const isExplained = (
  now: Expression<string>,
  since: Expression<unknown>,
  isNavigating: Expression<unknown>,
): Expression<boolean> => sql`(
  (${isNavigating} and ${now} - ${since} <= ${LONGEST_NAVIGATION}) or (
    select ${now} - at <= ${LONGEST_BREAK} from journey_events
    where trip_id = trips.id and driver_id = trips.driver_id and flag is null and stands
    order by at desc, received_at desc limit 1)
) is true`;

/** A gap ends, and its flag closes, with its trip or when a recent point arrives. Old points alone leave it running. */
const measureGaps = (now: Expression<string>): RawBuilder<Gap> => sql`
  with running as (
    select deviations.id, least(trips.closed_at, (
      select min(received_at) from location_points
      where trip_id = trips.id and at > occurred_at and received_at - at <= ${LONGEST_QUIET}
        and at <= (select at from trip_positions where trip_id = trips.id)
    )) as ended_at,
    ${isExplained(now, sql`occurred_at`, sql`(context -> 'isNavigating')::boolean`)} as is_explained
    from deviations join trips on trips.id = deviations.trip_id
    where kind = 'silence' and context ->> 'endedAt' is null
    for no key update of deviations skip locked
  )
  update deviations
  set figure = greatest(figure, ${minutesOf(sql`coalesce(ended_at, ${now}) - occurred_at`)}),
    context = context || jsonb_build_object('endedAt', ended_at)
      || case when ended_at is null then jsonb_build_object('isExplained', is_explained) else '{}' end,
    closed_at = coalesce(closed_at, ended_at)
  from running where running.id = deviations.id
  returning deviations.id, company_id, trip_id,
    case when ended_at is not null then 'deviation.revised' end as event_type`;

/** A unique index allows a trip one running gap, and the next cannot begin before that one ended. */
const openGaps = (now: Expression<string>): RawBuilder<Gap> => sql`
  insert into deviations (company_id, trip_id, driver_id, kind, subject, subject_id, occurred_at, figure, context)
  select trips.company_id, trips.id, driver_id, 'silence', 'gap', gen_random_uuid(), since,
    ${minutesOf(sql`${now} - since`)},
    jsonb_build_object('lat', lat, 'lng', lng, 'isNavigating', before_navigation is true, 'endedAt', null,
      'isExplained', ${isExplained(now, sql`since`, sql`before_navigation`)})
  from trips
  left join trip_positions on trip_id = trips.id,
  lateral (select greatest(coalesce(at, start_received_at), least(started_at, start_received_at)) as heard_at) heard,
  lateral (
    select greatest(heard_at, max((context ->> 'endedAt')::timestamptz)) as since
    from deviations where trip_id = trips.id and kind = 'silence'
  ) gap
  where status = 'in_progress' and ${now} - heard_at > ${LONGEST_QUIET} and ${now} - since > ${LONGEST_QUIET}
  on conflict do nothing
  returning id, company_id, trip_id, 'deviation.raised' as event_type`;

const eventsOf = ({ id, tripId, eventType }: Gap): NewEvent[] =>
  eventType ? [{ type: eventType, subjectId: id, tripId, after: { kind: 'silence' } }] : [];

/** Flags each running trip that has gone silent, and keeps the minutes of earlier flags right. */
export const watchSilence = async (
  { db, live }: Pick<Services, 'db' | 'live'>,
  at: string | Expression<string> = NOW,
): Promise<void> => {
  const now = sql<string>`${at}::timestamptz`;
  const committed = await db.transaction().execute(async transaction => {
    const measured = await measureGaps(now).execute(transaction);
    const opened = await openGaps(now).execute(transaction);
    const companies = groupBy([...measured.rows, ...opened.rows], gap => gap.companyId);
    for (const [companyId, gaps] of companies)
      await appendEvents(transaction, { companyId }, gaps.flatMap(eventsOf));
    return companies;
  });

  for (const [companyId, gaps] of committed) {
    const events = gaps.flatMap(eventsOf);
    if (events.length > 0) announceEvents(live, companyId, events, []);
    else live.emit(ROOMS.tower(companyId), LIVE_EVENTS.changed, ['deviations'] satisfies Topic[]);
  }
};
