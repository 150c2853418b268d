import pg from 'pg';
import { SetupError } from '../setup-error';
import { createDatabase, unreachableDatabase, type Database } from './database';
import { migrate } from './migrate';

const INSUFFICIENT_PRIVILEGE = '42501';

/** The database with its schema up to date, or one plain message about what is wrong with it. */
export const openDatabase = async (pool: pg.Pool, url: string): Promise<Database> => {
  // Async, since the pool throws at once if the address names a certificate file that is missing.
  const askForEncoding = async (): Promise<pg.QueryResult> => pool.query('show server_encoding');
  const { rows } = await askForEncoding().catch(error => {
    throw unreachableDatabase(url, error);
  });
  if (rows[0].server_encoding !== 'UTF8')
    throw new SetupError(
      'DATABASE_URL must name a UTF8 database. Make one with: createdb -E UTF8 -T template0',
    );
  const db = createDatabase(pool);
  await migrate(db).catch(error => {
    throw error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE
      ? new SetupError(`The user in DATABASE_URL must own the database (${error.message}).`)
      : error;
  });
  return db;
};
