import { extended } from '@haulnote/contract/core/extended.util';
import type { TripMoney } from '@haulnote/contract/settlement/settlement.rule';
import type { Trip, TripSummary } from '@haulnote/contract/trips/trip.schema';
import { sql, type Expression, type Nullable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { isOfCompany, type Database } from '../../core/database/database';
import type { AccountsTable, Tables } from '../../core/database/tables';
import { notFound } from '../../core/http/api-error';
import { loadDeliveries, loadStopsById } from '../stops';
import { DEPARTED_COUNT, IS_ENDED_BY_OFFICE, loadCorrections } from './corrections.query';

const RECORD_COLUMNS = ['id', 'tripId', 'driverId', 'flag', 'receivedAt'] as const;

const EXPENSE_FIELDS = [
  'category',
  'amount',
  'currency',
  'date',
  'litres',
  'odometer',
  'receiptKey',
  'note',
  'paidBy',
  'createdAt',
  'reviewStatus',
  'reviewComment',
  'originalAmount',
] as const;

const IS_START_POSTPONED = sql<boolean>`(trips.status = 'available' and (
  select count(*) > 0 from deviations
  where trip_id = trips.id and kind = 'start_postponed' and (driver_id = trips.driver_id) is not false
))`;

type TripSummaries = SelectQueryBuilder<
  Tables & { drivers: Nullable<AccountsTable> },
  'trips' | 'vehicles' | 'drivers',
  TripSummary
>;

/** Trips as summaries, for a caller whose condition names their company. */
export const selectSummariesWhere = (db: Database, which: Expression<SqlBool>): TripSummaries =>
  db
    .selectFrom('trips')
    .innerJoin('vehicles', 'vehicles.id', 'trips.vehicleId')
    .leftJoin('accounts as drivers', 'drivers.id', 'trips.driverId')
    .select([
      'trips.id',
      'code',
      'status',
      IS_START_POSTPONED.as('isStartPostponed'),
      'revision',
      'vehicleId',
      'plate as vehiclePlate',
      'driverId',
      'drivers.name as driverName',
      'plannedStart',
      'startedAt',
      'endedAt',
      'startOdometer',
      'endOdometer',
      sql<number>`(select count(*) from deliveries where trip_id = trips.id)`.as('deliveryCount'),
      sql<number>`(select count(*) from deliveries where trip_id = trips.id and status <> 'pending')`.as(
        'resolvedCount',
      ),
      DEPARTED_COUNT.as('departedCount'),
      IS_ENDED_BY_OFFICE.as('isEndedByOffice'),
    ])
    .where(which);

/** A company's trips as summaries, for the caller to narrow and order. */
export const selectTripSummaries = (db: Database, companyId: string): TripSummaries =>
  selectSummariesWhere(db, sql`trips.company_id = ${companyId}`);

/** The trip's stops, and those that have left it but hold evidence recorded on it. */
export const isOrWasOn = (
  tripId: string,
): Expression<SqlBool> => sql<SqlBool>`deliveries.id = any(array(
  select id from deliveries where trip_id = ${tripId}
  union all select delivery_id from former_stops join delivery_notes using (delivery_id, trip_id) where trip_id = ${tripId}
))`;

export const loadTripMoney = async (db: Database, tripId: string): Promise<TripMoney> => {
  const [expenses, advances, payments] = await Promise.all([
    db
      .selectFrom('expenses')
      .select([...RECORD_COLUMNS, ...EXPENSE_FIELDS])
      .where('tripId', '=', tripId)
      .orderBy('receivedAt')
      .execute(),
    db
      .selectFrom('advances')
      .select(['id', 'driverId', 'amount', 'currency', 'note', 'createdAt'])
      .where('tripId', '=', tripId)
      .orderBy('createdAt')
      .execute(),
    db
      .selectFrom('payments')
      .innerJoin('accounts', 'accounts.id', 'createdBy')
      .select([
        'payments.id',
        'driverId',
        'amount',
        'currency',
        'payments.createdAt',
        'name as authorName',
      ])
      .where('tripId', '=', tripId)
      .orderBy('payments.createdAt')
      .execute(),
  ]);
  return { expenses, advances, payments };
};

const RECORD_TABLES = [
  'trip_corrections',
  'load_checks',
  'stop_taps',
  'problem_reports',
  'journey_events',
  'expenses',
  'advances',
  'payments',
] as const;

type RecordTable = (typeof RECORD_TABLES)[number];

// Most of them hold nothing for a trip, and reading all at once would take the whole pool of connections.
const filledAmong = (tables: readonly RecordTable[]) =>
  sql<(RecordTable | null)[]>`array[${sql.join(
    tables.map(
      table =>
        sql`(select ${sql.lit(table)} from ${sql.table(table)} where trip_id = trips.id having count(*) > 0)`,
    ),
  )}]::text[]`;

export interface TripReading {
  /** A further condition on the row of `trips`; without a match the answer is 404. */
  onlyIf?: Expression<SqlBool>;
  /** Adds the stops that have left the trip but hold evidence recorded on it. */
  withFormerStops?: boolean;
  /** Reads these stops in place of the trip's own. */
  stopIds?: readonly string[];
  /** Reads only these records, and leaves the other lists empty. */
  recordTables?: readonly RecordTable[];
}

export const loadTrip = async (
  db: Database,
  companyId: string,
  tripId: string,
  {
    onlyIf = sql.lit(true),
    withFormerStops,
    stopIds,
    recordTables = RECORD_TABLES,
  }: TripReading = {},
): Promise<Trip> => {
  // The revision is read first, so the rest is never older than it says.
  const { model, capacityKg, lastOdometer, filledTables, ...trip } = await selectSummariesWhere(
    db,
    isOfCompany('trips', companyId),
  )
    .select(['startLat', 'startLng', 'endLat', 'endLng', 'model', 'capacityKg', 'lastOdometer'])
    .select(filledAmong(recordTables).as('filledTables'))
    .where('trips.id', '=', tripId)
    .where(onlyIf)
    .executeTakeFirstOrThrow(notFound);

  const has = (...tables: RecordTable[]): boolean =>
    tables.some(table => filledTables.includes(table));
  const stops = withFormerStops ? isOrWasOn(tripId) : sql<SqlBool>`deliveries.trip_id = ${tripId}`;

  const [corrections, deliveries, loadChecks, stopTaps, problemReports, journeyEvents, money] =
    await Promise.all([
      has('trip_corrections') ? loadCorrections(db, tripId) : [],
      stopIds?.length === 0
        ? []
        : stopIds
          ? loadStopsById(db, companyId, stopIds)
          : loadDeliveries(db, companyId, stops),
      has('load_checks')
        ? db
            .selectFrom('loadChecks')
            .select([...RECORD_COLUMNS, 'vehicleId', 'at', 'loadedInvoiceIds', 'missingInvoiceIds'])
            .select('goodsDigests')
            .where('tripId', '=', tripId)
            .orderBy('receivedAt')
            .execute()
        : [],
      has('stop_taps')
        ? db
            .selectFrom('stopTaps')
            .select([...RECORD_COLUMNS, 'deliveryId', 'type', 'at'])
            .where('tripId', '=', tripId)
            .orderBy('receivedAt')
            .execute()
        : [],
      has('problem_reports')
        ? db
            .selectFrom('problemReports')
            .select([...RECORD_COLUMNS, 'type', 'isOver', 'at', 'lat', 'lng'])
            .where('tripId', '=', tripId)
            .orderBy('receivedAt')
            .execute()
        : [],
      has('journey_events')
        ? db
            .selectFrom('journeyEvents')
            .select([...RECORD_COLUMNS, 'type', 'at', 'lat', 'lng', 'note', 'correction'])
            .where(eb => eb.and({ tripId, stands: true }))
            .orderBy('at')
            .orderBy('receivedAt')
            .execute()
        : [],
      has('expenses', 'advances', 'payments')
        ? loadTripMoney(db, tripId)
        : { expenses: [], advances: [], payments: [] },
    ]);
  const vehicle = { id: trip.vehicleId, plate: trip.vehiclePlate, model, capacityKg, lastOdometer };
  return extended(trip, money, {
    vehicle,
    corrections,
    deliveries,
    loadChecks,
    stopTaps,
    problemReports,
    journeyEvents,
  });
};
