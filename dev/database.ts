import pg from 'pg';
import { unreachableDatabase } from '../server/src/core/database/database';

export const devDatabaseUrl = (): string =>
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/haulnote_dev';

/** The address of another database on the same server. */
export const siblingUrl = (name: string): string =>
  Object.assign(new URL(devDatabaseUrl()), { pathname: name }).href;

export const withMaintenanceClient = async <Result>(
  run: (client: pg.Client) => Promise<Result>,
): Promise<Result> => {
  const client = new pg.Client({
    connectionString: siblingUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(error => {
    throw unreachableDatabase(devDatabaseUrl(), error);
  });
  return run(client).finally(() => client.end());
};

export const createDatabaseIfMissing = (url: string): Promise<void> =>
  withMaintenanceClient(async client => {
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await client.query(
        `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
      );
  });
