import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Permissions, PermissionState } from '../core/device.interface';

const { ANDROID, IOS } = PERMISSIONS;

// Android ignores a request for the precise location alone, and may grant only the rough one.
const SYSTEM_NAMES: Record<'camera' | 'location', Permission[]> =
  Platform.OS === 'ios'
    ? { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] }
    : {
        camera: [ANDROID.CAMERA],
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      };

const bestOf = (statuses: PermissionStatus[]): PermissionState => {
  if (statuses.includes('granted') || statuses.includes('limited')) return 'granted';
  return statuses.includes('denied') ? 'askable' : 'blocked';
};

export const permissions: Permissions = {
  check: async name =>
    bestOf(
      name === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(SYSTEM_NAMES[name])),
    ),
  request: async name =>
    bestOf(
      name === 'notifications'
        ? [(await requestNotifications(['alert', 'sound'])).status]
        : Object.values(await requestMultiple(SYSTEM_NAMES[name])),
    ),
  openSettings: () => openSettings('application'),
};
