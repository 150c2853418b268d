import { fork, type ChildProcess } from 'node:child_process';
import { addAbortListener } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { PATHS } from '../../paths';
import { ApiError } from '../http/api-error';
import type { Services } from '../module';
import {
  fromErrorOutcome,
  OUT_OF_MEMORY_EXIT,
  type MessageFromTask,
  type MessageToTask,
  type RunOrder,
} from './task-messages';

export interface RunControls<Progress> {
  /** Kills the task. The run then fails with the signal's reason. */
  signal: AbortSignal;
  /** Becomes the task's own `finishEarly`. */
  finishEarly?: AbortSignal;
  onProgress?(progress: Progress): void;
}

export interface TaskProcess {
  /** Settles only when the process is idle or gone, so nothing of the task is still at work. */
  run(order: RunOrder, controls: RunControls<unknown>): Promise<unknown>;
  isAlive(): boolean;
  kill(): Promise<void>;
}

interface Exit {
  type: 'exit';
  cause: number | string | null | undefined;
}

type Ending = Exit | Extract<MessageFromTask, { residentBytes: number }>;

const HEAP_FLAGS = [
  '--max-old-space-size=512',
  '--max-semi-space-size=16',
  // Left alone, V8 lets garbage grow to several times the live data.
  '--heap-growing-percent=20',
  // Or it would take a long task's passing rows for lasting ones, which only a full collection frees.
  '--no-allocation-site-pretenuring',
];

// Not the lowest there is: on a busy machine an import would crawl while it holds trips' locks.
const PRIORITY_STEPS_DOWN = 5;

// A process gives little memory back, so one that has grown is not kept warm.
const MOST_WARM_BYTES = 300 * 2 ** 20;

const NATIVE_LIMITS = {
  // With an arena for each thread, glibc keeps much of what picture work has freed.
  MALLOC_ARENA_MAX: '2',
  // Or each picture would be spread over every core, the one that is left for requests included.
  VIPS_CONCURRENCY: '1',
};

const forkWorker = (): ChildProcess => {
  const loader = PATHS.taskWorker.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = fork(PATHS.taskWorker, {
    execArgv: [...HEAP_FLAGS, ...loader],
    env: { ...NATIVE_LIMITS, ...process.env },
    serialization: 'advanced',
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const priority = Math.min(getPriority() + PRIORITY_STEPS_DOWN, constants.priority.PRIORITY_LOW);
  // At once, since on Linux only the threads that start later inherit it.
  if (child.pid) setPriority(child.pid, priority);
  return child;
};

const errorOfExit = ({ cause }: Exit): ApiError =>
  cause === 'SIGABRT' || cause === OUT_OF_MEMORY_EXIT
    ? new ApiError('too_large', { message: 'This needs more memory than one task may take.' })
    : new ApiError('server_error');

/** A process, because a thread that ran out of memory could take the server with it. */
export const startTaskProcess = ({ live, log }: Pick<Services, 'live' | 'log'>): TaskProcess => {
  const child = forkWorker();
  let isAlive = true;
  let current: { end(ending: Ending): void; onProgress?(progress: unknown): void } | undefined;

  const exited = new Promise<Exit['cause']>(resolve => {
    child.once('exit', (code, signal) => resolve(signal ?? code));
    child.on('error', (error: NodeJS.ErrnoException) => resolve(error.code));
  }).then(cause => {
    isAlive = false;
    current?.end({ type: 'exit', cause });
  });

  child.on('message', (message: MessageFromTask) => {
    if (message.type === 'emit') message.batch.forEach(emitted => live.emit(...emitted));
    else if (message.type === 'sessions_ended') live.dropSessions(message.ids);
    else if (message.type === 'progress') current?.onProgress?.(message.progress);
    else current?.end(message);
  });

  // A send fails only when the process has gone, which its exit reports.
  const send = (message: MessageToTask): void => {
    child.send(message, () => {});
  };

  const kill = (): Promise<void> => {
    isAlive = false;
    child.kill('SIGKILL');
    return exited;
  };

  const runToEnding = (order: RunOrder, controls: RunControls<unknown>): Promise<Ending> => {
    const { signal, finishEarly, onProgress } = controls;
    send({ type: 'run', ...order });
    const listeners = [
      addAbortListener(signal, kill),
      finishEarly && addAbortListener(finishEarly, () => send({ type: 'finishEarly' })),
    ];
    return new Promise<Ending>(end => (current = { end, onProgress })).finally(() => {
      current = undefined;
      listeners.forEach(listener => listener?.[Symbol.dispose]());
    });
  };

  const run: TaskProcess['run'] = async (order, controls) => {
    const ending = await runToEnding(order, controls);
    if (ending.type === 'exit') {
      controls.signal.throwIfAborted();
      log.error({ task: order.name, cause: ending.cause }, 'task process ended');
      throw errorOfExit(ending);
    }
    // An unexpected error may leave work behind in the process.
    const isSound = ending.type === 'result' || ending.isRefusal;
    if (!isAlive || !isSound || ending.residentBytes > MOST_WARM_BYTES) await kill();
    if (ending.type === 'error') throw fromErrorOutcome(ending);
    return ending.result;
  };

  return { run, kill, isAlive: () => isAlive };
};
