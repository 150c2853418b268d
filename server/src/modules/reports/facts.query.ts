import type { Company } from '@haulnote/contract/auth/auth.schema';
import type { Measure } from '@haulnote/contract/reports/figure.rule';
import { NOBODY, SEVERAL_SHIPPERS } from '@haulnote/contract/reports/report.schema';
import { sql, type RawBuilder } from 'kysely';
import { eachMeasure } from './measures.util';

/** How long after a trip that bought fuel its vehicle is taken to run on recorded fuel. */
export const TANK_LIFE = sql`interval '14 days'`;

export const FACT_KEYS = sql`day, trip_id, note_id, driver_id, vehicle_id, customer_id, shipper_id, reason`;

const NOBODY_ID = sql`${sql.lit(NOBODY)}::uuid`;

const measures = (given: Partial<Record<Measure, string>>): RawBuilder<unknown> =>
  eachMeasure(
    (column, measure) => sql`coalesce(${sql.raw(given[measure] ?? '0')}, 0)::bigint as ${column}`,
  );

const countIf = (condition: string): string => `(${condition})::int`;

/** Whole shares that add up to the amount exactly. A count of one falls to the last visit. */
const shareOf = (amount: string): string =>
  `div(${amount} * place, places) - div(${amount} * (place - 1), places)`;

// Each `offset 0` keeps a lookup on its index, however many rows the planner expects of a JSON array.
const VISITS = sql`
  select note.id as note_id, trip.id as trip_id, note.driver_id, trip.vehicle_id, revision.customer_id,
    note.delivery_id, note.outcome, note.occurrence_code, note.created_at, note.is_on_time, note.seconds_at_stop,
    case when cardinality(shipper_ids) > 1 then ${sql.lit(SEVERAL_SHIPPERS)}::uuid
      else coalesce(shipper_ids[1], ${NOBODY_ID}) end as shipper_id,
    has_failed_before is not true and not exists (
      select from delivery_notes earlier
      where delivery_id = note.delivery_id and flag is null
        and (created_at, received_at) < (note.created_at, note.received_at)
    ) as is_first,
    row_number() over (partition by trip.id order by note.created_at, note.id) as place,
    count(*) over (partition by trip.id) as places
  from trip
  cross join lateral (select * from delivery_notes where trip_id = trip.id and flag is null offset 0) note
  cross join lateral (
    select customer_id, invoices from stop_revisions
    where delivery_id = note.delivery_id and number = note.revision_number offset 0
  ) revision
  cross join lateral (
    select
      array_agg(distinct coalesce((select shipper_id from invoices where id = listed.id), ${NOBODY_ID})) as shipper_ids,
      bool_or(exists (
        select from stop_invoices carried, lateral (
          select outcome from delivery_notes
          where delivery_id = carried.delivery_id and flag is null and created_at < note.created_at offset 0
        ) earlier
        where invoice_id = listed.id and carried.delivery_id <> note.delivery_id
          and (earlier.outcome = 'attempted' or carried.outcome in ('partial', 'refused'))
        offset 0
      )) as has_failed_before
    from jsonb_to_recordset(revision.invoices) listed (id uuid)
  ) goods`;

const VISIT_MEASURES = measures({
  visits: '1',
  deliveries: countIf(`outcome <> 'attempted'`),
  inFull: countIf(`outcome = 'delivered'`),
  withWindow: countIf(`outcome <> 'attempted' and is_on_time is not null`),
  onTimeInFull: countIf(`outcome = 'delivered' and is_on_time`),
  firstVisits: countIf('is_first'),
  firstSuccesses: countIf(`is_first and outcome in ('delivered', 'partial')`),
  timedVisits: countIf('seconds_at_stop is not null'),
  secondsAtStops: 'seconds_at_stop',
});

// A stop without invoices is one return. What is left of a partly delivered invoice still shows its whole value.
const RETURNS = sql`
  select visit.note_id, trip_id, visit.driver_id, vehicle_id, customer_id, created_at, total_value,
    case when invoice_id is null then visit.shipper_id
      else coalesce((select shipper_id from invoices where id = invoice_id), ${NOBODY_ID}) end as shipper_id,
    coalesce(result.occurrence_code, visit.occurrence_code, '') as reason,
    coalesce(result.outcome, visit.outcome) = 'partial' or exists (
      select from stop_invoices
      where invoice_id = result.invoice_id and outcome in ('delivered', 'partial') and recorded_at < result.recorded_at
    ) as is_part
  from visit left join lateral (
    select * from stop_invoices
    where delivery_id = visit.delivery_id and note_id = visit.note_id and outcome in ('partial', 'refused') offset 0
  ) result on true
  where visit.outcome in ('partial', 'refused')`;

