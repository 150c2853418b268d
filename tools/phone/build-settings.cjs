// The one reader of .env.phone. It is CommonJS so that Metro, Gradle and Xcode need only Node.
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv, TextDecoder } = require('node:util');
const v = require('valibot');
const { version } = require('../../package.json');

/** The settings that reach the JavaScript bundle. */
const BUNDLED_SETTINGS = ['HAULNOTE_SERVER_URL', 'HAULNOTE_SENTRY_DSN', 'HAULNOTE_GOOGLE_MAPS_KEY'];

const setting = (pattern, advice, fallback = '') =>
  v.pipe(
    v.optional(v.string(), ''),
    v.transform(value => value.trim() || fallback),
    v.check(value => value === '' || pattern.test(value), advice),
  );

const Key = setting(/^[\w.+/=-]+$/, 'must be the key alone, on one line');

const Settings = v.object({
  HAULNOTE_SERVER_URL: v.pipe(
    setting(/^https?:\/\/[^\s?#]+$/, 'must be an address such as https://haulnote.example.com'),
    v.transform(url => url.replace(/\/+$/, '')),
  ),
  HAULNOTE_SENTRY_DSN: setting(/^https:\/\/\w+@\S+\/\d+$/, 'must be https://KEY@HOST/PROJECT'),
  HAULNOTE_GEOLOCATION_LICENCE_ANDROID: Key,
  HAULNOTE_GEOLOCATION_LICENCE_IOS: Key,
  HAULNOTE_GOOGLE_MAPS_KEY: Key,
  HAULNOTE_BUILD_NUMBER: setting(/^[1-9]\d{0,8}$/, 'must be a whole number from 1', '1'),
});

/** @returns {Record<string, string>} Every setting, empty where it is not set, and `version`. */
const readBuildSettings = (
  file = join(__dirname, '../../.env.phone'),
  environment = process.env,
) => {
  const stored = existsSync(file) ? parseEnv(new TextDecoder().decode(readFileSync(file))) : {};
  const { output, issues } = v.safeParse(Settings, { ...stored, ...environment });
  if (issues) {
    throw new Error(issues.map(issue => `${v.getDotPath(issue)} ${issue.message}.`).join('\n'));
  }
  return { ...output, version };
};

module.exports = { BUNDLED_SETTINGS, readBuildSettings };
