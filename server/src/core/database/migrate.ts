import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import { PATHS } from '../../paths';
import type { Database } from './database';

const getMigrations = async (): Promise<Record<string, Migration>> => {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(PATHS.migrations)) {
    if (!file.endsWith('.sql')) continue;
    const statements = await readFile(join(PATHS.migrations, file), 'utf8');
    migrations[basename(file, '.sql')] = {
      up: async db => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
};

/** Brings the schema up to date in one transaction. Processes that start together take turns. */
export const migrate = async (db: Database): Promise<void> => {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
};
