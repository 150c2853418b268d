import { Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import { ignore } from '../core/async.util';
import type { KeepAlive } from '../core/device.interface';
import { whenReady } from './locator.adapter';

/** UIKit's background task, which the location library wraps. It reads no location. */
export const delaySuspension: KeepAlive['delaySuspension'] = () => {
  if (Platform.OS !== 'ios') return ignore;
  const task = whenReady().then(() => BackgroundGeolocation.startBackgroundTask());
  task.catch(ignore);
  return () => task.then(id => BackgroundGeolocation.stopBackgroundTask(id)).catch(ignore);
};
