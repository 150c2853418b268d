import { getProfile } from '@haulnote/contract/auth/auth.route';
import { API_VERSION } from '@haulnote/contract/core/version';
import { listOccurrenceTypes } from '@haulnote/contract/deliveries/delivery.route';
import {
  marksOfTrip,
  marksOfTripList,
  withTripChanges,
  withTripListChanges,
} from '@haulnote/contract/trips/trip-changes.rule';
import {
  getOwnTripChanges,
  getTrip,
  getTripListChanges,
} from '@haulnote/contract/trips/trip.route';
import type { Trip, TripSummary } from '@haulnote/contract/trips/trip.schema';
import { Semaphore } from 'async-mutex';
import type { Api } from '../../../core/api.client';
import { isoNow, type Clock } from '../../../core/clock';
import { noticeRaised } from '../../../store/outbox/outbox.slice';
import type { Rows } from '../../../store/persistence/rows.service';
import type { DriverStore } from '../../../store/store';
import type { ServerCopy } from '../../../sync/server-copy.interface';
import {
  FROM_OLDER_APP,
  appUpdated,
  catalogReceived,
  tripStored,
  tripsUnstored,
} from '../store/catalog.slice';
import {
  selectActiveTrip,
  selectServersRunningTrip,
  selectTripSummaries,
} from '../store/trips.selector';
import { tripLoaded } from '../store/trips.slice';
import { createFormerTripsCopy } from './former-trips-copy.repository';
import { createLogbookCopy } from './logbook-copy.repository';
import { openTripRows } from './trip-rows.repository';

export interface TripsRepository extends ServerCopy {
  /** Brings a trip from disk into memory. If it is not there, the next pull fetches it. */
  recall(tripId: string): Promise<boolean>;
  /** Recalls the trips that the driver is likely to open, the running one first. */
  recallCurrent(): Promise<void>;
}

const PARALLEL_FETCHES = 3;

// The last days' closed trips still take late records, so they are kept whole too.
const RECENT_MS = 48 * 3_600_000;

const versionOf = ({ asOf, revision }: TripSummary): string => asOf ?? String(revision);

