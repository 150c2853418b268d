import { Tinypool } from 'tinypool';
import { ApiError } from './http/api-error';

export interface WorkerPool<Task, Result, Message> {
  /** `onMessage` hears what the worker sends with `process.send` during this task. */
  run(task: Task, onMessage?: (message: Message) => void): Promise<Result>;
  stop(): Promise<void>;
}

const MOST_PROCESSES = 2;
const IDLE_MS = 5 * 60_000;

// Left alone, V8 lets garbage grow to several times the live data.
const HEAP_FLAGS = [
  '--max-old-space-size=512',
  '--max-semi-space-size=8',
  '--heap-growing-percent=15',
];

/**
 * Runs the default export of `src/<name>.worker.ts` in child processes, which start on demand.
 * A thread that ran out of memory could take the server with it.
 */
export const createWorkerPool = <Task, Result, Message = never>(
  name: string,
  onError: (error: Error) => void,
): WorkerPool<Task, Result, Message> => {
  const here = String(import.meta.url);
  const isSource = here.endsWith('.ts');
  const pool = new Tinypool({
    filename: new URL(isSource ? `../${name}.worker.ts` : `${name}.worker.js`, here).href,
    execArgv: [...HEAP_FLAGS, ...(isSource ? ['--import', 'tsx'] : [])],
    env: process.env as Record<string, string>,
    runtime: 'child_process',
    minThreads: 0,
    maxThreads: MOST_PROCESSES,
    idleTimeout: IDLE_MS,
  });
  pool.on('error', onError);

  return {
    run: (task, onMessage) =>
      pool.run(task, { channel: { postMessage: onMessage } }).catch(error => {
        if (error.message === 'Worker exited unexpectedly') {
          onError(error);
          throw new ApiError('too_large', {
            message: 'This needs more memory than one task may take.',
          });
        }
        // An error crosses between processes as plain data.
        throw error.status ? new ApiError(error.code, error) : error;
      }),
    stop: () => pool.destroy(),
  };
};
