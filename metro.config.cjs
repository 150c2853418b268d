const { readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const { BUNDLED_SETTINGS, readBuildSettings } = require('./tools/phone/build-settings.cjs');

const settings = readBuildSettings();
for (const name of BUNDLED_SETTINGS) process.env[name] = settings[name];

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache notices a change to neither of these, and would keep the old values in the code.
  cacheVersion:
    JSON.stringify(settings, BUNDLED_SETTINGS) + readFileSync(require.resolve('./babel.config.js')),
  transformer: {
    // Metro's own rewriting of imports is smaller than Babel's, and loads default imports lazily too.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
