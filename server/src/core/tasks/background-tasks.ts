import { OPEN_TASK_STATES, type TaskProgress } from '@haulnote/contract/tasks/task.schema';
import { NOW } from '../database/database';
import type { CompanyTransaction } from '../transaction';
import { announceTask, findUnclaimed, type TaskRow } from './background-rows';
import { runInBackground, type BackgroundServices } from './background-run';
import type { BackgroundTask } from './background-task';

export interface BackgroundTasks {
  /** Queues a task in the caller's transaction, so that it exists exactly when its cause does. Gives its id. */
  start<Input, Result, Progress extends TaskProgress>(
    tx: CompanyTransaction,
    task: BackgroundTask<Input, Result, Progress>,
    input: NoInfer<Input>,
  ): Promise<string>;
  /** Its result is never kept from here on, whichever server runs it. An ended task stays as it is. */
  cancel(tx: CompanyTransaction, id: string): Promise<void>;
  /** Starts taking queued tasks, and those of a server that has died. */
  watch(): void;
  /** Puts this server's tasks back in the queue. */
  stop(): Promise<void>;
}

const LOOK_EVERY_MS = 2000;

/** Not jobs: those share a few workers with the scheduled checks, and a dead server holds one for hours. */
export const createBackgroundTasks = (
  services: BackgroundServices,
  declared: readonly BackgroundTask[],
): BackgroundTasks => {
  const { settings, db, live, log } = services;
  const tasksByName = new Map(declared.map(task => [task.name, task]));
  const runs = new Map<string, { halt: AbortController; ended: Promise<void> }>();
  let watcher: NodeJS.Timeout | undefined;

  const warn = (err: Error): void => log.warn({ err }, 'background task left for another try');

  const take = (row: TaskRow): void => {
    const task = tasksByName.get(row.name);
    if (!watcher || !task || runs.has(row.id)) return;
    const halt = new AbortController();
    const ended = runInBackground(services, task, row, halt)
      .catch(warn)
      .finally(() => runs.delete(row.id));
    runs.set(row.id, { halt, ended });
  };

  const takeUnclaimed = (): Promise<void> =>
    findUnclaimed(db, [...tasksByName.keys()], [...runs.keys()])
      .then(rows => rows.forEach(take), warn)
      .finally(() => watcher?.refresh());

  return {
    start: async (tx, { name, access }, input) => {
      if (!tasksByName.has(name)) throw new Error(`No module lists ${name} in backgroundTasks.`);
      const row = await tx.db
        .insertInto('backgroundTasks')
        .values({ companyId: tx.companyId, name, access, input: JSON.stringify(input) })
        .returning(['id', 'companyId', 'name', 'input'])
        .executeTakeFirstOrThrow();
      tx.afterCommit(() => {
        announceTask(live, row);
        take(row);
      });
      return row.id;
    },
    cancel: async (tx, id) => {
      const row = await tx.db
        .updateTable('backgroundTasks')
        .set({ state: 'cancelled', endedAt: NOW })
        .where('id', '=', id)
        .where('companyId', '=', tx.companyId)
        .where('state', 'in', OPEN_TASK_STATES)
        .returning(['id', 'companyId', 'name', 'input'])
        .executeTakeFirst();
      if (!row) return;
      await tasksByName.get(row.name)?.discard?.(tx, { id, input: row.input as never }, settings);
      tx.afterCommit(() => announceTask(live, row));
    },
    watch: () => {
      watcher = setTimeout(takeUnclaimed, LOOK_EVERY_MS);
    },
    stop: async () => {
      clearTimeout(watcher);
      watcher = undefined;
      runs.forEach(({ halt }) => halt.abort());
      await Promise.all([...runs.values()].map(({ ended }) => ended));
    },
  };
};
