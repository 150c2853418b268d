import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

const FOLDERS = '{contract,presentation,pin-map,server,tower,src,test,tools}';

// Tests that render the phone's screens end in .tsx, and run in Jest.
const TESTS = `${FOLDERS}/**/*.test.ts`;
const ISOLATED_TESTS = `${FOLDERS}/**/*.isolated.test.ts`;

export default defineConfig({
  test: {
    // Loading the server costs more than most tests, so files share their modules unless they replace one.
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: [TESTS],
          exclude: [...defaultExclude, ISOLATED_TESTS],
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: [ISOLATED_TESTS] } },
    ],
    experimental: { fsModuleCache: true, fsModuleCachePath: '.cache/vitest' },
    globalSetup: 'test/support/require-database.ts',
    setupFiles: 'test/support/seed-properties.ts',
    // Each worker runs a server or two, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
