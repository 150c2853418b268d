import { sql, type Expression, type SqlBool } from 'kysely';
import pg from 'pg';
import { SetupError } from '../setup-error';
import { databaseOnPool, type Database } from './connection';
import { withCopy } from './copy-many';

export type { Database };

const { TIMESTAMPTZ, DATE, INT8 } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows come back in the contract's shapes: ISO times, plain dates and decimal strings.
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, value => parseTimestamp(value).toISOString());
types.setTypeParser(DATE, value => value);
types.setTypeParser(INT8, Number);

export interface PoolOptions extends pg.PoolConfig {
  /** Runs first on each new connection. */
  setUpSql?: string;
}

export const createPool = (
  connectionString: string,
  max: number,
  onError: (error: Error) => void,
  { setUpSql = '', ...options }: PoolOptions = {},
): pg.Pool => {
  const pool = new pg.Pool({
    connectionString,
    max,
    types,
    // A new connection has to plan every statement afresh, so those that a burst opened are kept.
    idleTimeoutMillis: 10 * 60_000,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // On a large table, compiling a query costs far more than running it. PgBouncer would refuse
    // this as a startup option.
    onConnect: client => client.query(`set jit = off; ${setUpSql}`),
    ...options,
  });
  // Unheard, a cut connection would end the process.
  pool.on('error', onError);
  pool.on('connect', client => client.on('error', onError));
  return pool;
};

export const createDatabase = (pool: pg.Pool): Database => databaseOnPool(pool, withCopy);

export const unreachableDatabase = (url: string, cause: unknown): SetupError => {
  const { message, code } = cause as NodeJS.ErrnoException;
  const withoutSecrets = url.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
  return new SetupError(
    `Cannot use PostgreSQL at ${withoutSecrets} (${message || code}). Start the database server, or set DATABASE_URL to the address of a running one.`,
  );
};

/**
 * One parameter however long the list, and valid when it is empty. A single id is sent as such,
 * or PostgreSQL would expect ten and plan a prepared statement afresh each time.
 */
export const isAnyOf = (column: string, ids: readonly string[]): Expression<SqlBool> =>
  ids.length === 1
    ? sql<SqlBool>`${sql.ref(column)} = ${ids[0]}::uuid`
    : sql<SqlBool>`${sql.ref(column)} = any(${ids}::uuid[])`;

/**
 * Checks the company of a row that is found by other means. As a plain comparison, it would let a plan
 * that was prepared while the company was small read all of its rows, a running import's included.
 */
export const isOfCompany = (table: string, companyId: string): Expression<SqlBool> =>
  sql<SqlBool>`(${sql.ref(`${table}.companyId`)} = ${companyId}) is true`;

export const NOW = sql<string>`now()`;
