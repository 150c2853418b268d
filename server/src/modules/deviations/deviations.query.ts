import type { Page } from '@haulnote/contract/core/page.schema';
import {
  MOST_DEVIATIONS_COUNTED,
  MOST_DEVIATIONS_RANKED,
  type DeviationFilter,
} from '@haulnote/contract/deviations/deviation.route';
import { SEVERITIES, type Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { POINT_EVERY_MINUTES, SILENCE_MINUTES } from '@haulnote/contract/locations/location.rule';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { withinDays } from '../../core/database/filters';
import { paginate } from '../../core/database/paginate';
import { notFound } from '../../core/http/api-error';
import { loadCompany } from '../company';
import { shownColumn } from '../stops';
import { hasSeverity, SEVERITY, SEVERITY_WEIGHT } from './severity.query';

// What explains a silence is often still on the phone when it is flagged, so it is read afresh.
const CONTEXT = sql<Deviation['context']>`case when kind <> 'silence' then context
  else context || jsonb_build_object(
    'activity', (
      select type from journey_events
      where trip_id = deviations.trip_id and flag is null and stands
        and at <= occurred_at + make_interval(mins => ${sql.lit(SILENCE_MINUTES)})
      order by at desc, received_at desc limit 1),
    'latePoints', (
      select count(*) from location_points
      where trip_id = deviations.trip_id and driver_id = deviations.driver_id and at > occurred_at
        and at < coalesce((context ->> 'endedAt')::timestamptz, now())
          - make_interval(mins => ${sql.lit(POINT_EVERY_MINUTES)}))
  ) end`;

// A note is about the customer whom its driver saw, whatever the stop shows.
const CUSTOMER_NAME = sql<string | null>`coalesce(
  (select names ->> 'customer' from delivery_notes where id = deviations.subject_id),
  ${shownColumn('name')})`;

const selectDeviations = (db: Database, companyId: string) =>
  db
    .selectFrom('deviations')
    .innerJoin('trips', 'trips.id', 'deviations.tripId')
    .innerJoin('accounts as drivers', 'drivers.id', 'deviations.driverId')
    .leftJoin('accounts as closers', 'closers.id', 'deviations.closedBy')
    .leftJoin('deliveries', 'deliveries.id', 'deviations.deliveryId')
    .select([
      'deviations.id',
      'kind',
      SEVERITY.as('severity'),
      'subject',
      'subjectId',
      'figure',
      CONTEXT.as('context'),
      'occurredAt',
      'raisedAt',
      'deviations.tripId',
      'trips.code as tripCode',
      'deviations.driverId',
      'drivers.name as driverName',
      'deliveryId',
      CUSTOMER_NAME.as('customerName'),
      'deviations.closedAt',
      'closers.name as closedByName',
      'closingComment',
    ])
    .where('deviations.companyId', '=', companyId);

export const pageDeviations = async (
  db: Database,
  companyId: string,
  { status, kind, severity, driverId, tripId, from, to, after }: DeviationFilter,
): Promise<Page<Deviation>> => {
  let deviations = selectDeviations(db, companyId).where(eb =>
    eb.and({ kind, 'deviations.driverId': driverId, 'deviations.tripId': tripId }),
  );
  if (status !== 'all')
    deviations = deviations.where('deviations.closedAt', status ? 'is not' : 'is', null);
  if (severity) deviations = deviations.where(hasSeverity(severity));
  if (from || to) {
    const { timeZone } = await loadCompany(db, companyId);
    deviations = deviations.where(withinDays('raisedAt', { from, to }, timeZone));
  }
  return paginate(deviations, { by: ['raisedAt', 'deviations.id'], direction: 'desc', after });
};

// One delay endangers every window behind it, and those would fill the list.
const FOLLOWS_ANOTHER_WINDOW = sql`kind in ('window_at_risk', 'window_missed') and (
  select true from deviations sooner
  where sooner.trip_id = deviations.trip_id and sooner.kind = deviations.kind and sooner.closed_at is null
    and (sooner.context ->> 'dueAt', sooner.id) < (deviations.context ->> 'dueAt', deviations.id)
  limit 1) is true`;

/** Only the latest of each severity are sorted, however long a neglected list is. */
export const listWorst = (db: Database, companyId: string): Promise<Deviation[]> => {
  const latestOfEach = SEVERITIES.map(
    severity => sql`(select id from deviations
      where company_id = ${companyId} and closed_at is null and ${hasSeverity(severity)}
        and not (${FOLLOWS_ANOTHER_WINDOW})
      order by raised_at desc, id desc limit ${MOST_DEVIATIONS_RANKED})`,
  );
  return selectDeviations(db, companyId)
    .where(
      'deviations.id',
      '=',
      sql<string>`any(array(${sql.join(latestOfEach, sql` union all `)}))`,
    )
    .orderBy(SEVERITY_WEIGHT, 'desc')
    .orderBy('raisedAt', 'desc')
    .orderBy('deviations.id', 'desc')
    .limit(MOST_DEVIATIONS_RANKED)
    .execute();
};

export const loadDeviation = (db: Database, companyId: string, id: string): Promise<Deviation> =>
  selectDeviations(db, companyId).where('deviations.id', '=', id).executeTakeFirstOrThrow(notFound);

export const countOpen = (db: Database, companyId: string): Promise<{ count: number }> =>
  db
    .selectFrom(
      db
        .selectFrom('deviations')
        .select('id')
        .where('companyId', '=', companyId)
        .where('closedAt', 'is', null)
        .where(eb => eb.not(hasSeverity('low')))
        .limit(MOST_DEVIATIONS_COUNTED + 1)
        .as('open'),
    )
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
