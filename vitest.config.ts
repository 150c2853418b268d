import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Tests that render the phone's screens end in .tsx, and run in Jest.
    include: ['{contract,presentation,pin-map,server,tower,src,test,tools}/**/*.test.ts'],
    globalSetup: 'test/support/require-database.ts',
    setupFiles: 'test/support/seed-properties.ts',
    // Each worker runs a server or two, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
