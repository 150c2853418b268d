import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import { ignore } from '../../core/async.util';
import type { KeepAlive } from '../../core/device.interface';
import { delaySuspension } from '../background-task.adapter';
import { ANDROID_LOOK, literally } from './android-look.util';

const id = 'trip';

const STOPPING_MS = 1000;

export const createKeepAlive = (): KeepAlive => {
  // Android stops JavaScript's timers behind other apps, except while a task such as this is open.
  let endTask = ignore;
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        endTask = resolve;
      }),
  );

  return {
    start: async ({ topicName, title, body }) => {
      if (Platform.OS !== 'android') return;
      await notifee.createChannel({
        id,
        name: topicName,
        importance: AndroidImportance.LOW,
        badge: false,
      });
      await notifee.displayNotification({
        id,
        title: literally(title),
        body: literally(body),
        android: {
          ...ANDROID_LOOK,
          channelId: id,
          ongoing: true,
          autoCancel: false,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
          ],
        },
      });
    },
    stop: async () => {
      endTask();
      await notifee.stopForegroundService();
      // The library answers before the service has stopped, and a start that overtook it would crash.
      await new Promise<void>(resolve => setTimeout(resolve, STOPPING_MS));
    },
    isRunning: async () =>
      Platform.OS !== 'android' ||
      (await notifee.getDisplayedNotifications()).some(shown => shown.id === id),
    delaySuspension,
  };
};
