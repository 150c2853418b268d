import { createActors } from './core/access/actors';
import { createPool } from './core/database/database';
import { openDatabase } from './core/database/open-database';
import { drainOnClose } from './core/http/drain-on-close';
import { createHttpApp, mountEndpoint } from './core/http/http-app';
import type { LogSink } from './core/http/logger';
import { startJobs } from './core/jobs';
import { createLive } from './core/live/live';
import { acceptSockets } from './core/live/sockets';
import type { Services } from './core/module';
import { readSettings, type Environment, type Settings } from './core/settings';
import { SetupError } from './core/setup-error';
import { createBackgroundTasks } from './core/tasks/background-tasks';
import { createTaskRunner } from './core/tasks/task-runner';
import { MODULES } from './modules';

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests and jobs under way, then closes everything. */
  stop(): Promise<void>;
}

// Three connections listen for ever; the rest carry notifications and claim jobs.
const BACKGROUND_POOL_SIZE = 6;

// At shutdown, a request whose task has not finished by then is told to try again.
const TASK_GRACE_MS = 10_000;

const cannotListen = ({ HOST, PORT }: Settings, code: string): SetupError =>
  new SetupError(
    code === 'EADDRINUSE'
      ? `Port ${PORT} is in use. Set PORT to a free one.`
      : `Cannot listen on ${HOST}:${PORT} (${code}). Check HOST and PORT.`,
  );

export const startServer = async (
  environment: Environment,
  logSink?: LogSink,
): Promise<RunningServer> => {
  const settings = readSettings(environment);
  const app = await createHttpApp(settings, logSink);
  const onConnectionError = (err: Error): void => app.log.warn({ err }, 'database connection lost');

  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, onConnectionError);
  const db = await openDatabase(pool, settings.DATABASE_URL);

  const backgroundPool = createPool(settings.DATABASE_URL, BACKGROUND_POOL_SIZE, onConnectionError);
  const actors = createActors({ db, pool });
  const live = createLive(app.server, backgroundPool, actors, onConnectionError);
  const { log } = app;
  const tasks = createTaskRunner({ settings, live, log });
  const backgroundTasks = createBackgroundTasks(
    { settings, db, live, log, tasks },
    MODULES.flatMap(module => module.backgroundTasks ?? []),
  );
  const services: Services = {
    settings,
    environment,
    db,
    pool,
    actors,
    live,
    tasks,
    backgroundTasks,
    log,
  };

  for (const module of MODULES) await module.setUp?.(app, services);
  MODULES.flatMap(module => module.endpoints ?? []).forEach(endpoint =>
    mountEndpoint(app, services, endpoint),
  );
  acceptSockets(
    services,
    MODULES.flatMap(module => module.socketEvents ?? []),
  );
  drainOnClose(app, live);
  const jobs = await startJobs(
    services,
    backgroundPool,
    MODULES.flatMap(module => module.jobs ?? []),
  );
  backgroundTasks.watch();

  const stop = async (): Promise<void> => {
    const cutOff = setTimeout(tasks.stop, TASK_GRACE_MS);
    await Promise.all([app.close(), jobs.stop(), backgroundTasks.stop()]);
    clearTimeout(cutOff);
    await tasks.stop();
    await live.io.close();
    await Promise.all([pool.end(), backgroundPool.end()]);
  };

  // Last, so that no request arrives before the server can queue a job or stop gracefully.
  const url = await app.listen({ host: settings.HOST, port: settings.PORT }).catch(async error => {
    await stop();
    throw error.syscall ? cannotListen(settings, error.code) : error;
  });
  return { url, services, stop };
};
