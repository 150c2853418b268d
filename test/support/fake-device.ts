import { geoUrl } from '../../src/core/navigation-url.rule';
import type { DeviceServices } from '../../src/core/device.interface';
import { createSignal } from '../../src/core/signal.util';

const LARGEST_READABLE_ROW = 2 * 1024 * 1024;

/** What outlives the app's process. Give one to a second device to restart the app. */
export const createDisk = () => ({
  secret: null,
  rows: new Map<string, string>(),
  documents: new Map<string, Buffer>(),
  cache: new Map<string, Buffer>(),
});

const listenTo = listeners => listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** A phone without its views, in memory. Like Android, it cannot read back a row of over 2 MB. */
export const createFakeDevice = (serverUrl: string, disk = createDisk()) => {
  const { rows, documents, cache } = disk;
  const system = {
    permissions: { camera: 'granted', location: 'granted', notifications: 'granted' },
    notifications: new Map(),
    keepAliveNotice: null,
    backgroundTasks: new Set(),
    crashes: [],
    freeBytes: Infinity,
    pushListeners: new Set<(message) => Promise<void>>(),
    openListeners: new Set<(topic) => void>(),
  };
  let pickCount = 0;

  /** A file as a picker leaves it: in the cache folder. */
  const pick = (bytes: Buffer, mime = 'image/jpeg') => {
    const uri = `picked-${++pickCount}`;
    cache.set(uri, bytes);
    return { uri, mime, name: null, sizeBytes: bytes.length };
  };
  const move = (from, source, to, target) => {
    const { length } = from.get(source);
    to.set(target, from.get(source));
    from.delete(source);
    return length;
  };
  const pickPhoto = async () => [pick(Buffer.from(`photo ${pickCount}`))];

  const services = {
    secrets: {
      read: async () => disk.secret,
      write: async value => {
        disk.secret = value;
      },
      clear: async () => {
        disk.secret = null;
      },
    },
    storage: {
      getMany: async keys => {
        if (keys.some(key => Buffer.byteLength(rows.get(key) ?? '') > LARGEST_READABLE_ROW))
          throw new Error('Row too big to fit into CursorWindow');
        return Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null]));
      },
      setMany: async entries =>
        Object.entries(entries).forEach(([key, value]) =>
          rows.set(key, Buffer.from(value).toString()),
        ),
      removeMany: async keys => keys.forEach(key => rows.delete(key)),
      getAllKeys: async () => [...rows.keys()],
    },
    files: {
      keep: async (uri, path) => move(cache, uri, documents, path),
      writeBase64: async (path, base64) =>
        documents.set(path, Buffer.from(base64, 'base64')).get(path).length,
      readBase64: async path => documents.get(path).toString('base64'),
      sizeOf: async path => documents.get(path)?.length ?? null,
      list: async folder =>
        [...documents.keys()]
          .filter(path => path.startsWith(`${folder}/`))
          .map(path => path.slice(folder.length + 1)),
      remove: async path => {
        for (const held of documents.keys())
          if (held === path || held.startsWith(`${path}/`)) documents.delete(held);
      },
      freeBytes: async () => system.freeBytes,
      uriOf: async path => `file:///documents/${path}`,
      upload: async ({ url, headers, id, path }) => {
        const body = new FormData();
        body.append('id', id);
        body.append('file', new Blob([documents.get(path)]), id);
        const response = await fetch(url, { method: 'POST', headers, body });
        return { status: response.status, text: await response.text() };
      },
      open: async () => {},
    },
    mediaCache: {
      find: async name => (cache.has(name) ? `file:///cache/${name}` : null),
      adopt: async (path, name) => move(documents, path, cache, name),
      download: async ({ url, headers, name }) => {
        const response = await fetch(url, { headers });
        if (response.ok) cache.set(name, Buffer.from(await response.arrayBuffer()));
        return { status: response.status, text: response.ok ? '' : await response.text() };
      },
      clear: async () => cache.clear(),
    },
    pickers: {
      takePhoto: pickPhoto,
      recoverPhoto: async () => [],
      choosePhotos: pickPhoto,
      chooseDocuments: async () => [],
    },
    locator: {
      locate: async () => ({ lat: -22.913, lng: -42.813, timestamp: Date.now() }),
      startTracking: async () => {},
      stopTracking: async () => {},
    },
    permissions: {
      check: async name => system.permissions[name],
      request: async name => system.permissions[name],
      openSettings: async () => {},
    },
    online: createSignal(true),
    foreground: createSignal(true),
    notifications: {
      show: async notification => {
        system.notifications.set(notification.id, notification);
      },
      cancel: async id => {
        system.notifications.delete(id);
      },
      onOpen: listenTo(system.openListeners),
    },
    push: { register: async () => {}, onMessage: listenTo(system.pushListeners) },
    keepAlive: {
      start: async notice => {
        system.keepAliveNotice = notice;
      },
      stop: async () => {
        system.keepAliveNotice = null;
      },
      isRunning: async () => system.keepAliveNotice !== null,
      delaySuspension: () => listenTo(system.backgroundTasks)(Symbol()),
    },
    reportCrash: report => system.crashes.push(report),
    facts: {
      appVersion: '2.0.0',
      languageTags: ['en-US'],
      defaultServerUrl: serverUrl,
      allowsPlainHttp: true,
      navigationUrl: geoUrl,
    },
  } satisfies DeviceServices;

  return { ...services, disk, system, pick };
};
