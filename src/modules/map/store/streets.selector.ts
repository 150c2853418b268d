import { isLocated, type Point } from '@haulnote/contract/core/place.util';
import type { MapManifest } from '@haulnote/contract/map/map.schema';
import { tileKeysAround } from '@haulnote/contract/map/trip-tiles.rule';
import { lruMemoize } from '@reduxjs/toolkit';
import { isPostponed } from '../../../store/outbox/item.rule';
import { selectPendingItems } from '../../../store/outbox/outbox.selector';
import type { RootState } from '../../../store/root.reducer';
import { selectProfile, selectTripSummaries } from '../../catalog';
import type { HeldTile } from './streets.slice';

const NO_STREETS: MapManifest = { version: '', areas: [] };

// Each sync brings new objects, mostly with the same content.
const BY_CONTENT = {
  equalityCheck: (one: unknown, other: unknown) =>
    one === other || JSON.stringify(one) === JSON.stringify(other),
};
const steadyManifest = lruMemoize((manifest: MapManifest) => manifest, BY_CONTENT);

export const selectStreets = (state: RootState): MapManifest =>
  steadyManifest(selectProfile(state)?.streets ?? NO_STREETS);

export const selectHeldTiles = (state: RootState): HeldTile[] => state.streets.tiles;

const keysAroundTrips = lruMemoize(
  ({ areas }: MapManifest, stopsByTrip: Point[][]) => [
    ...new Set(stopsByTrip.flatMap(stops => tileKeysAround(areas, stops))),
  ],
  BY_CONTENT,
);

/** The tiles around the running trip's stops, and then around those of the trips that wait. */
export const selectWantedKeys = (state: RootState): string[] => {
  const summaries = selectTripSummaries(state) ?? [];
  const stopsOf = (tripId: string): Point[] =>
    state.trips[tripId]?.deliveries.filter(isLocated).map(({ lat, lng }) => ({ lat, lng })) ?? [];
  const stopsByTrip = ['in_progress', 'available']
    .flatMap(wanted => summaries.filter(({ status }) => status === wanted))
    .map(({ id }) => stopsOf(id));
  return keysAroundTrips(selectStreets(state), stopsByTrip);
};

/** A queue that is stuck behind a refused or postponed record may stay so for days, and does not count. */
export const selectHasRecordsToSend = (state: RootState): boolean => {
  const pending = selectPendingItems(state);
  const isStuck = pending.some(item => item.state === 'rejected' || isPostponed(item));
  return state.status.sendingIds.length > 0 || (pending.length > 0 && !isStuck);
};
