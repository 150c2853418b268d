import type { Point } from '@haulnote/contract/core/place.util';
import type { NavigationTarget } from './navigation-url.rule';

export type Unsubscribe = () => void;

/** The Keychain or Keystore. It holds one value. */
export interface Secrets {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** All or nothing. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface RawReply {
  status: number;
  text: string;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  deadlineMs: number;
}

/** Paths are relative to the documents folder, whose own path changes when iOS updates an app. */
export interface Files {
  /** Moves a picked file out of the temporary folder, and gives its size in bytes. */
  keep(uri: string, path: string): Promise<number>;
  /** Gives the size in bytes. */
  writeBase64(path: string, base64: string): Promise<number>;
  readBase64(path: string): Promise<string>;
  /** Null when there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** The names in a folder; none if it does not exist. */
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all that it holds. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  uriOf(path: string): Promise<string>;
  /** Posts the multipart fields `id` and `file`. Resolves for any status; rejects when no answer comes. */
  upload(transfer: Transfer & { id: string; path: string; mime: string }): Promise<RawReply>;
  /** Shows a file in the system's viewer. */
  open(uri: string, file: { mime: string; name: string }): Promise<void>;
}

/** Copies of media that the server holds. The system may empty it at any time. */
export interface MediaCache {
  find(name: string): Promise<string | null>;
  /** Moves a file here from the documents folder. */
  adopt(path: string, name: string): Promise<void>;
  /** Keeps the body only when the status is 200 and it is not a web page. */
  download(transfer: Transfer & { name: string }): Promise<RawReply>;
  clear(): Promise<void>;
}

export interface PickedFile {
  uri: string;
  mime: string;
  name: string | null;
  sizeBytes: number | null;
}

/**
 * Each gives nothing when the driver cancels, and rejects with `PickFailed`. Photos come upright, as
 * JPEG, within the photo limits.
 */
export interface Pickers {
  takePhoto(): Promise<PickedFile[]>;
  /** The photo of a camera opened at `since`, behind which Android ended the app. */
  recoverPhoto(since: number): Promise<PickedFile[]>;
  choosePhotos(limit: number): Promise<PickedFile[]>;
  chooseDocuments(): Promise<PickedFile[]>;
}

export interface Fix extends Point {
  /** When it was measured, which may be long ago. */
  timestamp: number;
}

export interface Locator {
  /** May reject, hang past its timeout or give an old fix. */
  locate(options: { timeoutMs: number; maxAgeMs: number }): Promise<Fix>;
  /**
   * Gives fixes, also behind other apps, until it is stopped or the app ends. It must begin on screen
   * and with permission. Android shows `notice` meanwhile, and iOS its own indicator. It may be called
   * again while it runs.
   */
  startTracking(notice: { title: string; text: string }, onFix: (fix: Fix) => void): Promise<void>;
  stopTracking(): Promise<void>;
}

export type PermissionName = 'camera' | 'location' | 'notifications';

/** `askable` can still show the system's prompt; `blocked` can be changed only in Settings. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

export interface Permissions {
  /** On Android this never says `blocked`; only `request` does. */
  check(name: PermissionName): Promise<PermissionState>;
  request(name: PermissionName): Promise<PermissionState>;
  openSettings(): Promise<void>;
}

/** A yes-or-no fact about the phone that changes over time. */
export interface Signal {
  get(): boolean;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  topic: 'chat' | 'driving' | 'trip';
  /** The topic's name in the system's settings. */
  topicName: string;
  title: string;
  body: string;
  /** When to show it; at once if left out. */
  at?: number;
}

export interface Notifications {
  show(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also tells of a tap that came before anyone listened, such as the one that launched the app. */
  onOpen(listener: (topic: LocalNotification['topic']) => void): Unsubscribe;
}

export interface PushMessage {
  id: string;
  body: string;
}

export interface PushService {
  register(): Promise<void>;
  /** Null is a wake-up with no content. The system may suspend the app once the listeners settle. */
  onMessage(listener: (message: PushMessage | null) => Promise<void>): Unsubscribe;
}

/** Keeps the process running behind other apps, where the system allows it. */
export interface KeepAlive {
  /** Android's service. Starting it twice with no stop between can crash the app, even if it is gone. */
  start(notice: { topicName: string; title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
  /** Also false for a service whose notice the driver has hidden. */
  isRunning(): Promise<boolean>;
  /** Puts off iOS's suspending of the app until it is released, by about 30 seconds at most. */
  delaySuspension(): Unsubscribe;
}

/** Codes and ids only, so that no customer's data can travel in one. */
export interface CrashReport {
  kind: 'sync_failed' | 'storage_failed' | 'screen_crashed';
  code?: string;
  recordKind?: string;
  recordId?: string;
  /** Only its type and stack frames may be sent. */
  error?: unknown;
}

export interface DeviceFacts {
  appVersion: string;
  languageTags: string[];
  /** The server that the build names, if any. */
  defaultServerUrl: string;
  allowsPlainHttp: boolean;
  /** The link that hands an address to the navigation app. */
  navigationUrl(target: NavigationTarget): string;
}

/** Everything but the views that the app needs from a phone. The entry point hands it in. */
export interface DeviceServices {
  secrets: Secrets;
  storage: KeyValueStorage;
  files: Files;
  mediaCache: MediaCache;
  pickers: Pickers;
  locator: Locator;
  permissions: Permissions;
  online: Signal;
  foreground: Signal;
  notifications: Notifications;
  push: PushService;
  keepAlive: KeepAlive;
  reportCrash(report: CrashReport): void;
  facts: DeviceFacts;
}
