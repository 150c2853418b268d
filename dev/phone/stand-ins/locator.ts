import { inChosenOrder } from '@haulnote/contract/arrivals/tap.rule';
import { isLocated, type Point } from '@haulnote/contract/core/place.util';
import { ignore } from '../../../src/core/async.util';
import type { Fix, Locator } from '../../../src/core/device.interface';
import { selectActiveTrip, selectTrip } from '../../../src/modules/catalog';
import type { Workspace } from '../../../src/session/workspace';
import { controls } from './controls';

const IN_TOWN = { lat: -22.9174, lng: -42.8192 };
const OUT_OF_TOWN = { lat: -22.9121, lng: -42.8523 };
const KERB_OFFSET_DEGREES = 0.0003;
const OLD_FIX_MS = 40 * 60_000;
const TRACKED_FIX_EVERY_MS = 10_000;

/** Beside the stop whose form is open, or else the next one. */
const besideStop = (workspace: Workspace | null): Point => {
  const state = workspace?.store.getState();
  const trip = state && selectTrip(state, selectActiveTrip(state)?.id ?? '');
  const stops = trip ? inChosenOrder(trip) : [];
  const form = state?.drafts.openForm?.at(-1)?.params as { deliveryId?: string } | undefined;
  const stop = stops.find(({ id }) => id === form?.deliveryId) ?? stops[0];
  return stop && isLocated(stop) ? { lat: stop.lat - KERB_OFFSET_DEGREES, lng: stop.lng } : IN_TOWN;
};

const askBrowser = (timeout: number): Promise<Fix> =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords, timestamp }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, timestamp }),
      reject,
      { timeout },
    ),
  );

export const createLocator = (currentWorkspace: () => Workspace | null): Locator => {
  let tracking: ReturnType<typeof setInterval> | undefined;

  const locate: Locator['locate'] = async ({ timeoutMs }) => {
    const { position } = controls.get();
    const timestamp = Date.now();
    switch (position) {
      case 'stop':
        return { ...besideStop(currentWorkspace()), timestamp };
      case 'away':
        return { ...OUT_OF_TOWN, timestamp };
      case 'old':
        return { ...IN_TOWN, timestamp: timestamp - OLD_FIX_MS };
      case 'browser':
        return askBrowser(timeoutMs);
      case 'none':
        return new Promise(() => {});
      default:
        return { ...position, timestamp };
    }
  };

  return {
    locate,
    startTracking: async ({ text }, onFix) => {
      const search = { timeoutMs: TRACKED_FIX_EVERY_MS, maxAgeMs: 0 };
      clearInterval(tracking);
      tracking = setInterval(() => locate(search).then(onFix, ignore), TRACKED_FIX_EVERY_MS);
      controls.set({ trackingNotice: text });
    },
    stopTracking: async () => {
      clearInterval(tracking);
      controls.set({ trackingNotice: null });
    },
  };
};
