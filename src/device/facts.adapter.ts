import { Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import type { DeviceFacts } from '../core/device.interface';
import { appleMapsUrl, geoUrl } from '../core/navigation-url.rule';
import { build } from './build.config';

export const readFacts = (): DeviceFacts => ({
  appVersion: getVersion(),
  languageTags: [new Intl.DateTimeFormat().resolvedOptions().locale],
  defaultServerUrl: build.serverUrl,
  allowsPlainHttp: build.allowsPlainHttp,
  navigationUrl: Platform.OS === 'ios' ? appleMapsUrl : geoUrl,
});
