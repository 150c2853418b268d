import { Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import type { DeviceFacts } from '../core/device.interface';
import { build } from './build.config';

const NAVIGATE_TO = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';

export const readFacts = (): DeviceFacts => ({
  appVersion: getVersion(),
  languageTags: [new Intl.DateTimeFormat().resolvedOptions().locale],
  defaultServerUrl: build.serverUrl,
  allowsPlainHttp: build.allowsPlainHttp,
  navigationUrl: address => NAVIGATE_TO + encodeURIComponent(address),
});
