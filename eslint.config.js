import reactNative from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import serverDependencies from './server/module-dependencies.js';
import appDependencies from './src/module-dependencies.js';
import { moduleZones } from './tools/lint/module-zones.js';
import { towerLayers } from './tools/lint/tower-layers.js';
import towerDependencies from './tower/module-dependencies.js';

const TESTS = ['test/**', 'bench/**', '**/__tests__/**'];
const PROGRAMS = ['src', 'server', 'tower'];
const LIBRARIES = ['contract', 'presentation', 'pin-map'];

// Many of these import in a browser without an error, so only this rule keeps them in src/device/.
const NATIVE_LIBRARIES = [
  '@bam.tech/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sentry/*',
  'react-native-*',
  '!react-native-gesture-handler',
  '!react-native-reanimated',
  '!react-native-safe-area-context',
  '!react-native-toast-message',
];

const STOP_TABLES = '(deliveries|invoices|stop_?[rR]evisions|stop_?[iI]nvoices)';
const STOP_WRITES = [
  `CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/] > Literal[value=/^${STOP_TABLES}$/]`,
  `CallExpression[callee.name=/^(insertMany|updateMany)$/] > Literal[value=/^${STOP_TABLES}$/]`,
  `TemplateElement[value.raw=/(insert into|update|delete from) ${STOP_TABLES}\\b/]`,
].map(selector => ({ selector, message: 'Only the stops module writes a stop’s rows.' }));

const zones = [
  ...moduleZones('server/src/modules', serverDependencies),
  ...moduleZones('src/modules', appDependencies),
  ...moduleZones('tower/src/modules', towerDependencies),
  {
    target: ['src', 'server', 'tower', ...LIBRARIES, 'App.tsx', 'index.js'],
    from: ['dev', 'test', 'bench'],
  },
  { target: ['src/core', 'src/shared', 'src/sync'], from: 'src/modules' },
  { target: 'src/session', from: 'src/modules', except: ['./catalog/index.ts'] },
  {
    target: ['src/store/*/**', 'src/store/!(root.reducer|record-kinds).ts'],
    from: 'src/modules',
    message: 'Only the lists of slices and of record kinds import modules.',
  },
  { target: 'src/core', from: ['src/shared', 'src/session', 'src/store', 'src/sync'] },
  { target: ['src/store', 'src/sync'], from: ['src/shared', 'src/session'] },
  {
    target: ['App.tsx', 'src/!(device)/**', 'src/*.ts'],
    from: 'src/device',
    message: 'Only index.js imports the adapters.',
  },
  { target: ['server/src/core', 'server/src/shared'], from: 'server/src/modules' },
  { target: ['tower/src/core', 'tower/src/shared'], from: 'tower/src/modules' },
  { target: LIBRARIES, from: PROGRAMS },
  { target: 'contract', from: ['presentation', 'pin-map'] },
  { target: 'presentation', from: 'pin-map' },
  ...PROGRAMS.map(program => ({
    target: program,
    from: PROGRAMS.filter(other => other !== program),
  })),
  { target: 'tools/map/page', from: PROGRAMS },
];

export default [
  { ignores: ['**/dist', '**/.cache', '.data', 'android', 'ios', 'test-results'] },
  ...reactNative,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: { 'import-x/no-duplicates': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { ignores: TESTS, rules: { 'import-x/no-restricted-paths': ['error', { zones }] } },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/device/**', ...TESTS],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: NATIVE_LIBRARIES }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['server/**'],
    ignores: ['server/src/modules/stops/**', ...TESTS],
    rules: { 'no-restricted-syntax': ['error', ...STOP_WRITES] },
  },
  ...towerLayers,
  { files: ['tower/**', 'dev/**'], rules: { 'react-native/no-inline-styles': 'off' } },
  { files: TESTS, rules: { 'jest/valid-expect': ['error', { maxArgs: 2 }] } },
  {
    files: ['**/*.test.ts'],
    ignores: ['**/*.isolated.test.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['mock', 'doMock', 'resetModules'].map(property => ({
          object: 'vi',
          property,
          message: 'Test files share their modules. Name this one *.isolated.test.ts.',
        })),
      ],
    },
  },
];
