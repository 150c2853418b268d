import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Database } from './database/database';
import type { Job, Services } from './module';

const RESTART_MS = 1000;

const startRunner = (
  services: Services,
  pgPool: pg.Pool,
  jobs: readonly Job[],
  stopping: AbortSignal,
): Promise<Runner> => {
  const toTask =
    (job: Job): Task =>
    async (payload, { job: { attempts, max_attempts }, addJob }) => {
      if (job.delaySeconds && '_cron' in (payload as object)) {
        const runAt = new Date(Date.now() + job.delaySeconds * 1000);
        await addJob(job.name, {}, { runAt, maxAttempts: 1 });
        return;
      }
      await job
        .run(services, payload as never, { isLastAttempt: attempts >= max_attempts, stopping })
        .catch(error => {
          services.log.error({ err: error, job: job.name }, 'job failed');
          // The runner stores and logs this message, and the real one may quote a customer's data.
          throw new Error(`${job.name} failed`);
        });
    };

  return run({
    pgPool,
    concurrency: 4,
    noHandleSignals: true,
    // Without batches, an outcome that cannot be stored is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(
      () => (level, message) => services.log[level === 'error' ? 'warn' : 'debug'](message),
    ),
    taskList: Object.fromEntries(jobs.map(job => [job.name, toTask(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) =>
        cron ? [{ task: name, match: cron, options: { maxAttempts: 1 } }] : [],
      ),
    ),
  });
};

/** A runner gives up when it cannot store a job's outcome, so another takes its place. */
const keepRunning = async (
  services: Services,
  pgPool: pg.Pool,
  jobs: readonly Job[],
): Promise<{ stop(): Promise<void> }> => {
  const warn = (err: Error): void => services.log.warn({ err }, 'jobs interrupted');
  const shutdown = new AbortController();
  const start = (): Promise<Runner> => startRunner(services, pgPool, jobs, shutdown.signal);
  const isWanted = (): boolean => !shutdown.signal.aborted;
  let runner: Runner | void = await start();

  const replaceWhenStopped = async (): Promise<void> => {
    while (isWanted()) {
      await runner?.promise.catch(warn);
      runner = undefined;
      if (isWanted()) await sleep(RESTART_MS);
      if (isWanted()) runner = await start().catch(warn);
    }
    await runner?.stop();
  };
  const replacing = replaceWhenStopped();

  return {
    stop: async () => {
      shutdown.abort();
      await runner?.stop().catch(warn);
      await replacing;
    },
  };
};

/**
 * Frees the jobs that a killed or cut-off runner held, which would otherwise wait four hours.
 * A queued job takes seconds, and a scheduled one has no second attempt, so none runs twice at once.
 */
export const freeAbandonedJobs: Job = {
  name: 'free_abandoned_jobs',
  cron: '* * * * *',
  run: async ({ db }) => {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        group by locked_by having max(locked_at) < now() - interval '2 minutes'
      ))`.execute(db);
  },
};

export const startJobs = async (
  services: Services,
  pgPool: pg.Pool,
  jobs: readonly Job[],
): Promise<{ stop(): Promise<unknown> }> => {
  const runners = [
    await keepRunning(
      services,
      pgPool,
      jobs.filter(job => !job.usesGateway),
    ),
    await keepRunning(
      services,
      pgPool,
      jobs.filter(job => job.usesGateway),
    ),
  ];
  return { stop: () => Promise.all(runners.map(runner => runner.stop())) };
};

/**
 * Queues a job in the caller's transaction, so that it exists exactly when its cause does. With a
 * key, it takes the place of the same job that is still waiting under that key.
 */
export const queueJob = async <Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  key?: string,
): Promise<void> => {
  await sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      max_attempts => ${job.maxAttempts ?? 25}::int, priority => ${job.priority ?? 0}::int,
      job_key => ${key ? `${job.name}:${key}` : null}::text, job_key_mode => 'preserve_run_at'
    )`.execute(db);
};
