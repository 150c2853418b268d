import type { BoardFilter } from '@haulnote/contract/board/board.route';
import type { BoardTrip, BoardVehicle } from '@haulnote/contract/board/board.schema';
import type { Page } from '@haulnote/contract/core/page.schema';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { containsText } from '../../core/database/filters';
import { paginate } from '../../core/database/paginate';
import { hasWords } from '../../shared/has-words.query';
import { syncReportOf } from '../auth';
import { selectTripSummaries } from '../trips';

const PAGE_SIZE = 20;

export const pageRunningTrips = (
  db: Database,
  companyId: string,
  { q = '', after }: BoardFilter,
): Promise<Page<BoardTrip>> =>
  paginate(
    selectTripSummaries(db, companyId)
      .select([
        sql<string | null>`(select at from trip_positions where trip_id = trips.id)`.as(
          'locatedAt',
        ),
        sql<number>`(select count(*) from deviations where trip_id = trips.id and deviations.closed_at is null)`.as(
          'openDeviations',
        ),
        syncReportOf('trips.driverId').as('syncReport'),
      ])
      .where('status', '=', 'in_progress')
      .$if(q !== '', trips =>
        trips.where(eb =>
          eb.or([
            containsText('code', q),
            hasWords('vehicles', q),
            eb(
              'driverId',
              'in',
              eb
                .selectFrom('accounts')
                .select('accounts.id')
                .where('accounts.companyId', '=', companyId)
                .where(hasWords('accounts', q)),
            ),
          ]),
        ),
      ),
    { by: ['trips.plannedStart', 'trips.id'], direction: 'desc', after, size: PAGE_SIZE },
  );

/** As one JSON value: reading a large fleet row by row would hold up every driver's request. */
export const listVehiclesOnRoad = async (
  db: Database,
  companyId: string,
): Promise<BoardVehicle[]> => {
  const { onRoad } = await db
    .selectFrom('trips')
    .innerJoin('vehicles', 'vehicles.id', 'trips.vehicleId')
    .innerJoin('accounts', 'accounts.id', 'trips.driverId')
    .leftJoin('tripPositions', 'tripPositions.tripId', 'trips.id')
    .select(
      sql<BoardVehicle[] | null>`json_agg(json_build_object(
        'tripId', trips.id, 'plate', plate, 'driverName', accounts.name,
        'at', to_char(coalesce(at, least(started_at, start_received_at)) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
        'lat', coalesce(lat, start_lat), 'lng', coalesce(lng, start_lng)
      ))`.as('onRoad'),
    )
    .where('trips.companyId', '=', companyId)
    .where('status', '=', 'in_progress')
    .where(sql<boolean>`(lat is not null or (start_lat, start_lng) is not null)`)
    .executeTakeFirstOrThrow();
  return onRoad ?? [];
};
