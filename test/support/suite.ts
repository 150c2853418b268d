import { afterAll } from 'vitest';
import { MODULES } from '../../server/src/modules';
import { startTestServer } from './server';

// Or else a test's result would depend on the minute at which it ran. A test runs the jobs that it needs.
const unscheduledModules = () =>
  MODULES.map(module => ({
    ...module,
    jobs: module.jobs?.map(job => ({ ...job, cron: undefined })),
  }));

/** One real server for a Vitest file. Each test makes its own carrier on it. */
export const serverForSuite = async (settings = {}, logSink?, timeouts?) => {
  const server = await startTestServer(settings, logSink, timeouts, unscheduledModules());
  afterAll(server.stop);
  return server;
};
