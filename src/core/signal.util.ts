import type { Signal } from './device.interface';

export interface SettableSignal extends Signal {
  set(value: boolean): void;
}

export const createSignal = (initial: boolean): SettableSignal => {
  let current = initial;
  const listeners = new Set<(value: boolean) => void>();
  return {
    get: () => current,
    set: value => {
      if (value === current) return;
      current = value;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
