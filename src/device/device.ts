import type { Device } from '../shared/device-views.interface';
import { build } from './build.config';
import { startCrashReports } from './crash-reports/crash-reports.adapter';
import { readFacts } from './facts.adapter';
import { files } from './files/files.adapter';
import { mediaCache } from './files/media-cache.adapter';
import { foreground } from './foreground.adapter';
import { locator } from './locator.adapter';
import { createMapView } from './map/map.view';
import { createKeepAlive } from './notifications/keep-alive.adapter';
import { createNotifications } from './notifications/notifications.adapter';
import { online, refreshOnline } from './online.adapter';
import { permissions } from './permissions.adapter';
import { pickers } from './pickers.adapter';
import { createPush } from './push/push.adapter';
import { secrets } from './secrets.adapter';
import { storage } from './storage.adapter';
import { DatePicker } from './views/date-picker.view';
import { keyboardViews } from './views/keyboard.view';
import { Scanner } from './views/scanner.view';
import { SignaturePad } from './views/signature-pad.view';

/**
 * Call it as the bundle loads: Android looks for its background tasks straight after.
 * `whenLaunched` resolves once the session listens to the device.
 */
export const createDevice = (whenLaunched: () => Promise<void>): Device => ({
  // First, so that it sees a failure of the others.
  reportCrash: startCrashReports(build.sentryDsn),
  secrets,
  storage,
  files,
  mediaCache,
  pickers,
  locator,
  permissions,
  online,
  foreground,
  notifications: createNotifications(),
  keepAlive: createKeepAlive(),
  push: createPush(() => refreshOnline().then(whenLaunched)),
  facts: readFacts(),
  views: {
    ...keyboardViews,
    SignaturePad,
    DatePicker,
    Scanner,
    Map: createMapView(build),
  },
});
