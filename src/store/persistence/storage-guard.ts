import { Mutex } from 'async-mutex';
import type { Storage } from 'redux-persist';
import type { Rows } from './rows.service';

export interface StorageGuard extends Storage {
  /** Lets writes through. Call it only once everything stored has been read. */
  unlock(): void;
  /** Resolves when the key's latest value is on disk, trying a failed write again. */
  settle(key: string): Promise<void>;
  /** Waits for the writes under way, and lets no more through. */
  lock(): Promise<void>;
}

/**
 * Left alone, redux-persist answers a failed read by storing an empty state over the real one, and
 * its `flush()` resolves after a failed write. This stands between it and the disk.
 */
export const guardStorage = (
  rows: Rows,
  onWriteFailure: (error: unknown) => void,
): StorageGuard => {
  const unwritten = new Map<string, string>();
  const written = new Map<string, string | null>();
  const disk = new Mutex();
  let isLocked = true;

  const settle = (key: string): Promise<void> =>
    disk.runExclusive(async () => {
      if (isLocked) throw new Error('Storage is locked');
      const value = unwritten.get(key);
      if (value === undefined) return;
      if (value !== written.get(key)) {
        // A write that fails may still have landed.
        written.delete(key);
        await rows.write(key, value);
        written.set(key, value);
      }
      if (unwritten.get(key) === value) unwritten.delete(key);
    });

  return {
    getItem: async (key: string) => {
      const value = await rows.read(key);
      written.set(key, value);
      return value;
    },
    setItem: (key: string, value: string) => {
      unwritten.set(key, value);
      return isLocked ? Promise.resolve() : settle(key).catch(onWriteFailure);
    },
    removeItem: (key: string) => rows.removeWhere(name => name === key),
    settle,
    unlock: () => {
      isLocked = false;
    },
    lock: () =>
      disk.runExclusive(() => {
        isLocked = true;
      }),
  };
};
