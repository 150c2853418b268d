import BackgroundGeolocation from 'react-native-background-geolocation';
import type { Locator } from '../core/device.interface';

const GOOD_ENOUGH_METRES = 100;

let readiness: Promise<unknown> | null = null;

// Tracking is never started and no address is set: the library only answers when asked.
export const whenReady = (): Promise<unknown> =>
  (readiness ??= BackgroundGeolocation.ready({
    geolocation: {
      locationAuthorizationRequest: 'WhenInUse',
      disableLocationAuthorizationAlert: true,
    },
    activity: { disableMotionActivityUpdates: true },
    persistence: { disableProviderChangeRecord: true },
  }).catch(error => {
    readiness = null;
    throw error;
  }));

export const locator: Locator = {
  locate: async ({ timeoutMs, maxAgeMs }) => {
    await whenReady();
    const { coords, timestamp } = await BackgroundGeolocation.getCurrentPosition({
      timeout: Math.ceil(timeoutMs / 1000),
      maximumAge: maxAgeMs,
      desiredAccuracy: GOOD_ENOUGH_METRES,
      persist: false,
    });
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      timestamp: new Date(timestamp).getTime(),
    };
  },
};
