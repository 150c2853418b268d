import { createMigrate, type MigrationManifest, type PersistMigrate } from 'redux-persist';

/** Raise it with any change to a stored shape, and add the step that converts the old one. */
export const FORMAT_VERSION = 1;

const STEPS: Record<string, MigrationManifest> = {};

export const migrationOf =
  (key: string): PersistMigrate =>
  async (stored, version) => {
    if (stored && stored._persist.version > version)
      throw new Error('A newer Haulnote stored this data');
    return createMigrate(STEPS[key] ?? {})(stored, version);
  };
