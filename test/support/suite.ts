import { afterAll } from 'vitest';
import { startTestServer } from './server';

/** One real server for a Vitest file. Each test makes its own carrier on it. */
export const serverForSuite = async (settings = {}, logSink?) => {
  const server = await startTestServer(settings, logSink);
  afterAll(server.stop);
  return server;
};
