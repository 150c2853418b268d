// Libraries that ship only ES modules, JSX or TypeScript to React Native.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  'immer',
  'jsondiffpatch',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test'],
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  cacheDirectory: '.cache/jest',
  testTimeout: 120_000,
};
