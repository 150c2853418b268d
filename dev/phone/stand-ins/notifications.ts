import type {
  KeepAlive,
  LocalNotification,
  Notifications,
  PushMessage,
  PushService,
} from '../../../src/core/device.interface';
import { controls } from './controls';

const openListeners = new Set<(topic: LocalNotification['topic']) => void>();
const pushListeners = new Set<(message: PushMessage | null) => Promise<void>>();
const timers = new Map<string, number>();

const withdraw = (id: string): void => {
  const { shown, scheduled } = controls.get();
  window.clearTimeout(timers.get(id));
  controls.set({
    shown: shown.filter(other => other.id !== id),
    scheduled: scheduled.filter(other => other.id !== id),
  });
};

export const notifications: Notifications = {
  show: async ({ at, ...notification }) => {
    withdraw(notification.id);
    const { shown, scheduled, notifications: permission } = controls.get();
    if (permission !== 'granted') return;
    if (at === undefined) return controls.set({ shown: [notification, ...shown] });
    controls.set({ scheduled: [...scheduled, { ...notification, at }] });
    timers.set(
      notification.id,
      window.setTimeout(() => notifications.show(notification), at - Date.now()),
    );
  },
  cancel: async id => withdraw(id),
  onOpen: listener => {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};

export const tapNotification = ({ id, topic }: LocalNotification): void => {
  withdraw(id);
  controls.set({ isInBackground: false });
  openListeners.forEach(listener => listener(topic));
};

export const push: PushService = {
  register: async () => {},
  onMessage: listener => {
    pushListeners.add(listener);
    return () => pushListeners.delete(listener);
  },
};

export const sendTestPush = (): void =>
  pushListeners.forEach(listener =>
    listener({ id: crypto.randomUUID(), body: 'This is a test push.' }),
  );

export const keepAlive: KeepAlive = {
  start: async ({ title }) => controls.set({ keepAliveNotice: title }),
  stop: async () => controls.set({ keepAliveNotice: null }),
  isRunning: async () => controls.get().keepAliveNotice !== null,
  delaySuspension: () => () => {},
};
