import { createServer } from 'node:http';
import { createActors, type Actor } from '../core/access/actors';
import { createPool } from '../core/database/database';
import { openDatabase } from '../core/database/open-database';
import { ApiError } from '../core/http/api-error';
import { createLive } from '../core/live/live';
import type { Services } from '../core/module';
import { readSettings } from '../core/settings';
import { SetupError } from '../core/setup-error';

/** The audit trail shows a change by nobody as made by a command. */
export const commandActor = (companyId: string): Actor => ({
  id: companyId,
  companyId,
  role: 'admin',
  name: '',
  sessionId: '',
});

/** Lends a command the database, and a line to the sockets of any servers that are running. */
export const withServices = async (
  run: (services: Pick<Services, 'db' | 'live'>) => Promise<void>,
): Promise<void> => {
  const { DATABASE_URL, DATABASE_POOL_SIZE } = readSettings(process.env);
  const report = (error: Error): void => console.error(error.message);
  const pool = createPool(DATABASE_URL, DATABASE_POOL_SIZE, report);
  const db = await openDatabase(pool, DATABASE_URL);
  const live = createLive(createServer(), pool, createActors(db), report);
  await run({ db, live }).catch(error => {
    throw error instanceof ApiError ? new SetupError(error.message) : error;
  });
  // The pool serves in order, so the notifications to the servers have gone out before this.
  await pool.query('select');
  await live.close();
  await pool.end();
};
