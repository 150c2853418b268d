// Babel replaces each of these with its value from .env.phone.
declare const process: { env: Record<string, string | undefined> };

const serverUrl = process.env.HAULNOTE_SERVER_URL ?? '';

export const build = {
  allowsPlainHttp: __DEV__,
  serverUrl: __DEV__ || serverUrl.startsWith('https:') ? serverUrl : '',
  sentryDsn: process.env.HAULNOTE_SENTRY_DSN ?? '',
  hasGoogleKey: Boolean(process.env.HAULNOTE_GOOGLE_MAPS_KEY),
};
