import { cancelTask, finishTaskEarly, getTask } from '@haulnote/contract/tasks/task.route';
import { expect, onTestFinished, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { connectSocket } from '../../../../../test/support/socket';
import { serverForSuite } from '../../../../../test/support/suite';
import { sampleBackgroundTask, settled } from '../../../core/tasks/__tests__/sample.task';
import { createBackgroundTasks } from '../../../core/tasks/background-tasks';
import { createTaskRunner } from '../../../core/tasks/task-runner';
import { transact } from '../../../core/transaction';
import { pruneEndedTasks } from '../prune-tasks.service';
import { tasksModule } from '../tasks.module';

tasksModule.backgroundTasks = [sampleBackgroundTask];

const server = await serverForSuite({ TASK_PROCESSES: '3', LOG_LEVEL: 'silent' });
const { services } = server;
const { admin, companyId, addStaff } = await createCarrier(server);

// This server only answers the Tower, so whatever it asks of a task reaches another one.
await services.backgroundTasks.stop();

const anotherServer = () => {
  const tasks = createTaskRunner(services);
  const background = createBackgroundTasks({ ...services, tasks }, [sampleBackgroundTask]);
  background.watch();
  const stop = () => background.stop().then(tasks.stop);
  onTestFinished(stop);
  return { stop };
};

const start = async act => {
  const id = await transact(services, { companyId }, tx =>
    services.backgroundTasks.start(tx, sampleBackgroundTask, act),
  );
  const params = { id };
  const read = () => admin.call(getTask, { params });
  const reaches = status => expect.poll(read, { interval: 200 }).toMatchObject(status);
  return {
    params,
    reaches,
    pid: async () => {
      await reaches({ state: 'running', progress: { share: 0.5 } });
      return (await read()).progress.pid;
    },
    settled: () => settled.filter(([taskId]) => taskId === id).map(([, how]) => how),
    set: async columns =>
      (
        await services.pool.query(
          `update background_tasks set ${columns} where id = $1 returning *`,
          [id],
        )
      ).rows[0],
  };
};

const isRunning = pid => {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
};

test('one of two servers runs a task, and the Tower follows it to its best result so far', async () => {
  const tower = await connectSocket(server.url, admin);
  const task = await start('improveUntilAsked');
  anotherServer();
  anotherServer();
  await task.pid();
  await admin.call(finishTaskEarly, task);
  await task.reaches({ state: 'done', result: 'best so far' });
  await admin.call(cancelTask, task);

  expect(await task.set('id = id')).toMatchObject({ state: 'done', attempts: 1 });
  expect(task.settled()).toEqual(['kept half-made']);
  // Queued, running, half way, asked to finish, and done.
  await expect
    .poll(() => JSON.stringify(tower.heard).split(`task:${task.params.id}`).length - 1)
    .toBe(5);
});

test('cancelling kills a running task and skips a waiting one, for the task’s own role only', async () => {
  const [running, waiting] = [await start('improveUntilAsked'), await start('describe')];
  anotherServer();
  const pid = await running.pid();
  const operator = await addStaff('operator');
  for (const route of [getTask, cancelTask, finishTaskEarly])
    expect((await operator.attempt(route, running)).status).toBe(403);

  await admin.call(cancelTask, waiting);
  await admin.call(cancelTask, running);
  await expect.poll(() => isRunning(pid)).toBe(false);
  for (const task of [running, waiting]) {
    await task.reaches({ state: 'cancelled', result: null });
    expect(task.settled()).toEqual(['discarded']);
  }
});

test('a task that is refused or crashes says why', async () => {
  const [refused, crashed] = [await start('refuse'), await start('crash')];
  anotherServer();
  await refused.reaches({ state: 'failed', failure: { code: 'invalid_input' } });
  await crashed.reaches({ state: 'failed', failure: { code: 'server_error' } });
  expect([refused.settled(), crashed.settled()]).toEqual([['discarded'], ['discarded']]);
});

test('a shutdown puts a task back, and the next server finishes it', async () => {
  const task = await start('improveUntilAsked');
  const first = anotherServer();
  const pid = await task.pid();
  await first.stop();
  expect(isRunning(pid)).toBe(false);
  await task.reaches({ state: 'queued' });

  await admin.call(finishTaskEarly, task);
  anotherServer();
  await task.reaches({ state: 'done' });
  expect(task.settled()).toEqual(['kept half-made']);
});

test('a dead server’s task is taken over, unless three have died under it', async () => {
  const [orphan, killer] = [await start('describe'), await start('describe')];
  await orphan.set(`state = 'running', claimed_until = now(), attempts = 2`);
  await killer.set(`state = 'running', claimed_until = now(), attempts = 3`);
  anotherServer();
  await orphan.reaches({ state: 'done', result: { sum: 2 } });
  await killer.reaches({ state: 'failed', failure: { code: 'server_error' } });
});

test('a server that has lost its claim stops, and keeps nothing', async () => {
  const task = await start('improveUntilAsked');
  anotherServer();
  const pid = await task.pid();
  await task.set(`claim = gen_random_uuid(), claimed_until = now() + interval '1 hour'`);
  await expect.poll(() => isRunning(pid)).toBe(false);
  await task.reaches({ state: 'running' });
  expect(task.settled()).toEqual([]);
});

test('a task that ended days ago is deleted, while a recent or an open one stays', async () => {
  await services.pool.query(
    `insert into background_tasks (company_id, name, access, input, state, created_at, ended_at)
     select $1, 'aged', 'admin', '{}', state, now() - interval '9 days', now() - ago::interval
     from (values ('done', '5 days'), ('failed', '3 days'), ('queued', null)) aged (state, ago)`,
    [companyId],
  );
  await pruneEndedTasks(services.db);
  const { rows } = await services.pool.query(
    `select state from background_tasks where name = 'aged' order by state`,
  );
  expect(rows).toEqual([{ state: 'failed' }, { state: 'queued' }]);
});
