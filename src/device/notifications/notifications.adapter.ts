import notifee, {
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { ignore } from '../../core/async.util';
import type { LocalNotification, Notifications } from '../../core/device.interface';
import { ANDROID_LOOK, literally } from './android-look.util';
import { createTaps } from './taps.service';

// The library refuses a time that has passed when it looks.
const LEAST_NOTICE_MS = 1000;

export const createNotifications = (): Notifications => {
  const taps = createTaps<LocalNotification['topic']>();
  const open = (notification?: Notification): void => {
    const topic = notification?.data?.topic;
    if (topic) taps.tell(topic as LocalNotification['topic']);
  };
  const onEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) open(detail.notification);
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // iOS tells of the tap that launched the app as it does of any other.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => open(initial?.notification), ignore);
  }

  return {
    onOpen: taps.listen,
    cancel: id => notifee.cancelNotification(id),
    show: async ({ id, topic, topicName, title, body, at = 0 }) => {
      await notifee.createChannel({
        id: topic,
        name: topicName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.cancelTriggerNotification(id);
      const notification: Notification = {
        id,
        title: literally(title),
        body: literally(body),
        data: { topic },
        android: { ...ANDROID_LOOK, channelId: topic },
        ios: { sound: 'default', threadId: topic },
      };
      await (at > Date.now() + LEAST_NOTICE_MS
        ? notifee.createTriggerNotification(notification, {
            type: TriggerType.TIMESTAMP,
            timestamp: at,
          })
        : notifee.displayNotification(notification));
    },
  };
};
