import { rmSync } from 'node:fs';
import { createDatabase, createPool } from '../database/database';
import type { Live } from '../live/live';
import { emitInBatches } from '../live/relay';
import { importTask, type TaskContext } from './task';
import {
  OUT_OF_MEMORY_EXIT,
  toErrorOutcome,
  type MessageFromTask,
  type MessageToTask,
  type RunOrder,
  type TaskOutcome,
} from './task-messages';

type Connections = Pick<TaskContext, 'db' | 'pool'>;

const POOL_SIZE = 2;

// The heap's own limit counts neither buffers nor what a native library takes.
const MOST_RESIDENT_BYTES = 1024 * 2 ** 20;
const MEMORY_CHECK_MS = 100;

// A send fails only once the server has gone, and then this process ends.
const send = (message: MessageFromTask): void => {
  process.send?.(message, () => {});
};

// The server holds the sockets, and passes these on.
const live = {
  emit: emitInBatches(batch => send({ type: 'emit', batch })),
  dropSessions: ids => send({ type: 'sessions_ended', ids }),
} as Live;

// Otherwise a killed task's statement would run on to its end. PostgreSQL on Windows cannot check.
const NOTICE_LOST_CLIENT = `
  select set_config('client_connection_check_interval', '500', false) where version() !~ 'Visual|mingw|msvc|windows'`;

const connect = (url: string): Connections => {
  // A lost connection fails the query that needs it.
  const pool = createPool(url, POOL_SIZE, () => {}, { setUpSql: NOTICE_LOST_CLIENT });
  return { pool, db: createDatabase(pool) };
};

const exitIfPastMemory = (): void => {
  if (process.memoryUsage.rss() > MOST_RESIDENT_BYTES) process.exit(OUT_OF_MEMORY_EXIT);
};

/** Makes this process run the tasks that its parent sends, one at a time. */
export const serveTasks = (): void => {
  let connections: Connections | undefined;
  let current: { scratchDir: string; finishEarly: AbortController } | undefined;

  const run = async (order: RunOrder, finishEarly: AbortSignal): Promise<TaskOutcome> => {
    const { name, file, input, settings, companyId, scratchDir } = order;
    connections ??= connect(settings.DATABASE_URL);
    const context = { ...connections, settings, live, companyId, scratchDir, finishEarly };
    const task = await importTask(name, file);
    const result = await task.run(input as never, {
      ...context,
      report: progress => send({ type: 'progress', progress }),
    });
    return { type: 'result', result };
  };

  process.on('message', async (message: MessageToTask) => {
    if (message.type === 'finishEarly') return current?.finishEarly.abort();
    current = { scratchDir: message.scratchDir, finishEarly: new AbortController() };
    const memoryCheck = setInterval(exitIfPastMemory, MEMORY_CHECK_MS);
    const outcome = await run(message, current.finishEarly.signal).catch(toErrorOutcome);
    clearInterval(memoryCheck);
    send({ ...outcome, residentBytes: process.memoryUsage.rss() });
  });

  // The server was killed, so nobody else will clear up.
  process.on('disconnect', () => {
    if (current) rmSync(current.scratchDir, { recursive: true, force: true, maxRetries: 3 });
    process.exit();
  });

  // A terminal or systemd signals the whole group, while the server still finishes its requests.
  process.on('SIGINT', () => {}).on('SIGTERM', () => {});
};
