import { Kysely, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { CamelCaseRows, SnakeCaseDialect } from './snake-case';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

export type SendStatement = (
  statement: string,
  parameters: unknown[],
) => Promise<{ command: string; rows: unknown[] }>;

interface Connection {
  query: SendStatement;
  release(): void;
}

const PLUGINS = [new CamelCaseRows({ maintainNestedObjectKeys: true })];

/** The tables, through whatever lends these connections. Their pool is ended by its owner. */
export const databaseOn = (connect: () => Promise<Connection>): Database =>
  new Kysely<Tables>({
    dialect: new SnakeCaseDialect({
      // Kysely's other form of `query` takes a cursor, and no cursor is set up.
      pool: { connect: connect as () => Promise<PostgresPoolClient>, end: async () => {} },
    }),
    plugins: PLUGINS,
  });

/** The tables on a pool, whose statements go the way that `senderOf` gives for each of its clients. */
export const databaseOnPool = (
  pool: pg.Pool,
  senderOf: (client: pg.PoolClient) => SendStatement,
): Database => {
  // Kysely keeps what it learns of each connection until a full collection, so a client has only one.
  const connections = new WeakMap<pg.PoolClient, Connection>();
  return databaseOn(async () => {
    const client = await pool.connect();
    if (!connections.has(client))
      connections.set(client, { query: senderOf(client), release: () => client.release() });
    return connections.get(client) as Connection;
  });
};
