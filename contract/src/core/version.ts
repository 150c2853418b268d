import * as v from 'valibot';

/** The driver API of release 1.0.0, whose app and server name no version. */
export const FIRST_API_VERSION = 1;

/** The driver API of this code. It goes up by one in each release that adds to that API. */
export const API_VERSION = 2;

/** The oldest server that this app sends work to. Raise it when a record gains a field. */
export const LEAST_SERVER_API_VERSION: number = 2;

/** The oldest app that this server takes work from. */
export const LEAST_APP_API_VERSION: number = 1;

export const VERSION_HEADERS = {
  /** The release that people know the app by, such as 1.2.0. */
  app: 'x-app-version',
  appApi: 'x-api-version',
  leastServerApi: 'x-least-api-version',
} as const;

/**
 * JSON that only a server which reads the version headers will accept. Release 1.0.0 ignores those
 * headers, and would otherwise store a record without the fields that it does not know.
 */
export const VERSIONED_JSON = 'application/vnd.haulnote+json';

export const AppVersion = v.pipe(v.string(), v.regex(/^\d[\w.+-]{0,39}$/));

export type VersionMismatch = 'app_too_old' | 'server_too_old';

export const isVersionMismatch = (code: string | null): code is VersionMismatch =>
  code === 'app_too_old' || code === 'server_too_old';
