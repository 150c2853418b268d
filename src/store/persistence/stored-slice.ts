import type { Reducer } from '@reduxjs/toolkit';
import {
  persistReducer,
  type PersistConfig,
  type PersistedState,
  type Storage,
} from 'redux-persist';
import { FORMAT_VERSION } from './format-version';
import { migrate, type Migrations } from './migrations';

/** How a slice lies on disk. Its row names its own format, so an upgrade needs no write and cannot stop half-way. */
export interface SliceStorage<State> {
  /** True for what only this phone holds, and false for a copy of the server's data. */
  isKeptAfterSignOut: boolean;
  migrations: Migrations;
  /** Runs after the slice's own steps, whenever it was stored in an older format. */
  afterMigrations?(state: State, fromFormat: number): State;
  transforms?: PersistConfig<unknown>['transforms'];
}

const toPresentFormat = (stored: PersistedState, slice: SliceStorage<object>): PersistedState => {
  if (!stored || stored._persist.version === FORMAT_VERSION) return stored;
  const { _persist, ...older } = stored;
  if (_persist.version > FORMAT_VERSION) throw new Error('A newer Haulnote stored this data');
  const state = migrate(older, _persist.version, slice.migrations);
  return { ...(slice.afterMigrations?.(state, _persist.version) ?? state), _persist };
};

export const persistSlice = (
  key: string,
  reducer: Reducer,
  slice: SliceStorage<object>,
  storage: Storage,
): Reducer =>
  persistReducer(
    {
      key,
      keyPrefix: '',
      storage,
      timeout: 0,
      // The storage compares values before it turns them into text. The types lack `deserialize`.
      ...{ serialize: false, deserialize: false },
      version: FORMAT_VERSION,
      transforms: slice.transforms,
      migrate: async stored => toPresentFormat(stored, slice),
    },
    reducer,
  );
