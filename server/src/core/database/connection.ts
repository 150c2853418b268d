import { Kysely, type PostgresPoolClient } from 'kysely';
import { CamelCaseRows, SnakeCaseDialect } from './snake-case';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

export type SendStatement = (
  statement: string,
  parameters: unknown[],
) => Promise<{ command: string; rows: unknown[] }>;

export interface Connection {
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
