import type { TripSituation } from '@haulnote/contract/arrivals/situation.schema';
import type { BoardFilter } from '@haulnote/contract/board/board.route';
import type { BoardTrip, BoardVehicle } from '@haulnote/contract/board/board.schema';
import type { Page } from '@haulnote/contract/core/page.schema';
import { sql } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import { containsText } from '../../core/database/filters';
import { paginate } from '../../core/database/paginate';
import type { JsonText } from '../../core/http/json-text';
import { hasWords } from '../../shared/has-words.query';
import { loadSituations } from '../arrivals';
import { syncReportOf } from '../auth';
import { SEVERITY, SEVERITY_WEIGHT } from '../deviations';
import { selectTripSummaries } from '../trips';

const PAGE_SIZE = 20;

const OPEN_DEVIATIONS = sql`deviations where trip_id = trips.id and deviations.closed_at is null`;

const TROUBLE = sql<number>`(select coalesce(sum(${SEVERITY_WEIGHT}), 0) from ${OPEN_DEVIATIONS})`;

const WORST_DEVIATION = sql<BoardTrip['worstDeviation']>`(
  select json_build_object('id', deviations.id, 'kind', kind, 'severity', ${SEVERITY})
  from ${OPEN_DEVIATIONS} order by ${SEVERITY_WEIGHT} desc, raised_at desc limit 1)`;

/** Ranking reads the whole fleet, so it reads nothing but ids. */
const rankRunningTrips = (
  db: Database,
  companyId: string,
  { q = '', after }: BoardFilter,
): Promise<Page<{ id: string }>> => {
  const matchingDrivers = db
    .selectFrom('accounts')
    .select('accounts.id')
    .where('accounts.companyId', '=', companyId)
    .where(hasWords('accounts', q));
  const running = db
    .selectFrom('trips')
    .select(['trips.id', 'plannedStart', TROUBLE.as('trouble')])
    .where('trips.companyId', '=', companyId)
    .where('status', '=', 'in_progress')
    .$if(q !== '', trips =>
      trips
        .innerJoin('vehicles', 'vehicles.id', 'trips.vehicleId')
        .where(eb =>
          eb.or([
            containsText('code', q),
            hasWords('vehicles', q),
            eb('driverId', 'in', matchingDrivers),
          ]),
        ),
    )
    // Keeps the planner from summing each trip's trouble once for every use of it.
    .offset(sql.lit(0));
  return paginate(db.selectFrom(running.as('running')).select('id'), {
    by: ['trouble', 'plannedStart', 'id'],
    direction: 'desc',
    after,
    size: PAGE_SIZE,
  });
};

const whereaboutsOf = (
  situation?: TripSituation,
): Pick<BoardTrip, 'atStop' | 'nextStop' | 'isEstimateRough'> => ({
  atStop: situation?.atStop ?? null,
  nextStop: situation?.stops.find(({ noEtaReason }) => noEtaReason !== 'arrived') ?? null,
  isEstimateRough: !situation?.isPaceLearned,
});

export const pageRunningTrips = async (
  db: Database,
  companyId: string,
  filter: BoardFilter,
): Promise<Page<BoardTrip>> => {
  const { rows: ranked, next } = await rankRunningTrips(db, companyId, filter);
  const ids = ranked.map(({ id }) => id);
  const summaries = selectTripSummaries(db, companyId)
    .select([
      sql<string | null>`(select at from trip_positions where trip_id = trips.id)`.as('locatedAt'),
      sql<number>`(select count(*) from ${OPEN_DEVIATIONS})`.as('openDeviations'),
      WORST_DEVIATION.as('worstDeviation'),
      syncReportOf('trips.driverId').as('syncReport'),
    ])
    .where(isAnyOf('trips.id', ids))
    .orderBy(sql`array_position(${ids}::uuid[], trips.id)`);
  const [trips, situations] = await Promise.all([
    summaries.execute(),
    loadSituations(db, companyId, ids),
  ]);
  return {
    rows: trips.map(trip => ({ ...trip, ...whereaboutsOf(situations.get(trip.id)) })),
    next,
  };
};

export const listVehiclesOnRoad = async (
  db: Database,
  companyId: string,
): Promise<JsonText<BoardVehicle[]>> => {
  const { onRoad } = await db
    .selectFrom('trips')
    .innerJoin('vehicles', 'vehicles.id', 'trips.vehicleId')
    .innerJoin('accounts', 'accounts.id', 'trips.driverId')
    .leftJoin('tripPositions', 'tripPositions.tripId', 'trips.id')
    .select(
      sql<string | null>`json_agg(json_build_object(
        'tripId', trips.id, 'plate', plate, 'driverName', accounts.name,
        'at', to_char(coalesce(at, least(started_at, start_received_at)) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
        'lat', coalesce(lat, start_lat), 'lng', coalesce(lng, start_lng)
      ))::text`.as('onRoad'),
    )
    .where('trips.companyId', '=', companyId)
    .where('status', '=', 'in_progress')
    .where(sql<boolean>`(lat is not null or (start_lat, start_lng) is not null)`)
    .executeTakeFirstOrThrow();
  return onRoad ?? '[]';
};
