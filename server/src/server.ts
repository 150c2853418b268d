import { createActors } from './core/access/actors';
import { openDatabase } from './core/database/open-database';
import {
  createPipeline,
  createPreparedDatabase,
  PREPARED_POOL_OPTIONS,
} from './core/database/prepared';
import { createSilenceWatch } from './core/database/silence-watch';
import { drainOnClose } from './core/http/drain-on-close';
import { createHttpApp, mountEndpoint } from './core/http/http-app';
import type { LogSink } from './core/http/logger';
import { cutSilentCallers } from './core/http/unfinished-requests';
import { freeAbandonedJobs, startJobs } from './core/jobs';
import { createLive } from './core/live/live';
import { acceptSockets } from './core/live/sockets';
import type { ServerModule, Services } from './core/module';
import { readSettings, type Environment, type Settings } from './core/settings';
import { SetupError } from './core/setup-error';
import { createBackgroundTasks } from './core/tasks/background-tasks';
import { createTaskRunner } from './core/tasks/task-runner';
import { TIMEOUTS, type Timeouts } from './core/timeouts';
import { MODULES } from './modules';

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests and jobs under way, then closes everything. */
  stop(): Promise<void>;
}

// Three connections listen for ever; the rest carry notifications and claim jobs.
const BACKGROUND_POOL_SIZE = 6;

const cannotListen = ({ HOST, PORT }: Settings, code: string): SetupError =>
  new SetupError(
    code === 'EADDRINUSE'
      ? `Port ${PORT} is in use. Set PORT to a free one.`
      : `Cannot listen on ${HOST}:${PORT} (${code}). Check HOST and PORT.`,
  );

export const startServer = async (
  environment: Environment,
  logSink?: LogSink,
  timeouts: Timeouts = TIMEOUTS,
  modules: readonly ServerModule[] = MODULES,
): Promise<RunningServer> => {
  const settings = readSettings(environment);
  const app = await createHttpApp(settings, logSink);
  const onConnectionError = (err: Error): void => app.log.warn({ err }, 'database connection lost');

  const silenceWatch = createSilenceWatch(
    settings.DATABASE_URL,
    timeouts.databaseSilenceMs,
    onConnectionError,
  );
  const pool = silenceWatch.createPool(settings.DATABASE_POOL_SIZE);
  const db = await openDatabase(pool, settings.DATABASE_URL);

  const backgroundPool = silenceWatch.createPool(BACKGROUND_POOL_SIZE);
  // Apart from the office's, so that no number of slow lists can keep a driver waiting.
  const preparedPool = silenceWatch.createPool(settings.DATABASE_POOL_SIZE, PREPARED_POOL_OPTIONS);
  const preparedDb = createPreparedDatabase(preparedPool);
  const actors = createActors(preparedDb);
  const live = createLive(app.server, backgroundPool, actors, onConnectionError);
  const { log } = app;
  const tasks = createTaskRunner({ settings, live, log });
  const backgroundTasks = createBackgroundTasks(
    { settings, db, live, log, tasks },
    modules.flatMap(module => module.backgroundTasks ?? []),
  );
  const services: Services = {
    settings,
    environment,
    timeouts,
    db,
    preparedDb,
    pipeline: createPipeline(preparedPool),
    preparedPool,
    pool,
    actors,
    live,
    tasks,
    backgroundTasks,
    log,
  };

  for (const module of modules) await module.setUp?.(app, services);
  modules
    .flatMap(module => module.endpoints ?? [])
    .forEach(endpoint => mountEndpoint(app, services, endpoint));
  acceptSockets(
    services,
    modules.flatMap(module => module.socketEvents ?? []),
  );
  cutSilentCallers(app, timeouts);
  drainOnClose(app, live, timeouts.requestGraceMs);
  const jobs = await startJobs(services, backgroundPool, [
    freeAbandonedJobs,
    ...modules.flatMap(module => module.jobs ?? []),
  ]);
  backgroundTasks.watch();
  silenceWatch.start();

  const stop = async (): Promise<void> => {
    const cutOff = setTimeout(tasks.stop, timeouts.taskGraceMs);
    await Promise.all([app.close(), jobs.stop(), backgroundTasks.stop()]);
    clearTimeout(cutOff);
    await tasks.stop();
    await live.close();
    await Promise.all([pool.end(), preparedPool.end(), backgroundPool.end()]);
    await silenceWatch.stop();
  };

  // Last, so that no request arrives before the server can queue a job or stop gracefully.
  const url = await app.listen({ host: settings.HOST, port: settings.PORT }).catch(async error => {
    await stop();
    throw error.syscall ? cannotListen(settings, error.code) : error;
  });
  return { url, services, stop };
};
