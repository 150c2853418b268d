import { addAbortListener } from 'node:events';
import { ApiError } from '../http/api-error';
import type { Services } from '../module';
import { withScratchDir } from '../scratch-files';
import { lengthOf, type Task } from './task';
import { startTaskProcess, type RunControls } from './task-process';
import { createTurns } from './turns';
import { createWarmProcesses } from './warm-processes';

export interface RunOptions<Result, Progress> extends RunControls<Progress> {
  /** Whose turn the run takes. */
  companyId: string;
  /** Called when the turn has come. If it fails, the task does not start. */
  onTurn?(): Promise<void>;
  /** The last chance to move a file out of the task's scratch folder. */
  onResult?(result: Result, scratchDir: string): Promise<void>;
}

export interface TaskRunner {
  /** Waits for a turn, then runs the task in another process. */
  run<Input, Result, Progress>(
    task: Task<Input, Result, Progress>,
    input: NoInfer<Input>,
    options: NoInfer<RunOptions<Result, Progress>>,
  ): Promise<Result>;
  /** Fails every run, and resolves when their processes and files are gone. */
  stop(): Promise<void>;
}

const shuttingDown = (): ApiError =>
  new ApiError('server_error', { message: 'The server is restarting. Try again in a moment.' });

export const createTaskRunner = (
  services: Pick<Services, 'settings' | 'live' | 'log'>,
): TaskRunner => {
  const { settings } = services;
  const turns = createTurns(settings.TASK_PROCESSES);
  const warmProcesses = createWarmProcesses();
  const runs = new Map<AbortController, Promise<unknown>>();
  let isStopped = false;

  const runInProcess: TaskRunner['run'] = (task, input, options) =>
    withScratchDir(settings.MEDIA_DIR, async scratchDir => {
      const { name, file } = task;
      await warmProcesses.waitIfOneIsDue();
      options.signal.throwIfAborted();
      const order = { name, file, input, settings, scratchDir, companyId: options.companyId };
      const taskProcess = warmProcesses.take(name) ?? startTaskProcess(services);
      const running = taskProcess
        .run(order, options)
        .finally(() => warmProcesses.keep(taskProcess, name));
      if (lengthOf(task, input) === 'moment') warmProcesses.expectAfter(running);
      const result = (await running) as never;
      await options.onResult?.(result, scratchDir);
      return result;
    });

  const runInTurn: TaskRunner['run'] = async (task, input, options) => {
    const endTurn = await turns.take(options.companyId, lengthOf(task, input), options.signal);
    try {
      await options.onTurn?.();
      return await runInProcess(task, input, options);
    } finally {
      endTurn();
    }
  };

  return {
    run: async (task, input, options) => {
      if (isStopped) throw shuttingDown();
      const halt = new AbortController();
      const listener = addAbortListener(options.signal, () => halt.abort(options.signal.reason));
      const run = runInTurn(task, input, { ...options, signal: halt.signal });
      runs.set(halt, run);
      return run.finally(() => {
        runs.delete(halt);
        listener[Symbol.dispose]();
      });
    },
    stop: async () => {
      isStopped = true;
      runs.forEach((_, halt) => halt.abort(shuttingDown()));
      await Promise.allSettled(runs.values());
      await warmProcesses.killAll();
    },
  };
};
