import { translator } from '@haulnote/presentation/text/translate';
import { coalesced, ignore } from '../../core/async.util';
import { orNullAfter } from '../../core/clock';
import type { Fix, Unsubscribe } from '../../core/device.interface';
import type { Workspace } from '../../session/workspace';
import { trackingTurnedOff } from './store/points.slice';
import {
  selectIsTrackingDue,
  selectKnowsOfTracking,
  selectTracksTrips,
} from './store/tracking.selector';
import { trackingText } from './tracking.locales';

// A start that hangs must not hold back the stop that follows it.
const CALL_WAIT_MS = 30_000;

/** Keeps the phone tracking for exactly as long as a trip runs, the company asks and the driver knows. */
export const trackDuringTrips = (
  { store, clock, sync, position, device: { locator, permissions, foreground } }: Workspace,
  onFix: (fix: Fix) => void,
): Unsubscribe => {
  let isDue = false;
  // `unsure`: a call failed, the system may have ended it, or the app's last run may have left it on.
  let tracking: 'on' | 'off' | 'unsure' = selectKnowsOfTracking(store.getState())
    ? 'unsure'
    : 'off';

  const checkAgain = (): void => {
    tracking = 'unsure';
    reconcile();
  };

  const turn = async (wanted: 'on' | 'off', call: Promise<void>): Promise<void> => {
    const done = call.then(() => wanted);
    tracking = (await orNullAfter(clock, CALL_WAIT_MS, done)) ?? 'unsure';
    // A call that ends late may undo the one that was made after it.
    if (tracking === 'unsure') call.then(checkAgain, ignore);
  };

  const start = (): Promise<void> => {
    const t = translator(trackingText);
    return locator.startTracking({ title: t('isOn'), text: t('notification') }, fix => {
      if (isDue) onFix(fix);
    });
  };

  const reconcile = coalesced(async () => {
    const isAllowed = isDue && (await permissions.check('location').catch(ignore)) === 'granted';
    if (!isAllowed) {
      if (tracking !== 'off') await turn('off', locator.stopTracking());
    } else if (tracking !== 'on' && foreground.get()) await turn('on', start());
  });

  const follow = (): void => {
    const state = store.getState();
    if (selectIsTrackingDue(state) !== isDue) {
      isDue = !isDue;
      reconcile();
    }
    // If the company turns it on again, the driver is told again.
    if (selectKnowsOfTracking(state) && !selectTracksTrips(state))
      store.dispatch(trackingTurnedOff());
  };

  const stops = [
    store.subscribe(follow),
    // Swiping the app away ends tracking on Android, while the trip's service keeps this code running.
    foreground.subscribe(isOnScreen => (isOnScreen && isDue ? checkAgain() : reconcile())),
    // On iOS a permission is given without leaving the screen, and this is the last chance to start.
    position.onNavigation(reconcile),
    // Each sync tries a failed call again, and does not wait for it.
    sync.onRun(async () => {
      reconcile();
    }),
  ];
  follow();
  reconcile();
  return () => {
    stops.forEach(stop => stop());
    isDue = false;
    reconcile();
  };
};
