import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { getPriority } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { invalid } from '../../http/api-error';
import { defineBackgroundTask } from '../background-task';
import { defineTask, type TaskContext } from '../task';

const hoard: unknown[] = [];

const ACTS = {
  describe: async ({ pool }: TaskContext) => ({
    pid: process.pid,
    priority: getPriority(),
    sum: (await pool.query('select 1 + 1 as sum')).rows[0].sum,
  }),
  improveUntilAsked: async ({ finishEarly }: TaskContext) => {
    if (!finishEarly.aborted) await once(finishEarly, 'abort');
    return 'best so far';
  },
  waitInSql: ({ pool }: TaskContext) => pool.query('select pg_sleep(600)'),
  spin: () => {
    for (;;);
  },
  refuse: () => Promise.reject(invalid({ file: 'required' })),
  failInSql: ({ pool }: TaskContext) => pool.query(`select 'Maria'::int`),
  crash: () => process.kill(process.pid, 'SIGKILL'),
  fillHeap: () => {
    for (;;) hoard.push(new Array(4_000_000).fill(0.5));
  },
  fillBuffers: async () => {
    while (hoard.push(Buffer.alloc(2 ** 27, 1)) < 10) await sleep(20);
    await sleep(60_000);
  },
};

/** Leaves a file in its scratch folder, reports its process id, and then acts. */
export const sampleTask = defineTask({
  name: 'sample',
  file: import.meta.url,
  length: 'seconds',
  run: async (act: keyof typeof ACTS, context: TaskContext<number>) => {
    await writeFile(join(context.scratchDir, 'half-made'), act);
    context.report(process.pid);
    return ACTS[act](context);
  },
});

/** What `keep` and `discard` were given, in the test's own process. */
export const settled: [id: string, keptOrDiscarded: string][] = [];

export const sampleBackgroundTask = defineBackgroundTask({
  name: 'sample-background',
  file: import.meta.url,
  length: 'minutes',
  access: 'admin',
  run: (act: keyof typeof ACTS, context: TaskContext<{ share: number; pid: number }>) =>
    sampleTask.run(act, { ...context, report: pid => context.report({ share: 0.5, pid }) }),
  keep: async (_, { id, scratchDir }) => {
    settled.push([id, `kept ${await readdir(scratchDir)}`]);
  },
  discard: async (_, { id }) => {
    settled.push([id, 'discarded']);
  },
});
