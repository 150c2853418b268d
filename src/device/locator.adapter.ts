import BackgroundGeolocation, {
  type Config,
  type Location,
  type NotificationConfig,
  type Subscription,
} from 'react-native-background-geolocation';
import { ignore } from '../core/async.util';
import type { Fix, Locator } from '../core/device.interface';
import { ANDROID_LOOK } from './notifications/android-look.util';

const GOOD_ENOUGH_METRES = 100;
const ANDROID_FIX_EVERY_MS = 30_000;
// Android may show the same notification while it finds one record's place, which is not tracking.
const NO_NOTICE = { title: '', text: '' };

let readiness: Promise<unknown> | null = null;
let fixes: Subscription | null = null;

// No address is set and nothing is stored: the library only hands over fixes.
const configWith = (notice: NotificationConfig): Config => ({
  geolocation: {
    locationAuthorizationRequest: 'WhenInUse',
    disableLocationAuthorizationAlert: true,
    // A truck in a queue must not fall silent.
    distanceFilter: 0,
    allowIdenticalLocations: true,
    locationUpdateInterval: ANDROID_FIX_EVERY_MS,
    pausesLocationUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  },
  // With permission for use only, tracking that paused at a stop could not resume by itself.
  activity: { disableMotionActivityUpdates: true, disableStopDetection: true },
  app: {
    stopOnTerminate: true,
    startOnBoot: false,
    notification: {
      ...notice,
      smallIcon: `drawable/${ANDROID_LOOK.smallIcon}`,
      color: ANDROID_LOOK.color,
    },
  },
  persistence: {
    disableProviderChangeRecord: true,
    persistMode: BackgroundGeolocation.PersistMode.None,
  },
});

export const whenReady = (): Promise<unknown> =>
  (readiness ??= BackgroundGeolocation.ready(configWith(NO_NOTICE))
    // After a crash the library resumes what it was doing, though the trip may be over.
    .then(({ enabled }) => (enabled ? BackgroundGeolocation.stop() : undefined))
    .catch(error => {
      readiness = null;
      throw error;
    }));

const toFix = ({ coords, timestamp }: Location): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  timestamp: new Date(timestamp).getTime(),
});

export const locator: Locator = {
  locate: async ({ timeoutMs, maxAgeMs }) => {
    await whenReady();
    return toFix(
      await BackgroundGeolocation.getCurrentPosition({
        timeout: Math.ceil(timeoutMs / 1000),
        maximumAge: maxAgeMs,
        desiredAccuracy: GOOD_ENOUGH_METRES,
        persist: false,
      }),
    );
  },
  startTracking: async (notice, onFix) => {
    await whenReady();
    // Once the app has been swiped away, Android gives no fix until `ready` is called again.
    // At any other time the call only applies the settings.
    await BackgroundGeolocation.ready(configWith({ ...notice, channelName: notice.title }));
    fixes?.remove();
    fixes = BackgroundGeolocation.onLocation(location => onFix(toFix(location)), ignore);
    await BackgroundGeolocation.start();
    await BackgroundGeolocation.changePace(true);
  },
  stopTracking: async () => {
    fixes?.remove();
    fixes = null;
    await whenReady();
    await BackgroundGeolocation.stop();
    await BackgroundGeolocation.setConfig(configWith(NO_NOTICE));
  },
};
