import type { Point } from '@haulnote/contract/core/place.util';
import type {
  LocalNotification,
  PermissionName,
  PermissionState,
  Unsubscribe,
} from '../../../src/core/device.interface';

export const POSITIONS = {
  stop: 'At the stop',
  away: '3 km from town',
  browser: 'This browser’s',
  old: 'A 40-minute-old fix',
  none: 'No fix',
};

/** What a person would change on a real phone. It survives a reload. */
export interface Switches extends Record<PermissionName, PermissionState> {
  isOffline: boolean;
  isInBackground: boolean;
  isStorageFull: boolean;
  position: keyof typeof POSITIONS | Point;
}

/** What a real phone would show outside the app. */
export interface Outputs {
  shown: LocalNotification[];
  scheduled: LocalNotification[];
  keepAliveNotice: string | null;
  trackingNotice: string | null;
  crashes: string[];
}

export interface Controls {
  get(): Switches & Outputs;
  set(changes: Partial<Switches & Outputs>): void;
  subscribe(listener: () => void): Unsubscribe;
}

const KEY = 'phone-switches';
const listeners = new Set<() => void>();

let state: Switches & Outputs = {
  isOffline: false,
  isStorageFull: false,
  position: 'stop',
  camera: 'askable',
  location: 'askable',
  notifications: 'askable',
  ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
  isInBackground: false,
  shown: [],
  scheduled: [],
  keepAliveNotice: null,
  trackingNotice: null,
  crashes: [],
};

export const controls: Controls = {
  get: () => state,
  set: changes => {
    state = { ...state, ...changes };
    localStorage.setItem(KEY, JSON.stringify(state));
    listeners.forEach(listener => listener());
  },
  subscribe: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
