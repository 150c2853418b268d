import { captureException, captureMessage, init } from '@sentry/react-native';
import { ignore } from '../../core/async.util';
import type { DeviceServices } from '../../core/device.interface';
import { allowListed } from './allow-list.rule';

/** Also reports unhandled errors from now on. Without a DSN, Sentry is never loaded. */
export const startCrashReports = (dsn: string): DeviceServices['reportCrash'] => {
  if (!dsn) return ignore;
  init({
    dsn,
    beforeSend: allowListed,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    // The native side would send these by itself, past the allow-list.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
  return ({ error, ...tags }) => {
    if (error) captureException(error, { tags });
    else captureMessage(tags.kind, { tags, level: 'error' });
  };
};
