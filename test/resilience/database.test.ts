import { getHealth } from '@haulnote/contract/core/health.route';
import { createCustomer, listCustomers } from '@haulnote/contract/customers/customer.route';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { freeAbandonedJobs, queueJob, startJobs } from '../../server/src/core/jobs';
import { TIMEOUTS } from '../../server/src/core/timeouts';
import { startServer } from '../../server/src/server';
import { createCarrier } from '../support/carrier';
import { startDatabaseProxy } from '../support/database-proxy';
import { createTestStorage } from '../support/server';

const SILENCE_SECONDS = 2;

const storage = await createTestStorage();
const proxy = await startDatabaseProxy(storage.environment.DATABASE_URL);
const logs: string[] = [];
const server = await startServer(
  { ...storage.environment, DATABASE_URL: proxy.url, LOG_LEVEL: 'warn' },
  { write: line => logs.push(line) },
  { ...TIMEOUTS, databaseSilenceMs: SILENCE_SECONDS * 1000, healthProbeMs: 500 },
);
afterAll(() => server.stop().then(proxy.stop).then(storage.remove));
const { db, pool } = server.services;
const { admin } = await createCarrier(server);

const recovery = () => {
  proxy.resume();
  return expect.poll(() => admin.attempt(getHealth)).toMatchObject({ status: 200 });
};

test('connections start with only the parameters that PgBouncer accepts, and compile no query', async () => {
  expect((await pool.query('show jit')).rows).toEqual([{ jit: 'off' }]);
  const names = proxy.startups.flatMap(packet =>
    packet
      .subarray(8, -2)
      .toString()
      .split('\0')
      .filter((_, index) => index % 2 === 0),
  );
  expect(new Set(names)).toEqual(new Set(['user', 'database', 'client_encoding']));
});

test('a slow query is not taken for a silent database', async () => {
  const { rowCount } = await pool.query('select pg_sleep($1)', [SILENCE_SECONDS * 1.5]);
  expect(rowCount).toBe(1);
});

test('while PostgreSQL is silent /health says so and every request is answered, and afterwards all works', async () => {
  onTestFinished(proxy.resume);
  proxy.pause();
  const reads = Array.from({ length: 15 }, () => admin.attempt(listCustomers));
  expect(await admin.attempt(getHealth)).toMatchObject({ status: 503, body: { database: false } });
  expect(await Promise.all(reads)).toMatchObject(reads.map(() => ({ status: 500 })));
  expect(logs.join()).toContain('PostgreSQL has stopped answering');

  await recovery();
  const { id } = await admin.call(createCustomer, { body: { name: 'Padaria' } });
  expect((await admin.call(listCustomers)).rows).toMatchObject([{ id }]);
});

test('jobs run again after a silence in which one could not be marked as done', async () => {
  const done = [];
  const job = {
    name: 'sample',
    run: async (_, { when }) => {
      if (done.push(when) === 1) proxy.pause();
    },
  };
  const jobs = await startJobs(server.services, pool, [job]);
  onTestFinished(jobs.stop);
  onTestFinished(proxy.resume);
  await queueJob(db, job, { when: 'before' });
  await expect.poll(() => logs.join()).toContain('Failed to complete jobs');

  await recovery();
  await queueJob(db, job, { when: 'after' });
  await expect.poll(() => done).toEqual(['before', 'after']);
});

test('a job that a dead runner took two minutes ago runs again, and a live runner keeps its own', async () => {
  const done = [];
  const job = {
    name: 'taken',
    run: async (_, { runner }) => {
      done.push(runner);
    },
  };
  for (const [runner, seconds] of Object.entries({ live: 0, dead: 121 })) {
    await queueJob(db, job, { runner });
    await pool.query(
      `update graphile_worker._private_jobs
      set attempts = 1, locked_by = $1, locked_at = now() - make_interval(secs => $2) where payload ->> 'runner' = $1`,
      [runner, seconds],
    );
  }
  const jobs = await startJobs(server.services, pool, [job]);
  onTestFinished(jobs.stop);
  await queueJob(db, freeAbandonedJobs, {});
  await expect.poll(() => done).toEqual(['dead']);
  const kept = await pool.query(`select from graphile_worker.jobs where locked_by = 'live'`);
  expect(kept.rowCount).toBe(1);
});
