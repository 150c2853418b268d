import { BUNDLED_SETTINGS } from './tools/phone/build-settings.cjs';

// Metro looks for this file under this name only.
export default api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Shares Babel's helpers instead of copying them into each module.
        enableBabelRuntime: '^7.25.0',
        // Metro rewrites imports itself; Jest does not.
        disableImportExportTransform: api.caller(caller => caller?.name === 'metro'),
      },
    ],
  ],
  plugins: [
    ['transform-inline-environment-variables', { include: BUNDLED_SETTINGS }],
    'react-native-worklets/plugin',
  ],
});
