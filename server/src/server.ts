import { createActors } from './core/access/actors';
import { createDatabase, createPool, unreachableDatabase } from './core/database/database';
import { migrate } from './core/database/migrate';
import { createHttpApp, mountEndpoint, type LogSink } from './core/http/http-app';
import { startJobs } from './core/jobs';
import { createLive } from './core/live/live';
import { acceptSockets } from './core/live/sockets';
import type { Services } from './core/module';
import { readSettings, type Environment } from './core/settings';
import { SetupError } from './core/setup-error';
import { MODULES } from './modules';

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests and jobs under way, then closes everything. */
  stop(): Promise<void>;
}

// Two connections listen for ever; the rest carry notifications and claim jobs.
const BACKGROUND_POOL_SIZE = 5;

export const startServer = async (
  environment: Environment,
  logSink?: LogSink,
): Promise<RunningServer> => {
  const settings = readSettings(environment);
  const app = await createHttpApp(settings, logSink);
  const onConnectionError = (err: Error): void => app.log.warn({ err }, 'database connection lost');

  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, onConnectionError);
  await pool.query('select 1').catch(error => {
    throw unreachableDatabase(settings.DATABASE_URL, error);
  });
  const db = createDatabase(pool);
  await migrate(db);

  const backgroundPool = createPool(settings.DATABASE_URL, BACKGROUND_POOL_SIZE, onConnectionError);
  const actors = createActors(db);
  const live = createLive(app.server, backgroundPool, actors, onConnectionError);
  const services: Services = { settings, environment, db, pool, actors, live, log: app.log };

  for (const module of MODULES) await module.setUp?.(app, services);
  MODULES.flatMap(module => module.endpoints ?? []).forEach(endpoint =>
    mountEndpoint(app, services, endpoint),
  );
  acceptSockets(
    services,
    MODULES.flatMap(module => module.socketEvents ?? []),
  );
  app.addHook('preClose', async () => {
    live.io.engine.close();
  });

  const url = await app.listen({ host: settings.HOST, port: settings.PORT }).catch(error => {
    throw error.code === 'EADDRINUSE'
      ? new SetupError(`Port ${settings.PORT} is in use. Set PORT to a free one.`)
      : error;
  });
  const jobs = await startJobs(
    services,
    backgroundPool,
    MODULES.flatMap(module => module.jobs ?? []),
  );

  const stop = async (): Promise<void> => {
    await Promise.all([app.close(), jobs.stop()]);
    await live.io.close();
    await Promise.all([pool.end(), backgroundPool.end()]);
  };
  return { url, services, stop };
};
