import { Mutex } from 'async-mutex';
import { ignore } from '../../core/async.util';
import type { KeyValueStorage } from '../../core/device.interface';

interface StoredRows {
  whole: string;
  /** Oldest first. */
  changes: string[];
}

/** One driver's part of the key-value storage, for values of any size. Each write is all or nothing. */
export interface Rows {
  read(name: string): Promise<StoredRows | null>;
  /** Replaces the whole copy, and drops its changes. */
  write(name: string, whole: string): Promise<void>;
  /** False until the value has been read or written, and after a failed write or a removal. */
  isKnown(name: string): boolean;
  /** Only for a value that `isKnown`, and a change of at most `PIECE_LENGTH`. */
  appendChange(name: string, change: string): Promise<void>;
  /** Also removes the old changes that a kill or a failure left behind a whole copy. */
  removeWhere(isUnwanted: (name: string) => boolean): Promise<void>;
}

// Android writes a row of over 2 MB but cannot read it back. A character takes up to 3 bytes.
export const PIECE_LENGTH = 500_000;

const split = (value: string): string[] => {
  const pieces: string[] = [];
  let rest = value;
  while (rest.length > PIECE_LENGTH) {
    // Half an emoji would not survive the trip to native code.
    const end = /[\ud800-\udbff]/.test(rest.charAt(PIECE_LENGTH - 1))
      ? PIECE_LENGTH - 1
      : PIECE_LENGTH;
    pieces.push(rest.slice(0, end));
    rest = rest.slice(end);
  }
  return [...pieces, rest];
};

// Older Android's SQLite takes at most 999 values in a statement.
const KEYS_AT_ONCE = 500;

const inBatches = (keys: string[]): string[][] =>
  Array.from({ length: Math.ceil(keys.length / KEYS_AT_ONCE) }, (_, index) =>
    keys.slice(index * KEYS_AT_ONCE, (index + 1) * KEYS_AT_ONCE),
  );

/**
 * A whole copy lies in `<driver>/<name>#0`, `#1`, …; the first row starts with their count and a colon.
 * Its changes lie in `#+0`, `#+1`, …, and their count in `#+`.
 */
export const openRows = (storage: KeyValueStorage, driverId: string): Rows => {
  const prefix = `${driverId}/`;
  const counts = new Map<string, { pieces: number; changes: number }>();
  const known = new Set<string>();
  const turn = new Mutex();
  const numbered = (stem: string, count: number): string[] =>
    Array.from({ length: count }, (_, index) => stem + index);
  const piecesKey = (name: string): string => `${prefix}${name}#`;
  const changesKey = (name: string): string => `${prefix}${name}#+`;

  const readAll = async (keys: string[]): Promise<string[]> => {
    const found: Record<string, string | null> = {};
    for (const batch of inBatches(keys)) Object.assign(found, await storage.getMany(batch));
    if (keys.some(key => !found[key])) throw new Error('A stored value is incomplete');
    return keys.map(key => found[key] as string);
  };

  const removeAll = async (keys: string[]): Promise<void> => {
    for (const batch of inBatches(keys)) await storage.removeMany(batch);
  };

  const read: Rows['read'] = async name => {
    const headKey = `${piecesKey(name)}0`;
    const found = await storage.getMany([headKey, changesKey(name)]);
    const head = found[headKey];
    if (head === null || head === undefined) return null;
    const pieces = parseInt(head, 10);
    const changes = Number(found[changesKey(name)] ?? 0);
    if (!(pieces > 0 && changes >= 0)) throw new Error('A stored value is incomplete');
    const rest = await readAll(numbered(piecesKey(name), pieces).slice(1));
    const stored = {
      whole: head.slice(head.indexOf(':') + 1) + rest.join(''),
      changes: await readAll(numbered(changesKey(name), changes)),
    };
    counts.set(name, { pieces, changes });
    known.add(name);
    return stored;
  };

  const write: Rows['write'] = async (name, whole) => {
    const before = counts.get(name) ?? { pieces: 0, changes: 0 };
    const pieces = split(whole);
    pieces[0] = `${pieces.length}:${pieces[0]}`;
    const keys = numbered(piecesKey(name), Math.max(pieces.length, before.pieces));
    // A write that fails may still have landed.
    known.delete(name);
    await storage.setMany({
      ...Object.fromEntries(keys.map((key, index) => [key, pieces[index] ?? ''])),
      [changesKey(name)]: '0',
    });
    counts.set(name, { pieces: pieces.length, changes: 0 });
    known.add(name);
    // Nothing reads these any more.
    await removeAll(numbered(changesKey(name), before.changes)).catch(ignore);
  };

  const appendChange: Rows['appendChange'] = async (name, change) => {
    const count = counts.get(name);
    if (!count || !known.delete(name)) throw new Error('A change needs the value that it changes');
    const key = changesKey(name);
    await storage.setMany({ [key + count.changes]: change, [key]: String(++count.changes) });
    known.add(name);
  };

  const nameIn = (key: string): string => key.slice(prefix.length, key.lastIndexOf('#'));

  const isLeftOver = (key: string): boolean => {
    const count = known.has(nameIn(key)) && counts.get(nameIn(key));
    const place = /#\+(\d+)$/.exec(key);
    return Boolean(count && place && Number(place[1]) >= count.changes);
  };

  const removeWhere: Rows['removeWhere'] = async isUnwanted => {
    [...known].filter(isUnwanted).forEach(name => known.delete(name));
    const keys = (await storage.getAllKeys()).filter(
      key => key.startsWith(prefix) && (isUnwanted(nameIn(key)) || isLeftOver(key)),
    );
    // A value is gone with its first row, so a kill between two batches leaves none half there.
    const isHead = (key: string): boolean => key.endsWith('#0');
    await removeAll([...keys.filter(isHead), ...keys.filter(key => !isHead(key))]);
  };

  return {
    // A value that was removed while it was being read must not count as known.
    read: name => turn.runExclusive(() => read(name)),
    isKnown: name => known.has(name),
    write: (name, whole) => turn.runExclusive(() => write(name, whole)),
    appendChange: (name, change) => turn.runExclusive(() => appendChange(name, change)),
    removeWhere: isUnwanted => turn.runExclusive(() => removeWhere(isUnwanted)),
  };
};
