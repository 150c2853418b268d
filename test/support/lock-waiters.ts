import type pg from 'pg';
import { expect } from 'vitest';

const WAITING = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Resolves once this many connections to the pool's database are waiting for a lock. */
export const untilWaiting = (pool: pg.Pool, count = 1) =>
  expect.poll(async () => (await pool.query(WAITING)).rowCount, { timeout: 60_000 }).toBe(count);
