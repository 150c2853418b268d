import { NOWHERE, type Place, type Point } from '@haulnote/contract/core/place.util';
import { orNullAfter, type Clock } from '../core/clock';
import type { DeviceServices, Fix, Unsubscribe } from '../core/device.interface';

export interface Position {
  /** Where the phone is, or nowhere: denied, no fix in time, or only an old one. It never prompts. */
  current(waitMs?: number): Promise<Place>;
  /** The same without a new search. */
  lastKnown(): Place;
  /** Gives listeners a moment before the navigation app takes the screen. */
  announceNavigation(): Promise<void>;
  onNavigation(listener: () => Promise<void>): Unsubscribe;
}

const OLDEST_FIX_MS = 2 * 60_000;
const REUSE_FIX_MS = 15_000;
const SEARCH_MS = 30_000;
const SAVE_WAIT_MS = 2500;
const NAVIGATION_WAIT_MS = 1500;

export const createPosition = (
  { locator, permissions }: DeviceServices,
  clock: Clock,
): Position => {
  const listeners = new Set<() => Promise<void>>();
  let latest: Fix | null = null;

  // A search outlives the wait, so a form that asks as it opens has a fix by the time it saves.
  const search = async (): Promise<void> => {
    const isAllowed = (await permissions.check('location')) === 'granted';
    latest = isAllowed
      ? await locator.locate({ timeoutMs: SEARCH_MS, maxAgeMs: REUSE_FIX_MS })
      : null;
  };

  const freshPoint = (): Point | null =>
    latest && clock.now() - latest.timestamp <= OLDEST_FIX_MS
      ? { lat: latest.lat, lng: latest.lng }
      : null;

  return {
    current: async (waitMs = SAVE_WAIT_MS) => {
      await orNullAfter(clock, waitMs, search());
      return freshPoint() ?? NOWHERE;
    },
    lastKnown: () => freshPoint() ?? NOWHERE,
    announceNavigation: async () => {
      await orNullAfter(
        clock,
        NAVIGATION_WAIT_MS,
        Promise.all([...listeners].map(listener => listener())),
      );
    },
    onNavigation: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
