import { ScrollView } from 'react-native';
import { version } from '../../package.json';
import { geoUrl } from '../../src/core/navigation-url.rule';
import type { Workspace } from '../../src/session/workspace';
import type { Device } from '../../src/shared/device-views.interface';
import { controls } from './stand-ins/controls';
import { files, mediaCache } from './stand-ins/files';
import { createLocator } from './stand-ins/locator';
import { proxied, PROXY_URL } from './stand-ins/network';
import { keepAlive, notifications, push } from './stand-ins/notifications';
import { pickers } from './stand-ins/pickers';
import { secrets, storage } from './stand-ins/storage';
import { foreground, online, permissions } from './stand-ins/system';
import { DatePicker } from './views/date-picker.view';
import { MapFrame } from './views/map.view';
import { Passthrough } from './views/passthrough.view';
import { Scanner } from './views/scanner.view';
import { SignaturePad } from './views/signature-pad.view';

export const createBrowserDevice = (currentWorkspace: () => Workspace | null): Device => ({
  secrets,
  storage,
  files: { ...files, upload: transfer => files.upload(proxied(transfer)) },
  mediaCache: { ...mediaCache, download: transfer => mediaCache.download(proxied(transfer)) },
  pickers,
  permissions,
  online,
  foreground,
  notifications,
  push,
  keepAlive,
  locator: createLocator(currentWorkspace),
  reportCrash: report => {
    console.error('Crash report', report);
    controls.set({ crashes: [...controls.get().crashes, report.kind] });
  },
  facts: {
    appVersion: version,
    languageTags: [...navigator.languages],
    defaultServerUrl: PROXY_URL,
    allowsPlainHttp: true,
    navigationUrl: geoUrl,
  },
  views: {
    KeyboardProvider: Passthrough,
    KeyboardAvoider: Passthrough,
    KeyboardFooter: Passthrough,
    FormScroll: ScrollView,
    SignaturePad,
    DatePicker,
    Scanner,
    Map: MapFrame,
  },
});
