import { sql, type Expression, type SqlBool } from 'kysely';

/** A row of `trips` names the driver, or names nobody and is for the driver's vehicle. */
export const isOfferedTo = (
  driverId: string | Expression<string>,
): Expression<SqlBool> => sql<SqlBool>`(
  trips.driver_id = ${driverId}
  or (trips.driver_id is null and trips.vehicle_id = (select default_vehicle_id from accounts where id = ${driverId}))
)`;

export const wasOfferedTo = (driverId: string | Expression<string>): Expression<SqlBool> =>
  sql<SqlBool>`exists (select from former_drivers where trip_id = trips.id and former_drivers.driver_id = ${driverId})`;

/** The rows of `trips` that a phone keeps. */
export const IS_OPEN_OR_RECENT = sql<SqlBool>`(closed_at is null or closed_at > now() - interval '14 days')`;