const RETURN_MEASURES = measures({
  returns: '1',
  partialReturns: countIf('is_part'),
  unvaluedReturns: countIf('not is_part and coalesce(total_value, 0) = 0'),
  returnedCents: 'case when not is_part then total_value * 100 end',
});

// Litres and money follow `settle`: whoever paid, and all that was not rejected.
const selectSpending = (currency: string): RawBuilder<unknown> => sql`
  select trip.id, (end_odometer - start_odometer) * 1000::numeric as metres, spent.*, exists (
    select from trips fuelled, lateral (
      select from expenses
      where trip_id = fuelled.id and category = 'fuel' and litres > 0 and review_status <> 'rejected' offset 0
    ) fuel
    where vehicle_id = trip.vehicle_id and status = 'finished'
      and ended_at between trip.ended_at - ${TANK_LIFE} and trip.ended_at
  ) as is_fuelled
  from trip, lateral (
    select round(sum(litres) filter (where category = 'fuel') * 1000) as millilitres,
      sum(amount) filter (where currency = ${currency}) * 100 as cents,
      count(*) filter (where currency <> ${currency}) as foreign_expenses
    from expenses where trip_id = trip.id and review_status <> 'rejected'
  ) spent
  where is_ended`;

const SHARES = sql`
  select trip.id as trip_id, note_id, coalesce(visit.driver_id, trip.driver_id, ${NOBODY_ID}) as driver_id,
    trip.vehicle_id, coalesce(customer_id, ${NOBODY_ID}) as customer_id, coalesce(shipper_id, ${NOBODY_ID}) as shipper_id,
    coalesce(ended_at, started_at, planned_start) as at, coalesce(place, 1) as place, coalesce(places, 1) as places,
    outcome, is_ended, is_fuelled, metres, millilitres, cents, foreign_expenses
  from trip left join spending using (id) left join visit on trip_id = trip.id
  where started_at is not null
    or exists (select from expenses where expenses.trip_id = trip.id and review_status <> 'rejected' offset 0)`;

const SHARE_MEASURES = measures({
  endedTrips: shareOf(countIf('is_ended')),
  unendedTrips: shareOf(countIf('not is_ended')),
  fuelledTrips: shareOf(countIf('is_fuelled')),
  metres: shareOf('metres'),
  fuelledMetres: `case when is_fuelled then ${shareOf('metres')} end`,
  millilitres: shareOf('millilitres'),
  costCents: shareOf('cents'),
  costedDeliveries: countIf(`is_ended and outcome in ('delivered', 'partial')`),
  foreignExpenses: shareOf('foreign_expenses'),
});

/** All that these trips add to reports, as `FACT_KEYS` and then the measures. */
export const selectFacts = (
  { timeZone, currency }: Company,
  tripIds: readonly string[],
): RawBuilder<unknown> => {
  const keysAt = (time: string): RawBuilder<unknown> => sql`
    (${sql.ref(time)} at time zone ${timeZone})::date as day,
    trip_id, note_id, driver_id, vehicle_id, customer_id, shipper_id`;
  return sql`
    with trip as (
      select *, status = 'finished' and end_odometer - start_odometer is not null as is_ended
      from trips where id = any(${tripIds}::uuid[])
    ),
    visit as (${VISITS}),
    returned as materialized (${RETURNS}),
    spending as materialized (${selectSpending(currency)})
    select ${FACT_KEYS}, ${eachMeasure(column => sql`sum(${column}) as ${column}`)}
    from (
      select ${keysAt('createdAt')}, null as reason, ${VISIT_MEASURES} from visit
      union all select ${keysAt('createdAt')}, reason, ${RETURN_MEASURES} from returned
      union all select ${keysAt('at')}, null, ${SHARE_MEASURES} from (${SHARES}) shares
    ) parts
    group by ${FACT_KEYS}`;
};
