import type { TaskProgress } from '@haulnote/contract/tasks/task.schema';
import type { Settings } from '../settings';
import type { CompanyTransaction } from '../transaction';
import { defineTask, type Task } from './task';

/**
 * A task that outlives its request. Its input, progress and result are stored as JSON.
 * After a restart `run` begins again, so whatever must happen once belongs in `keep`.
 */
export interface BackgroundTask<
  Input = never,
  Result = unknown,
  Progress extends TaskProgress = TaskProgress,
> extends Task<Input, Result, Progress> {
  /** The least role that may follow and cancel it. */
  access: 'operator' | 'admin';
  /** Stores the result, in the server's process and the transaction that marks the task done. */
  keep?(
    tx: CompanyTransaction,
    done: { id: string; input: Input; result: Result; scratchDir: string },
    settings: Settings,
  ): Promise<void>;
  /** Clears up, in the transaction that marks the task failed or cancelled. */
  discard?(
    tx: CompanyTransaction,
    ended: { id: string; input: Input },
    settings: Settings,
  ): Promise<void>;
}

export const defineBackgroundTask = <Input, Result, Progress extends TaskProgress = TaskProgress>(
  task: BackgroundTask<Input, Result, Progress>,
): BackgroundTask<Input, Result, Progress> => {
  defineTask(task);
  return task;
};
