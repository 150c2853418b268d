import { Mutex } from 'async-mutex';
import type { PersistState, Storage } from 'redux-persist';
import { FORMAT_VERSION } from './format-version';
import { openJournal, type Journal } from './journal.service';
import type { Rows } from './rows.service';

export interface StorageGuard extends Storage {
  /** Lets writes through. Call it only once everything stored has been read. */
  unlock(): void;
  /** Resolves when the key's latest value is on disk, trying a failed write again. */
  settle(key: string): Promise<void>;
  /** As `settle`, and leaves nothing of the key's earlier values on disk. */
  rewrite(key: string): Promise<void>;
  tidy(): Promise<void>;
  /** Waits for the writes under way, and lets no more through. */
  lock(): Promise<void>;
}

type Fields = { _persist?: PersistState };

interface StoredSlice {
  journal: Journal<Fields>;
  latest: Fields | null;
  written: Fields | null;
}

const mapFields = (fields: object, convert: (field: string) => unknown): Fields =>
  Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, convert(field)]));

// A whole copy is in redux-persist's own layout, in which every release looks for its format.
const LAYOUT = {
  encode: (fields: Fields): string => JSON.stringify(mapFields(fields, JSON.stringify)),
  decode: (text: string): Fields => mapFields(JSON.parse(text), JSON.parse),
};

/**
 * Left alone, redux-persist answers a failed read by storing an empty state over the real one, and
 * its `flush()` resolves after a failed write. This stands between it and the disk.
 */
export const guardStorage = (
  rows: Rows,
  onWriteFailure: (error: unknown) => void,
): StorageGuard => {
  const slices: Record<string, StoredSlice> = {};
  const disk = new Mutex();
  let isLocked = true;

  const sliceOf = (key: string): StoredSlice =>
    (slices[key] ??= { journal: openJournal(rows, key, LAYOUT), latest: null, written: null });

  const writeLatest = (key: string, isWhole: boolean): Promise<void> =>
    disk.runExclusive(async () => {
      if (isLocked) throw new Error('Storage is locked');
      const slice = sliceOf(key);
      const { journal, latest, written } = slice;
      if (!latest || (latest === written && !isWhole)) return;
      // An older app would read a copy in its own format, and miss the changes that follow it.
      const isInThisFormat = written?._persist?.version === FORMAT_VERSION;
      await (isWhole || !isInThisFormat ? journal.writeWhole(latest) : journal.write(latest));
      slice.written = latest;
    });

  const settle = (key: string): Promise<void> => writeLatest(key, false);

  return {
    getItem: async (key: string) => {
      const slice = sliceOf(key);
      slice.written = await slice.journal.read();
      return slice.written;
    },
    setItem: (key: string, fields: Fields) => {
      // A copy, since redux-persist goes on changing its own.
      sliceOf(key).latest = { ...fields };
      return isLocked ? Promise.resolve() : settle(key).catch(onWriteFailure);
    },
    removeItem: (key: string) => rows.removeWhere(name => name === key),
    settle,
    rewrite: key => writeLatest(key, true),
    tidy: () =>
      disk.runExclusive(async () => {
        if (isLocked) return;
        for (const { journal } of Object.values(slices)) await journal.tidy();
      }),
    unlock: () => {
      isLocked = false;
    },
    lock: () =>
      disk.runExclusive(() => {
        isLocked = true;
      }),
  };
};
