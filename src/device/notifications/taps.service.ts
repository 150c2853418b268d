import type { Unsubscribe } from '../../core/device.interface';

export interface Taps<Topic> {
  tell(topic: Topic): void;
  listen(listener: (topic: Topic) => void): Unsubscribe;
}

/** A tap may come before there is a screen to open. The latest such tap waits for one. */
export const createTaps = <Topic>(): Taps<Topic> => {
  const listeners = new Set<(topic: Topic) => void>();
  let unheard: Topic | null = null;

  const tell = (topic: Topic): void => {
    unheard = listeners.size === 0 ? topic : null;
    listeners.forEach(listener => listener(topic));
  };

  return {
    tell,
    listen: listener => {
      listeners.add(listener);
      if (unheard !== null) tell(unheard);
      return () => listeners.delete(listener);
    },
  };
};
