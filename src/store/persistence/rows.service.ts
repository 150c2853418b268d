import type { KeyValueStorage } from '../../core/device.interface';

/** One driver's part of the key-value storage, for values of any size. */
export interface Rows {
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  removeWhere(isUnwanted: (name: string) => boolean): Promise<void>;
}

// Android writes a row of over 2 MB but cannot read it back. A character takes up to 3 bytes.
const PIECE_LENGTH = 500_000;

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

/** A value lies in `<driver>/<name>#0`, `#1`, …; the first row starts with their count and a colon. */
export const openRows = (storage: KeyValueStorage, driverId: string): Rows => {
  const prefix = `${driverId}/`;
  const pieceCounts = new Map<string, number>();
  const keysOf = (name: string, count: number): string[] =>
    Array.from({ length: count }, (_, index) => `${prefix}${name}#${index}`);

  return {
    read: async name => {
      const [head] = Object.values(await storage.getMany(keysOf(name, 1)));
      if (head === null || head === undefined) return null;
      const count = parseInt(head, 10);
      const restKeys = keysOf(name, count).slice(1);
      const rest = restKeys.length > 0 ? await storage.getMany(restKeys) : {};
      if (!(count > 0) || restKeys.some(key => !rest[key]))
        throw new Error('A stored value is incomplete');
      pieceCounts.set(name, count);
      return head.slice(head.indexOf(':') + 1) + restKeys.map(key => rest[key]).join('');
    },

    write: async (name, value) => {
      const pieces = split(value);
      pieces[0] = `${pieces.length}:${pieces[0]}`;
      const keys = keysOf(name, Math.max(pieces.length, pieceCounts.get(name) ?? 0));
      await storage.setMany(
        Object.fromEntries(keys.map((key, index) => [key, pieces[index] ?? ''])),
      );
      pieceCounts.set(name, pieces.length);
    },

    removeWhere: async isUnwanted => {
      const keys = (await storage.getAllKeys()).filter(
        key => key.startsWith(prefix) && isUnwanted(key.slice(prefix.length, key.lastIndexOf('#'))),
      );
      if (keys.length > 0) await storage.removeMany(keys);
    },
  };
};
