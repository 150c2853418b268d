import type { FormerTrip } from '@haulnote/contract/settlement/former-trip.route';
import { moneyOfDriver } from '@haulnote/contract/settlement/settlement.rule';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../core/access/actors';
import type { Database } from '../../core/database/database';
import { IS_OPEN_OR_RECENT, isOfferedTo, loadTripMoney } from '../trips';

/** The trips that were taken from a driver who had money on them, with that money and nothing else. */
export const loadFormerTrips = async (db: Database, driver: Actor): Promise<FormerTrip[]> => {
  const trips = await db
    .selectFrom('formerDrivers')
    .innerJoin('trips', 'trips.id', 'tripId')
    .select(['id', 'code', 'plannedStart'])
    .where('formerDrivers.driverId', '=', driver.id)
    .where(sql<SqlBool>`${isOfferedTo(driver.id)} is not true`)
    .where(IS_OPEN_OR_RECENT)
    .where(
      sql<SqlBool>`exists (
        select from expenses where trip_id = trips.id and driver_id = ${driver.id}
        union all select from advances where trip_id = trips.id and driver_id = ${driver.id}
        union all select from payments where trip_id = trips.id and driver_id = ${driver.id})`,
    )
    .orderBy('plannedStart', 'desc')
    .execute();
  return Promise.all(
    trips.map(async trip => {
      const money = await loadTripMoney(db, trip.id);
      const { expenses, advances, payments } = moneyOfDriver(money, driver.id);
      return { ...trip, expenses, advances, payments };
    }),
  );
};
