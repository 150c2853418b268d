import type { Permissions, Signal } from '../../../src/core/device.interface';
import { createSignal } from '../../../src/core/signal.util';
import { controls } from './controls';

const watch = (read: () => boolean, windowEvents: string[]): Signal => {
  const signal = createSignal(read());
  const update = (): void => signal.set(read());
  controls.subscribe(update);
  windowEvents.forEach(name => window.addEventListener(name, update));
  return signal;
};

export const online = watch(
  () => navigator.onLine && !controls.get().isOffline,
  ['online', 'offline'],
);

export const foreground = watch(
  () => !document.hidden && !controls.get().isInBackground,
  ['visibilitychange'],
);

export const permissions: Permissions = {
  check: async name => controls.get()[name],
  request: async name => {
    if (controls.get()[name] === 'askable') controls.set({ [name]: 'granted' });
    return controls.get()[name];
  },
  // As if the driver went to Settings, allowed everything and came back.
  openSettings: async () => {
    controls.set({
      isInBackground: true,
      camera: 'granted',
      location: 'granted',
      notifications: 'granted',
    });
    setTimeout(() => controls.set({ isInBackground: false }), 100);
  },
};
