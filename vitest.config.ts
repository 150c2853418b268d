import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Tests that render the phone's screens end in .tsx, and run in Jest.
    include: ['{contract,server,tower,src,test,tools}/**/*.test.ts'],
    globalSetup: 'test/support/require-database.ts',
    setupFiles: 'test/support/seed-properties.ts',
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