/** Each whole trip is stored apart from the store's keys, and are read only when needed. */
export const createTripsRepository = (
  api: Api,
  store: DriverStore,
  rows: Rows,
  clock: Clock,
): TripsRepository => {
  const tripRows = openTripRows(rows);
  const opened = new Set<string>();
  const fetches = new Semaphore(PARALLEL_FETCHES);
  const logbook = createLogbookCopy(api, store);
  const formerTrips = createFormerTripsCopy(api, store);
  let lastOpenedId = '';
  let hasNews = false;

  const isCurrent = ({ id, status, startedAt, endedAt }: TripSummary): boolean =>
    status === 'available' ||
    status === 'in_progress' ||
    clock.now() - Date.parse(endedAt ?? startedAt ?? '') < RECENT_MS ||
    store.getState().outbox.items.some(({ trip }) => trip?.id === id);

  // After a kill or a failed write the copy can be ahead of the catalog, and a restored server behind the copy.
  const isHeld = (summary: TripSummary): boolean => {
    const { catalog, trips } = store.getState();
    const versions = [catalog.storedRevisions[summary.id], versionOf(trips[summary.id] ?? summary)];
    return versions.every(version => version === versionOf(summary));
  };

  const recall = async (tripId: string): Promise<boolean> => {
    opened.add(tripId);
    lastOpenedId = tripId;
    const isInMemory = (): boolean => tripId in store.getState().trips;
    if (isInMemory()) return true;
    const trip = await tripRows.read(tripId).catch(() => null);
    if (!isInMemory()) store.dispatch(trip ? tripLoaded(trip) : tripsUnstored([tripId]));
    return isInMemory();
  };

  /** The phone's copy, brought up to date. Null if there is none that can be. */
  const fetchChanges = async (id: string): Promise<Trip | null> => {
    const { catalog, trips } = store.getState();
    if ((catalog.storedRevisions[id] ?? FROM_OLDER_APP) === FROM_OLDER_APP) return null;
    const held = trips[id] ?? (await tripRows.read(id).catch(() => null));
    const query = held && marksOfTrip(held);
    if (!query) return null;
    const { changes } = await api.call(getOwnTripChanges, { params: { id }, query });
    return changes && withTripChanges(held, changes);
  };

  const fetchTrip = async (id: string): Promise<void> => {
    const merged = await fetchChanges(id);
    const trip = merged ?? (await api.call(getTrip, { params: { id } }));
    store.dispatch(tripLoaded(trip));
    await (merged ? tripRows.writeChanges(trip) : tripRows.writeWhole(trip));
    store.dispatch(tripStored({ id, asOf: versionOf(trip) }));
  };

  const fetchSummaries = async (held: TripSummary[]): Promise<TripSummary[]> =>
    withTripListChanges(held, await api.call(getTripListChanges, { query: marksOfTripList(held) }));

  /** The running trip and the one on screen go first. Gives false if news cut it short. */
  const fetchTrips = async (stale: TripSummary[]): Promise<boolean> => {
    const urgency = ({ id, status }: TripSummary): number =>
      Number(status === 'in_progress' || id === lastOpenedId);
    // All must have ended before the next pull, or a slow old copy could land on a newer one.
    const results = await Promise.allSettled(
      stale
        .sort((a, b) => urgency(b) - urgency(a))
        .map(({ id }, place) =>
          fetches.runExclusive(async () => {
            const isDue = place < PARALLEL_FETCHES || !hasNews;
            if (isDue) await fetchTrip(id);
            return isDue;
          }),
        ),
    );
    let isWhole = true;
    for (const result of results) {
      if (result.status === 'rejected') throw result.reason;
      isWhole &&= result.value;
    }
    return isWhole;
  };

  // Two trips run on the phone while the start of one is postponed.
  const tellOfLostRunningTrips = async (summaries: TripSummary[]): Promise<void> => {
    for (const { id, code, status } of selectTripSummaries(store.getState()) ?? []) {
      const listed = summaries.find(summary => summary.id === id);
      if (status !== 'in_progress' || (listed && listed.status !== 'cancelled')) continue;
      // Only the logbook says up to when the trip's hours count.
      await logbook.pullIfStale();
      store.dispatch(
        noticeRaised({ reason: listed ? 'trip_cancelled' : 'trip_taken', tripCode: code }),
      );
    }
  };

  const repository: TripsRepository = {
    recall,

    expectNews: () => {
      hasNews = true;
    },

    hasRunningTrip: () => selectServersRunningTrip(store.getState()) !== undefined,

    markSynced: () => {
      store.dispatch(catalogReceived({ lastSyncAt: isoNow(clock) }));
    },

    recallCurrent: async () => {
      const active = selectActiveTrip(store.getState());
      if (active) await recall(active.id);
      for (const { id } of store.getState().catalog.summaries?.filter(isCurrent) ?? [])
        await recall(id);
    },

    pullProfile: async () => {
      logbook.markStale();
      formerTrips.markStale();
      const [profile, occurrenceTypes] = await Promise.all([
        api.call(getProfile, {}),
        api.call(listOccurrenceTypes, {}),
      ]);
      store.dispatch(catalogReceived({ profile, occurrenceTypes }));
    },

    pullTrips: async () => {
      hasNews = false;
      const held = store.getState().catalog.summaries;
      const summaries = await fetchSummaries(held ?? []);
      const hasChanged = summaries !== held;
      if (hasChanged) logbook.markStale();
      await formerTrips.pullIfStale(summaries);
      await tellOfLostRunningTrips(summaries);
      if (store.getState().catalog.apiVersion !== API_VERSION) store.dispatch(appUpdated());
      const { storedRevisions } = store.getState().catalog;
      if (hasChanged) store.dispatch(catalogReceived({ summaries }));

      const stale = summaries.filter(
        trip =>
          !isHeld(trip) && (isCurrent(trip) || opened.has(trip.id) || trip.id in storedRevisions),
      );
      if (!(await fetchTrips(stale))) return repository.pullTrips();
      await logbook.pullIfStale();

      const gone = Object.keys(storedRevisions).filter(
        storedId => !summaries.some(({ id }) => id === storedId),
      );
      if (gone.length > 0 || Object.values(storedRevisions).includes(FROM_OLDER_APP)) {
        await tripRows.keepOnly(summaries.map(({ id }) => id));
        store.dispatch(tripsUnstored(gone));
      }
      await store.commit('catalog');
    },
  };
  return repository;
};
