import type { PushService } from '../../core/device.interface';

export interface WakeUps extends Pick<PushService, 'onMessage'> {
  /** Never rejects. Once it resolves, the system may suspend the app. */
  wake(): Promise<void>;
}

/** A wake-up may itself have started the app, so it waits for `whenReady` before it tells anyone. */
export const createWakeUps = (whenReady: () => Promise<void>): WakeUps => {
  const listeners = new Set<(message: null) => Promise<void>>();
  return {
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    wake: async () => {
      await Promise.allSettled([whenReady()]);
      await Promise.allSettled([...listeners].map(async listener => listener(null)));
    },
  };
};
