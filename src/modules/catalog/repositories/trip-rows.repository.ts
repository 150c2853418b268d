import { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import * as v from 'valibot';
import { FORMAT_VERSION } from '../../../store/persistence/format-version';
import { migrate, type Migrations } from '../../../store/persistence/migrations';
import type { Rows } from '../../../store/persistence/rows.service';

/** A step need only make an older trip usable offline: the next pull fetches it afresh. */
export const TRIP_MIGRATIONS: Migrations = {
  // The contract gives each field that format 1 lacks a default.
  2: (older: Trip) => ({
    ...older,
    deliveries: older.deliveries.map(stop => v.parse(Delivery, stop)),
  }),
};

const PREFIX = 'trip/';

const rowOf = (tripId: string, format: number = FORMAT_VERSION): string =>
  `${PREFIX}${format}/${tripId}`;

/** The copy in the newest format that is on disk, migrated in memory. */
export const readTripRow = async (rows: Rows, tripId: string): Promise<Trip | null> => {
  for (let format = FORMAT_VERSION; format > 0; format--) {
    const row = await rows.read(rowOf(tripId, format));
    if (row !== null) return migrate<Trip>(JSON.parse(row), format, TRIP_MIGRATIONS);
  }
  return null;
};

export const writeTripRow = (rows: Rows, trip: Trip): Promise<void> =>
  rows.write(rowOf(trip.id), JSON.stringify(trip));

/** Removes other trips, and every row of an older format. Call it only once these trips are fetched. */
export const keepOnlyTripRows = (rows: Rows, tripIds: string[]): Promise<void> => {
  const kept = new Set(tripIds.map(id => rowOf(id)));
  return rows.removeWhere(name => name.startsWith(PREFIX) && !kept.has(name));
};
