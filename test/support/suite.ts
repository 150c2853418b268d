import { afterAll } from 'vitest';
import { startTestServer } from './server';

/** One real server for a Vitest file. Each test makes its own carrier on it. */
export const serverForSuite = async (settings = {}, logSink?, timeouts?) => {
  const server = await startTestServer(settings, logSink, timeouts);
  afterAll(server.stop);
  return server;
};
