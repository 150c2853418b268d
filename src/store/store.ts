import { configureStore, type Middleware, type Reducer, type Store } from '@reduxjs/toolkit';
import { persistStore, REHYDRATE, type Persistor, type RehydrateAction } from 'redux-persist';
import type { Rows } from './persistence/rows.service';
import { guardStorage } from './persistence/storage-guard';
import { persistSlice } from './persistence/stored-slice';
import { SLICE_STORAGE, reducers, type RootState, type StoredKey } from './root.reducer';

export interface DriverStore extends Store<RootState> {
  /** Resolves when these slices are on disk, and rejects if they cannot be written. */
  commit(...keys: StoredKey[]): Promise<void>;
  /** As `commit`, and leaves no trace on disk of what these slices held before. */
  rewrite(...keys: StoredKey[]): Promise<void>;
  /** Shortens long journals. Call it while the driver is recording nothing, so that no save waits for it. */
  tidy(): Promise<void>;
  close(): Promise<void>;
}

/** Loads one driver's state. If any of it cannot be read this rejects, and nothing is written. */
export const openStore = async (
  rows: Rows,
  onWriteFailure: (error: unknown) => void,
): Promise<DriverStore> => {
  const storage = guardStorage(rows, onWriteFailure);
  const persisted = Object.entries(SLICE_STORAGE).map(([key, slice]) => [
    key,
    persistSlice(key, reducers[key as StoredKey] as Reducer, slice, storage),
  ]);

  let loadError: unknown;
  const watchLoad: Middleware = () => next => action => {
    const { type, err } = action as RehydrateAction;
    if (type === REHYDRATE) loadError ??= err;
    return next(action);
  };
  const store = configureStore({
    reducer: { ...reducers, ...Object.fromEntries(persisted) } as typeof reducers,
    middleware: defaults =>
      defaults({ thunk: false, immutableCheck: false, serializableCheck: false }).concat(watchLoad),
    devTools: false,
  });

  const persistor = await new Promise<Persistor>(resolve => {
    const loading: Persistor = persistStore(store, null, () => resolve(loading));
  });
  if (loadError) throw loadError;
  storage.unlock();

  return {
    ...store,
    commit: async (...keys) => {
      await persistor.flush();
      await Promise.all(keys.map(storage.settle));
    },
    rewrite: async (...keys) => {
      await persistor.flush();
      await Promise.all(keys.map(storage.rewrite));
    },
    tidy: () => storage.tidy().catch(onWriteFailure),
    close: async () => {
      await persistor.flush();
      await storage.lock();
    },
  };
};
