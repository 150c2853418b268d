import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TIMEOUTS } from '../../server/src/core/timeouts';
import { startServer } from '../../server/src/server';
import { createTestDatabase } from './database';

/** A database and a media folder, as the settings of the servers that share them. */
export const createTestStorage = async () => {
  const database = await createTestDatabase();
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'haulnote-media-'));
  return {
    database,
    environment: {
      DATABASE_URL: database.url,
      MEDIA_DIR,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
    },
    remove: () => Promise.all([database.drop(), rm(MEDIA_DIR, { recursive: true, force: true })]),
  };
};

/** The real server in this process, on storage of its own. */
export const startTestServer = async (settings = {}, logSink?, timeouts = {}, modules?) => {
  const storage = await createTestStorage();
  const environment = { ...storage.environment, ...settings };
  const server = await startServer(environment, logSink, { ...TIMEOUTS, ...timeouts }, modules);
  return { ...server, environment, stop: () => server.stop().then(storage.remove) };
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
