import type { Language } from '@haulnote/contract/core/language';
import type { KeyValueStorage, PermissionName, PermissionState } from '../core/device.interface';

/** What belongs to the phone and not to a driver. Null means the build's or the system's choice. */
export interface Preferences {
  serverUrl: string | null;
  language: Language | null;
  /** The latest answer to each of the system's prompts. */
  permissionAnswers: Partial<Record<PermissionName, PermissionState>>;
  /** Lets this phone alone accept an invitation again after a lost reply. Dropped once a reply comes. */
  phoneKey?: string;
  /** Gives this phone its own tries at a password, once it has signed in. */
  deviceKey?: string;
}

export const DEFAULT_PREFERENCES: Preferences = {
  serverUrl: null,
  language: null,
  permissionAnswers: {},
};

const KEY = 'preferences';

/** Null on the first run after an install. */
export const readPreferences = async (storage: KeyValueStorage): Promise<Preferences | null> => {
  const stored = (await storage.getMany([KEY]))[KEY];
  return stored ? { ...DEFAULT_PREFERENCES, ...JSON.parse(stored) } : null;
};

export const writePreferences = (
  storage: KeyValueStorage,
  preferences: Preferences,
): Promise<void> => storage.setMany({ [KEY]: JSON.stringify(preferences) });
