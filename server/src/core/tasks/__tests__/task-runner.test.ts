import { readdir } from 'node:fs/promises';
import { getPriority } from 'node:os';
import { join } from 'node:path';
import { afterEach, expect, test } from 'vitest';
import { serverForSuite } from '../../../../../test/support/suite';
import { createTaskRunner } from '../task-runner';
import { sampleTask } from './sample.task';

const { services } = await serverForSuite({ TASK_PROCESSES: '2', LOG_LEVEL: 'silent' });

const start = (act, { tasks = services.tasks, finishEarly = undefined } = {}) => {
  const caller = new AbortController();
  let onProgress;
  const pid = new Promise<number>(resolve => (onProgress = resolve));
  const options = { companyId: 'a', signal: caller.signal, finishEarly, onProgress };
  const outcome = tasks.run(sampleTask, act, options).catch(error => error);
  return { pid, outcome, leave: () => caller.abort('left') };
};

const expectGone = pid => expect(() => process.kill(pid, 0)).toThrow('ESRCH');

afterEach(async () =>
  expect(await readdir(join(services.settings.MEDIA_DIR, 'incoming'))).toEqual([]),
);

test('a task uses the database from a process of lower priority, which stays warm after a refusal', async () => {
  const first = await start('describe').outcome;
  expect(first).toMatchObject({ sum: 2, priority: Math.min(getPriority() + 5, 19) });
  expect(first.pid).not.toBe(process.pid);
  expect(await start('refuse').outcome).toMatchObject({
    status: 400,
    fields: { file: 'required' },
  });
  expect(await start('describe').outcome).toEqual(first);
});

test('a task’s statement ends with it when its caller leaves', async () => {
  const sleepers = async () =>
    (
      await services.pool.query(
        `select from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`,
      )
    ).rowCount;
  const { leave, outcome } = start('waitInSql');
  await expect.poll(sleepers).toBe(1);
  leave();
  expect(await outcome).toBe('left');
  await expect.poll(sleepers).toBe(0);
});

test('a task that is asked to finish early gives its best so far, even if asked before its turn', async () => {
  const asked = new AbortController();
  const running = start('improveUntilAsked', { finishEarly: asked.signal });
  const waiting = start('improveUntilAsked', { finishEarly: asked.signal });
  await running.pid;
  asked.abort();
  expect([await running.outcome, await waiting.outcome]).toEqual(['best so far', 'best so far']);
});

test('a caller who leaves ends even a task that never yields, and the next one gets its turn', async () => {
  const [spinning, next] = [start('spin'), start('describe')];
  const pid = await spinning.pid;
  spinning.leave();
  expect(await spinning.outcome).toBe('left');
  expectGone(pid);
  expect(await next.outcome).toMatchObject({ sum: 2 });
});

const OUT_OF_MEMORY = { status: 413, message: 'This needs more memory than one task may take.' };

test.each([
  ['crash', { status: 500, code: 'server_error' }],
  ['fillHeap', OUT_OF_MEMORY],
  ['fillBuffers', OUT_OF_MEMORY],
  ['failInSql', { code: '22P02' }],
])('a task that goes wrong (%s) says why, and leaves no process or file', async (act, error) => {
  const { pid, outcome } = start(act);
  expect(await outcome).toMatchObject(error);
  expectGone(await pid);
});

test('stopping fails running, waiting and later tasks, and leaves no process', async () => {
  const tasks = createTaskRunner(services);
  const [running, waiting] = [start('spin', { tasks }), start('spin', { tasks })];
  const pid = await running.pid;
  await tasks.stop();
  expectGone(pid);
  for (const { outcome } of [running, waiting, start('spin', { tasks })])
    expect((await outcome).message).toBe('The server is restarting. Try again in a moment.');
});
