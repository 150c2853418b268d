import { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import * as v from 'valibot';
import { FORMAT_VERSION } from '../../../store/persistence/format-version';
import { openJournal, type Journal } from '../../../store/persistence/journal.service';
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

interface TripRows {
  /** The copy in the newest format that is on disk, migrated in memory. */
  read(tripId: string): Promise<Trip | null>;
  writeWhole(trip: Trip): Promise<void>;
  /** For a trip that was made from the one last read or written. */
  writeChanges(trip: Trip): Promise<void>;
  /** Removes other trips, and every row of an older format. Call it only once these trips are fetched. */
  keepOnly(tripIds: string[]): Promise<void>;
}

export const openTripRows = (rows: Rows): TripRows => {
  const journals: Record<string, Journal<Trip>> = {};
  const journalOf = (name: string): Journal<Trip> =>
    (journals[name] ??= openJournal(rows, name, { onlyGrows: true }));

  return {
    read: async tripId => {
      for (let format = FORMAT_VERSION; format > 0; format--) {
        const trip = await journalOf(rowOf(tripId, format)).read();
        if (trip) return migrate(trip, format, TRIP_MIGRATIONS);
      }
      return null;
    },
    writeWhole: trip => journalOf(rowOf(trip.id)).writeWhole(trip),
    writeChanges: trip => journalOf(rowOf(trip.id)).write(trip),
    keepOnly: tripIds => {
      const kept = new Set(tripIds.map(id => rowOf(id)));
      return rows.removeWhere(name => name.startsWith(PREFIX) && !kept.has(name));
    },
  };
};
